import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { DAY, HOUR, MINUTE } from "@/shared/durations";
import { jobsClash, leaveBy } from "@/shared/journeys";
import {
  askAgainAt,
  bookableSpan,
  busySpan,
  noProviderWarningAt,
  scheduleFault,
  searchWindow,
  timeAfterDropOut,
  tripOpensAt,
} from "@/shared/scheduling";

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
  [at("15:00"), "13:30"],
  [at("23:00"), "14:00"],
])(
  "an offer for %s that lapses at noon pauses its holder until %s",
  (scheduledFor, until) => {
    expect(askAgainAt(scheduledFor, NOON)).toBe(at(until));
  },
);

test("the trip opens 2 hours before the job", () => {
  expect(tripOpensAt(at("14:00"))).toBe(NOON);
});

test("a customer is warned two hours before, or once the search has had ten minutes, and never for Now", () => {
  expect(
    [at("18:00"), at("13:00"), null].map((time) =>
      noProviderWarningAt(time, NOON),
    ),
  ).toEqual([at("16:00"), at("12:10"), Infinity]);
});

describe("two one-hour jobs", () => {
  const job = (time: string, lat: number) => ({
    lat,
    lng: 0,
    ...busySpan(at(time), 60, 0),
  });

  test.each([
    [0, "11:29", true],
    [0, "11:30", false],
    [0, "08:31", true],
    [0, "08:30", false],
    [14, "11:30", false],
    [40, "11:30", true],
    [40, "12:30", false],
    [40, "08:00", true],
    [40, "07:30", false],
  ])("%i km apart, at 10:00 and %s, clash: %s", (km, time, clash) => {
    const [one, other] = [job("10:00", 0), job(time, km / 111.2)];
    expect([jobsClash(one, other), jobsClash(other, one)]).toEqual([
      clash,
      clash,
    ]);
  });

  test("have the same gap as Leave by allows", () => {
    expect([leaveBy(NOON, 3), leaveBy(NOON, 40)]).toEqual([
      at("11:30"),
      at("10:40"),
    ]);
  });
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
