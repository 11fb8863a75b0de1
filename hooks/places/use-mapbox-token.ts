import { create } from "zustand";
import { useInstallation } from "@/lib/data/installation";
import { BUNDLED_MAPBOX_TOKEN, canDrawStreets } from "@/lib/device/street-maps";
import { MINUTE } from "@/shared/durations";

const RETRY_AFTER = 5 * MINUTE;

const useStreetsFailed = create<boolean>(() => false);

/** Mapbox refused the token or could not be loaded. Every map is the plain one for a while. */
export function giveUpStreets(): void {
  if (useStreetsFailed.getState()) return;
  useStreetsFailed.setState(true);
  setTimeout(() => useStreetsFailed.setState(false), RETRY_AFTER);
}

/** The firm's token. Undefined wherever the map has no streets. */
export function useMapboxToken(): string | undefined {
  const token = useInstallation().data?.mapboxToken ?? BUNDLED_MAPBOX_TOKEN;
  const failed = useStreetsFailed();
  return token && !failed && canDrawStreets() ? token : undefined;
}
