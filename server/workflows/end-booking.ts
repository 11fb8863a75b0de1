import type { BookingRow } from "@/drizzle/schema";
import { timeAfterDropOut, type JobTime } from "@/shared/scheduling";
import type { CancelCause } from "@/shared/vocabulary";
import { newBookingId } from "../bookings/rows";
import { changeStatus, SYSTEM, type Actor } from "../bookings/status";
import { findService } from "../catalog/service-types";
import type { Tx } from "../db/tx";
import { nudge } from "../dispatch/nudges";
import { closeOffers } from "../dispatch/offer-endings";
import { found } from "../failure";
import { holdLapsesAt, releaseHolds } from "../payments/holds";
import { addCredit } from "../rewards/rewards";
import { openBooking } from "./open-booking";

/* The ways in which a locked booking ends without its job being done. */

export type Cancellation = {
  by: Actor;
  cancelCause: CancelCause;
  cancelReason?: string | null;
};

async function stop(
  tx: Tx,
  locked: BookingRow[],
  status: "cancelled" | "expired",
  by: Actor,
  changes: Partial<BookingRow>,
): Promise<void> {
  await closeOffers(
    tx,
    locked.map(({ id }) => id),
  );
  await changeStatus(tx, locked, status, by, {
    ...changes,
    paymentStatus: "released",
  });
  await nudge(tx, {
    providerIds: locked.flatMap(({ providerId }) => providerId ?? []),
  });
}

async function refund(tx: Tx, ended: BookingRow[]): Promise<void> {
  await releaseHolds(
    tx,
    ended.flatMap(({ holdId }) => holdId ?? []),
  );
  for (const { customerId, creditUsedMinor } of ended)
    await addCredit(tx, customerId, creditUsedMinor);
}

export async function expireBookings(
  tx: Tx,
  locked: BookingRow[],
): Promise<void> {
  if (locked.length === 0) return;
  await stop(tx, locked, "expired", SYSTEM, {});
  await refund(tx, locked);
}

export async function cancelOutright(
  tx: Tx,
  booking: BookingRow,
  { by, cancelCause, cancelReason }: Cancellation,
): Promise<void> {
  await stop(tx, [booking], "cancelled", by, {
    cancelCause,
    cancelReason: cancelReason || null,
  });
  await refund(tx, [booking]);
}

type Replacement = Cancellation & {
  scheduledFor: JobTime;
  excludeProvider: boolean;
};

/** The price, coupon, credit and hold pass to the replacement, so nothing is refunded. Gives its id. */
export async function replaceBooking(
  tx: Tx,
  booking: BookingRow,
  { by, cancelCause, cancelReason, scheduledFor, excludeProvider }: Replacement,
): Promise<string> {
  const id = newBookingId();
  const service = found(await findService(tx.db, booking.serviceTypeId));
  await stop(tx, [booking], "cancelled", by, {
    cancelCause,
    cancelReason: cancelReason || null,
    replacedById: id,
    holdId: null,
  });
  const excludedProviderIds = [
    ...booking.excludedProviderIds,
    ...(excludeProvider && booking.providerId ? [booking.providerId] : []),
  ];
  const terms = {
    ...booking,
    id,
    replacesId: booking.id,
    idempotencyKey: null,
    scheduledFor,
    excludedProviderIds,
  };
  await openBooking(
    tx,
    terms,
    service,
    booking.holdId ? await holdLapsesAt(tx.db, booking.holdId) : undefined,
  );
  return id;
}

export async function replaceDroppedJob(
  tx: Tx,
  booking: BookingRow,
  by: Actor,
  cancelReason?: string | null,
): Promise<void> {
  const scheduledFor = timeAfterDropOut(booking.scheduledFor, tx.now());
  await replaceBooking(tx, booking, {
    by,
    cancelCause: "provider_dropped",
    cancelReason,
    scheduledFor,
    excludeProvider: true,
  });
}
