import fc from "fast-check";
import { expect, test } from "vitest";
import { DAY, HOUR, MINUTE } from "@/shared/durations";
import {
  askAgainAt,
  bookableSpan,
  busySpan,
  lateAt,
  scheduleFault,
  searchWindow,
  timeAfterDropOut,
  tripOpensAt,
} from "@/shared/scheduling";
import { BOOKING_STATUSES } from "@/shared/statuses";

fc.configureGlobal({ seed: 1 });

const at = (time: string) => Date.parse(`2027-01-10T${time}Z`);
const NOON = at("12:00");
const anyNow = fc.integer({ min: NOON, max: NOON + 36_500 * DAY });

test("at any moment, 1 hour and 720 hours ahead are bookable, and a millisecond outside is not", () => {
  fc.assert(
    fc.property(anyNow, (now) => {
      const leads = [-DAY, HOUR - 1, HOUR, 720 * HOUR, 720 * HOUR + 1];
      expect(leads.map((lead) => scheduleFault(now + lead, now))).toEqual([
        "schedule_too_soon",
        "schedule_too_soon",
        undefined,
        undefined,
        "schedule_too_far",
      ]);
      expect(bookableSpan(now)).toEqual({
        earliest: now + HOUR,
        latest: now + 720 * HOUR,
      });
      expect(scheduleFault(null, now)).toBeUndefined();
    }),
  );
});

test("the epoch is a time, not Now", () => {
  expect(scheduleFault(0, NOON)).toBe("schedule_too_soon");
});

test("a scheduled search runs for the last 24 hours, or for all the time there is", () => {
  fc.assert(
    fc.property(
      anyNow,
      fc.integer({ min: HOUR, max: 720 * HOUR }),
      (now, lead) => {
        const { offersOpenAt, expiresAt } = searchWindow(now + lead, now);
        expect([expiresAt, expiresAt - offersOpenAt]).toEqual([
          now + lead,
          Math.min(lead, DAY),
        ]);
      },
    ),
  );
});

test("a Now search runs for 10 minutes", () => {
  expect(searchWindow(null, NOON)).toEqual({
    offersOpenAt: NOON,
    expiresAt: at("12:10"),
  });
});

test("a job takes up 30 minutes of travel and its duration", () => {
  expect(busySpan(at("14:00"), 60, NOON)).toEqual({
    busyFrom: at("13:30"),
    busyUntil: at("15:00"),
  });
  expect(busySpan(null, 45, NOON)).toEqual({
    busyFrom: NOON,
    busyUntil: at("13:15"),
  });
});

test.each([
  [null, "12:02"],
  [at("12:01"), "12:02"],
  [at("12:04"), "12:02"],
  [at("12:20:00.001"), "12:10"],
  [at("13:00"), "12:30"],
  [at("23:00"), "12:30"],
])(
  "a card for %s that lapses at noon pauses its holder until %s",
  (scheduledFor, until) => {
    expect(askAgainAt(scheduledFor, NOON)).toBe(at(until));
  },
);

test("the trip opens 2 hours before the job", () => {
  expect(tripOpensAt(at("14:00"))).toBe(NOON);
});

test("only an accepted or travelling job can be late, and never within 15 minutes of acceptance", () => {
  const lateTimes = (scheduledFor) =>
    BOOKING_STATUSES.flatMap((status) => {
      const from = lateAt(status, scheduledFor, NOON);
      return from === null ? [] : [[status, from]];
    });
  expect(lateTimes(at("14:00"))).toEqual([
    ["accepted", at("14:00")],
    ["en_route", at("15:00")],
  ]);
  for (const scheduledFor of [null, at("12:05")])
    expect(lateTimes(scheduledFor)).toEqual([
      ["accepted", at("12:15")],
      ["en_route", at("13:15")],
    ]);
});

test("a drop-out keeps the time unless it is under 10 minutes away, so the new search never has less", () => {
  expect(
    [at("12:10"), at("12:09:59.999"), at("11:00"), null].map((time) =>
      timeAfterDropOut(time, NOON),
    ),
  ).toEqual([at("12:10"), null, null, null]);
  fc.assert(
    fc.property(fc.integer({ min: -HOUR, max: HOUR }), (lead) => {
      const { expiresAt } = searchWindow(
        timeAfterDropOut(NOON + lead, NOON),
        NOON,
      );
      expect(expiresAt - NOON).toBeGreaterThanOrEqual(10 * MINUTE);
    }),
  );
});
