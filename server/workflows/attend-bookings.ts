import { MINUTE } from "@/shared/durations";
import { updateBookings } from "../bookings/rows";
import { announceStatus, becomesLateAt, isLate } from "../bookings/status";
import type { Tx } from "../db/tx";
import { isDatabaseUnreachable } from "../db/unreachable";
import {
  findDueWork,
  lockDue,
  lockExpired,
  takeWorkerTurn,
} from "../dispatch/due-work";
import { offersOfBookings } from "../dispatch/job-cards";
import { followNudges } from "../dispatch/nudges";
import { lapseOverdueOffers } from "../dispatch/offer-endings";
import {
  makeNextOffer,
  storeLooks,
  type BookingLook,
} from "../dispatch/seek-provider";
import { expireBookings } from "./end-booking";
import type { Runtime } from "./runtime";

const SET_ASIDE_FOR = MINUTE;
/** A search that finds nobody reads every provider in range, and a batch of those must not hold up other deadlines. */
const LONGEST_BATCH_MS = 50;

async function expireBatch(tx: Tx): Promise<boolean> {
  const expired = await lockExpired(tx);
  await expireBookings(tx, expired);
  return expired.length > 0;
}

async function lookAtBatch(
  tx: Tx,
  onBooking: (id: string | undefined) => void,
): Promise<boolean> {
  const due = await lockDue(tx);
  const offers = await offersOfBookings(
    tx.db,
    due.map(({ booking }) => booking.id),
  );
  const looks: BookingLook[] = [];
  const stopAt = performance.now() + LONGEST_BATCH_MS;
  for (const { booking, service } of due) {
    const { id } = booking;
    onBooking(id);
    if (booking.status === "requested") {
      const earlier = offers.filter(({ bookingId }) => bookingId === id);
      looks.push({
        id,
        ...(await makeNextOffer(tx, booking, service, earlier)),
      });
    } else {
      const late = isLate(booking, tx.now());
      if (late) announceStatus(tx, booking);
      looks.push({
        id,
        dueAt: late ? null : becomesLateAt(booking),
        waiting: false,
      });
    }
    if (performance.now() > stopAt) break;
  }
  onBooking(undefined);
  await storeLooks(tx, looks);
  return due.length > 0;
}

/** Does one batch of what is due, and says whether there was any. Whatever has run out ends before anything is offered. */
export async function attendDueBookings({
  db,
  transact,
  clock,
}: Runtime): Promise<boolean> {
  const inTurn = (work: (tx: Tx) => Promise<boolean>) =>
    transact((tx) => takeWorkerTurn(tx).then(() => work(tx)));

  const due = await findDueWork(db, clock.now());
  if (due.looks && (await inTurn(expireBatch))) return true;
  if (
    due.lapses &&
    (await inTurn(async (tx) => (await lapseOverdueOffers(tx)).length > 0))
  )
    return true;
  if (!due.nudges && !due.looks) return false;

  let current: string | undefined;
  try {
    return await inTurn(async (tx) => {
      const nudged = due.nudges && (await followNudges(tx));
      return (await lookAtBatch(tx, (id) => (current = id))) || nudged;
    });
  } catch (error) {
    // One booking that keeps failing must not hold up all those behind it.
    if (current && !isDatabaseUnreachable(error))
      await updateBookings(db, [current], {
        dueAt: clock.now() + SET_ASIDE_FOR,
        waiting: false,
      });
    throw error;
  }
}
