import * as z from "zod";
import { serviceLabelSchema } from "./catalog";
import { idField, instantField, listOf, pointQuery } from "./fields";
import { datesSchema, hoursSchema } from "./hours";
import { offsetsSchema } from "./places";
import type { RouteTable } from "./route";

const slotsSchema = z
  .object({
    items: z.array(z.object({ at: instantField, free: z.boolean() })),
    timeZone: z.string(),
    offsets: offsetsSchema,
    covered: z
      .boolean()
      .describe("Someone who offers the service has the address in range."),
    closed: z.boolean().describe("The firm is closed at this moment."),
    opensAt: instantField
      .optional()
      .describe("When a closed firm next opens, if it does within 30 days."),
  })
  .meta({ id: "Slots" });
export type Slots = z.infer<typeof slotsSchema>;

const heldTimeSchema = z
  .object({
    at: instantField,
    durationMinutes: z.int(),
    offsets: offsetsSchema,
  })
  .meta({ id: "HeldTime" });
export type HeldTime = z.infer<typeof heldTimeSchema>;

export const affectedTimeSchema = z
  .object({
    ...heldTimeSchema.shape,
    accepted: z.boolean().describe("A job, as opposed to a reservation."),
    outcome: z
      .enum(["colleague", "nobody", "kept"])
      .describe(
        "A colleague can take it; nobody can; or it is a job that stays with its provider, outside the new hours.",
      ),
    service: serviceLabelSchema
      .optional()
      .describe("A provider does not see a reservation's."),
    bookingId: idField
      .optional()
      .describe("A provider does not see a reservation's."),
  })
  .meta({ id: "AffectedTime" });
export type AffectedTime = z.infer<typeof affectedTimeSchema>;

export const slotRoutes = {
  "GET /slots": {
    summary:
      "The half hours within the limits and the opening hours, and whether someone has room at each",
    access: ["customer", "operator"],
    query: pointQuery.extend({
      serviceTypeId: idField,
      bookingId: idField
        .optional()
        .describe("A booking being moved, whose own time is not in the way."),
    }),
    reply: slotsSchema,
  },
  "POST /hours/preview": {
    summary: "The jobs and reservations that new hours would affect",
    access: ["provider", "operator"],
    body: z.object({
      providerId: idField
        .optional()
        .describe("Without it, an operator means the firm's hours."),
      hours: hoursSchema.optional(),
      dates: datesSchema.optional().describe("Days off, or closed dates."),
    }),
    reply: listOf(affectedTimeSchema),
  },
  "GET /provider/reservations": {
    summary: "The times that are held in the requester's diary, soonest first",
    access: ["provider"],
    reply: listOf(heldTimeSchema),
  },
} as const satisfies RouteTable;
