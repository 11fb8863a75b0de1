import {
  isBatteryOptimizationEnabledAsync,
  isLowPowerModeEnabledAsync,
} from "expo-battery";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { openSettings } from "expo-linking";
import { Platform } from "react-native";
import type { BatteryLimit } from "./types";

const ANDROID_14 = 34;

/** A maker's own Android may lack the page, and the app's page leads to the same switches. */
const openAndroidPage = (page: ActivityAction): Promise<unknown> =>
  startActivityAsync(page).catch(() => openSettings());

/** Android runs each background fix as a job, and either of these holds jobs back. */
export async function batteryLimit(): Promise<BatteryLimit | null> {
  if (Platform.OS !== "android") return null;
  if (await isBatteryOptimizationEnabledAsync()) return "optimised";
  return (await isLowPowerModeEnabledAsync()) ? "saver" : null;
}

export const openBatterySettings = (limit: BatteryLimit): Promise<unknown> =>
  openAndroidPage(
    limit === "saver"
      ? ActivityAction.BATTERY_SAVER_SETTINGS
      : ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS,
  );

/** From Android 14 the person has to allow exact alarms, and expo-notifications cannot say whether they have. */
export const alarmsNeedAllowing = (): boolean =>
  Platform.OS === "android" && Platform.Version >= ANDROID_14;

export const openAlarmSettings = (): Promise<unknown> =>
  openAndroidPage(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM);
