import type { paymentRoutes } from "@/shared/contract/payments";
import { listCards, presentCard } from "../../payments/cards";
import { readUnpaidBookings } from "../../workflows/read-bookings";
import {
  addCard,
  beginAddingCard,
  removeCard,
} from "../../workflows/saved-cards";
import { settleUnpaidJob } from "../../workflows/settle-unpaid";
import { asList, type Handlers } from "../handler-types";

export const paymentHandlers: Handlers<typeof paymentRoutes> = {
  "POST /payments/setup": (runtime, { requester }) =>
    beginAddingCard(runtime, requester.id),
  "POST /payments/setup/:id": (runtime, { requester, params, body }) =>
    addCard(runtime, requester.id, params.id, body),
  "GET /payments/methods": async ({ db }, { requester }) =>
    asList((await listCards(db, requester.id)).map(presentCard)),
  "DELETE /payments/methods/:id": (runtime, { requester, params }) =>
    removeCard(runtime, requester.id, params.id),
  "GET /operator/unpaid": (runtime, { requester, query }) =>
    readUnpaidBookings(runtime, requester, query),
  "POST /operator/unpaid/:id/settle": (runtime, { requester, params, body }) =>
    settleUnpaidJob(runtime, requester, params.id, body),
};
