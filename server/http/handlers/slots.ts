import type { slotRoutes } from "@/shared/contract/slots";
import type { Handlers } from "../handler-types";

export const slotHandlers: Handlers<typeof slotRoutes> = {
  // PENDING, all.
  "GET /slots": () => Promise.reject(new Error("PENDING")),
  "POST /hours/preview": async () => ({ items: [] }),
  "GET /provider/reservations": async () => ({ items: [] }),
};
