import { useIsFocused } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useState } from "react";
import { useT } from "@/hooks/use-language";
import { findTwin, type BookingRequest } from "@/lib/booking/booking-request";
import { doubtOf, IDLE } from "@/lib/booking/confirm-state";
import { confirmOf, dispatchConfirm, useDrafts } from "@/lib/booking/drafts";
import { serverNow } from "@/lib/clock/server-clock";
import { openBookings } from "@/lib/data/bookings";
import { lookUpConfirm, useSendConfirm } from "@/lib/data/confirmations";
import { askToConfirm } from "@/lib/device/ask";
import { lightHaptic } from "@/lib/device/haptics";
import type { BookingSender } from "./use-booking-form";
import { useOpenStatus } from "./use-open-status";

/** The customer's Confirm. The form gives way to the booking as soon as one is known to exist. */
export function useConfirmBooking(serviceTypeId: string): BookingSender {
  const t = useT();
  const openStatus = useOpenStatus();
  const focused = useIsFocused();
  const state = useDrafts(({ confirms }) => confirms[serviceTypeId] ?? IDLE);
  const write = useSendConfirm();
  const [checking, setChecking] = useState(false);

  const bookedId = state.phase === "booked" ? state.bookingId : undefined;
  const giveWay = useEffectEvent((bookingId: string) => {
    lightHaptic();
    openStatus(bookingId);
  });
  useEffect(() => {
    if (bookedId && focused) giveWay(bookedId);
  }, [bookedId, focused]);

  async function isMeant(request: BookingRequest): Promise<boolean> {
    const twin = findTwin(await openBookings(), request);
    if (!twin) return true;
    // The twin may be this very Confirm, whose reply was lost.
    const earlier = confirmOf(serviceTypeId);
    if ("key" in earlier)
      try {
        if (await lookUpConfirm(serviceTypeId, earlier.key)) return false;
      } catch {
        return true;
      }
    return askToConfirm({
      title: t("booking.twin.title"),
      message: t("booking.twin.message", { reference: twin.reference }),
      confirmLabel: t("booking.twin.confirm"),
      cancelLabel: t("booking.twin.cancel"),
    });
  }

  async function send(request: BookingRequest): Promise<void> {
    setChecking(true);
    const sent =
      (await isMeant(request)) &&
      dispatchConfirm(serviceTypeId, {
        type: "sent",
        freshKey: randomUUID(),
        request,
        at: serverNow(),
      });
    setChecking(false);
    if (sent && sent.phase === "sending")
      write.mutate({ key: sent.key, request });
  }

  return {
    send,
    sending: checking || state.phase === "sending" || state.phase === "booked",
    error: write.error,
    clearError: () => void (write.isError && write.reset()),
    doubt: doubtOf(state),
  };
}
