import type { bookingRoutes } from "@/shared/contract/bookings";
import type { chatRoutes } from "@/shared/contract/chat";
import { viewBooking } from "../../workflows/booking-view";
import { cancelBooking } from "../../workflows/cancel";
import { confirmBooking } from "../../workflows/confirm";
import { rateJob } from "../../workflows/job-contact";
import { quoteBooking } from "../../workflows/quote";
import {
  readBookingHistory,
  readConfirmation,
  readOpenBookings,
  readOwnBookings,
  readThread,
} from "../../workflows/read-bookings";
import { rescheduleBooking } from "../../workflows/reschedule";
import { asList, type Handlers } from "../handler-types";

export const bookingHandlers: Handlers<
  typeof bookingRoutes & typeof chatRoutes
> = {
  "POST /bookings/quote": (runtime, { caller, body }) =>
    quoteBooking(runtime, caller, body),
  "POST /bookings": (runtime, { caller, body, headers }) =>
    confirmBooking(runtime, caller, body, headers["idempotency-key"]),
  "GET /confirmations/:key": (runtime, { caller, params }) =>
    readConfirmation(runtime, caller, params.key),
  "GET /bookings": (runtime, { caller, query }) =>
    readOwnBookings(runtime, caller, query),
  "GET /bookings/:id": ({ db, clock }, { caller, params }) =>
    viewBooking(db, caller, params.id, clock.now()),
  "GET /bookings/:id/history": (runtime, { caller, params }) =>
    asList(readBookingHistory(runtime, caller, params.id)),
  "GET /bookings/:id/messages": (runtime, { caller, params, query }) =>
    readThread(runtime, caller, params.id, query),
  "POST /bookings/:id/cancel": (runtime, { caller, params, body }) =>
    cancelBooking(runtime, caller, params.id, body.reason),
  "POST /bookings/:id/reschedule": (runtime, { caller, params, body }) =>
    rescheduleBooking(runtime, caller, params.id, body.scheduledFor),
  "POST /bookings/:id/rating": (runtime, { caller, params, body }) =>
    rateJob(runtime, caller, params.id, body),
  "GET /operator/bookings": (runtime, { caller, query }) =>
    readOpenBookings(runtime, caller, query),
};
