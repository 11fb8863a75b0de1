import * as z from "zod";
import { BOOKING_STATUSES } from "../statuses";
import { CONCERNS } from "../vocabulary";
import { bookingSchema } from "./bookings";
import { serviceLabelSchema } from "./catalog";
import {
  idField,
  idParams,
  instantField,
  listOf,
  optionalText,
  pageQuery,
  queryNumber,
} from "./fields";
import { offsetsSchema } from "./places";
import type { RouteTable } from "./route";

export const providerStateField = z
  .enum(["free", "travelling", "on_job", "silent", "off"])
  .describe(
    "As of now. `silent` is online with no recent position, and `off` is offline.",
  );
export type ProviderState = z.infer<typeof providerStateField>;

const spanSchema = z.object({ from: instantField, to: instantField });
const dateField = z.iso
  .date()
  .startsWith("2", "must be in the years 2000 to 2999");

const diaryProviderSchema = z.object({
  id: idField,
  name: z.string(),
  phone: z.string().optional(),
  photoUrl: z.string().optional(),
  state: providerStateField,
  working: z.array(spanSchema),
  dayOff: z.boolean(),
});
export type DiaryProvider = z.infer<typeof diaryProviderSchema>;

const diaryEntrySchema = spanSchema.extend({
  id: idField,
  reference: z.string(),
  status: z.enum(BOOKING_STATUSES),
  serviceTypeId: idField,
  service: serviceLabelSchema,
  scheduledFor: instantField.nullable(),
  customerName: z.string(),
  place: z.string().optional(),
  providerId: idField
    .optional()
    .describe("Who has the job, or whose time is reserved for it."),
  reserved: z.boolean(),
  late: z.boolean(),
  expectedAt: instantField.optional(),
});
export type DiaryEntry = z.infer<typeof diaryEntrySchema>;

const diarySchema = spanSchema
  .extend({
    date: dateField,
    today: dateField,
    timeZone: z.string(),
    offsets: offsetsSchema,
    providers: z.array(diaryProviderSchema),
    entries: z.array(diaryEntrySchema),
  })
  .meta({ id: "Diary" });
export type Diary = z.infer<typeof diarySchema>;

const diaryDaySchema = z.object({
  date: dateField,
  jobs: z.int(),
  withNobody: z.int().describe("Open, with no provider and no reservation."),
  bookedMinutes: z.int().describe("With the allowance for travel."),
  workingMinutes: z.int(),
});
export type DiaryDay = z.infer<typeof diaryDaySchema>;

const searchStateField = z
  .enum([
    "asking",
    "awaiting_offers",
    "awaiting_card",
    "nobody_offers",
    "out_of_range",
    "all_off",
    "all_silent",
    "all_busy",
    "all_declined",
    "nobody_free",
  ])
  .describe(
    "Why a `requested` booking has no provider. `asking`: someone fits. `awaiting_offers`: someone has room, and offers are not open. `awaiting_card`: the hold must be renewed first. `nobody_free`: the providers' reasons differ.",
  );
export type SearchState = z.infer<typeof searchStateField>;

const attentionItemSchema = z
  .object({
    booking: bookingSchema,
    concerns: z.array(z.enum(CONCERNS)).describe("Most urgent first."),
    search: searchStateField.optional(),
  })
  .meta({ id: "AttentionItem" });
export type AttentionItem = z.infer<typeof attentionItemSchema>;

const zoneQuery = z.object({
  timeZone: optionalText(64)
    .optional()
    .describe(
      "Days are those of the firm's recent bookings, or else of its providers' bases. This zone serves until there are any.",
    ),
});

export const diaryRoutes = {
  "GET /operator/diary": {
    summary:
      "A day, today by default: providers, their hours, jobs and reservations, and bookings with nobody",
    access: ["operator"],
    query: zoneQuery.extend({ date: dateField.optional() }),
    reply: diarySchema,
  },
  "GET /operator/diary/days": {
    summary: "How full each day is, for a week from today by default",
    access: ["operator"],
    query: zoneQuery.extend({
      from: dateField.optional(),
      days: queryNumber(z.int().min(1).max(42)).optional(),
    }),
    reply: listOf(diaryDaySchema),
  },
  "GET /operator/attention": {
    summary: "Bookings that need an operator, most urgent first",
    access: ["operator"],
    query: pageQuery,
    reply: listOf(attentionItemSchema).extend({ total: z.int() }),
  },
  "POST /operator/attention/:id/dealt-with": {
    summary: "Take a booking off that list until something else goes wrong",
    access: ["operator"],
    params: idParams,
    body: z.object({
      concerns: z
        .array(z.enum(CONCERNS))
        .max(CONCERNS.length)
        .optional()
        .describe("Those that the operator saw. All of them if left out."),
    }),
  },
} as const satisfies RouteTable;
