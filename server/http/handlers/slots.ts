import type { slotRoutes } from "@/shared/contract/slots";
import type { Handlers } from "../handler-types";

export const slotHandlers: Handlers<typeof slotRoutes> = {};
