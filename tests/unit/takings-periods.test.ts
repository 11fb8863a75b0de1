import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { periodOf } from "@/lib/takings/periods";

beforeAll(() => void vi.stubEnv("TZ", "Europe/London"));
afterAll(() => void vi.unstubAllEnvs());

/** The day on which London's clocks go forward. */
const SUNDAY = Date.parse("2027-03-28T12:00:00Z");

test.each([
  ["today", 0, 1, "2027-03-28T00", "2027-03-28T23", 1],
  ["thisWeek", 0, 1, "2027-03-22T00", "2027-03-28T23", 7],
  ["thisWeek", 0, 0, "2027-03-28T00", "2027-04-03T23", 7],
  ["lastWeek", 0, 6, "2027-03-20T00", "2027-03-27T00", 7],
  ["month", 0, 1, "2027-03-01T00", "2027-03-31T23", 31],
  ["month", 1, 1, "2027-02-01T00", "2027-03-01T00", 28],
  ["month", 3, 1, "2026-12-01T00", "2027-01-01T00", 31],
])(
  "%s, %i months back, with weeks from day %i, runs from %s to %s",
  (kind, monthsBack, weekStart, from, to, days) => {
    const period = periodOf({ kind, monthsBack }, SUNDAY, weekStart);
    expect([period.from, period.to]).toEqual([
      `${from}:00:00.000Z`,
      `${to}:00:00.000Z`,
    ]);
    expect(period.dayStarts).toHaveLength(days);
  },
);

test("a firm's period follows its own calendar, also where the clocks skip midnight", () => {
  const havana = {
    offsets: [
      { from: "2027-01-01T00:00:00Z", minutes: -300 },
      { from: "2027-03-14T05:00:00Z", minutes: -240 },
    ],
  };
  const aprilInLondon = Date.parse("2027-04-01T02:00:00Z");
  const { from, to, dayStarts } = periodOf(
    { kind: "month", monthsBack: 0 },
    aprilInLondon,
    1,
    havana,
  );
  expect([from, dayStarts[13], to]).toEqual([
    "2027-03-01T05:00:00.000Z",
    "2027-03-14T05:00:00.000Z",
    "2027-04-01T04:00:00.000Z",
  ]);
});
