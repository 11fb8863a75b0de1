import { releaseAddress, useChosenAddress } from "@/lib/address/chosen-address";
import { serverNow } from "@/lib/clock/server-clock";
import { createPersonalStore } from "@/lib/session/personal-store";
import type { Address, Booking } from "@/shared/contract";
import { HOUR } from "@/shared/durations";
import {
  IDLE,
  reduceConfirm,
  type ConfirmEvent,
  type ConfirmState,
} from "./confirm-state";
import {
  upgradeDrafts,
  type BookingDraft,
  type StoredDrafts,
} from "./stored-drafts";
import type { When } from "./when";

export type { BookingDraft };

export const BLANK_DRAFT: BookingDraft = {
  when: { scheduled: false },
  note: "",
  couponText: "",
  couponApplied: false,
};

export const useDrafts = createPersonalStore<StoredDrafts>(
  "booking-drafts",
  { byService: {}, confirms: {} },
  { version: 1, migrate: upgradeDrafts },
);

/** A Confirm that was on its way when the app closed will never hear its reply. */
export async function restoreBookingDrafts(): Promise<void> {
  await useDrafts.start();
  for (const serviceTypeId of Object.keys(useDrafts.getState().confirms))
    dispatchConfirm(serviceTypeId, { type: "noReply" });
}

export const draftOf = (serviceTypeId: string): BookingDraft =>
  useDrafts.getState().byService[serviceTypeId] ?? BLANK_DRAFT;

export const confirmOf = (serviceTypeId: string): ConfirmState =>
  useDrafts.getState().confirms[serviceTypeId] ?? IDLE;

/** The address of an unsettled Confirm, or the one chosen for a time still ahead. Neither follows the phone. */
export function begunAddress(serviceTypeId: string): Address | undefined {
  const state = confirmOf(serviceTypeId);
  if ("key" in state && state.request && !state.edited)
    return state.request.address;
  const { scheduled, time } = draftOf(serviceTypeId).when;
  // No zone is more than 12 hours behind UTC.
  const ahead = scheduled && time && time.wallTime + 12 * HOUR > serverNow();
  return ahead ? useChosenAddress.getState().choice?.address : undefined;
}

export function editDraft(
  serviceTypeId: string,
  changes: Partial<BookingDraft>,
): void {
  const draft = { ...draftOf(serviceTypeId), ...changes };
  useDrafts.setState(({ byService }) => ({
    byService: { ...byService, [serviceTypeId]: draft },
  }));
  dispatchConfirm(serviceTypeId, { type: "edited" });
}

const paidWith = ({ cardId }: Booking): string => cardId ?? "cash";

/** Gives the new state, or undefined if the event changed nothing. */
export function dispatchConfirm(
  serviceTypeId: string,
  event: ConfirmEvent,
): ConfirmState | undefined {
  const state = reduceConfirm(confirmOf(serviceTypeId), event);
  if (state === confirmOf(serviceTypeId)) return undefined;
  const booking = "booking" in event ? event.booking : undefined;
  // One write, so that no restart finds a spent draft without its key.
  useDrafts.setState(({ confirms, byService }) => ({
    confirms: { ...confirms, [serviceTypeId]: state },
    ...(booking && {
      byService: { ...byService, [serviceTypeId]: undefined },
      lastPaidWith: paidWith(booking),
    }),
  }));
  if (booking) releaseAddress(booking.address);
  return state;
}

/** Fills the form from an ended booking, around whatever the customer has already typed there. */
export function draftAgain(booking: Booking, when?: When): void {
  const { note, couponText } = draftOf(booking.serviceTypeId);
  // A completed job has spent its coupon.
  const coupon = booking.status !== "completed" && booking.couponCode;
  editDraft(booking.serviceTypeId, {
    when: when ?? { scheduled: booking.scheduledFor !== null },
    note: note.trim() ? note : booking.note,
    payWith: paidWith(booking),
    ...(coupon &&
      !couponText.trim() && { couponText: coupon, couponApplied: true }),
  });
}
