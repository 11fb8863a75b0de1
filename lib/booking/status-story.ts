import type { Formats } from "@/lib/format/formats";
import type { Translate } from "@/lib/i18n";
import type { Booking } from "@/shared/contract";
import { whyCancelled } from "./cancel-cause";

type StatusStory = {
  /** What is happening. */
  title: string;
  /** What comes next, or why it ended. */
  next: string;
  searching?: boolean;
  /** Whose time the texts give, where it is not the phone's. */
  zoneNote?: string;
};

export function statusStory(
  booking: Booking,
  now: number,
  t: Translate,
  formats: Formats,
): StatusStory {
  const { status, scheduledFor, provider, offersOpenAt } = booking;
  const name = provider ? formats.personName(provider) : "";
  const zoneNote = scheduledFor
    ? formats.zoneNote(scheduledFor, booking)
    : undefined;
  const moment = (instant: string) =>
    formats.momentMidSentence(instant, booking, now, zoneNote);

  if (booking.late)
    return {
      title: t("status.late.title", { name }),
      next: t("status.late.next"),
    };

  switch (status) {
    case "requested":
      if (
        scheduledFor &&
        offersOpenAt !== booking.createdAt &&
        now < Date.parse(offersOpenAt)
      )
        return {
          title: t("status.waiting.title", { time: moment(scheduledFor) }),
          next: t("status.waiting.next", { time: moment(offersOpenAt) }),
          zoneNote,
        };
      return {
        title: t("status.searching.title"),
        next: scheduledFor
          ? t("status.searching.until", { time: moment(scheduledFor) })
          : t("status.searching.next"),
        searching: true,
        zoneNote,
      };
    case "accepted":
      return {
        title: t("status.accepted.title", { name }),
        next: scheduledFor
          ? t("status.accepted.at", { time: moment(scheduledFor) })
          : t("status.accepted.next"),
        zoneNote,
      };
    case "en_route":
    case "arrived":
    case "in_progress":
      return {
        title: t(`status.${status}.title`, { name }),
        next: t(`status.${status}.next`),
      };
    case "completed":
      return {
        title: t("status.completed.title"),
        next: t("status.completed.next"),
      };
    case "expired":
      return {
        title: t("status.expired.title"),
        next: t("status.expired.next"),
      };
    case "cancelled":
      return {
        title: t(`status.ended.${whyCancelled(booking) ?? "operator"}`),
        next: t(
          booking.replacedById ? "status.ended.replaced" : "status.ended.free",
        ),
      };
  }
}
