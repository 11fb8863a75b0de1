import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { t } from "@/lib/i18n";
import { SECOND } from "@/shared/durations";
import { toPermissionState } from "./permission-state";
import type { AlertTarget, LocalAlert, PermissionState } from "./types";

/** Copied into the native projects by app.config.ts. */
const RING_SOUND = "offer_ring.wav";

/** Android takes the sound from the channel, and fixes it when the channel is made. */
const channelOf = ({ urgency }: Pick<LocalAlert, "urgency">): string =>
  urgency === "ringing" ? "offers" : "bookings";

/** Without a handler, nothing shows while the app is in front. */
function allowAlertsInFront(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

/** Android 13 asks its question only once a channel exists. Setting it again renames it. */
async function openChannel(alert: Pick<LocalAlert, "urgency">): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(channelOf(alert), {
    name: t("notifications.channel"),
    importance: Notifications.AndroidImportance.HIGH,
    ...(alert.urgency === "ringing" && {
      name: t("provider.alerts.channel"),
      sound: RING_SOUND,
      audioAttributes: {
        usage: Notifications.AndroidAudioUsage.NOTIFICATION_RINGTONE,
      },
      vibrationPattern: [0, 800, 400, 800, 400, 800],
    }),
  });
}

export async function notificationPermission(): Promise<PermissionState> {
  const answer = await Notifications.getPermissionsAsync();
  // Android 13 reports "denied" before it has asked.
  if (!answer.granted && answer.canAskAgain) return "undetermined";
  return toPermissionState(answer);
}

export async function askNotificationPermission(): Promise<PermissionState> {
  await openChannel({});
  return toPermissionState(await Notifications.requestPermissionsAsync());
}

async function post(
  alert: LocalAlert,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  if ((await notificationPermission()) !== "granted") return;
  const { id, title, body, target, urgency } = alert;
  allowAlertsInFront();
  await openChannel(alert);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: target,
      sound: urgency === "ringing" ? RING_SOUND : true,
      ...(urgency && { interruptionLevel: "timeSensitive" }),
    },
    trigger,
  });
}

export const showAlert = (alert: LocalAlert): Promise<void> =>
  post(
    alert,
    Platform.OS === "android" ? { channelId: channelOf(alert) } : null,
  );

/** Takes a delay rather than a date, so the phone's clock may be wrong. */
export const scheduleAlert = (
  alert: LocalAlert,
  delayMs: number,
): Promise<void> =>
  post(alert, {
    type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
    seconds: Math.max(1, Math.round(delayMs / SECOND)),
    channelId: channelOf(alert),
  });

export async function scheduledAlertIds(): Promise<string[]> {
  const waiting = await Notifications.getAllScheduledNotificationsAsync();
  return waiting.map(({ identifier }) => identifier);
}

/** Whether it is still waiting or already showing. */
export async function removeAlert(id: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
}

export async function removeAllAlerts(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

/** Includes the tap that started the app. Gives the way to stop listening. */
export function onAlertOpened(open: (target: AlertTarget) => void): () => void {
  function handle({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    open(notification.request.content.data as AlertTarget);
  }
  const opening = Notifications.getLastNotificationResponse();
  if (opening) handle(opening);
  const taps = Notifications.addNotificationResponseReceivedListener(handle);
  return () => taps.remove();
}
