import type { Translate } from "@/lib/i18n";
import { DAY, HOUR, MINUTE } from "@/shared/durations";
import {
  instantsOfWallTime,
  offsetAt,
  toWallTime,
  type Offsets,
} from "@/shared/wall-clock";
import { gregorianLocale, wallTimeFormat } from "./intl";

/** Milliseconds, or ISO text as the API sends it. */
type Instant = number | string;
/** A booking, an offer or the reply of `GET /slots`. */
export type Zone = { offsets: Offsets };

const STYLES = {
  time: { hour: "numeric", minute: "2-digit" },
  /** Tue, Jan 12 */
  day: { weekday: "short", month: "short", day: "numeric" },
  /** Tuesday, January 12 */
  fullDay: { weekday: "long", month: "long", day: "numeric" },
  /** Jan 12, 2027 */
  date: { year: "numeric", month: "short", day: "numeric" },
  /** January 2027 */
  month: { year: "numeric", month: "long" },
  shortMonth: { month: "short" },
  weekday: { weekday: "short" },
  weekdayInitial: { weekday: "narrow" },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;
type WallStyle = keyof typeof STYLES;

const DAY_WORDS = ["yesterday", "today", "tomorrow"] as const;

const toMs = (instant: Instant): number =>
  typeof instant === "string" ? Date.parse(instant) : instant;

const phoneOffsetAt = (instant: number): number =>
  -new Date(instant).getTimezoneOffset();

/** The phone's own zone, for times that belong to no address. */
export const phoneZoneAt = (instant: Instant): Zone => ({
  offsets: [
    { from: "1970-01-01T00:00:00Z", minutes: phoneOffsetAt(toMs(instant)) },
  ],
});

/** Whole days since 1970 on the zone's calendar. */
export const dayNumber = (instant: Instant, { offsets }: Zone): number =>
  Math.floor(toWallTime(offsets, toMs(instant)) / DAY);

function utcOffsetText(minutes: number): string {
  const size = Math.abs(minutes);
  const rest = size % 60 ? `:${String(size % 60).padStart(2, "0")}` : "";
  return size
    ? `UTC${minutes < 0 ? "−" : "+"}${Math.floor(size / 60)}${rest}`
    : "UTC";
}

export function createTimeFormats(
  locale: string,
  clock24: boolean,
  t: Translate,
) {
  const formatters: Partial<Record<WallStyle, (wallTime: number) => string>> =
    {};
  let dateLocale: string | undefined;

  /** A wall time (see shared/wall-clock), in the given style. */
  function wall(wallTime: number, style: WallStyle): string {
    dateLocale ??= gregorianLocale(locale);
    formatters[style] ??= wallTimeFormat(dateLocale, {
      ...STYLES[style],
      ...(style === "time" &&
        (clock24
          ? { hour: "2-digit", hourCycle: "h23" }
          : { hourCycle: "h12" })),
    });
    return formatters[style](wallTime);
  }

  const at = (instant: Instant, zone: Zone, style: WallStyle): string =>
    wall(toWallTime(zone.offsets, toMs(instant)), style);

  /** Which of the two it is, where the clocks go back and a time occurs twice. */
  function repeat(instant: Instant, { offsets }: Zone): string | undefined {
    const ms = toMs(instant);
    const [first, second] = instantsOfWallTime(
      offsets,
      toWallTime(offsets, ms),
    );
    if (second === undefined) return undefined;
    return t(
      ms === first ? "common.time.beforeChange" : "common.time.afterChange",
    );
  }

  function time(instant: Instant, zone = phoneZoneAt(instant)): string {
    const text = at(instant, zone, "time");
    const which = repeat(instant, zone);
    return which ? t("common.time.noted", { time: text, note: which }) : text;
  }

  /** "Today", "Tomorrow" or "Yesterday" at the address. */
  function dayWord(
    instant: Instant,
    zone: Zone,
    now: number,
  ): string | undefined {
    // While the phone is on another date, "today" would mean two things.
    if (dayNumber(now, zone) !== dayNumber(now, phoneZoneAt(now)))
      return undefined;
    const word = DAY_WORDS[dayNumber(instant, zone) - dayNumber(now, zone) + 1];
    return word && t(`common.time.${word}`);
  }

  /** The date. Given `now`, a word for it if there is one, and the year if it is far off. */
  function day(
    instant: Instant,
    zone = phoneZoneAt(instant),
    now?: number,
  ): string {
    if (now === undefined) return at(instant, zone, "day");
    const far = Math.abs(dayNumber(instant, zone) - dayNumber(now, zone)) > 180;
    return (
      dayWord(instant, zone, now) ?? at(instant, zone, far ? "date" : "day")
    );
  }

  /** Whose time it is, or undefined when the phone's clock reads the same. */
  function zoneNote(instant: Instant, { offsets }: Zone): string | undefined {
    const minutes = offsetAt(offsets, toMs(instant));
    return minutes === phoneOffsetAt(toMs(instant))
      ? undefined
      : t("common.time.atAddress", { offset: utcOffsetText(minutes) });
  }

  const dayAndTime = (
    instant: Instant,
    zone = phoneZoneAt(instant),
    now?: number,
  ): string =>
    t("common.time.dayAndTime", {
      day: day(instant, zone, now),
      time: time(instant, zone),
    });

  /** Complete in itself, for sentences and notifications: day, time and whose time. */
  function moment(instant: Instant, zone: Zone, now?: number): string {
    const text = dayAndTime(instant, zone, now);
    const note = zoneNote(instant, zone);
    return note ? t("common.time.zoned", { time: text, note }) : text;
  }

  /** As `moment`, with "tomorrow" in lower case, and without a zone note that is shown already. */
  function momentMidSentence(
    instant: Instant,
    zone: Zone,
    now: number,
    noteShown?: string,
  ): string {
    const word = dayWord(instant, zone, now) ?? "";
    const format = zoneNote(instant, zone) === noteShown ? dayAndTime : moment;
    return format(instant, zone, now).replace(word, word.toLowerCase());
  }

  /** "45 min", "1 h 30 min" or "2 d 3 h", rounded up to the minute. */
  function duration(ms: number): string {
    const total = Math.ceil(Math.max(0, ms) / MINUTE) * MINUTE;
    const days = Math.floor(total / DAY);
    const hours = Math.floor((total % DAY) / HOUR);
    const minutes = (total % HOUR) / MINUTE;
    return [
      days > 0 && t("common.units.days", { count: days }),
      hours > 0 && t("common.units.hours", { count: hours }),
      days === 0 &&
        (minutes > 0 || hours === 0) &&
        t("common.units.minutes", { count: minutes }),
    ]
      .filter(Boolean)
      .join(" ");
  }

  return {
    wall,
    at,
    time,
    day,
    repeat,
    zoneNote,
    dayAndTime,
    moment,
    momentMidSentence,
    duration,
  };
}

/** "9:05", rounded up to the second. */
export function countdownText(ms: number): string {
  const seconds = Math.ceil(Math.max(0, ms) / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}
