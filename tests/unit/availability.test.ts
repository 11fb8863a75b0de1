import { expect, test } from "vitest";
import {
  dayStateOf,
  freeTimes,
  judgeTime,
  nearestFreeTimes,
  readAvailability,
  slotsByDay,
} from "@/lib/booking/availability";
import { DAY, toIso } from "@/shared/durations";

/** On the wall clock in Delhi, on a day of January 2027. */
const at = (time: string, day = 12) =>
  Date.parse(`2027-01-${day}T${time}+05:30`);
const NOW = at("00:00");

const delhi = readAvailability({
  timeZone: "Asia/Kolkata",
  offsets: [{ from: toIso(0), minutes: 330 }],
  covered: true,
  closed: false,
  items: [
    [at("02:00"), true],
    [at("02:30"), true],
    [at("03:00"), false],
    [at("03:30"), false],
    [at("04:00"), true],
    [at("04:30"), true],
    [at("00:00", 13), false],
  ].map(([time, free]) => ({ at: toIso(time), free })),
});

test.each([
  ["02:00", "free"],
  ["02:10", "unchecked"],
  ["02:45", "unchecked"],
  ["03:00", "taken"],
  ["03:10", "taken"],
  ["05:00", "closed"],
  ["00:30", "schedule_too_soon"],
])("%s is %s", (time, verdict) => {
  expect(judgeTime(delhi, at(time), NOW)).toBe(verdict);
});

test("the limits are explained before an address that nobody covers", () => {
  const uncovered = { ...delhi, covered: false };
  expect(judgeTime(uncovered, at("03:00"), NOW)).toBe("uncovered");
  expect(judgeTime(uncovered, NOW + 31 * DAY, NOW)).toBe("schedule_too_far");
});

test("days are those at the address, and lose their slots as time passes", () => {
  const statesAt = (now: number) =>
    [11, 12, 13].map((day) =>
      dayStateOf(slotsByDay(delhi, now).get(Date.UTC(2027, 0, day) / DAY)),
    );
  expect(statesAt(NOW)).toEqual(["closed", "free", "full"]);
  expect(statesAt(at("03:30"))).toEqual(["closed", "closed", "full"]);
});

test("the earliest free time leaves time to confirm", () => {
  expect(freeTimes(delhi, at("00:50"))[0]).toBe(at("02:00"));
  expect(freeTimes(delhi, at("00:59"))[0]).toBe(at("02:30"));
});

test("the nearest free times lie on both sides, in order, without the wanted one", () => {
  expect(nearestFreeTimes(delhi, at("03:30"), NOW)).toEqual([
    at("02:30"),
    at("04:00"),
    at("04:30"),
  ]);
  expect(nearestFreeTimes(delhi, at("02:00"), NOW, 1)).toEqual([at("02:30")]);
});
