import { DAY, HOUR, MINUTE } from "./durations";
import { bookableSpan } from "./scheduling";
import { instantsOfWallTime, toWallTime, type Offsets } from "./wall-clock";

const SLOT_STEP = 30 * MINUTE;
/** A suggested time must still be allowed once the customer has read the form and confirmed. */
const TIME_TO_CONFIRM = 2 * MINUTE;

export const DAY_PARTS = ["night", "morning", "afternoon", "evening"] as const;
export type DayPart = (typeof DAY_PARTS)[number];

/** A time as the customer means it: what the clock at the address will read, and which time round if it repeats. */
export type ClockTime = { wallTime: number; secondPass: boolean };

/** Days are counted from 1970 on the address's calendar. */
export const dayOfWallTime = (wallTime: number): number =>
  Math.floor(wallTime / DAY);

export const dayPartOf = (wallTime: number): DayPart =>
  DAY_PARTS[Math.floor((wallTime % DAY) / (6 * HOUR))] ?? "night";

export function clockTimeOf(offsets: Offsets, instant: number): ClockTime {
  const wallTime = toWallTime(offsets, instant);
  return {
    wallTime,
    secondPass: instantsOfWallTime(offsets, wallTime)[1] === instant,
  };
}

/** Undefined where the clocks skip that time. */
export function instantOfClockTime(
  offsets: Offsets,
  { wallTime, secondPass }: ClockTime,
): number | undefined {
  return instantsOfWallTime(offsets, wallTime).at(secondPass ? -1 : 0);
}

/** The instants at which the wall clock shows a whole or half hour, both ends included. */
export function halfHoursBetween(
  offsets: Offsets,
  from: number,
  to: number,
): number[] {
  const changes = offsets.slice(1).map((offset) => Date.parse(offset.from));
  const instants: number[] = [];
  for (const [index, { minutes }] of offsets.entries()) {
    const shift = minutes * MINUTE;
    const start = Math.max(from, changes[index - 1] ?? from);
    const end = Math.min(to + 1, changes[index] ?? Infinity);
    let at = Math.ceil((start + shift) / SLOT_STEP) * SLOT_STEP - shift;
    for (; at < end; at += SLOT_STEP) instants.push(at);
  }
  return instants;
}

/** The day's bookable half hours, in order. One exactly an hour away is left out, as it would lapse before any tap. */
export function slotsOfDay(
  offsets: Offsets,
  day: number,
  now: number,
): number[] {
  const { earliest, latest } = bookableSpan(now);
  return halfHoursBetween(
    offsets,
    Math.max(earliest + 1, (day - 1) * DAY),
    Math.min(latest, (day + 2) * DAY),
  ).filter((slot) => dayOfWallTime(toWallTime(offsets, slot)) === day);
}

/** The first and last slot, and the first that leaves time to confirm. */
export function slotRange(
  offsets: Offsets,
  now: number,
): { first: number; suggested: number; last: number } {
  const { earliest, latest } = bookableSpan(now);
  const around = (instant: number) => {
    const day = dayOfWallTime(toWallTime(offsets, instant));
    return [day - 1, day, day + 1].flatMap((each) =>
      slotsOfDay(offsets, each, now),
    );
  };
  const opening = around(earliest);
  return {
    first: Math.min(...opening),
    suggested: Math.min(
      ...opening.filter((slot) => slot >= earliest + TIME_TO_CONFIRM),
    ),
    last: Math.max(...around(latest)),
  };
}

/** Whole weeks that cover the days from `first` to `last`. `weekStart` 0 is Sunday. */
export function weeksCovering(
  first: number,
  last: number,
  weekStart: number,
): number[][] {
  const start =
    first - ((new Date(first * DAY).getUTCDay() - weekStart + 7) % 7);
  return Array.from({ length: Math.floor((last - start) / 7) + 1 }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => start + week * 7 + weekday),
  );
}
