import * as z from "zod";
import { LIMITS } from "../limits";
import { BOOKING_STATUSES } from "../statuses";
import {
  CANCEL_CAUSES,
  COVERAGES,
  EVENT_KINDS,
  OFFER_OUTCOMES,
  PAYMENT_METHODS,
  PAYMENT_STATES,
  REPLACEMENT_CAUSES,
  ROLES,
  SETTLEMENT_METHODS,
} from "../vocabulary";
import { serviceLabelSchema } from "./catalog";
import { previousField } from "./edits";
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
  phoneField,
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

const personSchema = z.object({ id: idField, name: z.string() });

export const bookingSchema = priceSchema
  .extend({
    id: idField,
    reference: z
      .string()
      .describe("Digits to say aloud. A replacement keeps them."),
    customerId: idField,
    byPhone: z
      .boolean()
      .describe("An operator made it for a caller, who has no app."),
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
    reserved: z
      .boolean()
      .describe("While `requested`: a provider's time is held for it."),
    late: z.boolean(),
    dueAtDoor: instantField
      .optional()
      .describe("From acceptance, allowing for the provider's journey."),
    expectedAt: instantField
      .optional()
      .describe("The time given by a provider who is running late."),
    paymentMethod: z.enum(PAYMENT_METHODS),
    paymentStatus: z.enum(PAYMENT_STATES),
    cardId: idField.optional(),
    cardPaymentId: idField.optional(),
    paymentCard: z.object({ brand: z.string(), last4: z.string() }).optional(),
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
    replacementCause: z
      .enum(REPLACEMENT_CAUSES)
      .optional()
      .describe("Why this booking was replaced."),
    liveId: idField
      .optional()
      .describe("On a replaced booking: the last of its replacements."),
    predecessor: z
      .object({
        cause: z.enum(REPLACEMENT_CAUSES),
        provider: personSchema.optional().describe("Operators only."),
        reason: z.string().optional(),
      })
      .optional()
      .describe("On a replacement: how the booking before it ended."),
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
    chatClosesAt: instantField.optional().describe("Once the job is done."),
    unreadMessages: z.int().describe("Counted up to 1,000."),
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
      .enum([...EVENT_KINDS, "search"])
      .describe(
        "The first entry is the status `requested`. Customers get one `search` in place of a booking's offers.",
      ),
    by: z.enum([...ROLES, "system"]),
    status: z.enum(BOOKING_STATUSES).optional(),
    scheduledFor: instantField
      .nullish()
      .describe("With the status `requested`. Null for Now."),
    cancelCause: z.enum(CANCEL_CAUSES).optional(),
    replacementCause: z
      .enum(REPLACEMENT_CAUSES)
      .optional()
      .describe("With the status `cancelled`, if a replacement follows."),
    reason: z.string().optional(),
    outcome: z.enum(OFFER_OUTCOMES).optional(),
    providersAsked: z.int().optional().describe("With `search`."),
    expectedAt: instantField.optional().describe("With `running_late`."),
    paymentStatus: z.enum(PAYMENT_STATES).optional(),
    paidBy: z.enum(SETTLEMENT_METHODS).optional(),
    person: personSchema
      .optional()
      .describe("Who acted or was asked. Operators only."),
    provider: personSchema
      .optional()
      .describe("The provider concerned. Operators only."),
    distanceKm: z.number().optional().describe("Operators only."),
  })
  .meta({ id: "HistoryEntry" });
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

const onlyIfFreeField = z
  .boolean()
  .nullish()
  .describe("Fail with `slot_taken` unless a scheduled time can be reserved.");
const noteField = optionalText(LIMITS.noteLength);

export const bookingFormSchema = z.object({
  serviceTypeId: idField,
  address: addressSchema,
  paymentMethod: z.enum(PAYMENT_METHODS),
  scheduledFor: instantField.nullish(),
  onlyIfFree: onlyIfFreeField,
  note: noteField.nullish(),
  cardId: idField.nullish().describe("The newest saved card if left out."),
  couponCode: codeField.nullish(),
  expectedTotalMinor: amountField.nullish(),
});

const confirmationKey = requiredText(200);
export const confirmationHeaders = z.object({
  "idempotency-key": confirmationKey.optional(),
});

export const bookingRoutes = {
  "POST /bookings/quote": {
    summary: "The price, and whether anyone covers the address",
    access: ["customer", "operator"],
    body: z.object({
      serviceTypeId: idField,
      address: addressSchema,
      couponCode: codeField.nullish(),
      callerPhone: phoneField
        .nullish()
        .describe("From an operator: whose earlier coupon uses count."),
    }),
    reply: priceSchema.extend({ coverage: z.enum(COVERAGES) }),
  },
  "POST /bookings": {
    summary:
      "Confirm a booking. Repeating an Idempotency-Key gives the booking that it made",
    access: ["customer"],
    headers: confirmationHeaders,
    body: bookingFormSchema,
    reply: bookingSchema,
  },
  "GET /confirmations/:key": {
    summary:
      "The booking that an Idempotency-Key made, for a client that never got the reply",
    access: ["customer", "operator"],
    params: z.object({ key: confirmationKey }),
    reply: bookingSchema,
  },
  "GET /bookings": {
    summary:
      "The requester's bookings: `upcoming` are the open ones, soonest first, and `past` go by when they ended. A customer's leave out those that were replaced",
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
  "PATCH /bookings/:id": {
    summary:
      "Correct the address or note until the provider arrives. The pin stays in its area",
    access: ["customer", "operator"],
    params: idParams,
    body: z.object({
      address: addressSchema.optional().describe("Replaces the whole address."),
      note: noteField.optional(),
      previous: previousField,
    }),
    reply: bookingSchema,
  },
  "GET /bookings/:id/history": {
    summary:
      "What happened through all its replacements, oldest first. Providers get the statuses of their own job",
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
      "Move a booking to another time, or to Now with null; gives the live booking",
    access: ["customer", "operator"],
    params: idParams,
    body: z.object({
      scheduledFor: instantField.nullable(),
      onlyIfFree: onlyIfFreeField,
    }),
    reply: bookingSchema,
  },
  "POST /bookings/:id/running-late": {
    summary: "Give a new time of arrival, which the customer and operators see",
    access: ["provider"],
    params: idParams,
    body: z.object({ expectedAt: instantField }),
    reply: bookingSchema,
  },
  "POST /bookings/:id/rating": {
    summary: "Rate a completed booking, once",
    access: ["customer"],
    params: idParams,
    body: ratingSchema,
  },
} as const satisfies RouteTable;
