import type { couponRoutes } from "@/shared/contract/coupons";
import { listCoupons } from "../../coupons/coupon-list";
import { addCoupon, editCoupon } from "../../workflows/firm-changes";
import { checkCoupon } from "../../workflows/quote";
import type { Handlers } from "../handler-types";

export const couponHandlers: Handlers<typeof couponRoutes> = {
  "POST /coupons/check": (runtime, { requester, body }) =>
    checkCoupon(runtime, requester, body.serviceTypeId, body.code),
  "GET /operator/coupons": ({ db, clock }, { query }) =>
    listCoupons(db, query, clock.now()),
  "POST /operator/coupons": (runtime, { body }) => addCoupon(runtime, body),
  "PATCH /operator/coupons/:code": (runtime, { params, body }) =>
    editCoupon(runtime, params.code, body),
};
