import { expect, it } from "vitest";
import { addressLabel, withoutCountry } from "@/lib/booking/address-label";

it.each([
  ["", "Leeds, England"],
  [" leeds ", "Leeds, England"],
  ["5 Example Road", "5 Example Road, Leeds, England"],
  ["5 Example Road,LEEDS", "5 Example Road, Leeds, England"],
  [
    "Flat 2, 5 Leeds Road, Leeds, England",
    "Flat 2, 5 Leeds Road, Leeds, England",
  ],
])("names the town once after %j", (typed, label) => {
  expect(addressLabel(typed, "Leeds, England")).toBe(label);
});

it.each([
  ["Leeds, England, United Kingdom", "Leeds, England"],
  ["Singapore", "Singapore"],
  ["Salem, Ohio, United States (40.90, -80.86)", "Salem, Ohio (40.90, -80.86)"],
])("drops the country from %j", (label, town) => {
  expect(withoutCountry(label)).toBe(town);
});
