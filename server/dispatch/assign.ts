import type { BookingRow, OfferRow } from "@/drizzle/schema";
import type { Actor } from "../bookings/history";
import { markAccepted } from "../bookings/status";
import type { Tx } from "../db/tx";
import { Failure, invalidField } from "../failure";
import { lockProfile } from "../providers/profiles";
import { reservationsInTheWay, shownKm, visitBy, type Provider } from "./facts";
import { lockDispatch } from "./lock";
import { announceNoLongerMissed } from "./missed";
import { closeOffers, withdrawUnfitOffers } from "./offer-endings";
import { readJob, readProviders, type BookedJob } from "./read-facts";
import { recheck } from "./rechecks";
import { releaseReservations, reviewReservations } from "./reservations";
import { whyUnfit } from "./rule";
import { contextOf, timetableFor, type Context } from "./timetable";

/** A job and a provider, both locked, as they stand. */
export type Match = { context: Context; job: BookedJob; provider: Provider };

/** The booking must be locked already. Undefined if there is no such provider. */
export async function lockMatch(
  tx: Tx,
  bookingId: string,
  providerId: string,
): Promise<Match | undefined> {
  await lockDispatch(tx);
  await lockProfile(tx, providerId);
  const job = await readJob(tx.db, bookingId);
  const [provider] = await readProviders(tx.db, [providerId], [job]);
  return provider && { context: await contextOf(tx), job, provider };
}

/** What accepting, claiming and assigning share, once each has judged the provider in its own way. */
export async function giveJob(
  tx: Tx,
  { context: { now }, job, provider }: Match,
  by: Actor,
  accepted?: OfferRow,
): Promise<void> {
  const { busyFrom, busyUntil } = visitBy(provider, job, now);
  if (!accepted) await closeOffers(tx, [job.id]);
  await markAccepted(tx, job, {
    providerId: provider.id,
    by,
    acceptedAt: accepted?.endedAt ?? now,
    distanceKm: accepted?.distanceKm ?? shownKm(provider, job) ?? 0,
    busyFrom,
    busyUntil,
  });
  // Its own reservation goes first, since that colleague may then have room for the ones displaced.
  if (job.reservedWith) await releaseReservations(tx, [job.id]);
  await reviewReservations(
    tx,
    reservationsInTheWay(provider, job, now).map(({ bookingId }) => bookingId),
  );
  await withdrawUnfitOffers(tx, provider.id);
  await announceNoLongerMissed(tx, [job.id]);
  // A scheduled job that is never started stops being in the way of Now jobs when its time is over.
  if (job.scheduledFor !== null)
    await recheck(tx, { providerIds: [provider.id] }, busyUntil);
}

/** An operator's choice, for a locked booking that is `requested`. */
export async function assignJob(
  tx: Tx,
  booking: BookingRow,
  providerId: string,
  by: Actor,
): Promise<void> {
  const match = await lockMatch(tx, booking.id, providerId);
  const reason =
    match &&
    whyUnfit(
      "assign",
      match.provider,
      match.job,
      timetableFor(match.context, match.job),
    );
  if (reason === "busy") throw new Failure("provider_busy");
  if (!match || reason)
    throw invalidField(
      "providerId",
      "must be an approved provider of this service",
    );
  await giveJob(tx, match, by);
}
