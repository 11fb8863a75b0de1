import * as z from "zod";
import { LIMITS } from "../limits";
import { BOOKING_STATUSES } from "../statuses";
import {
  CANCEL_CAUSES,
  COVERAGES,
  OFFER_OUTCOMES,
  PAYMENT_METHODS,
  PAYMENT_STATES,
  ROLES,
} from "../vocabulary";
import { serviceLabelSchema } from "./catalog";
import {
  amountField,
  codeField,
  idField,
  idParams,
  instantField,
  latField,
  listOf,
  lngField,
  optionalText,
  pageQuery,
  requiredText,
} from "./fields";
import { addressSchema, offsetsSchema } from "./places";
import type { RouteTable } from "./route";

export const priceSchema = z.object({
  priceMinor: amountField,
  discountMinor: amountField.describe("Coupon plus credit."),
  creditUsedMinor: amountField,
  totalMinor: amountField,
  currency: z.string(),
});

const ratingSchema = z.object({
  stars: z.int().min(1).max(5),
  comment: optionalText(LIMITS.commentLength).nullish(),
});

export const bookingSchema = priceSchema
  .extend({
    id: idField,
    customerId: idField,
    providerId: idField.optional(),
    serviceTypeId: idField,
    service: serviceLabelSchema,
    durationMinutes: z.int(),
    address: addressSchema
      .optional()
      .describe(
        "Absent once a provider may no longer see it, or the customer is deleted.",
      ),
    scheduledFor: instantField.nullable().describe("Null for Now."),
    timeZone: z.string(),
    offsets: offsetsSchema,
    note: z.string(),
    status: z.enum(BOOKING_STATUSES),
    late: z.boolean(),
    paymentMethod: z.enum(PAYMENT_METHODS),
    paymentStatus: z.enum(PAYMENT_STATES),
    cardId: idField.optional(),
    cardPaymentId: idField.optional(),
    couponCode: z.string().optional(),
    createdAt: instantField,
    offersOpenAt: instantField,
    expiresAt: instantField,
    acceptedAt: instantField.optional(),
    completedAt: instantField.optional(),
    endedAt: instantField
      .optional()
      .describe("When it was completed, cancelled or expired."),
    cancelCause: z.enum(CANCEL_CAUSES).optional(),
    cancelReason: z.string().optional(),
    replacesId: idField.optional(),
    replacedById: idField.optional(),
    provider: z
      .object({
        name: z.string(),
        phone: z.string().optional(),
        photoUrl: z.string().optional(),
        ratingAvg: z.number(),
        ratingCount: z.int(),
      })
      .optional()
      .describe("A deleted person's name is empty."),
    customer: z
      .object({ name: z.string(), phone: z.string().optional() })
      .optional(),
    chatOpen: z.boolean(),
    lastPosition: z
      .object({ lat: latField, lng: lngField, at: instantField })
      .optional(),
    rating: ratingSchema.optional(),
  })
  .meta({ id: "Booking" });
export type Booking = z.infer<typeof bookingSchema>;

const historyEntrySchema = z
  .object({
    at: instantField,
    kind: z
      .enum(["status", "offer_made", "offer_ended"])
      .describe("The first entry is the status `requested`."),
    status: z.enum(BOOKING_STATUSES).optional(),
    outcome: z.enum(OFFER_OUTCOMES).optional(),
    by: z.enum([...ROLES, "system"]),
    person: z
      .object({ id: idField, name: z.string() })
      .optional()
      .describe("Who acted or was asked. Operators only."),
    distanceKm: z.number().optional().describe("Operators only."),
  })
  .meta({ id: "HistoryEntry" });
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

const confirmationKey = requiredText(200);

export const bookingRoutes = {
  "POST /bookings/quote": {
    summary: "The price, and whether anyone covers the address",
    access: ["customer"],
    body: z.object({
      serviceTypeId: idField,
      address: addressSchema,
      couponCode: codeField.nullish(),
    }),
    reply: priceSchema.extend({ coverage: z.enum(COVERAGES) }),
  },
  "POST /bookings": {
    summary:
      "Confirm a booking. Repeating an Idempotency-Key gives the booking that it made",
    access: ["customer"],
    headers: z.object({ "idempotency-key": confirmationKey.optional() }),
    body: z.object({
      serviceTypeId: idField,
      address: addressSchema,
      paymentMethod: z.enum(PAYMENT_METHODS),
      scheduledFor: instantField.nullish(),
      note: optionalText(LIMITS.noteLength).nullish(),
      cardId: idField.nullish().describe("The newest saved card if left out."),
      couponCode: codeField.nullish(),
      expectedTotalMinor: amountField.nullish(),
    }),
    reply: bookingSchema,
  },
  "GET /confirmations/:key": {
    summary:
      "The booking that an Idempotency-Key made, for a client that never got the reply",
    access: ["customer"],
    params: z.object({ key: confirmationKey }),
    reply: bookingSchema,
  },
  "GET /bookings": {
    summary:
      "The caller's bookings: `upcoming` are the open ones, soonest first; otherwise latest first",
    access: ROLES,
    query: pageQuery.extend({ scope: z.enum(["upcoming", "past"]).optional() }),
    reply: listOf(bookingSchema).extend({
      total: z.int().optional().describe("On the first page."),
    }),
  },
  "GET /bookings/:id": {
    summary: "One booking",
    access: ROLES,
    params: idParams,
    reply: bookingSchema,
  },
  "GET /bookings/:id/history": {
    summary: "What happened, oldest first. Providers get the statuses alone",
    access: ROLES,
    params: idParams,
    reply: listOf(historyEntrySchema),
  },
  "POST /bookings/:id/cancel": {
    summary: "Cancel. Providers and operators must give a reason",
    access: ROLES,
    params: idParams,
    body: z.object({ reason: optionalText(LIMITS.reasonLength).nullish() }),
    reply: bookingSchema,
  },
  "POST /bookings/:id/reschedule": {
    summary:
      "Move a booking to another time, or to Now with null; gives the replacement",
    access: ["customer"],
    params: idParams,
    body: z.object({ scheduledFor: instantField.nullable() }),
    reply: bookingSchema,
  },
  "POST /bookings/:id/rating": {
    summary: "Rate a completed booking, once",
    access: ["customer"],
    params: idParams,
    body: ratingSchema,
  },
  "GET /operator/bookings": {
    summary: "Open bookings, those at risk first, then soonest first",
    access: ["operator"],
    query: pageQuery,
    reply: listOf(bookingSchema.extend({ atRisk: z.boolean() })),
  },
} as const satisfies RouteTable;
