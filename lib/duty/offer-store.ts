import { create } from "zustand";
import type { Offer } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";
import type { OfferOutcome } from "@/shared/vocabulary";

/** How long after it was made an offer that has ended still says why. */
const EXPLAINED_FOR = 10 * MINUTE;
const REMEMBERED = 10;

/** `missing`: it went while the app could not hear why. */
type Ending = OfferOutcome | "missing";
type SeenOffer = { offer: Offer; ending?: Ending };
export type EndedOffer = {
  offer: Offer;
  why: Exclude<Ending, "accepted" | "declined">;
};

type OfferState = {
  /** The offers seen lately, newest first. The server lists only the open ones. */
  seen: SeenOffer[];
  /** The ids of the ended offers that the provider has put away. */
  dismissed: string[];
};

export const useOfferStore = create<OfferState>(() => ({
  seen: [],
  dismissed: [],
}));

/** A booking may be offered again, which makes a new offer. */
export const offerId = ({ bookingId, offeredAt }: Offer): string =>
  `${bookingId} ${offeredAt}`;

export function noteOfferMade(offer: Offer): void {
  const { seen } = useOfferStore.getState();
  const known = seen.find((each) => offerId(each.offer) === offerId(offer));
  // Its note may have been corrected.
  if (known)
    return useOfferStore.setState({
      seen: seen.map((each) => (each === known ? { ...known, offer } : each)),
    });
  const others = seen.filter(
    (each, index) =>
      each.offer.bookingId !== offer.bookingId &&
      (!each.ending || index < REMEMBERED),
  );
  useOfferStore.setState({ seen: [{ offer }, ...others] });
}

export function noteOfferEnded(bookingId: string, ending: Ending): void {
  useOfferStore.setState(({ seen }) => ({
    seen: seen.map((each) => {
      const settled = each.ending && ending === "missing";
      return each.offer.bookingId === bookingId && !settled
        ? { ...each, ending }
        : each;
    }),
  }));
}

export function dismissOffer(offer: Offer): void {
  useOfferStore.setState(({ dismissed }) => ({
    dismissed: [...dismissed, offerId(offer)],
  }));
}

/**
 * Call it before asking the server for the open offers, and the result with the answer. An offer
 * that the socket brings meanwhile is newer than the answer, so its absence there does not end it.
 */
export function expectOpenOffers(): (open: readonly Offer[]) => void {
  const before = useOfferStore
    .getState()
    .seen.map(({ offer }) => offerId(offer));
  return (open) => {
    const ids = open.map(offerId);
    for (const { offer, ending } of useOfferStore.getState().seen) {
      const id = offerId(offer);
      if (!ending && before.includes(id) && !ids.includes(id))
        noteOfferEnded(offer.bookingId, "missing");
    }
    open.forEach(noteOfferMade);
  };
}

/** An offer ends at its deadline, whether or not the server has been heard from. */
export function sortOffers(
  seen: readonly SeenOffer[],
  now: number,
): { open: Offer[]; ended: EndedOffer[] } {
  const open: Offer[] = [];
  const ended: EndedOffer[] = [];
  for (const { offer, ending } of seen) {
    const overdue = now >= Date.parse(offer.expiresAt);
    const why =
      overdue && (ending ?? "missing") === "missing" ? "lapsed" : ending;
    // A new offer goes below, so that it cannot slide under a thumb aimed at another.
    if (!why) open.unshift(offer);
    else if (why === "accepted" || why === "declined") continue;
    else if (now < Date.parse(offer.offeredAt) + EXPLAINED_FOR)
      ended.push({ offer, why });
  }
  return { open, ended };
}
