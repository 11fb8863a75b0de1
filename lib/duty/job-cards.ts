import { create } from "zustand";
import { onSessionEnd } from "@/lib/session/personal-data";
import type { Offer } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";
import type { OfferOutcome } from "@/shared/vocabulary";

/** How long after it was offered a card that has gone still says why. */
const EXPLAINED_FOR = 10 * MINUTE;
const REMEMBERED = 10;

/** `missing`: it went while the app could not hear why. */
type Ending = OfferOutcome | "missing" | "dismissed";
type SeenCard = { offer: Offer; ending?: Ending };
export type GoneCard = {
  offer: Offer;
  why: "lapsed" | "withdrawn" | "closed" | "missing";
};

/** The cards seen lately, newest first. The server lists only the open ones. */
export const useJobCardStore = create<{ seen: SeenCard[] }>(() => ({
  seen: [],
}));

export function noteOpenOffers(offers: readonly Offer[]): void {
  const { seen } = useJobCardStore.getState();
  const open = offers.map((offer) => {
    const known = seen.find(
      (card) =>
        card.offer.bookingId === offer.bookingId &&
        card.offer.offeredAt === offer.offeredAt,
    );
    return known ?? { offer };
  });
  const others = seen
    .filter(
      ({ offer }) =>
        !offers.some(({ bookingId }) => bookingId === offer.bookingId),
    )
    .map(({ offer, ending }): SeenCard => ({
      offer,
      ending: ending ?? "missing",
    }));
  useJobCardStore.setState({ seen: [...open, ...others].slice(0, REMEMBERED) });
}

export function noteCardEnded(bookingId: string, ending: Ending): void {
  useJobCardStore.setState(({ seen }) => ({
    seen: seen.map((card) => {
      const settled =
        card.ending === "dismissed" || (card.ending && ending === "missing");
      return card.offer.bookingId === bookingId && !settled
        ? { ...card, ending }
        : card;
    }),
  }));
}

/** A card ends at its deadline, whether or not the server has been heard from. */
export function sortJobCards(
  seen: readonly SeenCard[],
  now: number,
): { open: Offer[]; gone: GoneCard[] } {
  const open: Offer[] = [];
  const gone: GoneCard[] = [];
  for (const { offer, ending } of seen) {
    const overdue = now >= Date.parse(offer.expiresAt);
    const why =
      overdue && (ending ?? "missing") === "missing" ? "lapsed" : ending;
    if (!why) open.push(offer);
    else if (why === "accepted" || why === "declined" || why === "dismissed")
      continue;
    else if (now < Date.parse(offer.offeredAt) + EXPLAINED_FOR)
      gone.push({ offer, why });
  }
  // A new card goes below, so that it cannot slide under a thumb aimed at another.
  open.sort((a, b) => Date.parse(a.offeredAt) - Date.parse(b.offeredAt));
  return { open, gone };
}

onSessionEnd(() => useJobCardStore.setState({ seen: [] }));
