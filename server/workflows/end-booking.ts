import type { BookingRow } from "@/drizzle/schema";
import type { NoticeKind } from "@/shared/contract";
import { timeAfterDropOut, type JobTime } from "@/shared/scheduling";
import type { CancelCause, ReplacementCause } from "@/shared/vocabulary";
import { raiseConcern } from "../bookings/concerns";
import { SYSTEM, type Actor } from "../bookings/history";
import { newBookingId, type BookingChanges } from "../bookings/rows";
import { changeStatus } from "../bookings/status";
import type { Tx } from "../db/tx";
import { bookingsEnded } from "../dispatch/booking-changes";
import { lockDispatch } from "../dispatch/lock";
import { closeOffers } from "../dispatch/offer-endings";
import { holdLapsesAt, releaseHolds } from "../payments/holds";
import { addCredit } from "../rewards/rewards";
import { openBooking } from "./open-booking";

/* The ways in which a locked booking ends without its job being done. */

async function stop(
  tx: Tx,
  locked: BookingRow[],
  status: "cancelled" | "expired",
  by: Actor,
  changes: BookingChanges,
): Promise<void> {
  if (locked.length === 0) return;
  await closeOffers(
    tx,
    locked.map(({ id }) => id),
  );
  await changeStatus(tx, locked, status, by, {
    ...changes,
    paymentStatus: "released",
  });
  await bookingsEnded(tx, locked);
}

/** It comes before `stop`, since users and holds are locked before providers and offers. */
async function refund(tx: Tx, ending: BookingRow[]): Promise<void> {
  const byCustomer = ending.toSorted((a, b) =>
    a.customerId.localeCompare(b.customerId),
  );
  for (const { customerId, creditUsedMinor } of byCustomer) {
    await addCredit(tx, customerId, creditUsedMinor);
    if (creditUsedMinor > 0)
      tx.announceChange({ userId: customerId }, "me", "rewards", "prices");
  }
  await releaseHolds(
    tx,
    ending.flatMap(({ holdId }) => holdId ?? []),
  );
}

export async function expireBookings(
  tx: Tx,
  locked: BookingRow[],
): Promise<void> {
  await refund(tx, locked);
  await stop(tx, locked, "expired", SYSTEM, {});
}

type Ending = { by: Actor; cancelReason?: string | null };

export async function cancelOutright(
  tx: Tx,
  locked: BookingRow[],
  { by, cancelCause, cancelReason }: Ending & { cancelCause: CancelCause },
): Promise<void> {
  await refund(tx, locked);
  await stop(tx, locked, "cancelled", by, {
    cancelCause,
    cancelReason: cancelReason || null,
  });
}

/** `excludes`: the old provider is never asked again. `notice` goes to the customer. */
const REPLACEMENTS: Record<
  ReplacementCause,
  { cancelCause: CancelCause; excludes: boolean; notice?: NoticeKind }
> = {
  rescheduled: { cancelCause: "rescheduled", excludes: false },
  late: { cancelCause: "rescheduled", excludes: true },
  moved: { cancelCause: "rescheduled", excludes: false, notice: "moved" },
  provider_dropped: {
    cancelCause: "provider_dropped",
    excludes: true,
    notice: "provider_dropped",
  },
  provider_withdrawn: {
    cancelCause: "provider_dropped",
    excludes: true,
    notice: "provider_dropped",
  },
  provider_off: {
    cancelCause: "provider_dropped",
    excludes: false,
    notice: "provider_dropped",
  },
  provider_too_far: {
    cancelCause: "provider_dropped",
    excludes: false,
    notice: "provider_dropped",
  },
  reassigned: {
    cancelCause: "provider_dropped",
    excludes: true,
    notice: "provider_dropped",
  },
};

type Replacement = Ending & {
  cause: ReplacementCause;
  scheduledFor: JobTime;
  onlyIfFree?: boolean | null;
};

/** The price, coupon, credit and hold pass to the replacement, so nothing is refunded. */
export async function replaceBooking(
  tx: Tx,
  old: BookingRow,
  { by, cause, cancelReason, scheduledFor, onlyIfFree }: Replacement,
): Promise<BookingRow> {
  const id = newBookingId();
  const { cancelCause, excludes, notice } = REPLACEMENTS[cause];
  await lockDispatch(tx);
  await stop(tx, [old], "cancelled", by, {
    cancelCause,
    cancelReason: cancelReason || null,
    replacementCause: cause,
    replacedById: id,
    holdId: null,
  });
  const excludedProviderIds = [
    ...old.excludedProviderIds,
    ...(excludes && old.providerId ? [old.providerId] : []),
  ];
  const { booking } = await openBooking(
    tx,
    {
      ...old,
      id,
      replacesId: old.id,
      idempotencyKey: null,
      scheduledFor,
      excludedProviderIds,
    },
    {
      by: SYSTEM,
      onlyIfFree,
      holdLapsesAt: old.holdId
        ? await holdLapsesAt(tx.db, old.holdId)
        : undefined,
    },
  );
  if (notice)
    tx.notify({ userId: old.customerId, kind: notice, bookingId: id });
  return booking;
}

/** Sends a job that has lost its provider back to the search. Gives the replacement's id. */
export async function replaceDroppedJob(
  tx: Tx,
  job: BookingRow,
  by: Actor,
  cancelReason?: string | null,
  cause: Extract<ReplacementCause, `provider_${string}`> = "provider_dropped",
): Promise<string> {
  const scheduledFor = timeAfterDropOut(job.scheduledFor, tx.now());
  const { id } = await replaceBooking(tx, job, {
    by,
    cause,
    cancelReason,
    scheduledFor,
  });
  await raiseConcern(tx, [id], "dropped");
  return id;
}
