import type { BookingRow } from "@/drizzle/schema";
import type { NoticeKind } from "@/shared/contract";
import type { BookingStatus } from "@/shared/statuses";
import { OPEN_CONCERNS, type Concern } from "@/shared/vocabulary";
import type { Tx } from "../db/tx";
import { clearConcerns, raiseConcern } from "./concerns";
import type { Actor } from "./history";

/* Who gets a notice of a new status, and which earlier news it overtakes. */

const OF_THE_SEARCH: NoticeKind[] = [
  "reserved",
  "reservation_lost",
  "no_provider_yet",
  "provider_dropped",
];
const OF_THE_WAIT: NoticeKind[] = [
  "accepted",
  "provider_changed",
  "moved",
  "corrected",
  "late",
  "running_late",
  "job_assigned",
];
const OF_THE_JOB: NoticeKind[] = [
  ...OF_THE_SEARCH,
  ...OF_THE_WAIT,
  "job_corrected",
];

const OVERTAKEN_NOTICES: Partial<Record<BookingStatus, NoticeKind[]>> = {
  accepted: OF_THE_SEARCH,
  en_route: ["accepted", "job_assigned"],
  arrived: OF_THE_WAIT,
  completed: OF_THE_JOB,
  cancelled: [...OF_THE_JOB, "message"],
  expired: OF_THE_JOB,
};

const OVERTAKEN_CONCERNS: Partial<Record<BookingStatus, readonly Concern[]>> = {
  accepted: ["no_provider", "unreserved"],
  arrived: ["late", "dropped"],
  completed: OPEN_CONCERNS,
  cancelled: OPEN_CONCERNS,
  expired: OPEN_CONCERNS,
};

/** A replacement brings its own news. */
function newsForCustomer({
  status,
  cancelCause,
  replacedById,
}: BookingRow): NoticeKind | undefined {
  if (status === "completed" || status === "expired") return status;
  if (status !== "cancelled" || replacedById) return undefined;
  return cancelCause === "payment_failed" ? cancelCause : status;
}

function newsForProvider({
  status,
  cancelCause,
  replacementCause,
}: BookingRow): NoticeKind | undefined {
  if (status === "accepted") return "job_assigned";
  if (status !== "cancelled") return undefined;
  if (!replacementCause) return "job_cancelled";
  return cancelCause === "rescheduled" && replacementCause !== "late"
    ? "job_moved"
    : "job_taken_back";
}

/** Nobody gets a notice of what they did themselves. */
export async function spreadNews(
  tx: Tx,
  changed: BookingRow[],
  status: BookingStatus,
  by: Actor,
): Promise<void> {
  for (const booking of changed) {
    const bookingId = booking.id;
    const kinds = OVERTAKEN_NOTICES[status];
    if (kinds) tx.withdrawNotices({ bookingId, kinds });
    const tell = (userId: string | null, kind: NoticeKind | undefined) => {
      if (kind && userId && userId !== by.id)
        tx.notify({ userId, kind, bookingId });
    };
    tell(booking.customerId, newsForCustomer(booking));
    tell(booking.providerId, newsForProvider(booking));
  }
  const ids = changed.map(({ id }) => id);
  await clearConcerns(tx, ids, OVERTAKEN_CONCERNS[status] ?? []);
  if (status === "expired") await raiseConcern(tx, ids, "expired");
}
