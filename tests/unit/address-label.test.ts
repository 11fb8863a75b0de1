import { expect, it } from "vitest";
import {
  addressLabel,
  splitLabel,
  withoutCountry,
} from "@/lib/address/address-label";

it.each([
  ["", "Leeds, England"],
  [" leeds ", "Leeds, England"],
  ["5 Example Road", "5 Example Road, Leeds, England"],
  ["5 Leeds Road, ", "5 Leeds Road, Leeds, England"],
  ["5 Example Road,LEEDS", "5 Example Road,LEEDS"],
  ["5 Example Road, Leeds LS1 4AP, UK", "5 Example Road, Leeds LS1 4AP, UK"],
  [
    "Flat 2, 5 Leeds Road, Leeds, England",
    "Flat 2, 5 Leeds Road, Leeds, England",
  ],
])("names the town once after %j", (typed, label) => {
  expect(addressLabel(typed, "Leeds, England")).toBe(label);
});

it.each([
  ["Leeds, England", { street: "", town: "Leeds, England" }],
  [
    "Flat 2, 5 Elm Road, Leeds, England",
    { street: "Flat 2, 5 Elm Road", town: "Leeds, England" },
  ],
  [
    "5 Elm Road, New Leeds, England",
    { street: "5 Elm Road, New Leeds, England" },
  ],
])("splits %j", (label, parts) => {
  expect(splitLabel(label, ["York, England", "Leeds, England"])).toEqual(parts);
});

it.each([
  ["Leeds, England, United Kingdom", "Leeds, England"],
  ["Singapore", "Singapore"],
  ["Salem, Ohio, United States (40.90, -80.86)", "Salem, Ohio (40.90, -80.86)"],
])("drops the country from %j", (label, town) => {
  expect(withoutCountry(label)).toBe(town);
});
