import { AppState } from "react-native";
import { api } from "@/lib/api";
import { SECOND } from "@/shared/durations";
import { saveServerClock, serverClock } from "./server-clock";

/** Asks the server for the time whenever the phone has slept or its clock has been changed. */
export function watchClock(): () => void {
  let wasAway = false;
  let asking = false;

  async function check(): Promise<void> {
    if (asking) return;
    if (serverClock.inDoubt()) {
      asking = true;
      await api("GET /health").catch(() => {
        serverClock.settleDoubt(wasAway);
        saveServerClock();
      });
      asking = false;
    }
    wasAway = AppState.currentState !== "active";
  }

  const timer = setInterval(check, SECOND);
  const appState = AppState.addEventListener("change", (state) => {
    if (state === "active") void check();
    else wasAway = true;
  });
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}
