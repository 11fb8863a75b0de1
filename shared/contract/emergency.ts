import * as z from "zod";
import { toPlainText } from "../digits";
import { countryField, listOf, nameField } from "./fields";
import type { RouteTable } from "./route";

export const emergencyContactSchema = z
  .object({
    countryCode: countryField,
    label: nameField,
    number: z
      .string()
      .overwrite(toPlainText)
      .regex(
        /^\+?\d[\d ()-]{0,22}\d$/,
        "must be a number that a phone can dial",
      ),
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
    }),
    reply: listOf(emergencyContactSchema),
  },
} as const satisfies RouteTable;
