import { and, lte, not, sql } from "drizzle-orm";
import { bookings, type BookingRow } from "@/drizzle/schema";
import { MINUTE } from "@/shared/durations";
import { AT_RISK_LEAD } from "@/shared/scheduling";
import { paymentEvent, recordEvents, SYSTEM } from "../bookings/history";
import { lockBooking, updateBookings } from "../bookings/rows";
import { statusAt } from "../bookings/status";
import { isOverdue } from "../db/booking-filters";
import { arg, prepared } from "../db/prepared";
import type { Tx } from "../db/tx";
import { bookingChanged } from "../dispatch/booking-changes";
import { chooseCard } from "../payments/cards";
import {
  authorizeHold,
  intendHold,
  keepHold,
  releaseHolds,
} from "../payments/holds";
import { cancelOutright } from "./end-booking";
import type { Runtime } from "./runtime";

const RENEWALS_AT_ONCE = 10;
const LEAST_PATIENCE = 5 * MINUTE;
const PURPOSE_PREFIX = "renew ";

const awaitsAnswer = sql`exists (
  select from holds where purpose = ${PURPOSE_PREFIX} || bookings.id::text and state = 'intended'
)`;

/** The untried go first, so that cards which get no answer cannot fill every batch. */
const selectDue = prepared((db) =>
  db
    .select()
    .from(bookings)
    .where(
      and(
        bookings.needsFreshHold,
        lte(bookings.offersOpenAt, arg("now")),
        not(isOverdue(arg("now"))),
      ),
    )
    .orderBy(awaitsAnswer, bookings.offersOpenAt)
    .limit(RENEWALS_AT_ONCE),
);

/** No answer is not a decline, so the booking waits until its customer needs to know. */
const givesUpAt = ({ offersOpenAt, jobAt }: BookingRow): number =>
  Math.max(offersOpenAt + LEAST_PATIENCE, jobAt - AT_RISK_LEAD);

async function lockIfStillInNeed(
  tx: Tx,
  id: string,
): Promise<BookingRow | undefined> {
  const booking = await lockBooking(tx, id);
  return booking?.needsFreshHold && statusAt(booking, tx.now()) === "requested"
    ? booking
    : undefined;
}

async function renewHold(
  { db, transact, gateway, clock }: Runtime,
  due: BookingRow,
): Promise<void> {
  const { id } = due;
  const intent = await transact(async (tx) => {
    const booking = await lockIfStillInNeed(tx, id);
    if (!booking) return undefined;
    const card = await chooseCard(tx.db, booking.customerId, booking.cardId);
    return intendHold(tx, PURPOSE_PREFIX + id, card, {
      amountMinor: booking.totalMinor,
      currency: booking.currency,
    });
  });
  if (!intent) return;

  const fresh = await authorizeHold(db, gateway, intent).catch(
    (error: unknown) => {
      if (clock.now() < givesUpAt(due)) throw error;
      return "declined" as const;
    },
  );

  await transact(async (tx) => {
    const booking = await lockIfStillInNeed(tx, id);
    const kept =
      booking?.holdId && fresh !== "declined" && (await keepHold(tx, fresh));
    await releaseHolds(tx, [intent.key], "intended");
    if (booking && fresh === "declined")
      await cancelOutright(tx, [booking], {
        by: SYSTEM,
        cancelCause: "payment_failed",
      });
    else if (kept && booking.holdId) {
      await releaseHolds(tx, [booking.holdId]);
      await updateBookings(tx.db, [id], {
        holdId: fresh.id,
        needsFreshHold: false,
      });
      await recordEvents(tx, [paymentEvent(id, "authorized")]);
      await bookingChanged(tx, { ...booking, needsFreshHold: false });
    }
  });
}

/** With no gateway nobody has declined the card, so the job goes ahead on the hold that it has. */
function forgoRenewal(
  { transact }: Runtime,
  { id }: BookingRow,
): Promise<void> {
  return transact(async (tx) => {
    const booking = await lockIfStillInNeed(tx, id);
    if (!booking) return;
    await updateBookings(tx.db, [id], { needsFreshHold: false });
    await bookingChanged(tx, { ...booking, needsFreshHold: false });
  });
}

/** Renews the holds that stand in the way of a first offer, and says whether there were any. */
export async function renewDueHolds(runtime: Runtime): Promise<boolean> {
  const due = await selectDue(runtime.db, { now: runtime.clock.now() });
  const renew = runtime.gateway.mode === "off" ? forgoRenewal : renewHold;
  const results = await Promise.allSettled(
    due.map((booking) => renew(runtime, booking)),
  );
  const failed = results.find((result) => result.status === "rejected");
  if (failed) throw failed.reason;
  return due.length > 0;
}
