import type { Hours } from "./contract/hours";
import { DAY, MINUTE } from "./durations";
import type { Offsets } from "./wall-clock";

/** The end is excluded. A list of spans is in order, and no two of them touch. */
export type Span = { from: number; until: number };

/** The firm's or a provider's week, and the dates on which it does not apply. */
export type Calendar = { hours: Hours; datesOff: readonly string[] };

const ALWAYS: Span = { from: -Infinity, until: Infinity };

const timeOfDay = (time: string) =>
  (Number(time.slice(0, 2)) * 60 + Number(time.slice(3))) * MINUTE;

/** Monday is 1. Day 0, 1 January 1970, was a Thursday. */
const weekdayOf = (day: number) => ((day + 3) % 7) + 1;

function join(spans: Span[]): Span[] {
  const joined: Span[] = [];
  for (const { from, until } of spans.sort((a, b) => a.from - b.from)) {
    const last = joined.at(-1);
    if (last && from <= last.until) last.until = Math.max(last.until, until);
    else joined.push({ from, until });
  }
  return joined;
}

export function intersectSpans(
  first: readonly Span[],
  second: readonly Span[],
): Span[] {
  const common: Span[] = [];
  let [i, j] = [0, 0];
  for (let a, b; (a = first[i]) && (b = second[j]);) {
    const from = Math.max(a.from, b.from);
    const until = Math.min(a.until, b.until);
    if (from < until) common.push({ from, until });
    if (a.until < b.until) i++;
    else j++;
  }
  return common;
}

function wallSpansOfWeek(hours: Hours, within: Span): Span[] {
  if (!hours) return [ALWAYS];
  // From the day before, whose last span may run past midnight.
  const firstDay = Math.floor(within.from / DAY) - 1;
  const spans: Span[] = [];
  for (const { day, from, to } of hours) {
    const opens = timeOfDay(from);
    const closes = timeOfDay(to) + (to > from ? 0 : DAY);
    let midnight = (firstDay + ((day - weekdayOf(firstDay) + 7) % 7)) * DAY;
    for (; midnight < within.until; midnight += 7 * DAY)
      spans.push({ from: midnight + opens, until: midnight + closes });
  }
  return join(spans);
}

function wallSpansBetween(datesOff: readonly string[]): Span[] {
  const midnights = datesOff.map(Date.parse).sort((a, b) => a - b);
  return [-Infinity, ...midnights]
    .map((midnight, index) => ({
      from: midnight + DAY,
      until: midnights[index] ?? Infinity,
    }))
    .filter(({ from, until }) => from < until);
}

/** The instants of `window` at which the wall clock shows a time that every calendar allows. */
export function workingSpans(
  calendars: readonly Calendar[],
  offsets: Offsets,
  window: Span,
): Span[] {
  const changes = offsets.slice(1).map(({ from }) => Date.parse(from));
  return join(
    offsets.flatMap(({ minutes }, index) => {
      const shift = minutes * MINUTE;
      const within = {
        from: Math.max(window.from, changes[index - 1] ?? -Infinity) + shift,
        until: Math.min(window.until, changes[index] ?? Infinity) + shift,
      };
      let spans = intersectSpans([within], [ALWAYS]);
      for (const { hours, datesOff } of calendars) {
        spans = intersectSpans(spans, wallSpansOfWeek(hours, within));
        spans = intersectSpans(spans, wallSpansBetween(datesOff));
      }
      return spans.map(({ from, until }) => ({
        from: from - shift,
        until: until - shift,
      }));
    }),
  );
}

/** Whether the whole of `span` lies inside one of `spans`. */
export const spansCover = (spans: readonly Span[], span: Span): boolean =>
  spans.some(({ from, until }) => from <= span.from && span.until <= until);

/** How much of `window` lies inside `spans`. */
export const timeWithin = (spans: readonly Span[], window: Span): number =>
  intersectSpans(spans, [window]).reduce(
    (total, { from, until }) => total + until - from,
    0,
  );

/** `instant` itself if it lies inside `spans`, or else when the next of them begins. */
export function nextInstantIn(
  spans: readonly Span[],
  instant: number,
): number | undefined {
  const next = spans.find(({ until }) => until > instant);
  return next && Math.max(next.from, instant);
}

/** When `duration` will have passed inside `spans`, counting from `start`. */
export function instantAfter(
  spans: readonly Span[],
  start: number,
  duration: number,
): number | undefined {
  let left = duration;
  for (const span of intersectSpans(spans, [
    { from: start, until: Infinity },
  ])) {
    if (span.from + left <= span.until) return span.from + left;
    left -= span.until - span.from;
  }
  return undefined;
}
