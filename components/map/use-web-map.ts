import type { Map as MapboxMap, MapOptions } from "mapbox-gl";
import { useEffect, useEffectEvent, useState } from "react";

const REFUSALS = [401, 403, 429];

async function loadLibrary(): Promise<typeof import("./mapbox-library")> {
  // The build leaves Mapbox's style sheet disabled, so that it too is fetched only now.
  for (const sheet of document.querySelectorAll<HTMLLinkElement>(
    "link[href*=mapbox-gl]",
  ))
    sheet.disabled = false;
  return import("./mapbox-library");
}

/** Mapbox's map in `container`, once its style has loaded. A new token or style makes a new map. */
export function useWebMap(
  container: HTMLElement | null,
  options: Omit<MapOptions, "container">,
  onFail: () => void,
): MapboxMap | undefined {
  const [ready, setReady] = useState<MapboxMap>();
  const latestOptions = useEffectEvent(() => options);
  const { accessToken, style } = options;

  useEffect(() => {
    if (!container) return undefined;
    let map: MapboxMap | undefined;
    let hasStyle = false;
    let gone = false;

    loadLibrary()
      .then(({ mapbox }) => {
        if (gone) return;
        map = new mapbox.Map({ ...latestOptions(), container });
        map.touchZoomRotate.disableRotation();
        map.keyboard.disableRotation();
        map.once("style.load", () => {
          hasStyle = true;
          setReady(map);
        });
        map.on("error", ({ error }) => {
          const { status = 0 } = error as { status?: number };
          // A tile that is lost later leaves a map that can still be used.
          if (!gone && (!hasStyle || REFUSALS.includes(status))) onFail();
        });
      })
      .catch(onFail);
    // Mapbox follows the window's size, and not its container's.
    const resizes = new ResizeObserver(() => map?.resize());
    resizes.observe(container);

    return () => {
      gone = true;
      resizes.disconnect();
      setReady(undefined);
      map?.remove();
    };
  }, [container, accessToken, style, onFail]);

  return ready;
}
