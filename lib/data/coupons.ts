import { api } from "@/lib/api";
import { pagesQuery, usePages, type Pages } from "@/lib/query/pages";
import { defineWrite } from "@/lib/writes";
import type { Coupon, RouteInput } from "@/shared/contract";

const couponsQuery = pagesQuery(["coupons"], (cursor) =>
  api("GET /operator/coupons", { query: { cursor } }),
);

export const useCoupons = (): Pages<Coupon> => usePages(couponsQuery);

export const addCoupon = defineWrite({
  send: (body: RouteInput<"POST /operator/coupons">["body"], client) =>
    client("POST /operator/coupons", { body }),
  changes: ["coupons"],
});

export const editCoupon = defineWrite({
  send: (request: RouteInput<"PATCH /operator/coupons/:code">, client) =>
    client("PATCH /operator/coupons/:code", request),
  changes: ["coupons"],
});
