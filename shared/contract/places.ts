import * as z from "zod";
import { LIMITS } from "../limits";
import {
  countryField,
  instantField,
  latField,
  listOf,
  lngField,
  nameField,
  optionalText,
  phoneField,
  pointQuery,
  requiredText,
} from "./fields";
import type { RouteTable } from "./route";

export const addressSchema = z
  .object({
    lat: latField,
    lng: lngField,
    label: requiredText(LIMITS.addressLength),
    countryCode: countryField.describe("ZZ where the pin is in no country."),
    approximate: z
      .boolean()
      .optional()
      .describe("The pin is a town's centre or a poor fix, and not the door."),
    directions: optionalText(LIMITS.directionsLength).optional(),
    personOnSite: z.object({ name: nameField, phone: phoneField }).optional(),
  })
  .meta({ id: "Address" });
export type Address = z.infer<typeof addressSchema>;

const foundTownSchema = addressSchema
  .pick({ lat: true, lng: true, label: true, countryCode: true })
  .extend({
    street: z
      .string()
      .optional()
      .describe("What the search held besides the town, postcode included."),
    wholeAddress: z
      .literal(true)
      .optional()
      .describe("The search is plainly an address in this town."),
  })
  .meta({ id: "FoundTown" });
export type FoundTown = z.infer<typeof foundTownSchema>;

export const offsetsSchema = z
  .array(z.object({ from: instantField, minutes: z.int() }))
  .meta({ id: "Offsets" });

export const placeRoutes = {
  "GET /geo/reverse": {
    summary: "Name the nearest town to a point",
    access: "anyone",
    query: pointQuery,
    reply: z.object({
      label: z.string(),
      countryCode: z.string(),
      timeZone: z.string(),
    }),
  },
  "GET /geo/towns": {
    summary:
      "Find towns by the start of their name, or in a whole address; those in `country` or near `lat` and `lng` are preferred. A search in another script than Latin that finds nothing is refused with that reason",
    access: ["customer", "provider", "operator"],
    query: pointQuery.partial().extend({
      q: optionalText(LIMITS.addressLength),
      country: countryField.optional(),
    }),
    reply: listOf(foundTownSchema),
  },
  "GET /geo/nearby": {
    summary: "The towns around a point, by name alone, for the plain map",
    access: ["customer", "provider", "operator"],
    query: pointQuery,
    reply: listOf(addressSchema),
  },
  "GET /schedule": {
    summary:
      "The bookable span at a point. The offsets run two days past it, so an open form stays right",
    access: ["customer", "provider", "operator"],
    query: pointQuery,
    reply: z.object({
      timeZone: z.string(),
      earliest: instantField,
      latest: instantField,
      offsets: offsetsSchema,
    }),
  },
} as const satisfies RouteTable;
