import { STATUS_TONES, type Tone } from "@/constants/theme";
import type { Formats } from "@/lib/format";
import { bookingTime } from "@/lib/format/booking-time";
import { joinFacts } from "@/lib/format/facts";
import { dayNumber, type Zone } from "@/lib/format/time";
import type { Translate } from "@/lib/i18n";
import type { Booking, DiaryEntry } from "@/shared/contract";

/** The one thing most worth knowing about a booking in the diary. */
export function entryState(
  { status, late, reserved, expectedAt }: DiaryEntry,
  zone: Zone,
  formats: Formats,
  t: Translate,
): { label: string; tone: Tone } {
  if (expectedAt)
    return {
      label: t("status.late.badge", { time: formats.time(expectedAt, zone) }),
      tone: late ? "bad" : "caution",
    };
  if (late) return { label: t("common.late"), tone: "bad" };
  if (reserved) return { label: t("status.reserved.badge"), tone: "brand" };
  return { label: t(`common.status.${status}`), tone: STATUS_TONES[status] };
}

/** With its day, if it runs into another: a job left open last week must not read as this morning's. */
export const entryStart = (
  { from, to }: DiaryEntry,
  zone: Zone,
  formats: Formats,
): string =>
  dayNumber(from, zone) === dayNumber(Date.parse(to) - 1, zone)
    ? formats.time(from, zone)
    : formats.dayAndTime(from, zone);

/** When, what and for whom. */
export const bookingLine = (
  booking: Booking,
  now: number,
  formats: Formats,
): string =>
  joinFacts(
    formats.moment(bookingTime(booking), booking, now),
    formats.serviceName(booking.service),
    booking.customer && formats.personName(booking.customer),
  );
