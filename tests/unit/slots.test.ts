import fc from "fast-check";
import { expect, it } from "vitest";
import { offsetsBetween } from "@/server/geo/zones";
import { DAY, MINUTE, toIso } from "@/shared/durations";
import { scheduleFault } from "@/shared/scheduling";
import {
  clockTimeOf,
  dayOfWallTime,
  instantOfClockTime,
  slotRange,
  slotsOfDay,
  weeksCovering,
} from "@/shared/slots";
import { toWallTime } from "@/shared/wall-clock";

const dayOf = (date) => Date.parse(date) / DAY;
const offsetsFor = (zone, now) =>
  offsetsBetween(zone, now - DAY, now + 32 * DAY);
const slotsIn = (zone, date, now) =>
  slotsOfDay(
    offsetsFor(zone, Date.parse(now)),
    dayOf(date),
    Date.parse(now),
  ).map(toIso);

it("puts Kathmandu's slots on its own half hours", () => {
  expect(slotsIn("Asia/Kathmandu", "2027-01-12", "2027-01-10")[20]).toBe(
    "2027-01-12T04:15:00.000Z",
  );
});

it("skips New York's missing hour and gives the repeated one twice", () => {
  expect(slotsIn("America/New_York", "2027-03-14", "2027-03-01")).toHaveLength(
    46,
  );
  const autumn = slotsIn("America/New_York", "2027-11-07", "2027-10-20");
  expect(autumn).toHaveLength(50);
  expect([autumn[3], autumn[5]]).toEqual([
    "2027-11-07T05:30:00.000Z",
    "2027-11-07T06:30:00.000Z",
  ]);
});

it("does not suggest a slot that is about to lapse", () => {
  const now = Date.parse("2027-01-10T12:29:00Z");
  const { first, suggested } = slotRange(offsetsFor("Europe/London", now), now);
  expect([first, suggested].map(toIso)).toEqual([
    "2027-01-10T13:30:00.000Z",
    "2027-01-10T14:00:00.000Z",
  ]);
});

it("starts weeks on the phone's first weekday", () => {
  const sunday = dayOf("2027-01-10");
  expect(weeksCovering(sunday, sunday + 1, 0).map(([day]) => day)).toEqual([
    sunday,
  ]);
  expect(weeksCovering(sunday, sunday + 1, 1).map(([day]) => day)).toEqual([
    sunday - 6,
    sunday + 1,
  ]);
});

it("shows every bookable half hour once, and nothing that the server would refuse", () => {
  fc.assert(
    fc.property(
      fc.constantFrom(
        "Asia/Kathmandu",
        "America/New_York",
        "Australia/Lord_Howe",
        "America/Santiago",
        "Pacific/Kiritimati",
      ),
      fc.integer({ min: 0, max: 365 * 24 * 60 }),
      (zone, minutes) => {
        const now = Date.parse("2027-01-01") + minutes * MINUTE;
        const offsets = offsetsFor(zone, now);
        const { first, last } = slotRange(offsets, now);
        const [from, to] = [first, last].map((slot) =>
          dayOfWallTime(toWallTime(offsets, slot)),
        );
        const slots = Array.from({ length: to - from + 1 }, (_, index) =>
          slotsOfDay(offsets, from + index, now),
        ).flat();
        expect(slots).toHaveLength(719 * 2);
        expect(slots.filter((slot) => scheduleFault(slot, now))).toEqual([]);
        expect(slots).toEqual(
          slots.map((_, index) => first + index * 30 * MINUTE),
        );
        expect(
          slots.map((slot) =>
            instantOfClockTime(offsets, clockTimeOf(offsets, slot)),
          ),
        ).toEqual(slots);
      },
    ),
    { seed: 2027, numRuns: 60 },
  );
});
