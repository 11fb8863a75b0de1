import type { Formats } from "@/lib/format/formats";
import type { Translate } from "@/lib/i18n";
import type { Booking } from "@/shared/contract";
import { noProviderWarningAt } from "@/shared/scheduling";
import { waitingKind } from "./waiting-kind";

type StatusStory = {
  /** What is happening. */
  title: string;
  /** The job's time, where the title does not give it. */
  time?: string;
  /** What comes next, or why it ended. */
  next: string;
  searching?: boolean;
  /** Nobody may come, so other free times are worth showing. */
  needsOtherTime?: boolean;
  /** Whose time the texts give, where it is not the phone's. */
  zoneNote?: string;
};

type Telling = {
  now: number;
  /** Until the firm has given its hours, a reservation promises nothing. */
  hoursAnswered: boolean;
  t: Translate;
  formats: Formats;
};

function wordingFor(booking: Booking, { formats, now }: Telling) {
  const zoneNote = booking.scheduledFor
    ? formats.zoneNote(booking.scheduledFor, booking)
    : undefined;
  return {
    zoneNote,
    moment: (instant: string) =>
      formats.momentMidSentence(instant, booking, now, zoneNote),
  };
}

function searchStory(booking: Booking, telling: Telling): StatusStory {
  const { t, formats, now } = telling;
  const { scheduledFor, offersOpenAt } = booking;
  const finding = { title: t("status.searching.title"), searching: true };
  if (!scheduledFor) return { ...finding, next: t("status.searching.next") };

  const { zoneNote, moment } = wordingFor(booking, telling);
  const asking =
    offersOpenAt === booking.createdAt || now >= Date.parse(offersOpenAt);
  const unanswered =
    now >=
    noProviderWarningAt(
      Date.parse(scheduledFor),
      Date.parse(booking.createdAt),
    );
  const time = formats.dayAndTime(scheduledFor, booking, now);

  switch (waitingKind(booking, telling.hoursAnswered)) {
    case "reserved":
      return {
        title: t("status.reserved.title"),
        time,
        next: asking
          ? t(`status.reserved.${unanswered ? "unanswered" : "asking"}`)
          : t("status.reserved.next", { time: moment(offersOpenAt) }),
        needsOtherTime: unanswered,
        zoneNote,
      };
    case "waitingList":
      return {
        title: t("status.waitingList.title"),
        time,
        next: t("status.waitingList.next"),
        needsOtherTime: true,
        zoneNote,
      };
    case undefined:
      return asking
        ? {
            ...finding,
            next: t("status.searching.until", { time: moment(scheduledFor) }),
            needsOtherTime: unanswered,
            zoneNote,
          }
        : {
            title: t("status.waiting.title", { time: moment(scheduledFor) }),
            next: t("status.waiting.next", { time: moment(offersOpenAt) }),
            zoneNote,
          };
  }
}

/** A provider is late, or has said that they will be. */
function delayStory(booking: Booking, telling: Telling, name: string) {
  const { t, now } = telling;
  const { late, expectedAt, status } = booking;
  const coming = status === "accepted" || status === "en_route";
  const promised = coming && expectedAt && Date.parse(expectedAt) > now;
  if (!late && !promised) return undefined;
  const { zoneNote, moment } = wordingFor(booking, telling);
  return {
    title: t("status.late.title", { name }),
    next: [
      promised && t("status.late.expected", { time: moment(expectedAt) }),
      late && t("status.late.next"),
    ]
      .filter(Boolean)
      .join(" "),
    zoneNote: promised ? zoneNote : undefined,
  };
}

export function statusStory(booking: Booking, telling: Telling): StatusStory {
  const { t, formats } = telling;
  const { status, scheduledFor, provider, replacementCause } = booking;
  const name = provider ? formats.personName(provider) : "";
  const delay = delayStory(booking, telling, name);
  if (delay) return delay;

  switch (status) {
    case "requested":
      return searchStory(booking, telling);
    case "accepted": {
      const { zoneNote, moment } = wordingFor(booking, telling);
      return {
        title: t("status.accepted.title", { name }),
        next: scheduledFor
          ? t("status.accepted.at", { time: moment(scheduledFor) })
          : t("status.accepted.next"),
        zoneNote,
      };
    }
    case "en_route":
    case "arrived":
    case "in_progress":
      return {
        title: t(`status.${status}.title`, { name }),
        next: t(`status.${status}.next`),
      };
    case "completed":
    case "expired":
      return {
        title: t(`status.${status}.title`),
        next: t(`status.${status}.next`),
        needsOtherTime: status === "expired",
      };
    case "cancelled":
      return {
        title: t(
          `status.ended.${replacementCause ?? booking.cancelCause ?? "operator"}`,
        ),
        next: t(
          booking.replacedById ? "status.ended.replaced" : "status.ended.free",
        ),
      };
  }
}
