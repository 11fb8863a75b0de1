import type { OfferRow } from "@/drizzle/schema";
import type { Booking } from "@/shared/contract";
import { busySpan, lateAt } from "@/shared/scheduling";
import type { Person } from "../accounts/sessions";
import { lockBooking } from "../bookings/rows";
import { changeStatus } from "../bookings/status";
import type { Tx } from "../db/tx";
import { offersOfBookings } from "../dispatch/job-cards";
import { nudge } from "../dispatch/nudges";
import {
  answerOffer,
  withdrawUntenableOffers,
} from "../dispatch/offer-endings";
import { resumeSearch } from "../dispatch/seek-provider";
import { Failure, found } from "../failure";
import { lockProvider } from "../providers/profiles";
import { viewBooking } from "./booking-view";
import type { Runtime } from "./runtime";

async function answerOrRefuse(
  tx: Tx,
  provider: Person,
  bookingId: string,
  answer: "accepted" | "declined",
): Promise<OfferRow> {
  const offer = await answerOffer(tx, bookingId, provider.id, answer);
  if (offer) return offer;
  const wasAsked = (await offersOfBookings(tx.db, [bookingId])).some(
    ({ providerId }) => providerId === provider.id,
  );
  throw new Failure(wasAsked ? "offer_gone" : "not_found");
}

export function acceptOffer(
  { transact }: Runtime,
  provider: Person,
  bookingId: string,
): Promise<Booking> {
  return transact(async (tx) => {
    const booking = found(await lockBooking(tx, bookingId));
    const isRepeat =
      booking.status === "accepted" && booking.providerId === provider.id;
    if (!isRepeat) {
      await lockProvider(tx, provider.id);
      const offer = await answerOrRefuse(tx, provider, bookingId, "accepted");
      const acceptedAt = offer.endedAt ?? tx.now();
      const span = busySpan(
        booking.scheduledFor,
        booking.durationMinutes,
        offer.madeAt,
      );
      const dueAt = lateAt("accepted", booking.scheduledFor, acceptedAt);
      await changeStatus(tx, [booking], "accepted", provider, {
        providerId: provider.id,
        acceptedAt,
        ...span,
        dueAt,
      });
      await withdrawUntenableOffers(tx, provider.id);
      // A scheduled job that is never started stops standing in the way of Now jobs when its span runs out.
      if (booking.scheduledFor !== null)
        await nudge(tx, { providerIds: [provider.id] }, span.busyUntil);
    }
    return viewBooking(tx.db, provider, bookingId, tx.now());
  });
}

export function declineOffer(
  { transact }: Runtime,
  provider: Person,
  bookingId: string,
): Promise<void> {
  return transact(async (tx) => {
    found(await lockBooking(tx, bookingId));
    await answerOrRefuse(tx, provider, bookingId, "declined");
    await resumeSearch(tx, bookingId);
  });
}
