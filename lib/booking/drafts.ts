import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { onSessionEnd, personalStorage } from "@/lib/session/personal-data";
import type { Address, Booking } from "@/shared/contract";
import type { When } from "./when";

export type BookingDraft = {
  when: When;
  note: string;
  /** "cash" or a card's id. Left out, it is the way the customer last paid. */
  payWith?: string;
  couponText: string;
  couponApplied: boolean;
  /** The idempotency key, from the first Confirm until the booking is known to exist. */
  key?: string;
  editedSinceSent?: boolean;
};

type Drafts = {
  byService: Record<string, BookingDraft | undefined>;
  /** What the customer chose. It outranks any position fix. */
  address?: Address;
  /** Typed before a town was picked. */
  street: string;
  lastPaidWith?: string;
};

export const BLANK_DRAFT: BookingDraft = {
  when: { scheduled: false },
  note: "",
  couponText: "",
  couponApplied: false,
};
const NO_DRAFTS: Drafts = { byService: {}, street: "" };

export const useDrafts = create<Drafts>()(
  persist(() => NO_DRAFTS, {
    name: "booking-drafts",
    storage: createJSONStorage(() => personalStorage),
  }),
);
onSessionEnd(() => useDrafts.setState(NO_DRAFTS, true));

export const draftOf = (serviceTypeId: string): BookingDraft =>
  useDrafts.getState().byService[serviceTypeId] ?? BLANK_DRAFT;

function putDraft(serviceTypeId: string, draft?: BookingDraft): void {
  useDrafts.setState(({ byService }) => ({
    byService: { ...byService, [serviceTypeId]: draft },
  }));
}

export function editDraft(
  serviceTypeId: string,
  changes: Partial<BookingDraft>,
): void {
  putDraft(serviceTypeId, {
    ...draftOf(serviceTypeId),
    editedSinceSent: true,
    ...changes,
  });
}

/** Undefined goes back to the detected address. */
export function chooseAddress(address: Address | undefined): void {
  useDrafts.setState({ address, street: "" });
}

const paidWith = ({ cardId }: Booking): string => cardId ?? "cash";

export function draftAgain(booking: Booking): void {
  if (booking.address) chooseAddress(booking.address);
  editDraft(booking.serviceTypeId, {
    when: { scheduled: booking.scheduledFor !== null },
    note: booking.note,
    payWith: paidWith(booking),
  });
}

/** The draft became this booking, so the next one starts afresh. */
export function closeDraft(booking: Booking): void {
  putDraft(booking.serviceTypeId);
  const { address } = useDrafts.getState();
  const used =
    address?.lat === booking.address?.lat &&
    address?.lng === booking.address?.lng;
  useDrafts.setState({
    lastPaidWith: paidWith(booking),
    address: used ? undefined : address,
  });
}
