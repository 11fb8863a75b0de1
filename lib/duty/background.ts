// The one module that acts when it is imported: the system may start the app for this task alone,
// with nothing mounted, so expo-task-manager wants it defined as the bundle loads.
import { onBackgroundFix } from "@/lib/device/background-location";
import { reviveSocket } from "@/lib/socket";
import { startWithoutScreens } from "@/lib/start-up";
import { tuneBackgroundUpdates } from "./background-updates";
import { currentDuty, isOnDuty, restoreDuty, useDutyStore } from "./duty-store";
import { listenOverHttp, SHORTEST_LISTEN_GAP } from "./listening";
import { ringForOffers } from "./offer-alerts";
import { reportPosition } from "./reports";
import { startDuty } from "./start-duty";

// Android runs no timer between fixes, so each fix does whatever a timer would have.
onBackgroundFix(async (fix) => {
  if (!useDutyStore.getState().duty) {
    await startWithoutScreens();
    await restoreDuty();
    startDuty();
  }
  if (isOnDuty(currentDuty())) reviveSocket();
  await Promise.all([listenOverHttp(SHORTEST_LISTEN_GAP), reportPosition(fix)]);
  await ringForOffers();
  if (!isOnDuty(currentDuty())) await tuneBackgroundUpdates();
});
