import type { Booking } from "@/shared/contract";
import type { Person } from "../accounts/sessions";
import { lockBooking } from "../bookings/rows";
import { statusAt } from "../bookings/status";
import type { Tx } from "../db/tx";
import { giveJob, lockMatch, type Match } from "../dispatch/assign";
import { searchAgain } from "../dispatch/booking-changes";
import { lastOfferTo, liveOfferOf } from "../dispatch/facts";
import { findLapsed } from "../dispatch/missed";
import { answerOffer, withdrawIfUnfit } from "../dispatch/offer-endings";
import { reviewReservations } from "../dispatch/reservations";
import { whyNotGiven } from "../dispatch/room";
import { Failure, found } from "../failure";
import { viewBooking } from "./booking-view";
import type { Runtime } from "./runtime";

/** To a provider who was never asked, the booking does not exist. */
async function lockIfAsked(
  tx: Tx,
  requester: Person,
  bookingId: string,
): Promise<Match> {
  found(await lockBooking(tx, bookingId));
  const match = found(await lockMatch(tx, bookingId, requester.id));
  if (match.job.providerId !== requester.id)
    found(lastOfferTo(match.provider, match.job));
  return match;
}

/** Says whether the requester got the job. */
type Attempt = (tx: Tx, match: Match, requester: Person) => Promise<boolean>;

const accept: Attempt = async (tx, match, requester) => {
  const { context, provider, job } = match;
  if (liveOfferOf(job, context.now)?.providerId !== requester.id) return false;
  if (await withdrawIfUnfit(tx, context, provider, job)) return false;
  const offer = await answerOffer(tx, job.id, requester.id, "accepted");
  if (offer) await giveJob(tx, match, requester, offer);
  return offer !== undefined;
};

const claim: Attempt = async (tx, match, requester) => {
  const { context, provider, job } = match;
  if (liveOfferOf(job, context.now)) return accept(tx, match, requester);
  if (statusAt(job, context.now) !== "requested") return false;
  const wasMissed = (
    await findLapsed(tx.db, requester.id, context.now)
  ).includes(job.id);
  if (!wasMissed || (await whyNotGiven("claim", context, provider, job)))
    return false;
  await giveJob(tx, match, requester);
  return true;
};

function takingJobBy(attempt: Attempt) {
  return async (
    { transact }: Runtime,
    requester: Person,
    bookingId: string,
  ): Promise<Booking> => {
    const booking = await transact(async (tx) => {
      const match = await lockIfAsked(tx, requester, bookingId);
      const isRepeat =
        match.job.status === "accepted" &&
        match.job.providerId === requester.id;
      return (
        (isRepeat || (await attempt(tx, match, requester))) &&
        viewBooking(tx.db, requester, bookingId, tx.now())
      );
    });
    // Outside the transaction, so that an offer which had to be withdrawn stays so.
    if (!booking) throw new Failure("offer_gone");
    return booking;
  };
}

export const acceptOffer = takingJobBy(accept);
export const claimMissedJob = takingJobBy(claim);

export function declineOffer(
  { transact }: Runtime,
  requester: Person,
  bookingId: string,
): Promise<void> {
  return transact(async (tx) => {
    const { job } = await lockIfAsked(tx, requester, bookingId);
    if (!(await answerOffer(tx, bookingId, requester.id, "declined")))
      throw new Failure("offer_gone");
    if (job.reservedWith === requester.id)
      await reviewReservations(tx, [bookingId]);
    await searchAgain(tx, bookingId);
  });
}
