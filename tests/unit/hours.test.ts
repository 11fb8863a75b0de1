import fc from "fast-check";
import { expect, test } from "vitest";
import { offsetsBetween } from "@/server/geo/zones";
import { DAY, HOUR, toIso } from "@/shared/durations";
import {
  instantAfter,
  nextInstantIn,
  timeWithin,
  workingSpans,
} from "@/shared/hours";
import { halfHoursBetween } from "@/shared/slots";
import { allows, QUARTER, readClock } from "../api/model/oracle-hours";

function spansOf(
  zone: string,
  hours,
  from: string,
  days: number,
  datesOff = [],
) {
  const window = {
    from: Date.parse(from),
    until: Date.parse(from) + days * DAY,
  };
  return workingSpans(
    [{ hours, datesOff }],
    offsetsBetween(zone, window.from, window.until),
    window,
  ).map((span) =>
    [span.from, span.until].map((at) => toIso(at).slice(5, 16)).join(" "),
  );
}

const SATURDAY_NIGHT = [{ day: 6, from: "22:00", to: "06:00" }];

test.each([
  ["8 hours on an ordinary night", "2027-03-06", "03-07T03:00 03-07T11:00"],
  ["7 when the clocks go forward", "2027-03-13", "03-14T03:00 03-14T10:00"],
  ["9 when they go back", "2027-11-06", "11-07T02:00 11-07T11:00"],
])("22:00 to 06:00 in New York lasts %s", (_name, date, span) => {
  expect(spansOf("America/New_York", SATURDAY_NIGHT, date, 3)).toEqual([span]);
});

test("a date off is that calendar day, so it cuts a night shift at midnight", () => {
  expect(
    spansOf("UTC", SATURDAY_NIGHT, "2027-01-09", 3, ["2027-01-10"]),
  ).toEqual(["01-09T22:00 01-10T00:00"]);
  expect(
    spansOf("UTC", SATURDAY_NIGHT, "2027-01-09", 3, ["2027-01-09"]),
  ).toEqual(["01-10T00:00 01-10T06:00"]);
});

test("spans that touch or overlap are one, also from Sunday into Monday", () => {
  const hours = [
    { day: 1, from: "00:00", to: "03:00" },
    { day: 7, from: "20:00", to: "24:00" },
    { day: 1, from: "02:00", to: "05:00" },
  ];
  expect(spansOf("UTC", hours, "2027-01-10", 2)).toEqual([
    "01-10T20:00 01-11T05:00",
  ]);
});

test("working time is counted across a break", () => {
  const spans = [
    { from: 8 * HOUR, until: 12 * HOUR },
    { from: 13 * HOUR, until: 18 * HOUR },
  ];
  expect(timeWithin(spans, { from: 11 * HOUR, until: 14 * HOUR })).toBe(
    2 * HOUR,
  );
  expect(
    [0, 10, 11, 17].map((hour) => instantAfter(spans, hour * HOUR, 2 * HOUR)),
  ).toEqual([10 * HOUR, 12 * HOUR, 14 * HOUR, undefined]);
});

const anyTime = fc
  .nat(95)
  .map((quarter) => toIso(quarter * QUARTER).slice(11, 16));
const anyHours = fc.option(
  fc.array(
    fc.record({
      day: fc.integer({ min: 1, max: 7 }),
      from: anyTime,
      to: anyTime,
    }),
  ),
);

test.each([
  ["Europe/London", "2025-03-28"],
  ["America/New_York", "2024-11-01"],
  ["America/Santiago", "2024-09-06"],
  ["America/Havana", "2024-11-01"],
  ["Australia/Lord_Howe", "2024-10-04"],
  ["Asia/Kathmandu", "2027-01-08"],
])(
  "any hours and the half hours agree with the wall clock in %s from %s",
  (zone, date) => {
    const window = {
      from: Date.parse(date),
      until: Date.parse(date) + 4 * DAY,
    };
    const offsets = offsetsBetween(zone, window.from, window.until);
    const quarters = Array.from(
      { length: (4 * DAY) / QUARTER },
      (_, index) => window.from + index * QUARTER,
    );
    const anyDates = fc.array(
      fc.nat(4).map((day) => toIso(window.from + day * DAY).slice(0, 10)),
      { maxLength: 2 },
    );
    fc.assert(
      fc.property(anyHours, anyDates, (hours, dates) => {
        const spans = workingSpans(
          [{ hours, datesOff: dates }],
          offsets,
          window,
        );
        expect(
          quarters.filter((at) => nextInstantIn(spans, at) === at),
        ).toEqual(
          quarters.filter((at) => allows([{ hours, dates }], zone, at)),
        );
      }),
      { seed: 1 },
    );
    expect(halfHoursBetween(offsets, window.from, window.until - 1)).toEqual(
      quarters.filter((at) => /:[03]0/.test(readClock(zone, at).time)),
    );
  },
);
