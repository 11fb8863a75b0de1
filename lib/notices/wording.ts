import type { Formats } from "@/lib/format";
import type { Translate } from "@/lib/i18n";
import { notifications } from "@/lib/i18n/en/notifications";
import type { Booking, Notice } from "@/shared/contract";
import type { Role } from "@/shared/vocabulary";

/** A newer server may send a kind that this app has no words for. */
export const canWord = ({ kind }: Notice): boolean =>
  kind in notifications.notice;

export const otherPartyName = (
  role: Role | undefined,
  booking: Booking | undefined,
): string | undefined =>
  (role === "customer" ? booking?.provider : booking?.customer)?.name;

/** `otherName` is the other party's, where the app knows it. */
export function noticeTitle(
  { kind, booking, concern }: Notice,
  t: Translate,
  formats: Formats,
  otherName?: string,
): string {
  const name = otherName || t("common.roles.provider");
  switch (kind) {
    case "message":
      return otherName
        ? t("notifications.message", { name })
        : t("notifications.notice.message");
    case "running_late":
      return booking?.expectedAt
        ? t("notifications.notice.running_late", {
            name,
            time: formats.time(booking.expectedAt, booking),
          })
        : t("notifications.notice.late", { name });
    case "job_cancelled":
      return booking?.cancelCause === "customer" ||
        booking?.cancelCause === "payment_failed"
        ? t(`notifications.provider.${booking.cancelCause}`)
        : t("notifications.notice.job_cancelled");
    case "job_moved":
      return booking?.replacementCause === "moved"
        ? t("notifications.notice.job_moved")
        : t("notifications.provider.rescheduled");
    case "needs_attention":
      return concern
        ? t(`notifications.concern.${concern}`)
        : t("notifications.notice.needs_attention");
    default:
      return t(`notifications.notice.${kind}`, { name });
  }
}
