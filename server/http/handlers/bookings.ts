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
  "POST /bookings/quote": (runtime, { requester, body }) =>
    quoteBooking(runtime, requester, body),
  "POST /bookings": (runtime, { requester, body, headers }) =>
    confirmBooking(runtime, requester, body, headers["idempotency-key"]),
  "GET /confirmations/:key": (runtime, { requester, params }) =>
    readConfirmation(runtime, requester, params.key),
  "GET /bookings": (runtime, { requester, query }) =>
    readOwnBookings(runtime, requester, query),
  "GET /bookings/:id": ({ db, clock }, { requester, params }) =>
    viewBooking(db, requester, params.id, clock.now()),
  "GET /bookings/:id/history": (runtime, { requester, params }) =>
    asList(readBookingHistory(runtime, requester, params.id)),
  "GET /bookings/:id/messages": (runtime, { requester, params, query }) =>
    readThread(runtime, requester, params.id, query),
  "POST /bookings/:id/cancel": (runtime, { requester, params, body }) =>
    cancelBooking(runtime, requester, params.id, body.reason),
  "POST /bookings/:id/reschedule": (runtime, { requester, params, body }) =>
    rescheduleBooking(runtime, requester, params.id, body),
  "POST /bookings/:id/rating": (runtime, { requester, params, body }) =>
    rateJob(runtime, requester, params.id, body),
  "PATCH /bookings/:id": (runtime, { requester, params, body }) =>
    correctBooking(runtime, requester, params.id, body),
  "POST /bookings/:id/running-late": (runtime, { requester, params, body }) =>
    reportRunningLate(
      runtime,
      requester,
      params.id,
      Date.parse(body.expectedAt),
    ),
  "POST /bookings/:id/messages/read": (runtime, { requester, params, body }) =>
    markChatRead(runtime, requester, params.id, body.upToId),
};
