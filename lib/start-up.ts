import { focusManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { restoreChosenAddress } from "@/lib/address/chosen-address";
import { startAlerts } from "@/lib/alerts/incoming";
import { startReminders } from "@/lib/alerts/reminders";
import { watchConnection } from "@/lib/api/watch-connection";
import { restoreBookingDrafts } from "@/lib/booking/drafts";
import { startChat, useChatStore } from "@/lib/chat/unsent";
import { restoreServerClock } from "@/lib/clock/server-clock";
import { watchClock } from "@/lib/clock/watch-clock";
import { prepareToasts } from "@/lib/device/toast";
import { restartLinks } from "@/lib/navigation/linking";
import { refresh } from "@/lib/query/client";
import {
  keepOfflineCache,
  restoreOfflineCache,
} from "@/lib/query/offline-cache";
import { onSessionEnd } from "@/lib/session/personal-data";
import { liveSocket, reviveSocket, stopSocket } from "@/lib/socket";
import { restoreLanguage } from "@/lib/stores/language";
import { restoreSession, useSessionStore } from "@/lib/stores/session";
import { keepSendingOutbox, useOutbox } from "@/lib/writes/outbox";
import { forgetUnshownFailure } from "@/lib/writes/unshown-failures";

/**
 * Reads what the device remembers, and starts what needs no screen. The background task calls it
 * too, so it may run twice. Nothing here waits for the server, and no part can stop the others.
 */
export async function startWithoutScreens(): Promise<void> {
  onSessionEnd(forgetUnshownFailure);
  const parts = [
    restoreLanguage,
    () => restoreSession().finally(restoreOfflineCache).then(startAlerts),
    restoreServerClock,
    () => restoreChosenAddress().finally(restoreBookingDrafts),
    startReminders,
    useOutbox.start,
    useChatStore.start,
  ];
  const starting = parts.map(async (start) => start());
  await Promise.all(starting.map((started) => started.catch(console.warn)));
}

function followAccount(): () => void {
  if (useSessionStore.getState().user) liveSocket.start();
  const stopFollowing = useSessionStore.subscribe(({ user }, before) => {
    if (user?.id === before.user?.id) return;
    restartLinks(user !== null);
    stopSocket();
    if (!user) return;
    liveSocket.start();
    startAlerts().catch(console.warn);
  });
  return () => {
    stopFollowing();
    stopSocket();
  };
}

/** Starts what runs for as long as the app does, and returns the function that stops it. */
export function startServices(): () => void {
  prepareToasts();
  const appState = AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
    if (state === "active") reviveSocket();
  });
  const stops = [
    () => appState.remove(),
    keepOfflineCache(),
    watchClock(),
    startChat(),
    followAccount(),
    keepSendingOutbox(),
    watchConnection(() => {
      reviveSocket();
      void refresh();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
