import type { couponRoutes } from "@/shared/contract/coupons";
import type { paymentRoutes } from "@/shared/contract/payments";
import {
  insertCoupon,
  listCoupons,
  updateCoupon,
} from "../../coupons/coupon-list";
import { listCards, presentCard } from "../../payments/cards";
import { changeFirm } from "../../workflows/firm-changes";
import { checkCoupon } from "../../workflows/quote";
import { readUnpaidBookings } from "../../workflows/read-bookings";
import {
  addCard,
  beginAddingCard,
  removeCard,
} from "../../workflows/saved-cards";
import { settleUnpaidJob } from "../../workflows/settle-holds";
import { asList, type Handlers } from "../handler-types";

export const paymentHandlers: Handlers<
  typeof paymentRoutes & typeof couponRoutes
> = {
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
  "POST /operator/unpaid/:id/settle": (runtime, { params }) =>
    settleUnpaidJob(runtime, params.id),
  "POST /coupons/check": (runtime, { caller, body }) =>
    checkCoupon(runtime, caller, body.serviceTypeId, body.code),
  "GET /operator/coupons": ({ db }, { query }) => listCoupons(db, query),
  "POST /operator/coupons": ({ db }, { body }) => insertCoupon(db, body),
  "PATCH /operator/coupons/:code": (runtime, { params, body }) =>
    changeFirm(runtime, (tx) => updateCoupon(tx, params.code, body)),
};
