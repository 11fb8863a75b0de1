import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AppState } from "react-native";
import { oneAtATime } from "@/lib/one-at-a-time";

const TAG = "trip";
const inTurn = oneAtATime();

/** A browser may refuse the lock, and then also its release. */
function attempt(change: (tag: string) => Promise<void>): void {
  inTurn(() => change(TAG)).catch(() => undefined);
}

/** Gives the way to let the screen sleep again. */
export function keepScreenAwake(): () => void {
  attempt(activateKeepAwakeAsync);
  // A browser drops the lock whenever the tab is hidden.
  const appState = AppState.addEventListener("change", (state) => {
    if (state === "active") attempt(activateKeepAwakeAsync);
  });
  return () => {
    appState.remove();
    attempt(deactivateKeepAwake);
  };
}
