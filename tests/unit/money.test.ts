import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { LIMITS } from "@/shared/limits";
import { parseAmount, toDecimalText } from "@/shared/money";

test.each([
  [5000, "USD", "50.00"],
  [5000, "JPY", "5000"],
  [5000, "KWD", "5.000"],
  [7, "USD", "0.07"],
  [-150, "EUR", "-1.50"],
])("%i %s is written %s", (minor, currency, text) => {
  expect(toDecimalText(minor, currency)).toBe(text);
});

describe("a typed amount", () => {
  test.each([
    ["19.99", "USD", 1999],
    ["19,99", "USD", 1999],
    [" 19,9 ", "USD", 1990],
    ["\u200f19.99", "SAR", 1999],
    ["19\ufe0f.99\u2069", "USD", 1999],
    ["19.", "USD", 1900],
    [".5", "USD", 50],
    ["0.290", "USD", 29],
    ["١٩٫٩٩", "SAR", 1999],
    ["१९.९९", "INR", 1999],
    ["1,234.50", "USD", 123450],
    ["1.234,50", "EUR", 123450],
    ["1\u202f234,50", "EUR", 123450],
    ["1 234", "EUR", 123400],
    ["1,23,456", "INR", 12345600],
    ["5,000", "JPY", 5000],
    ["5.000", "KWD", 5000],
    ["1,234.500", "KWD", 1234500],
  ])("%s in %s is %i", (typed, currency, minor) => {
    expect(parseAmount(typed, currency)).toEqual({ minor });
  });

  test.each([
    ["1,234", "USD", "ambiguous"],
    ["1.000", "EUR", "ambiguous"],
    ["5,000", "KWD", "ambiguous"],
    ["0.999", "USD", "too_precise"],
    ["5.5", "JPY", "too_precise"],
    ["10000000.01", "USD", "too_big"],
    ["", "USD", "malformed"],
    [".", "USD", "malformed"],
    ["-5", "USD", "malformed"],
    ["1e3", "USD", "malformed"],
    ["1,2,3", "USD", "malformed"],
    ["19 99", "USD", "malformed"],
  ])("%s in %s is refused as %s", (typed, currency, fault) => {
    expect(parseAmount(typed, currency)).toEqual({ fault });
  });

  test("reads back whatever was written", () => {
    fc.assert(
      fc.property(
        fc.nat(LIMITS.maxAmountMinor),
        fc.constantFrom("USD", "JPY", "KWD"),
        (minor, currency) => {
          expect(parseAmount(toDecimalText(minor, currency), currency)).toEqual(
            { minor },
          );
        },
      ),
      { seed: 1 },
    );
  });
});
