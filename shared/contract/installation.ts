import * as z from "zod";
import { previousField } from "./edits";
import {
  amountField,
  currencyField,
  nameField,
  phoneConfirmedField,
  phoneField,
} from "./fields";
import { datesSchema, hoursSchema } from "./hours";
import type { RouteTable } from "./route";

const editableSettings = z.object({
  name: nameField.nullable(),
  phone: phoneField.nullable(),
  currency: currencyField.describe(
    "An ISO 4217 code. A change keeps every stored amount's face value, and the first booking fixes it.",
  ),
  referralRewardMinor: amountField,
  openingHours: hoursSchema,
  closedDates: datesSchema,
});

const hoursAnswered = z
  .boolean()
  .describe("Whether the firm has ever set openingHours, to null included.");

const firmSettingsSchema = editableSettings
  .extend({
    currency: z.string().nullable(),
    currencyFixed: z.boolean(),
    hoursAnswered,
  })
  .meta({ id: "FirmSettings" });
export type FirmSettings = z.infer<typeof firmSettingsSchema>;

export const installationRoutes = {
  "GET /installation": {
    summary: "The firm, and what its server offers",
    access: "anyone",
    reply: z.object({
      firm: z.object({
        name: z.string().optional(),
        phone: z.string().optional(),
      }),
      currency: z
        .string()
        .nullable()
        .describe("Null until the firm has chosen one."),
      hoursAnswered,
      cardPayments: z.enum(["off", "test", "live"]),
      mapboxToken: z
        .string()
        .optional()
        .describe("A public token for drawing street maps."),
      demo: z.boolean().describe("Whether the /demo routes exist."),
    }),
  },
  "GET /operator/settings": {
    summary: "The firm's settings",
    access: ["operator"],
    reply: firmSettingsSchema,
  },
  "PATCH /operator/settings": {
    summary: "Edit the firm's settings",
    access: ["operator"],
    body: editableSettings
      .partial()
      .extend({ phoneConfirmed: phoneConfirmedField, previous: previousField }),
    reply: firmSettingsSchema,
  },
} as const satisfies RouteTable;
