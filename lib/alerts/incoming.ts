import { AppState } from "react-native";
import { api } from "@/lib/api";
import { serverNow } from "@/lib/clock/server-clock";
import { lightHaptic } from "@/lib/device/haptics";
import {
  notificationPermission,
  removeAlert,
  showAlert,
} from "@/lib/device/notifications";
import {
  localPushGateway,
  type PushGateway,
  type PushMessage,
} from "@/lib/device/push-gateway";
import { showToast } from "@/lib/device/toast";
import type { LocalAlert } from "@/lib/device/types";
import { listedBooking } from "@/lib/data/bookings";
import { onSessionEnd } from "@/lib/session/personal-data";
import type { EventOf } from "@/lib/socket";
import {
  sessionToken,
  useSessionStore,
  type SessionUser,
} from "@/lib/stores/session";
import type { Booking } from "@/shared/contract";
import { HOUR } from "@/shared/durations";
import { isOpen } from "@/shared/statuses";
import { dropReminder } from "./reminders";
import { isOnScreen } from "./targets";
import { chatAlert, offerAlert, offerAlertId, statusAlert } from "./wording";

const gateway: PushGateway = localPushGateway;

/** The same news can come by socket, by presence reply and by refetch. */
const told = new Set<string>();

function isNews(...parts: unknown[]): boolean {
  const key = parts.join(" ");
  return !told.has(key) && Boolean(told.add(key));
}

const readBooking = (id: string): Promise<Booking | undefined> =>
  api("GET /bookings/:id", { params: { id } }).catch(() => listedBooking(id));

async function tell(user: SessionUser, alert: LocalAlert): Promise<void> {
  const allowed = (await notificationPermission()) === "granted";
  if (useSessionStore.getState().user?.id !== user.id) return;
  const inSight = isOnScreen(alert.target, user.role);
  // A job card lasts a minute, so it sounds even when it is on screen.
  if (allowed && (!inSight || alert.target.screen === "offers"))
    await showAlert(alert);
  else if (!inSight && AppState.currentState === "active")
    showToast(alert.title);
}

async function tellStatus(
  user: SessionUser,
  { bookingId, status, late = false, cancelCause }: EventOf<"booking.status">,
): Promise<void> {
  if (!isNews(bookingId, status, late)) return;
  if (!isOpen(status)) await dropReminder(bookingId);
  const booking = await readBooking(bookingId);
  // The status is sent again when a payment settles, which may be long after.
  const old =
    booking?.endedAt && serverNow() - Date.parse(booking.endedAt) > HOUR;
  if (!booking || old) return;
  const alert = statusAlert(user.role, {
    ...booking,
    status,
    late,
    cancelCause,
  });
  if (alert) await tell(user, alert);
}

async function receive(user: SessionUser, message: PushMessage): Promise<void> {
  switch (message.type) {
    case "booking.status":
      return tellStatus(user, message);
    case "offer.made":
      if (!isNews(message.bookingId, message.offeredAt)) return;
      lightHaptic();
      return tell(user, offerAlert(message));
    case "offer.ended":
      return removeAlert(offerAlertId(message.bookingId));
    case "chat.message": {
      if (message.senderId === user.id || !isNews(message.id)) return;
      const booking =
        listedBooking(message.bookingId) ??
        (await readBooking(message.bookingId));
      const sender =
        user.role === "customer" ? booking?.provider : booking?.customer;
      return tell(user, chatAlert(message, sender?.name));
    }
  }
}

gateway.onMessage((message) => {
  const { user } = useSessionStore.getState();
  if (user) receive(user, message).catch(console.warn);
});

/** Turns the gateway's messages into alerts, until the session ends. */
export async function startAlerts(): Promise<void> {
  gateway.register(await sessionToken());
}

onSessionEnd(() => {
  gateway.register(null);
  told.clear();
});
