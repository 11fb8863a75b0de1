import type { operatorBookingRoutes } from "@/shared/contract/operator-bookings";
import type { Handlers } from "../handler-types";

export const operatorBookingHandlers: Handlers<typeof operatorBookingRoutes> =
  {};
