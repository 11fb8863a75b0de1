import type { LocalAlert } from "@/lib/device/types";
import { formatsFor } from "@/lib/format";
import { t } from "@/lib/i18n";
import type { Booking, ChatMessage, Offer } from "@/shared/contract";
import type { Role } from "@/shared/vocabulary";

export const offerAlertId = (bookingId: string): string => `offer:${bookingId}`;

/** With the date rather than "Today", since an alert may be read on another day. */
export function bookingAlert(
  id: string,
  title: string,
  booking: Booking,
): LocalAlert {
  const formats = formatsFor();
  const when =
    booking.scheduledFor && formats.moment(booking.scheduledFor, booking);
  return {
    id,
    title,
    body: [formats.serviceName(booking.service), when]
      .filter(Boolean)
      .join(" · "),
    target: { screen: "booking", bookingId: booking.id },
  };
}

export function offerAlert(offer: Offer): LocalAlert {
  const formats = formatsFor();
  return {
    id: offerAlertId(offer.bookingId),
    title: offer.scheduledFor
      ? t("notifications.offer.scheduled", {
          time: formats.moment(offer.scheduledFor, offer),
        })
      : t("notifications.offer.now"),
    body: [
      formats.serviceName(offer.service),
      formats.distance(offer.distanceKm),
      formats.money(offer.totalMinor, offer.currency),
    ].join(" · "),
    target: { screen: "offers" },
  };
}

export function chatAlert(
  { bookingId, text }: ChatMessage,
  sender?: string,
): LocalAlert {
  return {
    id: `chat:${bookingId}`,
    title: sender
      ? t("notifications.message", { name: sender })
      : t("notifications.newMessage"),
    body: text,
    target: { screen: "chat", bookingId },
  };
}

function newsForCustomer({
  status,
  late,
  cancelCause,
  provider,
}: Booking): string | undefined {
  const name = provider?.name || t("common.roles.provider");
  if (late) return t("notifications.customer.late", { name });
  if (status === "requested") return undefined;
  if (cancelCause === "customer" || cancelCause === "rescheduled")
    return undefined;
  if (cancelCause === "provider_dropped" || cancelCause === "payment_failed")
    return t(`notifications.customer.${cancelCause}`);
  return t(`notifications.customer.${status}`, { name });
}

function newsForProvider({ late, cancelCause }: Booking): string | undefined {
  if (late) return t("notifications.provider.late");
  if (
    !cancelCause ||
    cancelCause === "provider" ||
    cancelCause === "provider_dropped"
  )
    return undefined;
  return t(`notifications.provider.${cancelCause}`);
}

/** Undefined for what people did themselves. */
export function statusAlert(
  role: Role,
  booking: Booking,
): LocalAlert | undefined {
  const news =
    role === "customer" ? newsForCustomer(booking) : newsForProvider(booking);
  return news ? bookingAlert(`status:${booking.id}`, news, booking) : undefined;
}
