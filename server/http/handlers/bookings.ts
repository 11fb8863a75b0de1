import type { bookingRoutes } from "@/shared/contract/bookings";
import type { chatRoutes } from "@/shared/contract/chat";
import { viewBooking } from "../../workflows/booking-view";
import { cancelBooking } from "../../workflows/cancel";
import { confirmBooking, readConfirmation } from "../../workflows/confirm";
import { correctBooking } from "../../workflows/correct-booking";
import { markChatRead, rateJob } from "../../workflows/job-contact";
import { quoteBooking } from "../../workflows/quote";
import {
  readBookingHistory,
  readOwnBookings,
  readThread,
} from "../../workflows/read-bookings";
import { rescheduleBooking } from "../../workflows/reschedule";
import { reportRunningLate } from "../../workflows/running-late";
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
    rescheduleBooking(runtime, caller, params.id, body),
  "POST /bookings/:id/rating": (runtime, { caller, params, body }) =>
    rateJob(runtime, caller, params.id, body),
  "PATCH /bookings/:id": (runtime, { caller, params, body }) =>
    correctBooking(runtime, caller, params.id, body),
  "POST /bookings/:id/running-late": (runtime, { caller, params, body }) =>
    reportRunningLate(runtime, caller, params.id, Date.parse(body.expectedAt)),
  "POST /bookings/:id/messages/read": (runtime, { caller, params, body }) =>
    markChatRead(runtime, caller, params.id, body.upToId),
};
