// The browser's notifications. The page raises them, so none comes once it is closed.
import { activeServiceWorker, serviceWorkers } from "./service-worker";
import type { AlertTarget, LocalAlert, PermissionState } from "./types";

/** A longer timeout overflows and fires at once. */
const LONGEST_TIMEOUT = 2 ** 31 - 1;

const RINGING_VIBRATION = [400, 200, 400, 200, 400];

/** Alerts that the page shows by itself, for want of a service worker. */
const showing = new Map<string, Notification>();
const waiting = new Map<string, ReturnType<typeof setTimeout>>();
/** Showing one takes a moment, in which it may be removed. */
const wanted = new Set<string>();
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

const optionsOf = ({
  id,
  body,
  target,
  urgency,
}: LocalAlert): NotificationOptions => ({
  body,
  tag: id,
  data: target,
  icon: "/app/icon-192.png",
  badge: "/app/alert-badge.png",
  requireInteraction: urgency === "ringing",
  // Chromium's own: an alert that replaces another sounds again.
  ...{ renotify: true },
  ...(urgency === "ringing" && { vibrate: RINGING_VIBRATION }),
});

/** False on Android, whose browsers take alerts only from a service worker. */
function showFromPage(alert: LocalAlert): boolean {
  try {
    const notification = new Notification(alert.title, optionsOf(alert));
    notification.onclick = () => {
      window.focus();
      notification.close();
      openTarget?.(alert.target);
    };
    showing.set(alert.id, notification);
    return true;
  } catch {
    return false;
  }
}

export async function showAlert(alert: LocalAlert): Promise<void> {
  wanted.add(alert.id);
  if ((await notificationPermission()) !== "granted") return;
  async function showFrom(worker: ServiceWorkerRegistration): Promise<void> {
    if (wanted.has(alert.id))
      await worker
        .showNotification(alert.title, optionsOf(alert))
        .catch(console.warn);
  }
  const worker = await activeServiceWorker();
  if (worker) return showFrom(worker);
  // On a first visit the worker is still on its way.
  if (wanted.has(alert.id) && !showFromPage(alert))
    void serviceWorkers()?.ready.then(showFrom);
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
  wanted.delete(id);
  await closeWorkerAlerts({ tag: id });
}

async function closeWorkerAlerts(filter?: { tag: string }): Promise<void> {
  const worker = await activeServiceWorker();
  for (const alert of (await worker?.getNotifications(filter)) ?? [])
    alert.close();
}

export async function removeAllAlerts(): Promise<void> {
  await Promise.all([...waiting.keys(), ...wanted].map(removeAlert));
  await closeWorkerAlerts();
}

export function onAlertOpened(open: (target: AlertTarget) => void): () => void {
  openTarget = open;
  const hear = ({
    data,
  }: MessageEvent<{ tappedAlert?: AlertTarget }>): void => {
    if (data.tappedAlert) open(data.tappedAlert);
  };
  serviceWorkers()?.addEventListener("message", hear);
  return () => {
    openTarget = undefined;
    serviceWorkers()?.removeEventListener("message", hear);
  };
}
