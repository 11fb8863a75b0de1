import {
  BLANK_DRAFT,
  editDraft,
  useDrafts,
  type BookingDraft,
} from "@/lib/booking/drafts";
import { jobTimeOf, jobTimeText } from "@/lib/booking/when";
import { codePointCount, LIMITS } from "@/shared/limits";
import { useBookingPrice } from "./use-booking-price";
import { useCards } from "@/lib/data/payment-cards";
import { useConfirmBooking } from "./use-confirm-booking";
import { useConnection } from "@/hooks/use-connection";
import { useJobAddress } from "@/hooks/places/use-job-address";
import { useZoneAt } from "@/lib/data/places";

export type BookingForm = ReturnType<typeof useBookingForm>;

export function useBookingForm(serviceTypeId: string) {
  const draft = useDrafts(
    ({ byService }) => byService[serviceTypeId] ?? BLANK_DRAFT,
  );
  const lastPaidWith = useDrafts((drafts) => drafts.lastPaidWith);
  const place = useJobAddress();
  const { address } = place;
  const zone = useZoneAt(address);
  const pricing = useBookingPrice(serviceTypeId, address, draft);
  const cards = useCards();
  const confirmation = useConfirmBooking(serviceTypeId);
  const offline = useConnection() === "offline";

  const payWith = draft.payWith ?? lastPaidWith ?? "cash";
  const card = cards.data?.find(({ id }) => id === payWith);
  const jobTime = jobTimeOf(draft.when, zone.data);
  const noteTooLong = codePointCount(draft.note.trim()) > LIMITS.noteLength;

  /** The first thing that stands between this form and Confirm. */
  function findObstacle() {
    if (offline) return "offline";
    if (!address) return place.locating ? "loading" : "address";
    if (jobTime === undefined) return "time";
    if (noteTooLong) return "note";
    if (pricing.checkingCoupon) return "loading";
    if (pricing.couponError) return "badCoupon";
    if (draft.couponText.trim() && !draft.couponApplied) return "coupon";
    if (!pricing.price) return pricing.error ? "price" : "loading";
    // A card that could not be listed must not turn into cash.
    if (payWith !== "cash" && !cards.data)
      return cards.error ? "price" : "loading";
    return undefined;
  }

  function edit(changes: Partial<BookingDraft>): void {
    confirmation.clearError();
    editDraft(serviceTypeId, changes);
  }

  function submit(): void {
    if (!address || jobTime === undefined || !pricing.price) return;
    confirmation.confirm({
      serviceTypeId,
      address,
      scheduledFor: jobTimeText(jobTime),
      note: draft.note,
      paymentMethod: card ? "card" : "cash",
      cardId: card?.id,
      couponCode: pricing.couponCode,
      expectedTotalMinor: pricing.price.totalMinor,
    });
  }

  return {
    draft,
    edit,
    place,
    zone,
    jobTime,
    pricing,
    cards: cards.data ?? [],
    card,
    noteTooLong,
    obstacle: findObstacle(),
    loadError: pricing.error ?? cards.error,
    confirmation,
    submit,
  } as const;
}
