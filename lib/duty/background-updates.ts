import {
  startBackgroundUpdates,
  stopBackgroundUpdates,
} from "@/lib/device/background-location";
import { locationPermission } from "@/lib/device/location";
import { t } from "@/lib/i18n";
import { oneAtATime } from "@/lib/one-at-a-time";
import { PING_INTERVAL } from "@/shared/distance";
import { currentDuty, isOnDuty, useDutyStore } from "./duty-store";
import { LISTEN_INTERVAL } from "./listening";

const inTurn = oneAtATime();

/** Starts, retunes or stops the system's location updates, which are what keeps a pocketed app running. */
export function tuneBackgroundUpdates(): Promise<void> {
  return inTurn(async () => {
    const allowed = (await locationPermission()) === "granted";
    const duty = currentDuty();
    if (!allowed || !isOnDuty(duty)) {
      useDutyStore.setState({ frontOnly: false });
      return stopBackgroundUpdates();
    }
    const kind = duty.tripId ? "trip" : "online";
    const running = await startBackgroundUpdates({
      intervalMs: duty.tripId ? PING_INTERVAL : LISTEN_INTERVAL,
      precise: kind === "trip",
      notice: {
        title: t(`notifications.sharing.${kind}`),
        body: duty.onSite
          ? t("provider.alerts.onSite")
          : t(`notifications.sharing.${kind}Body`),
      },
    });
    useDutyStore.setState({ frontOnly: !running });
  }).catch(console.warn);
}
