import { useState } from "react";
import type { BookingSender } from "@/hooks/booking/use-booking-form";
import { useFormRules } from "@/hooks/use-form-rules";
import { useT } from "@/hooks/use-language";
import { EarlierTryLanded, gotNoReply } from "@/lib/api/failure";
import {
  findTwin,
  fulfils,
  type BookingRequest,
} from "@/lib/booking/booking-request";
import {
  bookForCaller,
  openBookingsOfNumber,
  useEarlierCaller,
} from "@/lib/data/callers";
import { useFirm } from "@/lib/data/installation";
import { askToConfirm } from "@/lib/device/ask";
import { withPhoneCheck } from "@/lib/forms/doubtful-phone";
import { emptyPhone, type TypedPhone } from "@/lib/forms/typed-phone";
import { useWrite } from "@/lib/writes";
import { reportFailure } from "@/lib/writes/unshown-failures";
import type { Address, Booking, EarlierCaller } from "@/shared/contract";

export type Caller = {
  typedPhone: TypedPhone;
  /** Once what is typed reads as a whole number. */
  phone: string | undefined;
  earlier: EarlierCaller | undefined;
  name: string;
  address: Address | undefined;
  typePhone: (typed: TypedPhone) => void;
  typeName: (name: string) => void;
  chooseAddress: (address: Address | undefined) => void;
};

/** Who is on the line. An earlier caller's number fills in whatever the operator has not given. */
export function useCaller(againOf: Booking | undefined): Caller {
  const rules = useFormRules();
  const firmPhone = useFirm().phone;
  const [typed, typePhone] = useState<TypedPhone>();
  const [name, typeName] = useState<string>();
  const [address, chooseAddress] = useState<Address>();
  const typedPhone = typed ?? {
    phone: againOf?.customer?.phone ?? "",
    // Callers live where the firm is, whatever region the operator's browser is set to.
    country:
      (firmPhone && rules?.countryOfPhone(firmPhone)) || emptyPhone().country,
  };
  const phone = rules?.toE164(typedPhone.phone, typedPhone.country);
  const earlier = useEarlierCaller(phone);
  const isSomeoneElse = earlier && phone !== againOf?.customer?.phone;
  const known = isSomeoneElse
    ? earlier
    : { name: againOf?.customer?.name, address: againOf?.address };
  return {
    typedPhone,
    phone,
    earlier,
    name: name ?? known.name ?? "",
    address: address ?? known.address,
    typePhone,
    typeName,
    chooseAddress,
  };
}

/** Sends the booking form for a caller. */
export function useCallerBooking(
  { name, phone = "" }: Caller,
  onBooked: (booking: Booking) => void,
): BookingSender {
  const t = useT();
  const write = useWrite(bookForCaller);
  const [sending, setSending] = useState(false);
  // Remembered, so that a retry after a lost reply is the very same request.
  const [vouchedFor, setVouchedFor] = useState<string>();

  async function isMeant(request: BookingRequest): Promise<boolean> {
    if (gotNoReply(write.error)) return true;
    const twin = findTwin(
      await openBookingsOfNumber(phone).catch(() => []),
      request,
    );
    return (
      !twin ||
      askToConfirm({
        title: t("booking.twin.title"),
        message: t("booking.twin.message", { reference: twin.reference }),
        confirmLabel: t("booking.twin.confirm"),
      })
    );
  }

  async function book(request: BookingRequest): Promise<void> {
    const booking = await withPhoneCheck(phone, (vouched) => {
      if (vouched) setVouchedFor(phone);
      return write.mutateAsync({
        ...request,
        paymentMethod: "cash",
        caller: { name, phone },
        phoneConfirmed: vouched ?? vouchedFor === phone,
      });
    });
    onBooked(booking);
    const asAsked =
      fulfils(booking, request) &&
      booking.serviceTypeId === request.serviceTypeId &&
      booking.customer?.phone === phone &&
      booking.customer.name === name.trim();
    if (!asAsked) reportFailure(new EarlierTryLanded());
  }

  return {
    async send(request) {
      setSending(true);
      // The form shows the write's own error.
      if (await isMeant(request)) await book(request).catch(() => undefined);
      setSending(false);
    },
    sending,
    error: write.error,
    clearError: write.reset,
  };
}
