import * as z from "zod";
import { DAY } from "../durations";
import { LIMITS } from "../limits";
import { BOOKING_STATUSES } from "../statuses";
import { PAYMENT_METHODS } from "../vocabulary";
import { bookingSchema } from "./bookings";
import { serviceLabelSchema } from "./catalog";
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
import { offsetsSchema } from "./places";
import type { RouteTable } from "./route";

const providerProfileSchema = z
  .object({
    userId: idField,
    photoUrl: z.string().optional().describe("A path on this server."),
    serviceTypeIds: z.array(idField).max(200),
    radiusKm: z.int().min(LIMITS.minRadiusKm).max(LIMITS.maxRadiusKm),
    approved: z.boolean(),
    online: z.boolean(),
    ratingAvg: z.number(),
    ratingCount: z.int(),
  })
  .meta({ id: "ProviderProfile" });
export type ProviderProfile = z.infer<typeof providerProfileSchema>;

const offerSchema = z
  .object({
    bookingId: idField,
    serviceTypeId: idField,
    service: serviceLabelSchema,
    durationMinutes: z.int(),
    distanceKm: z.number(),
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
    summary: "The caller's provider profile",
    access: ["provider"],
    reply: providerProfileSchema,
  },
  "PATCH /provider/profile": {
    summary: "Set the services offered and the radius",
    access: ["provider"],
    body: providerProfileSchema
      .pick({ serviceTypeIds: true, radiusKm: true })
      .partial(),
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
    summary: "The caller's open job cards",
    access: ["provider"],
    reply: listOf(offerSchema),
  },
  "POST /bookings/:id/accept": {
    summary: "Accept an offer",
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
    summary: "Providers, those not approved first, then newest first",
    access: ["operator"],
    query: pageQuery,
    reply: listOf(
      providerProfileSchema.extend({ name: z.string(), phone: z.string() }),
    ),
  },
  "POST /operator/providers/:userId/approval": {
    summary:
      "Approve a provider, or withdraw approval, which hands back the jobs not yet reached",
    access: ["operator"],
    params: z.object({ userId: idField }),
    body: z.object({ approved: z.boolean() }),
    reply: providerProfileSchema,
  },
} as const satisfies RouteTable;
