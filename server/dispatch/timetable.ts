import type { ProviderRow } from "@/drizzle/schema";
import {
  intersectSpans,
  timeWithin,
  workingSpans,
  type Calendar,
  type Span,
} from "@/shared/hours";
import type { Db } from "../db/database";
import type { Tx } from "../db/tx";
import { offsetsBetween } from "../geo/zones";
import { readFirmSettings, type StoredSettings } from "../settings/settings";
import type { Job } from "./facts";
import type { Timetable } from "./rule";

type FirmHours = Pick<StoredSettings, "openingHours" | "closedDates">;
type OwnHours = Pick<ProviderRow, "workingHours" | "daysOff">;

/** What every judgement starts from. */
export type Context = { db: Db; firm: FirmHours; now: number };

export const readContext = async (db: Db, now: number): Promise<Context> => ({
  db,
  firm: await readFirmSettings(db),
  now,
});

/** Reads the time last, since a statement sent before this one may have waited for a lock. */
export const contextOf = async (tx: Tx): Promise<Context> => ({
  db: tx.db,
  firm: await readFirmSettings(tx.db),
  now: tx.now(),
});

const spansIn = (timeZone: string, calendar: Calendar, window: Span) =>
  calendar.hours === null && calendar.datesOff.length === 0
    ? [window]
    : workingSpans(
        [calendar],
        offsetsBetween(timeZone, window.from, window.until),
        window,
      );

export const openingSpans = (
  firm: FirmHours,
  timeZone: string,
  window: Span,
): Span[] =>
  spansIn(
    timeZone,
    { hours: firm.openingHours, datesOff: firm.closedDates },
    window,
  );

const ownSpans = (own: OwnHours, timeZone: string, window: Span) =>
  spansIn(timeZone, { hours: own.workingHours, datesOff: own.daysOff }, window);

/** A provider works when the firm's hours and their own both allow. */
export const workingSpansOf = (
  own: OwnHours,
  firm: FirmHours,
  timeZone: string,
  window: Span,
): Span[] =>
  intersectSpans(
    openingSpans(firm, timeZone, window),
    ownSpans(own, timeZone, window),
  );

/** From the opening of the job's offers to its end. Providers with the same hours share one list of spans, made when first needed. */
export function timetableFor(
  { firm, now }: Context,
  {
    timeZone,
    offersOpenAt,
    busyUntil,
  }: Pick<Job, "timeZone" | "offersOpenAt" | "busyUntil">,
): Timetable {
  const window = { from: offersOpenAt, until: busyUntil };
  const byHours = new Map<string, Span[]>();
  const byProvider = new WeakMap<OwnHours, Span[]>();
  let opening: Span[] | undefined;

  function findSpans(own: OwnHours) {
    const key = JSON.stringify([own.workingHours, own.daysOff]);
    opening ??= openingSpans(firm, timeZone, window);
    const spans =
      byHours.get(key) ??
      intersectSpans(opening, ownSpans(own, timeZone, window));
    byHours.set(key, spans);
    byProvider.set(own, spans);
    return spans;
  }

  return {
    now,
    working: (provider) => byProvider.get(provider) ?? findSpans(provider),
    timeOutsideDaysOff({ daysOff }, span) {
      const datesOff = [...daysOff, ...firm.closedDates];
      return timeWithin(
        spansIn(timeZone, { hours: null, datesOff }, span),
        span,
      );
    },
  };
}
