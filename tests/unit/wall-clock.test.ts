import fc from "fast-check";
import moment from "moment-timezone";
import { expect, test } from "vitest";
import { offsetsBetween } from "@/server/geo/zones";
import { DAY, HOUR, MINUTE, toIso } from "@/shared/durations";
import { instantsOfWallTime, offsetAt, toWallTime } from "@/shared/wall-clock";

const [YEAR_START, YEAR_END] = [Date.UTC(2027, 0), Date.UTC(2028, 0)];
const offsetsOf = (zone: string) =>
  offsetsBetween(zone, YEAR_START - DAY, YEAR_END + DAY);

test.each([
  ["Asia/Kolkata", "01-12T10:00", ["01-12T04:30"]],
  ["Asia/Kathmandu", "01-12T10:00", ["01-12T04:15"]],
  ["Pacific/Kiritimati", "01-12T10:00", ["01-11T20:00"]],
  ["America/New_York", "03-14T01:59", ["03-14T06:59"]],
  ["America/New_York", "03-14T02:00", []],
  ["America/New_York", "03-14T02:59", []],
  ["America/New_York", "03-14T03:00", ["03-14T07:00"]],
  ["America/New_York", "11-07T00:59", ["11-07T04:59"]],
  ["America/New_York", "11-07T01:00", ["11-07T05:00", "11-07T06:00"]],
  ["America/New_York", "11-07T02:00", ["11-07T07:00"]],
  ["Australia/Lord_Howe", "04-04T01:45", ["04-03T14:45", "04-03T15:15"]],
  ["America/Santiago", "09-05T00:00", []],
])("in %s, %s of 2027 is %j in UTC", (zone, local, instants) => {
  const found = instantsOfWallTime(
    offsetsOf(zone),
    Date.parse(`2027-${local}Z`),
  );
  expect(found.map((instant) => toIso(instant).slice(5, 16))).toEqual(instants);
});

test("around every change of the clocks in 2027, an instant shows as the zone database has it, and comes back", () => {
  const changes = moment.tz.names().flatMap((zone) =>
    moment.tz
      .zone(zone)
      .untils.filter((at) => at > YEAR_START && at < YEAR_END)
      .map((at) => ({ zone, at })),
  );
  const offset = fc.oneof(
    fc.constantFrom(-1, 0),
    fc.integer({ min: -3 * HOUR, max: 3 * HOUR }),
  );
  fc.assert(
    fc.property(fc.constantFrom(...changes), offset, ({ zone, at }, shift) => {
      const [offsets, instant] = [offsetsOf(zone), at + shift];
      const wallTime = toWallTime(offsets, instant);
      expect((wallTime - instant) / MINUTE).toBe(
        moment.tz(instant, zone).utcOffset() + 0,
      );
      expect(instantsOfWallTime(offsets, wallTime)).toContain(instant);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test("outside the offsets that were sent, the nearest one holds", () => {
  const offsets = offsetsOf("Australia/Sydney").slice(0, 2);
  expect([offsetAt(offsets, 0), offsetAt(offsets, Date.UTC(2040, 0))]).toEqual([
    660, 600,
  ]);
});
