import * as z from "zod";
import { LIMITS } from "../limits";
import { BOOKING_STATUSES } from "../statuses";
import { UNFIT_REASONS } from "../unfit";
import { SETTLEMENT_METHODS } from "../vocabulary";
import {
  bookingFormSchema,
  bookingSchema,
  confirmationHeaders,
} from "./bookings";
import { providerStateField } from "./diary";
import {
  idField,
  idParams,
  instantField,
  listOf,
  nameField,
  optionalText,
  pageQuery,
  phoneConfirmedField,
  phoneField,
} from "./fields";
import { addressSchema } from "./places";
import type { RouteTable } from "./route";

const providerChoiceSchema = z
  .object({
    providerId: idField,
    name: z.string(),
    phone: z.string().optional(),
    photoUrl: z.string().optional(),
    state: providerStateField,
    distanceKm: z.number().optional(),
    unfit: z.enum(UNFIT_REASONS).optional(),
    assignable: z.boolean().describe("False where a job of theirs clashes."),
    current: z.boolean(),
    holdsReservation: z.boolean(),
  })
  .meta({ id: "ProviderChoice" });
export type ProviderChoice = z.infer<typeof providerChoiceSchema>;

const earlierCallerSchema = z.object({
  id: idField.describe("The `customerId` of their bookings."),
  name: z.string(),
  address: addressSchema.optional(),
});
export type EarlierCaller = z.infer<typeof earlierCallerSchema>;

export const settlementSchema = z.object({
  paidBy: z
    .enum(SETTLEMENT_METHODS)
    .optional()
    .describe("The booking's own payment method if left out."),
});
export type Settlement = z.infer<typeof settlementSchema>;

export const operatorBookingRoutes = {
  "GET /operator/bookings": {
    summary:
      "Open bookings, those at risk first. With `scope=all`, a search of every booking, latest first",
    access: ["operator"],
    query: pageQuery.extend({
      scope: z.enum(["open", "all"]).optional(),
      q: optionalText(LIMITS.nameLength)
        .optional()
        .describe("A reference, or part of a customer's name or number."),
      from: instantField.optional().describe("Of the job's time, included."),
      to: instantField.optional().describe("Excluded."),
      providerId: idField.optional(),
      status: z.enum(BOOKING_STATUSES).optional(),
    }),
    reply: listOf(bookingSchema.extend({ atRisk: z.boolean() })),
  },
  "POST /operator/bookings": {
    summary:
      "Book for a caller, for cash. Repeating an Idempotency-Key gives the booking that it made",
    access: ["operator"],
    headers: confirmationHeaders,
    body: bookingFormSchema.omit({ cardId: true }).extend({
      paymentMethod: z.literal("cash").default("cash"),
      caller: z.object({ name: nameField, phone: phoneField }),
      phoneConfirmed: phoneConfirmedField,
    }),
    reply: bookingSchema,
  },
  "GET /operator/bookings/:id/providers": {
    summary:
      "The providers of a booking's service, best first, with why any does not fit",
    access: ["operator"],
    params: idParams,
    reply: listOf(providerChoiceSchema),
  },
  "POST /operator/bookings/:id/assign": {
    summary:
      "Give a booking to a provider, or to another one; gives the live booking",
    access: ["operator"],
    params: idParams,
    body: z.object({
      providerId: idField,
      previousProviderId: idField
        .nullable()
        .optional()
        .describe(
          "Who the operator saw on the job, or null for nobody. If someone else has it by now, the reply is edit_conflict.",
        ),
    }),
    reply: bookingSchema,
  },
  "POST /operator/bookings/:id/find-someone-else": {
    summary:
      "Take a job from its provider and search again; gives the live booking",
    access: ["operator"],
    params: idParams,
    reply: bookingSchema,
  },
  "GET /operator/callers": {
    summary: "The earlier caller with this number, if there is one",
    access: ["operator"],
    query: z.object({ phone: phoneField }),
    reply: listOf(earlierCallerSchema),
  },
  "DELETE /operator/callers/:id": {
    summary: "Erase a caller who has no open booking",
    access: ["operator"],
    params: idParams,
  },
} as const satisfies RouteTable;
