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
  "GET /operator/bookings": (runtime, { requester, query }) =>
    readFirmBookings(runtime, requester, query),
  "POST /operator/bookings": (runtime, { requester, body, headers }) =>
    confirmBooking(runtime, requester, body, headers["idempotency-key"]),
  "GET /operator/bookings/:id/providers": (runtime, { params }) =>
    asList(listProviderChoices(runtime, params.id)),
  "POST /operator/bookings/:id/assign": (
    runtime,
    { requester, params, body },
  ) => assignBooking(runtime, requester, params.id, body),
  "POST /operator/bookings/:id/find-someone-else": (
    runtime,
    { requester, params },
  ) => findSomeoneElse(runtime, requester, params.id),
  "GET /operator/callers": ({ db }, { query }) =>
    asList(recallCaller(db, query.phone)),
  "DELETE /operator/callers/:id": (runtime, { params }) =>
    eraseCaller(runtime, params.id),
};
