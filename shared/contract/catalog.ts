import * as z from "zod";
import { ROLES } from "../vocabulary";
import { previousField } from "./edits";
import {
  amountField,
  createsOnce,
  currencyField,
  idField,
  idParams,
  languageField,
  listOf,
  nameField,
  requiredText,
} from "./fields";
import type { RouteTable } from "./route";

const serviceTypeFields = z.object({
  nameByLang: z
    .partialRecord(languageField, nameField)
    .refine(
      (names) => Object.keys(names).length > 0,
      "needs a name in at least one language",
    ),
  icon: requiredText(64).describe("A Material Community Icons name."),
  basePriceMinor: amountField,
  currency: currencyField,
  active: z.boolean(),
  durationMinutes: z.int().min(5).max(1440),
});

const serviceTypeSchema = serviceTypeFields
  .extend({ id: idField })
  .meta({ id: "ServiceType" });
export type ServiceType = z.infer<typeof serviceTypeSchema>;

/** Travels with bookings and offers, since a deactivated service is in no list. */
export const serviceLabelSchema = serviceTypeFields.pick({
  nameByLang: true,
  icon: true,
});
export type ServiceLabel = z.infer<typeof serviceLabelSchema>;

export const catalogRoutes = {
  "GET /service-types": {
    summary: "The active service types",
    access: ROLES,
    reply: listOf(serviceTypeSchema),
  },
  "GET /operator/service-types": {
    summary: "Every service type",
    access: ["operator"],
    reply: listOf(serviceTypeSchema),
  },
  "GET /operator/staffing": {
    summary:
      "How many providers are approved, and the services that they offer between them",
    access: ["operator"],
    reply: z.object({
      approvedProviders: z.int(),
      serviceTypeIds: z.array(idField),
    }),
  },
  "POST /operator/service-types": {
    summary:
      "Add a service type, priced in the firm's currency. A firm that has none takes this one's",
    access: ["operator"],
    ...createsOnce,
    body: serviceTypeFields.partial({
      active: true,
      currency: true,
      durationMinutes: true,
    }),
    reply: serviceTypeSchema,
  },
  "PATCH /operator/service-types/:id": {
    summary:
      "Edit a service type. Until the first booking, a new currency becomes the firm's",
    access: ["operator"],
    params: idParams,
    body: serviceTypeFields.partial().extend({ previous: previousField }),
    reply: serviceTypeSchema,
  },
} as const satisfies RouteTable;
