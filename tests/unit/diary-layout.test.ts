import fc from "fast-check";
import { expect, test } from "vitest";
import { hoursToShow, placeEntries } from "@/lib/diary/day-layout";
import { HOUR, MINUTE, toIso } from "@/shared/durations";

const timed = (from: number, to: number) => ({
  from: toIso(from),
  to: toIso(to),
});

test("no booking is drawn over another, too small to tap, or outside the day", () => {
  const shown = { start: 0, end: 24 * HOUR };
  const bookings = fc.array(
    fc.tuple(
      fc.integer({ min: -4, max: 1439 }),
      fc.integer({ min: 5, max: 600 }),
    ),
    { maxLength: 30 },
  );
  fc.assert(
    fc.property(bookings, (times) => {
      const entries = times.map(([at, length]) =>
        timed(at * MINUTE, (at + length) * MINUTE),
      );
      const placed = placeEntries(entries as never, shown, 44 * MINUTE);
      expect(placed).toHaveLength(entries.length);
      for (const a of placed) {
        expect(a.start >= 0 && a.end <= shown.end && a.lane < a.lanes).toBe(
          true,
        );
        expect(a.end - a.start).toBeGreaterThanOrEqual(44 * MINUTE);
        const beside = placed.filter(
          (b) => b !== a && a.start < b.end && b.start < a.end,
        );
        expect(
          beside.filter((b) => b.lane === a.lane || b.lanes !== a.lanes),
        ).toEqual([]);
        if (beside.length === 0) expect(a.lanes).toBe(1);
      }
    }),
    { seed: 1 },
  );
});

test.each([
  ["an empty day", 24, [], [], [8, 18]],
  ["an early shift and a late job", 24, [[6.5, 12]], [[20, 21.25]], [6, 22]],
  ["a job left open since last week", 24, [], [[-190, 9]], [0, 18]],
  ["a day on which the clocks go back", 25, [[0, 25]], [[24.5, 26]], [0, 25]],
])("the hours shown cover %s", (_, length, shifts, jobs, [first, last]) => {
  // India's midnight is not on an hour of UTC.
  const midnight = Date.parse("2027-01-10T18:30:00Z");
  const span = ([from, to]) =>
    timed(midnight + from * HOUR, midnight + to * HOUR);
  expect(
    hoursToShow({
      ...span([0, length]),
      providers: [{ working: shifts.map(span) }],
      entries: jobs.map(span),
    } as never),
  ).toEqual({ start: midnight + first * HOUR, end: midnight + last * HOUR });
});
