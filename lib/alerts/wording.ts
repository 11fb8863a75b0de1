import type { LocalAlert } from "@/lib/device/types";
import { formatsFor } from "@/lib/format";
import { t } from "@/lib/i18n";
import { noticeTitle } from "@/lib/notices/wording";
import type { Booking, ChatMessage, Notice } from "@/shared/contract";
import type { Role } from "@/shared/vocabulary";

/** With the date rather than "Today", since an alert may be read on another day. */
export function bookingAlert(
  id: string,
  title: string,
  booking: Pick<Booking, "id" | "service" | "scheduledFor" | "offsets">,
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

export function chatAlert(
  { bookingId, text }: ChatMessage,
  sender?: string,
): LocalAlert {
  return {
    id: `chat:${bookingId}`,
    title: sender
      ? t("notifications.message", { name: sender })
      : t("notifications.notice.message"),
    body: text,
    target: { screen: "chat", bookingId },
  };
}

/** Undefined for what people did themselves, and for what comes as a notice. */
export function progressAlert(
  role: Role,
  booking: Booking,
): LocalAlert | undefined {
  const { id, status, late, provider } = booking;
  const alert = (title: string) => bookingAlert(`status:${id}`, title, booking);
  if (role === "provider")
    return late ? alert(t("notifications.provider.late")) : undefined;
  const name = provider?.name || t("common.roles.provider");
  return (status === "en_route" && !late) ||
    status === "arrived" ||
    status === "in_progress"
    ? alert(t(`notifications.customer.${status}`, { name }))
    : undefined;
}

/** It takes the place of the last alert about the same booking. */
export function noticeAlert(notice: Notice, otherName?: string): LocalAlert {
  const { id, kind, bookingId, booking } = notice;
  const title = noticeTitle(notice, t, formatsFor(), otherName);
  if (!bookingId || !booking)
    return {
      id: `notice:${id}`,
      title,
      body: "",
      target: { screen: "home" },
    };
  const alert = bookingAlert(`status:${bookingId}`, title, {
    ...booking,
    id: bookingId,
  });
  return kind === "message"
    ? {
        ...alert,
        id: `chat:${bookingId}`,
        target: { screen: "chat", bookingId },
      }
    : alert;
}
