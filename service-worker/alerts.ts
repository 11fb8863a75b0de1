import type { AlertTarget } from "@/lib/device/types";

// TypeScript cannot hold a worker's globals and a page's in one program, so these are the few in use.
type AppWindow = {
  focus: () => Promise<unknown>;
  postMessage: (message: unknown) => void;
};
type AlertTap = Event & {
  notification: Notification;
  waitUntil: (work: Promise<unknown>) => void;
};
declare const clients: {
  matchAll: (options: { type: "window" }) => Promise<AppWindow[]>;
  openWindow: (url: string) => Promise<unknown>;
};

function pathOf(target: AlertTarget): string {
  if (!("bookingId" in target)) return "/app/";
  return `/app/bookings/${target.bookingId}${target.screen === "chat" ? "/chat" : ""}`;
}

async function open(target: AlertTarget): Promise<unknown> {
  const [lastUsed] = await clients.matchAll({ type: "window" });
  if (!lastUsed) return clients.openWindow(pathOf(target));
  lastUsed.postMessage({ tappedAlert: target });
  return lastUsed.focus();
}

/** A tap on an alert opens its screen in the running app, or starts the app there. */
export function openTappedAlerts(): void {
  addEventListener("notificationclick", (event) => {
    const tap = event as AlertTap;
    tap.notification.close();
    tap.waitUntil(open(tap.notification.data as AlertTarget));
  });
}
