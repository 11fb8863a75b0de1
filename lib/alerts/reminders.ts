import { serverNow } from "@/lib/clock/server-clock";
import {
  removeAlert,
  removeAllAlerts,
  scheduleAlert,
  scheduledAlertIds,
} from "@/lib/device/notifications";
import { leaveBy, useJobDistances } from "@/lib/duty/leave-by";
import { formatsFor } from "@/lib/format";
import { t } from "@/lib/i18n";
import { oneAtATime } from "@/lib/one-at-a-time";
import { onSessionEnd } from "@/lib/session/personal-data";
import { useSessionStore, type SessionUser } from "@/lib/stores/session";
import type { Booking } from "@/shared/contract";
import { HOUR, MINUTE } from "@/shared/durations";
import { isBeforeArrival } from "@/shared/statuses";
import { bookingAlert } from "./wording";

const PREFIX = "reminder:";
const CUSTOMER_NOTICE = HOUR;
const LEAVING_NOTICE = 10 * MINUTE;
/** One this close may be ringing already, and setting it again would ring it twice. */
const TOO_CLOSE = MINUTE;

const inTurn = oneAtATime();
/** A cached list may still hold these. */
const ended = new Set<string>();

function reminderOf({ role }: SessionUser, booking: Booking) {
  const { id, scheduledFor, status } = booking;
  if (ended.has(id) || !scheduledFor || Date.parse(scheduledFor) <= serverNow())
    return [];
  const reminder = (at: number, title: string) => [
    { at, alert: bookingAlert(PREFIX + id, title, booking) },
  ];
  if (role === "customer" && isBeforeArrival(status)) {
    const at = Date.parse(scheduledFor) - CUSTOMER_NOTICE;
    return reminder(at, t("notifications.reminder.customer"));
  }
  if (role !== "provider" || status !== "accepted") return [];
  const leave = leaveBy(scheduledFor, useJobDistances.getState().kmByJob[id]);
  const time = formatsFor().time(leave, booking);
  return reminder(
    leave - LEAVING_NOTICE,
    t("notifications.reminder.provider", { time }),
  );
}

/** Leaves the phone with one reminder for each of these bookings that needs one, and no others. */
export function reconcileReminders(
  user: SessionUser,
  upcoming: readonly Booking[],
): Promise<void> {
  return inTurn(async () => {
    if (!useJobDistances.persist.hasHydrated())
      await useJobDistances.persist.rehydrate();
    if (useSessionStore.getState().user?.id !== user.id) return;
    const wanted = upcoming.flatMap((booking) => reminderOf(user, booking));
    for (const id of await scheduledAlertIds()) {
      if (id.startsWith(PREFIX) && !wanted.some(({ alert }) => alert.id === id))
        await removeAlert(id);
    }
    for (const { at, alert } of wanted) {
      const delay = at - serverNow();
      if (delay > TOO_CLOSE) await scheduleAlert(alert, delay);
    }
  }).catch(console.warn);
}

/** For news that arrives in the background, where no list is refetched. */
export function dropReminder(bookingId: string): Promise<void> {
  ended.add(bookingId);
  return inTurn(() => removeAlert(PREFIX + bookingId));
}

onSessionEnd(() => {
  ended.clear();
  return inTurn(removeAllAlerts);
});
