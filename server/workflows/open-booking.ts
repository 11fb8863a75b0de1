import type { BookingRow } from "@/drizzle/schema";
import type { ServiceLabel } from "@/shared/contract";
import {
  busySpan,
  scheduleFault,
  searchWindow,
  type JobTime,
} from "@/shared/scheduling";
import { insertBooking } from "../bookings/rows";
import { announceStatus } from "../bookings/status";
import { pipelined } from "../db/database";
import type { Tx } from "../db/tx";
import { offerEndsAt } from "../dispatch/claim";
import { seekProvider } from "../dispatch/seek-provider";
import { Failure } from "../failure";
import { outlastsJob } from "../payments/holds";

/** What a replacement keeps of the booking that it replaces, and what it is told anew. */
export type BookingTerms = Pick<
  BookingRow,
  | "id"
  | "customerId"
  | "serviceTypeId"
  | "idempotencyKey"
  | "replacesId"
  | "excludedProviderIds"
  | "lat"
  | "lng"
  | "addressLabel"
  | "countryCode"
  | "timeZone"
  | "note"
  | "scheduledFor"
  | "durationMinutes"
  | "currency"
  | "priceMinor"
  | "discountMinor"
  | "creditUsedMinor"
  | "totalMinor"
  | "couponCode"
  | "paymentMethod"
  | "cardId"
  | "holdId"
>;

export const parseJobTime = (
  scheduledFor: string | null | undefined,
): JobTime => (scheduledFor ? Date.parse(scheduledFor) : null);

export function requireBookableTime(scheduledFor: JobTime, now: number): void {
  const fault = scheduleFault(scheduledFor, now);
  if (fault) throw new Failure(fault);
}

/** Stores a `requested` booking and, if its offers open at once, makes the first. */
export async function openBooking(
  tx: Tx,
  terms: BookingTerms,
  service: ServiceLabel,
  holdLapsesAt: number | undefined,
): Promise<BookingRow> {
  const now = tx.now();
  const window = searchWindow(terms.scheduledFor, now);
  const span = busySpan(terms.scheduledFor, terms.durationMinutes, now);
  const fresh = {
    status: "requested" as const,
    jobAt: terms.scheduledFor ?? now,
    createdAt: now,
    // As though the first offer will find someone, which saves an update when it does.
    dueAt:
      window.offersOpenAt > now
        ? window.offersOpenAt
        : offerEndsAt(window.expiresAt, now),
    waiting: false,
    paymentStatus: terms.holdId ? "authorized" : "pending",
    needsFreshHold:
      holdLapsesAt !== undefined && !outlastsJob(holdLapsesAt, span.busyUntil),
    providerId: null,
    acceptedAt: null,
    endedAt: null,
    replacedById: null,
    cancelCause: null,
    cancelReason: null,
  };
  // Object.assign, since V8 spreads objects of this size several times more slowly.
  const booking: BookingRow = Object.assign({}, terms, window, span, fresh);
  announceStatus(tx, booking);
  await pipelined(tx.db, () => [
    insertBooking(tx, booking),
    seekProvider(tx, booking, service, []),
  ]);
  return booking;
}
