import { eq } from "drizzle-orm";
import { reservations, type BookingRow } from "@/drizzle/schema";
import { roundPin, type Point } from "@/shared/distance";
import { jobsClash } from "@/shared/journeys";
import { isBeforeArrival } from "@/shared/statuses";
import { updateBookings } from "../bookings/rows";
import type { Tx } from "../db/tx";
import { Failure } from "../failure";
import { refreshServicePoints } from "../providers/positions";
import { lockProfile, updateProfile } from "../providers/profiles";
import { reservationsInTheWay } from "./facts";
import { lockDispatch } from "./lock";
import { announceNoLongerMissed } from "./missed";
import { isCrowded } from "./nearby";
import { withdrawUnfitOffers } from "./offer-endings";
import { readJob, readProvider } from "./read-facts";
import { AT_ONCE, recheck } from "./rechecks";
import {
  releaseReservations,
  reserve,
  reserveFirstInLine,
  reviewReservations,
} from "./reservations";
import { contextOf } from "./timetable";

/* What the workflows tell dispatch about the bookings that they have locked. */

export async function searchAgain(tx: Tx, bookingId: string): Promise<void> {
  tx.wakeWorker();
  await updateBookings(tx.db, [bookingId], { dueAt: AT_ONCE });
}

/** Starts the search for a booking just stored, and says whether its time is reserved. */
export async function bookingOpened(
  tx: Tx,
  booking: BookingRow,
  { onlyIfFree }: { onlyIfFree?: boolean | null } = {},
): Promise<boolean> {
  if (booking.offersOpenAt <= tx.now()) tx.wakeWorker();
  if (booking.scheduledFor === null) return false;
  const job = { ...booking, reservedWith: null, lastOffers: [] };
  if (await reserveFirstInLine(tx, job)) return true;
  // In a city the worker tries the rest, unless the answer is needed now.
  const nearestOnly =
    !onlyIfFree && (await isCrowded(tx.db, job.serviceTypeId));
  if (await reserve(tx, await contextOf(tx), job, { nearestOnly })) return true;
  if (onlyIfFree) throw new Failure("slot_taken");
  await searchAgain(tx, booking.id);
  return false;
}

async function leftSite(tx: Tx, providerId: string): Promise<void> {
  if ((await lockProfile(tx, providerId))?.online)
    await updateProfile(tx, providerId, { activeAt: tx.now() });
  await refreshServicePoints(tx, providerId);
}

/** After their status has changed, with the rows as they were before. */
export async function bookingsEnded(
  tx: Tx,
  ended: BookingRow[],
): Promise<void> {
  for (const { providerId, status } of ended)
    if (providerId && !isBeforeArrival(status)) await leftSite(tx, providerId);
  const searchingIds = ended
    .filter(({ providerId }) => !providerId)
    .map(({ id }) => id);
  if (searchingIds.length > 0) {
    await releaseReservations(tx, searchingIds);
    await announceNoLongerMissed(tx, searchingIds);
  }
  await recheck(tx, {
    providerIds: ended.flatMap(({ providerId }) => providerId ?? []),
  });
}

/**
 * Its card hold has been renewed, or its pin has moved from `formerPin`. Gives false if the move
 * makes a job that is not yet started clash with another of its provider's, so that it must be handed back.
 */
export async function bookingChanged(
  tx: Tx,
  { id }: BookingRow,
  formerPin?: Point,
): Promise<boolean> {
  await lockDispatch(tx);
  const job = await readJob(tx.db, id);
  if (job.status === "requested") await searchAgain(tx, id);
  const providerId = job.providerId ?? job.reservedWith;
  if (!providerId) return true;

  await lockProfile(tx, providerId);
  await tx.db
    .update(reservations)
    .set(roundPin(job))
    .where(eq(reservations.bookingId, id));
  const provider = await readProvider(tx.db, providerId, job);
  const { lat, lng } = formerPin ?? job;
  const newlyClashes = provider.jobs.some(
    (other) => jobsClash(other, job) && !jobsClash(other, { ...job, lat, lng }),
  );
  if (newlyClashes && job.status === "accepted") return false;

  // A reservation gives way to its neighbours in the diary, and they give way to an accepted job.
  const givingWay = job.reservedWith
    ? [{ bookingId: id }]
    : reservationsInTheWay(provider, job, tx.now());
  await reviewReservations(
    tx,
    givingWay.map(({ bookingId }) => bookingId),
  );
  await recheck(tx, { providerIds: [providerId] });
  return true;
}

/** The provider has set off, which ends a Now offer, or has arrived, from where they can be offered scheduled jobs. */
export async function jobStepped(tx: Tx, providerId: string): Promise<void> {
  await lockDispatch(tx);
  await lockProfile(tx, providerId);
  await refreshServicePoints(tx, providerId);
  await withdrawUnfitOffers(tx, providerId);
  await recheck(tx, { providerIds: [providerId] });
}
