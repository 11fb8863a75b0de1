import { focusManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { watchConnection } from "@/lib/api/watch-connection";
import { restoreServerClock } from "@/lib/clock/server-clock";
import { watchClock } from "@/lib/clock/watch-clock";
import { restartLinks } from "@/lib/navigation/linking";
import { refresh } from "@/lib/query/client";
import {
  keepOfflineCache,
  restoreOfflineCache,
} from "@/lib/query/offline-cache";
import { liveSocket, reviveSocket, stopSocket } from "@/lib/socket";
import { restoreLanguage } from "@/lib/stores/language";
import { restoreSession, useSessionStore } from "@/lib/stores/session";
import { keepSendingOutbox, startOutbox } from "@/lib/writes/outbox";

// These read the device or start listening as they load, which must not wait for their first use.
import "@/lib/booking/drafts";
import "@/lib/chat/outbox";
import "@/lib/device/toast";
import "@/lib/duty/leave-by";

/** Reads what the device remembers. Nothing here waits for the server, and no part can stop the others. */
export async function restoreFromDevice(): Promise<void> {
  await Promise.allSettled([
    restoreLanguage(),
    restoreSession().finally(restoreOfflineCache),
    restoreServerClock(),
    startOutbox(),
  ]);
}

function followAccount(): () => void {
  if (useSessionStore.getState().user) liveSocket.start();
  const stopFollowing = useSessionStore.subscribe(({ user }, before) => {
    if (user?.id === before.user?.id) return;
    restartLinks(user !== null);
    stopSocket();
    if (user) liveSocket.start();
  });
  return () => {
    stopFollowing();
    stopSocket();
  };
}

/** Starts what runs for as long as the app does, and returns the function that stops it. */
export function startServices(): () => void {
  const appState = AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
    if (state === "active") reviveSocket();
  });
  const stops = [
    () => appState.remove(),
    keepOfflineCache(),
    watchClock(),
    followAccount(),
    keepSendingOutbox(),
    watchConnection(() => {
      reviveSocket();
      void refresh();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
