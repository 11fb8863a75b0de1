import type { Formats } from "@/lib/format/formats";
import type { Translate } from "@/lib/i18n";
import type { Booking, HistoryEntry } from "@/shared/contract";
import { isOpen, STATUS_CHAIN, type BookingStatus } from "@/shared/statuses";

export type TimelineStep = {
  label: string;
  at?: string;
  /** `aside` is something that happened between two statuses. */
  place: "past" | "aside" | "current" | "ahead";
};

type Entry = Omit<HistoryEntry, "at" | "by"> & { at?: string };
type Wording = { t: Translate; formats: Formats; hoursAnswered: boolean };

/** What the booking itself tells, for when its history has not loaded. */
const ownEntries = ({ createdAt, acceptedAt }: Booking): Entry[] => [
  { kind: "status", status: "requested", at: createdAt },
  ...(acceptedAt
    ? [{ kind: "status", status: "accepted", at: acceptedAt } as const]
    : []),
];

/** Undefined for what the receipt says already, or a customer need not read. */
function labelOf(
  entry: Entry,
  booking: Booking,
  { t, formats, hoursAnswered }: Wording,
): string | undefined {
  const { kind, status, replacementCause, scheduledFor, expectedAt } = entry;
  if (replacementCause) return t(`status.ended.${replacementCause}`);
  if (status === "requested" && scheduledFor && booking.replacesId)
    return t("status.waiting.title", {
      time: formats.dayAndTime(scheduledFor, booking),
    });
  if (kind === "status") return status && t(`common.status.${status}`);
  if (kind === "search" && entry.providersAsked)
    return t("status.history.asked", { count: entry.providersAsked });
  if (kind === "running_late" && expectedAt)
    return t("status.history.runningLate", {
      time: formats.time(expectedAt, booking),
    });
  const ofReservation = kind === "reserved" || kind === "reservation_lost";
  return kind === "corrected" || (ofReservation && hoursAnswered)
    ? t(`status.history.${kind}`)
    : undefined;
}

/** One history for a booking and all that it replaced, followed by the steps still to come. */
export function timelineOf(
  booking: Booking,
  history: readonly HistoryEntry[] | undefined,
  wording: Wording,
): TimelineStep[] {
  const { status } = booking;
  const entries: Entry[] = history?.length ? [...history] : ownEntries(booking);
  const lastStatus = () => entries.findLast(({ kind }) => kind === "status");
  if (lastStatus()?.status !== status)
    entries.push({ kind: "status", status, at: booking.endedAt });
  const current = lastStatus();

  const happened = entries.flatMap((entry): TimelineStep[] => {
    const label = labelOf(entry, booking, wording);
    const earlier =
      entry.kind === "status" && !entry.replacementCause ? "past" : "aside";
    const place = entry === current ? "current" : earlier;
    return label ? [{ label, at: entry.at, place }] : [];
  });
  const chain: readonly BookingStatus[] = STATUS_CHAIN;
  const ahead = isOpen(status) ? chain.slice(chain.indexOf(status) + 1) : [];
  return [
    ...happened,
    ...ahead.map((step): TimelineStep => ({
      label: wording.t(`common.status.${step}`),
      place: "ahead",
    })),
  ];
}
