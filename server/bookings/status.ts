import { bookings, tripPositions, type BookingRow } from "@/drizzle/schema";
import { dueAtDoor, lateToLeaveAt } from "@/shared/lateness";
import { isLegalMove, isOpen, type BookingStatus } from "@/shared/statuses";
import { allInOrder, type Db } from "../db/database";
import { isAnyOf, prepared, updateByIds } from "../db/prepared";
import type { Tx } from "../db/tx";
import { Failure } from "../failure";
import { clearConcerns } from "./concerns";
import {
  paymentEvent,
  recordEvents,
  type Actor,
  type NewEvent,
} from "./history";
import { findBooking, type BookingChanges } from "./rows";
import { spreadNews } from "./status-news";

/** The deadline decides, whether or not the worker has reached the booking. */
export function statusAt(
  booking: Pick<BookingRow, "status" | "expiresAt">,
  now: number,
): BookingStatus {
  return booking.status === "requested" && now >= booking.expiresAt
    ? "expired"
    : booking.status;
}

export const isLate = (
  { lateAt }: Pick<BookingRow, "lateAt">,
  now: number,
): boolean => now >= (lateAt ?? Infinity);

const updateWithStatus: (
  db: Db,
  ids: string[],
  changes: Partial<BookingRow>,
) => Promise<void> = updateByIds(bookings);

const forgetTrips = prepared((db) =>
  db.delete(tripPositions).where(isAnyOf(tripPositions.bookingId, "ids")),
);

function eventsOf(
  booking: BookingRow,
  by: Actor,
  changedAt: number,
): NewEvent[] {
  const { id, status, providerId, cancelCause, replacementCause } = booking;
  const at = status === "expired" ? booking.expiresAt : changedAt;
  const change: NewEvent = {
    bookingId: id,
    kind: "status",
    at,
    by,
    status,
    providerId,
    cancelCause,
    replacementCause,
    reason: booking.cancelReason,
  };
  return booking.holdId && booking.paymentStatus === "released"
    ? [change, { ...paymentEvent(id, "released"), at }]
    : [change];
}

/** The one place where a status changes. The bookings must be locked; `changes` go to all of them. */
export async function changeStatus(
  tx: Tx,
  locked: BookingRow[],
  status: BookingStatus,
  by: Actor,
  changes: BookingChanges = {},
): Promise<void> {
  if (!locked.every((booking) => isLegalMove(booking.status, status)))
    throw new Failure("invalid_transition");
  const ids = locked.map(({ id }) => id);
  const at = changes.acceptedAt ?? tx.now();
  const update = {
    waiting: false,
    needsFreshHold: false,
    dueAt: null,
    lateAt: null,
    endedAt: isOpen(status) ? null : at,
    ...changes,
    status,
  };
  const changed = locked.map((booking) => ({ ...booking, ...update }));
  for (const booking of changed) announceStatus(tx, booking);
  await allInOrder([
    updateWithStatus(tx.db, ids, update),
    recordEvents(
      tx,
      changed.flatMap((booking) => eventsOf(booking, by, at)),
    ),
    locked.some((booking) => booking.status === "en_route") &&
      forgetTrips(tx.db, { ids }),
    spreadNews(tx, changed, status, by),
  ]);
}

type Acceptance = Pick<BookingRow, "busyFrom" | "busyUntil"> & {
  providerId: string;
  /** The provider, or the operator who assigned them. */
  by: Actor;
  acceptedAt: number;
  /** From the provider to the address. */
  distanceKm: number;
};

export async function markAccepted(
  tx: Tx,
  locked: BookingRow,
  { providerId, by, acceptedAt, distanceKm, busyFrom, busyUntil }: Acceptance,
): Promise<void> {
  const { id: bookingId, customerId, scheduledFor, replacesId } = locked;
  await changeStatus(tx, [locked], "accepted", by, {
    providerId,
    acceptedAt,
    busyFrom,
    busyUntil,
    dueAtDoor: dueAtDoor(scheduledFor, acceptedAt, distanceKm),
    lateAt: lateToLeaveAt(scheduledFor, acceptedAt),
  });

  const before = replacesId ? await findBooking(tx.db, replacesId) : undefined;
  const isSomeoneElse = before?.providerId && before.providerId !== providerId;
  tx.notify({
    userId: customerId,
    kind: isSomeoneElse ? "provider_changed" : "accepted",
    bookingId,
  });
  // What a provider wrote on dropping out may be a warning, so it stays listed until an operator has acted.
  if (before && (by.role === "operator" || !before.cancelReason))
    await clearConcerns(tx, [bookingId], ["dropped"]);
}

export function announceStatus(tx: Tx, booking: BookingRow): void {
  const event = {
    type: "booking.status",
    bookingId: booking.id,
    status: booking.status,
    late: isLate(booking, tx.now()) || undefined,
    cancelCause: booking.cancelCause ?? undefined,
    replacementCause: booking.replacementCause ?? undefined,
  } as const;
  const withReplacement = {
    ...event,
    replacedById: booking.replacedById ?? undefined,
  };
  tx.announce(booking.customerId, withReplacement);
  if (booking.providerId) tx.announce(booking.providerId, event);
  tx.announceToOperators(withReplacement);
  tx.announceChange("operators", "bookings", "diary");
  if (booking.couponCode) tx.announceChange("operators", "coupons");
}
