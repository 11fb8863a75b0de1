import { useEffect, useState } from "react";
import { onClockJump, serverNow } from "@/lib/clock/server-clock";
import { useBookings } from "@/lib/data/bookings";
import { useMissedJobs } from "@/lib/data/offers";
import {
  offerId,
  sortOffers,
  useOfferStore,
  type EndedOffer,
} from "@/lib/duty/offer-store";
import type { Offer } from "@/shared/contract";
import { SECOND } from "@/shared/durations";

/** A booking is in one of these at most. */
export type Offers = { open: Offer[]; missed: Offer[]; ended: EndedOffer[] };

export function useOffers(): Offers {
  const { seen, dismissed } = useOfferStore();
  const { items: jobs = [] } = useBookings("upcoming");
  const { data: claimable = [] } = useMissedJobs();
  const [now, setNow] = useState(serverNow);
  const { open, ended } = sortOffers(seen, now);
  const showing = open.length + claimable.length + ended.length > 0;

  // Ticks only while there is an offer, since this runs all day.
  useEffect(() => {
    const tick = () => setNow(serverNow());
    const timer = showing ? setInterval(tick, SECOND) : undefined;
    const stops = [onClockJump(tick), useOfferStore.subscribe(tick)];
    return () => {
      clearInterval(timer);
      stops.forEach((stop) => stop());
    };
  }, [showing]);

  const isLeftToShow = (offer: Offer, shown: Offer[]) =>
    !dismissed.includes(offerId(offer)) &&
    !shown.some(({ bookingId }) => bookingId === offer.bookingId) &&
    // An operator may have assigned it, or an Accept whose reply was lost have won it.
    !jobs.some(({ id }) => id === offer.bookingId);
  const missed = claimable.filter(
    (offer) => isLeftToShow(offer, open) && now < Date.parse(offer.expiresAt),
  );
  return {
    open,
    missed,
    ended: ended.filter(({ offer }) => isLeftToShow(offer, claimable)),
  };
}
