import type { ProviderRow } from "@/drizzle/schema";
import { workingSpans, type Calendar, type Span } from "@/shared/hours";
import { offsetsBetween } from "../geo/zones";
import type { StoredSettings } from "../settings/settings";

export type FirmHours = Pick<StoredSettings, "openingHours" | "closedDates">;
export type OwnHours = Pick<ProviderRow, "workingHours" | "daysOff">;

export const calendarOfFirm = (firm: FirmHours): Calendar => ({
  hours: firm.openingHours,
  datesOff: firm.closedDates,
});

export const spansIn = (
  timeZone: string,
  calendars: Calendar[],
  window: Span,
): Span[] =>
  workingSpans(
    calendars,
    offsetsBetween(timeZone, window.from, window.until),
    window,
  );

/** A provider works when the firm's hours and their own both allow. */
export const workingSpansOf = (
  { workingHours, daysOff }: OwnHours,
  firm: FirmHours,
  timeZone: string,
  window: Span,
): Span[] =>
  spansIn(
    timeZone,
    [calendarOfFirm(firm), { hours: workingHours, datesOff: daysOff }],
    window,
  );
