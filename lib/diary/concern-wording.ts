import type { Formats } from "@/lib/format";
import type { Translate } from "@/lib/i18n";
import type { Booking } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";
import type { Concern } from "@/shared/vocabulary";

/** What is wrong with a booking, naming who it is about. */
export function concernText(
  concern: Concern,
  booking: Booking,
  formats: Formats,
  t: Translate,
): string {
  const { predecessor, expectedAt, rating } = booking;
  const provider =
    concern === "dropped" ? predecessor?.provider : booking.provider;
  const name = provider
    ? formats.personName(provider)
    : t("common.roles.provider");
  if (concern === "late" && expectedAt)
    return t("diary.concern.running_late", {
      name,
      time: formats.time(expectedAt, booking),
    });
  if (concern === "dropped")
    return t(`diary.replaced.${predecessor?.cause ?? "provider_dropped"}`, {
      name,
    });
  return t(`diary.concern.${concern}`, {
    name,
    stars: rating?.stars ?? 0,
    duration: formats.duration(booking.durationMinutes * MINUTE),
    amount: formats.money(booking.totalMinor, booking.currency),
  });
}

/** What the provider who dropped it, or the customer who rated it, wrote. */
export const concernRemark = (
  concerns: Concern[],
  { predecessor, rating, status }: Booking,
): string | undefined =>
  (concerns.includes("low_rating") && rating?.comment) ||
  (status === "requested" || status === "expired"
    ? predecessor?.reason
    : undefined);
