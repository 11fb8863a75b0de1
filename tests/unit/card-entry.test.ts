import { expect, test } from "vitest";
import { parseExpiry } from "@/lib/payments/card-expiry";
import { hasRightCheckDigit } from "@/lib/payments/check-digit";

test.each([
  "04/29",
  "4/29",
  " 04 / 2029 ",
  "0429",
  "429",
  "042029",
  "4-29",
  "04.29",
  "٠٤/٢٩",
  "०४२९",
])("%s is April 2029", (typed) => {
  expect(parseExpiry(typed)).toEqual({ expMonth: 4, expYear: 2029 });
});

test("run-together digits keep a two-digit month whole", () => {
  expect(parseExpiry("1229")).toEqual({ expMonth: 12, expYear: 2029 });
  expect(parseExpiry("1029")).toEqual({ expMonth: 10, expYear: 2029 });
});

test.each(["", "13/29", "00/29", "04", "04/2", "29/04", "04/1999", "April"])(
  "%j is refused",
  (typed) => {
    expect(parseExpiry(typed)).toBeUndefined();
  },
);

test.each(["4242-4242 4242 4242", "4000000000000002", "٣٧٨٢٨٢٢٤٦٣١٠٠٠٥"])(
  "%s has the right check digit",
  (typed) => {
    expect(hasRightCheckDigit(typed)).toBe(true);
  },
);

test("any one wrong digit is caught", () => {
  const number = "5555555555554444";
  const passing = Array.from(number)
    .flatMap((_, place) =>
      Array.from(
        "0123456789",
        (digit) => number.slice(0, place) + digit + number.slice(place + 1),
      ),
    )
    .filter(hasRightCheckDigit);
  expect(new Set(passing)).toEqual(new Set([number]));
});
