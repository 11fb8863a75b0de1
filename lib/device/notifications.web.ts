// The browser's notifications, which last only as long as the page is open.
import type { AlertTarget, LocalAlert, PermissionState } from "./types";

/** A longer timeout overflows and fires at once. */
const LONGEST_TIMEOUT = 2 ** 31 - 1;

const showing = new Map<string, Notification>();
const waiting = new Map<string, ReturnType<typeof setTimeout>>();
let openTarget: ((target: AlertTarget) => void) | undefined;

export async function notificationPermission(): Promise<PermissionState> {
  if (!("Notification" in window)) return "denied";
  const { permission } = Notification;
  return permission === "default" ? "undetermined" : permission;
}

export async function askNotificationPermission(): Promise<PermissionState> {
  if ("Notification" in window) await Notification.requestPermission();
  return notificationPermission();
}

export async function showAlert({
  id,
  title,
  body,
  target,
}: LocalAlert): Promise<void> {
  if ((await notificationPermission()) !== "granted") return;
  try {
    const notification = new Notification(title, { body, tag: id });
    notification.onclick = () => {
      window.focus();
      notification.close();
      openTarget?.(target);
    };
    showing.set(id, notification);
  } catch {
    // Browsers on Android allow them only from a service worker, which this app has not.
  }
}

export async function scheduleAlert(
  alert: LocalAlert,
  delayMs: number,
): Promise<void> {
  clearTimeout(waiting.get(alert.id));
  if (delayMs > LONGEST_TIMEOUT) return;
  const timer = setTimeout(() => {
    waiting.delete(alert.id);
    void showAlert(alert);
  }, delayMs);
  waiting.set(alert.id, timer);
}

export const scheduledAlertIds = async (): Promise<string[]> => [
  ...waiting.keys(),
];

export async function removeAlert(id: string): Promise<void> {
  clearTimeout(waiting.get(id));
  waiting.delete(id);
  showing.get(id)?.close();
  showing.delete(id);
}

export async function removeAllAlerts(): Promise<void> {
  await Promise.all([...waiting.keys(), ...showing.keys()].map(removeAlert));
}

export function onAlertOpened(open: (target: AlertTarget) => void): () => void {
  openTarget = open;
  return () => (openTarget = undefined);
}
