import { useConnection } from "@/hooks/use-connection";
import { gotNoReply, wasRefused } from "@/lib/api/failure";
import type { BookingRequest } from "@/lib/booking/booking-request";
import type { Doubt } from "@/lib/booking/confirm-state";
import type { BookingDraft } from "@/lib/booking/drafts";
import type { Address } from "@/shared/contract";
import { codePointCount, LIMITS } from "@/shared/limits";
import { useBookingPrice, type BookingPrice } from "./use-booking-price";
import { usePaymentChoice, type PaymentChoice } from "./use-payment-choice";
import { useTimeChoice, type TimeChoice } from "./use-time-choice";

/** Where a filled form goes: to the customer's Confirm, or to the operator's booking for a caller. */
export type BookingSender = {
  send: (request: BookingRequest) => unknown;
  sending: boolean;
  error: unknown;
  clearError: () => void;
  /** What is known of a request that got no reply. */
  doubt?: Doubt;
};

type Options = {
  serviceTypeId: string;
  address?: Address;
  locating?: boolean;
  draft: BookingDraft;
  onEdit: (changes: Partial<BookingDraft>) => void;
  cashOnly?: boolean;
  /** In E.164, once the operator has it. */
  callerPhone?: string;
  sender: BookingSender;
};

export type Obstacle =
  | "offline"
  | "loading"
  | "address"
  | "time"
  | "note"
  | "coupon"
  | "badCoupon"
  | "retry";

export type BookingForm = {
  draft: BookingDraft;
  edit: (changes: Partial<BookingDraft>) => void;
  time: TimeChoice;
  pricing: BookingPrice;
  payment: PaymentChoice;
  noteTooLong: boolean;
  /** The first thing that stands between this form and Confirm. */
  obstacle?: Obstacle;
  /** The failure behind that obstacle. */
  obstacleError: unknown;
  sender: BookingSender;
  submit: () => void;
};

export function useBookingForm({
  serviceTypeId,
  address,
  locating,
  draft,
  onEdit,
  cashOnly = false,
  callerPhone,
  sender,
}: Options): BookingForm {
  function edit(changes: Partial<BookingDraft>): void {
    sender.clearError();
    onEdit(changes);
  }

  const offline = useConnection() === "offline";
  const pricing = useBookingPrice(serviceTypeId, address, draft, callerPhone);
  const payment = usePaymentChoice(draft.payWith, cashOnly);
  const time = useTimeChoice({
    serviceTypeId,
    address,
    when: draft.when,
    onChange: (when) => edit({ when }),
    error: sender.error,
    unanswered: sender.doubt
      ? sender.doubt === "unanswered"
      : gotNoReply(sender.error),
  });
  const noteTooLong = codePointCount(draft.note.trim()) > LIMITS.noteLength;

  function findObstacle(): [Obstacle?, error?: unknown] {
    const { couponError } = pricing;
    if (offline) return ["offline"];
    if (!address) return [locating ? "loading" : "address"];
    if (!time.request) return ["time"];
    if (noteTooLong) return ["note"];
    if (pricing.checkingCoupon) return ["loading"];
    if (couponError)
      return [wasRefused(couponError) ? "badCoupon" : "retry", couponError];
    if (draft.couponText.trim() && !draft.couponApplied) return ["coupon"];
    // A card that could not be listed must not turn into cash.
    if (pricing.price && payment.known) return [];
    const error = pricing.price ? payment.error : pricing.error;
    return error ? ["retry", error] : ["loading"];
  }
  const [obstacle, obstacleError] = findObstacle();

  function submit(): void {
    if (!address || !time.request || !pricing.price) return;
    sender.send({
      serviceTypeId,
      address,
      ...time.request,
      note: draft.note,
      paymentMethod: payment.savedCard ? "card" : "cash",
      cardId: payment.savedCard?.id,
      couponCode: pricing.couponCode,
      expectedTotalMinor: pricing.price.totalMinor,
    });
  }

  return {
    draft,
    edit,
    time,
    pricing,
    payment,
    noteTooLong,
    obstacle,
    obstacleError,
    sender,
    submit,
  };
}
