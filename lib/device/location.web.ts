// expo-location's web side accepts cached fixes of any age and drops watch updates, so this uses the browser directly.
import { MINUTE, SECOND } from "@/shared/durations";
import type { MeasuredFix } from "./measured-fix";
import type { Fix, PermissionState } from "./types";

const FIX_TIMEOUT = 4 * SECOND;

/** Browsers disagree on the epoch of a position's timestamp, and `maximumAge` already bounds its age. */
const toFix = ({ coords }: GeolocationPosition): MeasuredFix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  takenAt: Date.now(),
  accuracyMetres: coords.accuracy,
});

/** Safari keeps reporting "prompt" after the person has answered. */
let answer: PermissionState = "undetermined";

/** The latest fix of a running watch, during which Chrome lets other requests time out. */
let watched: MeasuredFix | undefined;

function locate(maximumAge: number): Promise<MeasuredFix | undefined> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      (position) => {
        answer = "granted";
        resolve(toFix(position));
      },
      (error) => {
        answer = error.code === error.PERMISSION_DENIED ? "denied" : "granted";
        resolve(undefined);
      },
      { maximumAge, timeout: FIX_TIMEOUT },
    );
  });
}

export async function locationPermission(): Promise<PermissionState> {
  const { state } = await navigator.permissions.query({ name: "geolocation" });
  return state === "prompt" ? answer : state;
}

export async function askLocationPermission(): Promise<PermissionState> {
  if ((await locationPermission()) !== "granted") await locate(MINUTE);
  return locationPermission();
}

export async function findPosition(
  maxAgeMs = MINUTE,
): Promise<MeasuredFix | undefined> {
  if ((await locationPermission()) !== "granted") return undefined;
  if (!watched) return locate(maxAgeMs);
  // A watch is silent while nothing moves, but also while the page is hidden.
  return document.hidden ? watched : { ...watched, takenAt: Date.now() };
}

export function watchPosition(onFix: (fix: Fix) => void): () => void {
  const watch = navigator.geolocation.watchPosition(
    (position) => onFix((watched = toFix(position))),
    () => (watched = undefined),
    { enableHighAccuracy: true },
  );
  return () => {
    navigator.geolocation.clearWatch(watch);
    watched = undefined;
  };
}
