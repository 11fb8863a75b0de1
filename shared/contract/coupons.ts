import * as z from "zod";
import { priceSchema } from "./bookings";
import { previousField } from "./edits";
import {
  amountField,
  codeField,
  createsOnce,
  idField,
  instantField,
  listOf,
  pageQuery,
} from "./fields";
import type { RouteTable } from "./route";

const useLimit = z.int().min(1).max(1_000_000_000);

/** An offset can carry a date out of the years that a reply, in UTC, can write with four digits. */
const couponDate = instantField.refine(
  (text) => /^\d{4}-/.test(new Date(text).toJSON() ?? ""),
  "must be within the years 0000 to 9999 in UTC",
);

const couponTerms = z.object({
  percentOff: z.int().min(1).max(100).nullish(),
  amountOffMinor: amountField.min(1).nullish(),
  maxUses: useLimit,
  perUserLimit: useLimit,
  validFrom: couponDate,
  validTo: couponDate,
  minOrderMinor: amountField,
});

export const newCouponSchema = couponTerms
  .extend({ code: codeField.min(1) })
  .refine(({ percentOff, amountOffMinor }) => !percentOff !== !amountOffMinor, {
    path: ["percentOff"],
    error: "give either percentOff or amountOffMinor",
  })
  .refine(
    ({ validFrom, validTo }) => !(Date.parse(validTo) < Date.parse(validFrom)),
    { path: ["validTo"], error: "must not be before validFrom" },
  );

const couponSchema = couponTerms
  .extend({
    code: z.string(),
    usedCount: z.int().describe("Completed bookings."),
    heldCount: z.int().describe("Open bookings, each of which holds a use."),
  })
  .meta({ id: "Coupon" });
export type Coupon = z.infer<typeof couponSchema>;

export const couponRoutes = {
  "POST /coupons/check": {
    summary: "The requester's price with a coupon",
    access: ["customer", "operator"],
    body: z.object({ code: codeField.min(1), serviceTypeId: idField }),
    reply: priceSchema,
  },
  "GET /operator/coupons": {
    summary: "Coupons, by code",
    access: ["operator"],
    query: pageQuery,
    reply: listOf(couponSchema),
  },
  "POST /operator/coupons": {
    summary: "Add a coupon",
    access: ["operator"],
    ...createsOnce,
    body: newCouponSchema,
    reply: couponSchema,
  },
  "PATCH /operator/coupons/:code": {
    summary: "Edit a coupon's terms; null clears percentOff or amountOffMinor",
    access: ["operator"],
    params: z.object({ code: codeField }),
    body: couponTerms.partial().extend({ previous: previousField }),
    reply: couponSchema,
  },
} as const satisfies RouteTable;
