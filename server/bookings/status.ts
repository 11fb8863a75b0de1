import { sql } from "drizzle-orm";
import { tripPositions, type BookingRow } from "@/drizzle/schema";
import { CONTACT_AFTERLIFE, lateAt } from "@/shared/scheduling";
import {
  ASSIGNED_STATUSES,
  isLegalMove,
  isOpen,
  type BookingStatus,
} from "@/shared/statuses";
import type { Role } from "@/shared/vocabulary";
import { arg, isAnyOf, prepared, preparedSql } from "../db/prepared";
import type { Tx } from "../db/tx";
import { Failure } from "../failure";
import { updateBookings } from "./rows";

export type Actor = { id: string | null; role: Role | "system" };
export const SYSTEM: Actor = { id: null, role: "system" };

/** The deadline decides, whether or not the worker has reached the booking. */
export function statusAt(booking: BookingRow, now: number): BookingStatus {
  return booking.status === "requested" && now >= booking.expiresAt
    ? "expired"
    : booking.status;
}

export const becomesLateAt = (booking: BookingRow): number | null =>
  lateAt(booking.status, booking.scheduledFor, booking.acceptedAt);

export const isLate = (booking: BookingRow, now: number): boolean =>
  now >= (becomesLateAt(booking) ?? Infinity);

/** While this holds, the two sides have each other's phone and the chat, and the provider has the address. */
export function areInContact(
  { status, endedAt }: BookingRow,
  now: number,
): boolean {
  return (
    ASSIGNED_STATUSES.includes(status) ||
    (status === "completed" && now < (endedAt ?? 0) + CONTACT_AFTERLIFE)
  );
}

const recordChanges = preparedSql(sql`
  insert into status_changes (booking_id, status, at, by_role, by_user_id)
  select unnest(${arg("ids")}::uuid[]), ${arg("status")}, ${arg("at")}, ${arg("role")}, ${arg("userId")}`);

const forgetTrips = prepared((db) =>
  db.delete(tripPositions).where(isAnyOf(tripPositions.bookingId, "ids")),
);

/** The one place where a status changes. The bookings must be locked; `changes` go to all of them. */
export async function changeStatus(
  tx: Tx,
  locked: BookingRow[],
  status: BookingStatus,
  by: Actor,
  changes: Partial<BookingRow> = {},
): Promise<void> {
  if (!locked.every((booking) => isLegalMove(booking.status, status)))
    throw new Failure("invalid_transition");
  const ids = locked.map(({ id }) => id);
  const at = changes.acceptedAt ?? changes.endedAt ?? tx.now();
  const update = {
    status,
    waiting: false,
    needsFreshHold: false,
    dueAt: null,
    endedAt: isOpen(status) ? null : at,
    ...changes,
  };

  await updateBookings(tx.db, ids, update);
  await recordChanges(tx.db, { ids, status, at, role: by.role, userId: by.id });
  if (locked.some((booking) => booking.status === "en_route"))
    await forgetTrips(tx.db, { ids });
  for (const booking of locked) announceStatus(tx, { ...booking, ...update });
}

export function announceStatus(tx: Tx, booking: BookingRow): void {
  const event = {
    type: "booking.status",
    bookingId: booking.id,
    status: booking.status,
    late: isLate(booking, tx.now()) || undefined,
    cancelCause: booking.cancelCause ?? undefined,
  } as const;
  tx.announce(booking.customerId, {
    ...event,
    replacedById: booking.replacedById ?? undefined,
  });
  if (booking.providerId) tx.announce(booking.providerId, event);
}
