import type { BookingRow } from "@/drizzle/schema";
import { LIMITS } from "@/shared/limits";
import {
  busySpan,
  scheduleFault,
  searchWindow,
  type JobTime,
} from "@/shared/scheduling";
import type { StoredAddress } from "../bookings/address";
import { raiseConcern } from "../bookings/concerns";
import { paymentEvent, recordEvents, type Actor } from "../bookings/history";
import { insertBooking, type OpenTotals } from "../bookings/rows";
import { announceStatus } from "../bookings/status";
import { allInOrder } from "../db/database";
import type { Tx } from "../db/tx";
import { bookingOpened } from "../dispatch/booking-changes";
import { Failure } from "../failure";
import { outlastsJob } from "../payments/holds";
import type { Price } from "./quote";

/** What a replacement keeps of the booking that it replaces, and what it is told anew. */
type BookingTerms = StoredAddress &
  Price & { reference?: number } & Pick<
    BookingRow,
    | "id"
    | "customerId"
    | "serviceTypeId"
    | "idempotencyKey"
    | "replacesId"
    | "excludedProviderIds"
    | "confirmedLat"
    | "confirmedLng"
    | "timeZone"
    | "note"
    | "scheduledFor"
    | "durationMinutes"
    | "couponCode"
    | "paymentMethod"
    | "cardId"
    | "cardBrand"
    | "cardLast4"
    | "holdId"
  >;

type Opening = {
  by: Actor;
  holdLapsesAt: number | undefined;
  onlyIfFree?: boolean | null;
};

const NOTHING_YET = {
  status: "requested",
  waiting: false,
  warnedOfNoProvider: false,
  providerId: null,
  acceptedAt: null,
  dueAtDoor: null,
  lateAt: null,
  expectedAt: null,
  arrivedAt: null,
  endedAt: null,
  replacedById: null,
  replacementCause: null,
  cancelCause: null,
  cancelReason: null,
  settledAs: null,
} as const;

export const parseJobTime = (
  scheduledFor: string | null | undefined,
): JobTime => (scheduledFor ? Date.parse(scheduledFor) : null);

export function requireBookableTime(scheduledFor: JobTime, now: number): void {
  const fault = scheduleFault(scheduledFor, now);
  if (fault) throw new Failure(fault);
}

/** Each Now booking takes up a provider at once, so one customer could otherwise take them all. */
export function requireRoomForNow({ nowCount }: OpenTotals): void {
  if (nowCount >= LIMITS.openNowBookings)
    throw new Failure("too_many_bookings");
}

/** Stores a `requested` booking, reserves its time if someone has room, and starts its search. */
export async function openBooking(
  tx: Tx,
  terms: BookingTerms,
  { by, holdLapsesAt, onlyIfFree }: Opening,
): Promise<{ booking: BookingRow; reserved: boolean }> {
  const { id, scheduledFor, holdId, replacesId } = terms;
  const now = tx.now();
  const window = searchWindow(scheduledFor, now);
  const span = busySpan(scheduledFor, terms.durationMinutes, now);
  const fresh = {
    ...window,
    ...span,
    jobAt: scheduledFor ?? now,
    createdAt: now,
    dueAt: window.offersOpenAt,
    paymentStatus: holdId ? "authorized" : "pending",
    needsFreshHold:
      holdLapsesAt !== undefined && !outlastsJob(holdLapsesAt, span.busyUntil),
  } as const;
  // Object.assign, since V8 spreads objects of this size several times more slowly.
  const fields = Object.assign({}, terms, NOTHING_YET, fresh);
  const [reference] = await allInOrder([
    insertBooking(tx, fields),
    recordEvents(tx, [
      { bookingId: id, kind: "status", status: "requested", at: now, by },
      ...(holdId && !replacesId ? [paymentEvent(id, "authorized")] : []),
    ]),
  ]);
  const booking = Object.assign(fields, { reference });
  announceStatus(tx, booking);
  const reserved = await bookingOpened(tx, booking, { onlyIfFree });
  if (scheduledFor !== null && !reserved)
    await raiseConcern(tx, [id], "unreserved");
  return { booking, reserved };
}
