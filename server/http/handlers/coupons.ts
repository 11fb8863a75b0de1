import type { couponRoutes } from "@/shared/contract/coupons";
import {
  insertCoupon,
  listCoupons,
  updateCoupon,
} from "../../coupons/coupon-list";
import { changeFirm } from "../../workflows/firm-changes";
import { checkCoupon } from "../../workflows/quote";
import type { Handlers } from "../handler-types";

export const couponHandlers: Handlers<typeof couponRoutes> = {
  "POST /coupons/check": (runtime, { caller, body }) =>
    checkCoupon(runtime, caller, body.serviceTypeId, body.code),
  "GET /operator/coupons": ({ db }, { query }) => listCoupons(db, query),
  "POST /operator/coupons": ({ db }, { body }) => insertCoupon(db, body),
  "PATCH /operator/coupons/:code": (runtime, { params, body }) =>
    changeFirm(runtime, (tx) => updateCoupon(tx, params.code, body)),
};
