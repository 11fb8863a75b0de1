/** Hours by brute force: it reads the clock at the address every quarter of an hour, where the server computes spans. */
import { MINUTE } from "@/shared/durations";

export const QUARTER = 15 * MINUTE;

const clocks = new Map();

/** The date, weekday and time at the start of the quarter hour. */
export function readClock(timeZone: string, instant: number) {
  if (!clocks.has(timeZone))
    clocks.set(timeZone, {
      format: new Intl.DateTimeFormat("sv", {
        timeZone,
        dateStyle: "short",
        timeStyle: "short",
      }).format,
      readings: new Map(),
    });
  const { format, readings } = clocks.get(timeZone);
  const quarter = Math.floor(instant / QUARTER);
  if (!readings.has(quarter)) {
    const [date, time] = format(quarter * QUARTER).split(" ");
    readings.set(quarter, {
      date,
      time,
      weekday: new Date(date).getUTCDay() || 7,
    });
  }
  return readings.get(quarter);
}

function isInWeek(hours, { weekday, time }) {
  return (
    hours === null ||
    hours.some(({ day, from, to }) =>
      from < to
        ? weekday === day && from <= time && time < to
        : (weekday === day && from <= time) ||
          (weekday === (day % 7) + 1 && time < to),
    )
  );
}

export function allows(calendars, timeZone: string, instant: number) {
  const clock = readClock(timeZone, instant);
  return calendars.every(
    ({ hours, dates }) => !dates.includes(clock.date) && isInWeek(hours, clock),
  );
}

/** How much of the time between the two instants the calendars allow. It stops counting at `enough`. */
export function timeAllowed(
  calendars,
  timeZone: string,
  from: number,
  until: number,
  enough = Infinity,
) {
  let total = 0;
  for (let at = from; at < until && total < enough;) {
    const next = Math.min(until, (Math.floor(at / QUARTER) + 1) * QUARTER);
    if (allows(calendars, timeZone, at)) total += next - at;
    at = next;
  }
  return total;
}
