import { startAlerts } from "@/lib/alerts/incoming";
import {
  backgroundPermission,
  onBackgroundFix,
  startBackgroundUpdates,
  stopBackgroundUpdates,
} from "@/lib/device/background-location";
import { t } from "@/lib/i18n";
import { oneAtATime } from "@/lib/one-at-a-time";
import { onSessionEnd } from "@/lib/session/personal-data";
import { restoreLanguage } from "@/lib/stores/language";
import { restoreSession, useSessionStore } from "@/lib/stores/session";
import { PING_INTERVAL, PRESENCE_INTERVAL } from "@/shared/distance";
import {
  currentDuty,
  needsPosition,
  restoreDuty,
  useDutyStore,
} from "./duty-store";
import { reportPosition } from "./reports";

const inTurn = oneAtATime();

/** Starts, retunes or stops the system's location updates, to suit the duty. */
export function tuneBackgroundUpdates(): Promise<void> {
  return inTurn(async () => {
    const allowed = (await backgroundPermission()) === "granted";
    const duty = currentDuty();
    if (!allowed || !needsPosition(duty)) return stopBackgroundUpdates();
    const kind = duty.tripId ? "trip" : "online";
    await startBackgroundUpdates({
      intervalMs: duty.tripId ? PING_INTERVAL : PRESENCE_INTERVAL,
      precise: kind === "trip",
      notice: {
        title: t(`notifications.sharing.${kind}`),
        body: t(`notifications.sharing.${kind}Body`),
      },
    });
    // Android refuses unless the app is in front, and it is tried again when it is.
  }).catch(console.warn);
}

/** The system may start the app for the task alone, without the usual start-up. */
async function wakeUp(): Promise<void> {
  if (!useSessionStore.getState().user) await restoreSession();
  await Promise.all([restoreLanguage(), restoreDuty()]);
  await startAlerts();
}

onBackgroundFix(async (fix) => {
  if (!useDutyStore.getState().duty) await wakeUp();
  await reportPosition(fix);
  if (!needsPosition(currentDuty())) await tuneBackgroundUpdates();
});

onSessionEnd(() => inTurn(stopBackgroundUpdates));
