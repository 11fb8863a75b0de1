import type { RouteReply } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";
import {
  bookableSpan,
  scheduleFault,
  type ScheduleFault,
} from "@/shared/scheduling";
import { dayOfWallTime, slotRange } from "@/shared/slots";
import { toWallTime } from "@/shared/wall-clock";
import type { AddressZone } from "./when";

const HALF_HOUR = 30 * MINUTE;
const NEAREST_OFFERED = 3;

export type Slot = { at: number; day: number; free: boolean };

/** When one service can be had at one address. */
export type Availability = AddressZone & {
  /** The half hours in which the firm is open, in order. */
  slots: Slot[];
  covered: boolean;
  closed: boolean;
  /** When a closed firm opens, if it does within the limits. */
  opensAt?: number;
};

export type DayState = "free" | "full" | "closed";

/** `unchecked` is a minute beside a free half hour, which only the server can judge. */
export type TimeVerdict =
  "free" | "unchecked" | "taken" | "closed" | "uncovered" | ScheduleFault;

export function readAvailability({
  items,
  timeZone,
  offsets,
  covered,
  closed,
  opensAt,
}: RouteReply<"GET /slots">): Availability {
  return {
    timeZone,
    offsets,
    covered,
    closed,
    opensAt: opensAt ? Date.parse(opensAt) : undefined,
    slots: items.map((item) => {
      const at = Date.parse(item.at);
      return {
        at,
        day: dayOfWallTime(toWallTime(offsets, at)),
        free: item.free,
      };
    }),
  };
}

/** Without those that have come too near since the server listed them. */
export function slotsByDay(
  { slots }: Availability,
  now: number,
): Map<number, Slot[]> {
  const { earliest } = bookableSpan(now);
  const byDay = new Map<number, Slot[]>();
  for (const slot of slots) {
    if (slot.at <= earliest) continue;
    if (!byDay.has(slot.day)) byDay.set(slot.day, []);
    byDay.get(slot.day)?.push(slot);
  }
  return byDay;
}

export function dayStateOf(slots: readonly Slot[] = []): DayState {
  if (slots.length === 0) return "closed";
  return slots.some(({ free }) => free) ? "free" : "full";
}

/** In order, and each far enough off to be confirmed in time. */
export function freeTimes(
  { slots, offsets }: Availability,
  now: number,
): number[] {
  const { suggested } = slotRange(offsets, now);
  return slots
    .filter(({ at, free }) => free && at >= suggested)
    .map(({ at }) => at);
}

/** The few closest to a time that cannot be had, in order. */
export function nearestFreeTimes(
  availability: Availability,
  wanted: number,
  now: number,
  count = NEAREST_OFFERED,
): number[] {
  return freeTimes(availability, now)
    .filter((time) => time !== wanted)
    .sort((a, b) => Math.abs(a - wanted) - Math.abs(b - wanted))
    .slice(0, count)
    .sort((a, b) => a - b);
}

export function judgeTime(
  { slots, covered }: Availability,
  time: number,
  now: number,
): TimeVerdict {
  const fault = scheduleFault(time, now);
  if (fault) return fault;
  if (!covered) return "uncovered";
  const beside = slots.filter(({ at }) => Math.abs(at - time) < HALF_HOUR);
  if (beside.length === 0) return "closed";
  if (!beside.some(({ free }) => free)) return "taken";
  return beside[0]?.at === time ? "free" : "unchecked";
}

/** The customer has been told that the time is not free, and may ask for it anyway. */
export const isNotFree = (
  verdict: TimeVerdict | undefined,
): verdict is "taken" | "closed" | "uncovered" =>
  verdict === "taken" || verdict === "closed" || verdict === "uncovered";
