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
  "POST /payments/setup": (runtime, { caller }) =>
    beginAddingCard(runtime, caller.id),
  "POST /payments/setup/:id": (runtime, { caller, params, body }) =>
    addCard(runtime, caller.id, params.id, body),
  "GET /payments/methods": async ({ db }, { caller }) =>
    asList((await listCards(db, caller.id)).map(presentCard)),
  "DELETE /payments/methods/:id": (runtime, { caller, params }) =>
    removeCard(runtime, caller.id, params.id),
  "GET /operator/unpaid": (runtime, { caller, query }) =>
    readUnpaidBookings(runtime, caller, query),
  "POST /operator/unpaid/:id/settle": (runtime, { caller, params, body }) =>
    settleUnpaidJob(runtime, caller, params.id, body),
};
