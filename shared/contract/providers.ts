import * as z from "zod";
import { DAY } from "../durations";
import { LIMITS } from "../limits";
import { BOOKING_STATUSES } from "../statuses";
import { PAYMENT_METHODS } from "../vocabulary";
import { bookingSchema } from "./bookings";
import { serviceLabelSchema } from "./catalog";
import { previousField } from "./edits";
import {
  amountField,
  idField,
  idParams,
  instantField,
  latField,
  listOf,
  lngField,
  pageQuery,
} from "./fields";
import { datesSchema, hoursSchema } from "./hours";
import { offsetsSchema } from "./places";
import type { RouteTable } from "./route";
import { affectedTimeSchema } from "./slots";

const baseSchema = z
  .object({ lat: latField, lng: lngField })
  .describe("Where their day starts: their first position, until it is set.");

const providerProfileSchema = z
  .object({
    userId: idField,
    photoUrl: z.string().optional().describe("A path on this server."),
    serviceTypeIds: z.array(idField).max(200),
    radiusKm: z.int().min(LIMITS.minRadiusKm).max(LIMITS.maxRadiusKm),
    approved: z.boolean(),
    approval: z.enum(["pending", "approved", "withdrawn"]),
    online: z.boolean(),
    workingHours: hoursSchema,
    daysOff: datesSchema,
    base: baseSchema.nullable(),
    ratingAvg: z.number(),
    ratingCount: z.int(),
  })
  .meta({ id: "ProviderProfile" });
export type ProviderProfile = z.infer<typeof providerProfileSchema>;

const namedProviderSchema = providerProfileSchema.extend({
  name: z.string(),
  phone: z.string(),
});
export type NamedProvider = z.infer<typeof namedProviderSchema>;

const profileEditSchema = providerProfileSchema
  .pick({
    serviceTypeIds: true,
    radiusKm: true,
    workingHours: true,
    daysOff: true,
  })
  .extend({ base: baseSchema, previous: previousField })
  .partial();

const providerParams = z.object({ userId: idField });

const offerSchema = z
  .object({
    bookingId: idField,
    serviceTypeId: idField,
    service: serviceLabelSchema,
    durationMinutes: z.int(),
    distanceKm: z.number(),
    neighbourhood: z.string().optional(),
    approximate: z
      .boolean()
      .optional()
      .describe("The pin is not the door, so the distance is rough."),
    strands: z
      .array(instantField)
      .optional()
      .describe(
        "On a Now job: the held times that accepting would leave with nobody.",
      ),
    scheduledFor: instantField.nullable(),
    offsets: offsetsSchema,
    note: z.string(),
    totalMinor: amountField,
    currency: z.string(),
    paymentMethod: z.enum(PAYMENT_METHODS),
    offeredAt: instantField,
    expiresAt: instantField,
  })
  .meta({ id: "Offer" });
export type Offer = z.infer<typeof offerSchema>;

export const pingSchema = z.object({
  lat: latField,
  lng: lngField,
  ageMs: z
    .number()
    .min(0)
    .max(365 * DAY)
    .nullish()
    .describe("How old the fix is."),
});

export const providerRoutes = {
  "GET /provider/profile": {
    summary: "The requester's provider profile",
    access: ["provider"],
    reply: providerProfileSchema,
  },
  "PATCH /provider/profile": {
    summary: "Set the services offered, radius, hours, days off and base",
    access: ["provider"],
    body: profileEditSchema,
    reply: providerProfileSchema,
  },
  "PUT /provider/photo": {
    summary: "Replace the photo",
    access: ["provider"],
    image: "body",
    reply: providerProfileSchema,
  },
  "GET /photos/:id": {
    summary: "A provider's photo, by its unguessable id",
    access: "anyone",
    params: idParams,
    image: "reply",
  },
  "PUT /provider/presence": {
    summary:
      "Go online or offline, or report a position; gives the open offers",
    access: ["provider"],
    body: z.discriminatedUnion("online", [
      z.object({
        online: z.literal(true),
        lat: latField,
        lng: lngField,
        renew: z
          .boolean()
          .optional()
          .describe(
            "Only refreshes the position of a provider who is online already.",
          ),
      }),
      z.object({ online: z.literal(false) }),
    ]),
    reply: z.object({ online: z.boolean(), offers: z.array(offerSchema) }),
  },
  "GET /provider/offers": {
    summary: "The requester's open offers",
    access: ["provider"],
    reply: listOf(offerSchema),
  },
  "POST /bookings/:id/accept": {
    summary: "Accept an offer",
    access: ["provider"],
    params: idParams,
    reply: bookingSchema,
  },
  "GET /provider/missed": {
    summary:
      "The jobs whose offer lapsed for the requester, and that they could still take; `expiresAt` is the booking's",
    access: ["provider"],
    reply: listOf(offerSchema),
  },
  "POST /bookings/:id/claim": {
    summary: "Take a missed job, unless a colleague holds its offer",
    access: ["provider"],
    params: idParams,
    reply: bookingSchema,
  },
  "POST /bookings/:id/decline": {
    summary: "Decline an offer",
    access: ["provider"],
    params: idParams,
  },
  "POST /bookings/:id/progress": {
    summary: "Mark the next step of a job",
    access: ["provider"],
    params: idParams,
    body: z.object({
      status: z.enum(BOOKING_STATUSES),
      cashReceived: z.boolean().nullish(),
      unpaid: z
        .boolean()
        .nullish()
        .describe("Completes a cash job whose customer has not paid."),
    }),
    reply: bookingSchema,
  },
  "POST /bookings/:id/location": {
    summary: "Report a position during the trip",
    access: ["provider"],
    params: idParams,
    body: pingSchema,
  },
  "GET /operator/providers": {
    summary: "Providers: pending, approved, then withdrawn, each newest first",
    access: ["operator"],
    query: pageQuery,
    reply: listOf(namedProviderSchema),
  },
  "GET /operator/providers/:userId": {
    summary: "One provider",
    access: ["operator"],
    params: providerParams,
    reply: namedProviderSchema,
  },
  "PATCH /operator/providers/:userId": {
    summary: "Edit a provider's profile, as they can themselves",
    access: ["operator"],
    params: providerParams,
    body: profileEditSchema,
    reply: providerProfileSchema,
  },
  "POST /operator/providers/:userId/off-today": {
    summary:
      "Make today a provider's day off, take them offline, and hand back today's jobs and reservations",
    access: ["operator"],
    params: providerParams,
    reply: listOf(
      z.object({ ...affectedTimeSchema.shape, booking: bookingSchema }),
    ),
  },
  "POST /operator/providers/:userId/approval": {
    summary:
      "Approve a provider, or withdraw approval, which hands back the jobs not yet reached",
    access: ["operator"],
    params: providerParams,
    body: z.object({ approved: z.boolean() }),
    reply: providerProfileSchema,
  },
} as const satisfies RouteTable;
