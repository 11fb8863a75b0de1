import * as z from "zod";
import { countryField, dialledNumberField, listOf, nameField } from "./fields";
import type { RouteTable } from "./route";

export const emergencyContactSchema = z
  .object({
    countryCode: countryField,
    label: nameField,
    number: dialledNumberField,
    order: z.int(),
  })
  .meta({ id: "EmergencyContact" });
export type EmergencyContact = z.infer<typeof emergencyContactSchema>;

export const emergencyRoutes = {
  "GET /emergency": {
    summary: "One country's emergency contacts, or every country's",
    access: "anyone",
    query: z.object({ country: countryField.optional() }),
    reply: listOf(emergencyContactSchema),
  },
  "PUT /operator/emergency/:country": {
    summary: "Replace a country's list, in the order given",
    access: ["operator"],
    params: z.object({ country: countryField }),
    body: z.object({
      contacts: z
        .array(emergencyContactSchema.pick({ label: true, number: true }))
        .max(30),
      previous: z
        .array(z.object({ label: z.string(), number: z.string() }))
        .optional()
        .describe(
          "The list that the editor saw. If it has changed since, the reply is edit_conflict.",
        ),
    }),
    reply: listOf(emergencyContactSchema),
  },
} as const satisfies RouteTable;
