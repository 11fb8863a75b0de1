import * as Location from "expo-location";
import { MINUTE, SECOND } from "@/shared/durations";
import { toPermissionState } from "./permission-state";
import type { MeasuredFix } from "./measured-fix";
import type { Fix, PermissionState } from "./types";

const FIX_TIMEOUT = 4 * SECOND;
const OLDEST_FALLBACK = 5 * MINUTE;

export const toFix = ({ coords, timestamp }: Location.LocationObject): Fix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  takenAt: timestamp,
});

export async function locationPermission(): Promise<PermissionState> {
  return toPermissionState(await Location.getForegroundPermissionsAsync());
}

export async function askLocationPermission(): Promise<PermissionState> {
  return toPermissionState(await Location.requestForegroundPermissionsAsync());
}

/** `getCurrentPositionAsync` has no timeout of its own, and indoors it may never answer. */
function freshPosition(): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT);
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      // Providers look for a fix every minute, and must not get a dialog each time.
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/** Answers within about 4 s and never throws: undefined without permission or a recent fix. */
export async function findPosition(
  maxAgeMs = MINUTE,
): Promise<MeasuredFix | undefined> {
  try {
    const position =
      (await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs })) ??
      (await freshPosition()) ??
      (await Location.getLastKnownPositionAsync({ maxAge: OLDEST_FALLBACK }));
    if (!position) return undefined;
    return { ...toFix(position), accuracyMetres: position.coords.accuracy };
  } catch {
    return undefined;
  }
}

/** Precise fixes while the app is in front, at a pace that the platform chooses. Gives the way to stop. */
export function watchPosition(onFix: (fix: Fix) => void): () => void {
  const watch = Location.watchPositionAsync(
    {
      accuracy: Location.Accuracy.High,
      timeInterval: 2 * SECOND,
      distanceInterval: 0,
    },
    (position) => onFix(toFix(position)),
  ).catch(() => undefined);
  return () => void watch.then((subscription) => subscription?.remove());
}
