import { serverNow } from "@/lib/clock/server-clock";
import {
  removeAlert,
  removeAllAlerts,
  scheduleAlert,
  scheduledAlertIds,
} from "@/lib/device/notifications";
import type { LocalAlert } from "@/lib/device/types";
import { leaveForJob, useJourneys } from "@/lib/duty/leave-by";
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
let reconcileAgain: (() => unknown) | undefined;

function reminderOf({ role }: SessionUser, booking: Booking) {
  const { id, scheduledFor, status } = booking;
  if (ended.has(id) || !scheduledFor || Date.parse(scheduledFor) <= serverNow())
    return [];
  const reminder = (
    at: number,
    title: string,
    urgency?: LocalAlert["urgency"],
  ) => [
    { at, alert: { ...bookingAlert(PREFIX + id, title, booking), urgency } },
  ];
  if (role === "customer" && isBeforeArrival(status)) {
    const at = Date.parse(scheduledFor) - CUSTOMER_NOTICE;
    return reminder(at, t("notifications.reminder.customer"));
  }
  const leave = leaveForJob(booking, useJourneys.getState());
  if (role !== "provider" || !leave) return [];
  const time = formatsFor().time(leave, booking);
  return reminder(
    leave - LEAVING_NOTICE,
    t("notifications.reminder.provider", { time }),
    "timely",
  );
}

/** Leaves the phone with one reminder for each of these bookings that needs one, and no others. */
export function reconcileReminders(
  user: SessionUser,
  upcoming: readonly Booking[],
): Promise<void> {
  reconcileAgain = () => reconcileReminders(user, upcoming);
  return inTurn(async () => {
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

const followJourneys = () => reconcileAgain?.();

function removeReminders(): Promise<void> {
  ended.clear();
  reconcileAgain = undefined;
  return inTurn(removeAllAlerts);
}

/** A second call adds nothing. */
export function startReminders(): Promise<void> {
  useJourneys.subscribe(followJourneys);
  onSessionEnd(removeReminders);
  return useJourneys.start();
}
