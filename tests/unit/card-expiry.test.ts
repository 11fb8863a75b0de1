import { expect, test } from "vitest";
import { parseExpiry } from "@/lib/payments/card-expiry";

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
