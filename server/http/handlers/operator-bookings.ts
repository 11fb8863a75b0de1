import type { operatorBookingRoutes } from "@/shared/contract/operator-bookings";
import { eraseCaller, recallCaller } from "../../workflows/callers";
import { confirmBooking } from "../../workflows/confirm";
import { readFirmBookings } from "../../workflows/read-bookings";
import {
  assignBooking,
  findSomeoneElse,
  listProviderChoices,
} from "../../workflows/rescue";
import { asList, type Handlers } from "../handler-types";

export const operatorBookingHandlers: Handlers<typeof operatorBookingRoutes> = {
  "GET /operator/bookings": (runtime, { caller, query }) =>
    readFirmBookings(runtime, caller, query),
  "POST /operator/bookings": (runtime, { caller, body, headers }) =>
    confirmBooking(runtime, caller, body, headers["idempotency-key"]),
  "GET /operator/bookings/:id/providers": (runtime, { params }) =>
    asList(listProviderChoices(runtime, params.id)),
  "POST /operator/bookings/:id/assign": (runtime, { caller, params, body }) =>
    assignBooking(runtime, caller, params.id, body),
  "POST /operator/bookings/:id/find-someone-else": (
    runtime,
    { caller, params },
  ) => findSomeoneElse(runtime, caller, params.id),
  "GET /operator/callers": ({ db }, { query }) =>
    asList(recallCaller(db, query.phone)),
  "DELETE /operator/callers/:id": (runtime, { params }) =>
    eraseCaller(runtime, params.id),
};
