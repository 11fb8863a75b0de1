import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { toFix } from "./location";
import { toPermissionState } from "./permission-state";
import type { BackgroundUpdates, Fix, PermissionState } from "./types";

const TASK = "provider-position";

/** Call at module scope: the system may start the app for this task alone, with nothing mounted. */
export function onBackgroundFix(handle: (fix: Fix) => Promise<void>): void {
  TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
    TASK,
    async ({ data, error }) => {
      const newest = error ? undefined : data.locations.at(-1);
      if (newest) await handle(toFix(newest));
    },
  );
}

export async function backgroundPermission(): Promise<PermissionState> {
  return toPermissionState(await Location.getBackgroundPermissionsAsync());
}

/** Both platforms refuse this until location is allowed while the app is open. */
export async function askBackgroundPermission(): Promise<PermissionState> {
  return toPermissionState(await Location.requestBackgroundPermissionsAsync());
}

/**
 * Says whether the updates now run. Location "while using" is enough for updates that start in
 * front, and Android starts none from behind. Starting again changes the options.
 */
export async function startBackgroundUpdates({
  intervalMs,
  precise,
  notice,
}: BackgroundUpdates): Promise<boolean> {
  await Location.startLocationUpdatesAsync(TASK, {
    accuracy: precise ? Location.Accuracy.High : Location.Accuracy.Balanced,
    // Android only: iOS sends fixes at its own pace.
    timeInterval: intervalMs,
    // A provider who waits in one place must keep reporting.
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: notice.title,
      notificationBody: notice.body,
    },
  }).catch(console.warn);
  return Location.hasStartedLocationUpdatesAsync(TASK);
}

export async function stopBackgroundUpdates(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
    await Location.stopLocationUpdatesAsync(TASK);
  }
}
