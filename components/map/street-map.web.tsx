import type { Map as MapboxMap, MapMouseEvent } from "mapbox-gl";
import {
  useEffect,
  useEffectEvent,
  useReducer,
  useState,
  type ReactElement,
} from "react";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useT } from "@/hooks/use-language";
import { isInside, type ScreenPoint } from "@/lib/map-view";
import { ZoomButtons } from "./map-button";
import { MarkerLayer } from "./marker-layer";
import { MARKER_SIZE, type MapProps } from "./markers";
import { PlainMap } from "./plain-map";
import {
  boundsOfBoth,
  firstZoom,
  MAP_MARGIN,
  toLngLat,
  ZOOM,
  type StreetMapProps,
} from "./street-view";
import { useWebMap } from "./use-web-map";

const STYLES = {
  light: "mapbox://styles/mapbox/streets-v12",
  dark: "mapbox://styles/mapbox/dark-v11",
};

/** Our own markers: Mapbox's never says where it was dropped when that is outside the map. */
function Overlay({
  map,
  pin,
  provider,
  onMovePin,
}: MapProps & { map: MapboxMap }): ReactElement {
  const [, redraw] = useReducer((moves: number) => moves + 1, 0);

  function moveTo({ x, y }: ScreenPoint): void {
    if (!onMovePin) return;
    const { lat, lng } = map.unproject([x, y]).wrap();
    const isDoor = map.getZoom() >= ZOOM.doors;
    if (!isDoor) map.jumpTo({ center: [lng, lat], zoom: ZOOM.street });
    onMovePin({ lat, lng }, isDoor);
  }

  const onTap = useEffectEvent(({ point }: MapMouseEvent) => moveTo(point));
  useEffect(() => {
    const tap = (event: MapMouseEvent): void => onTap(event);
    map.on("move", redraw).on("click", tap);
    return () => void map.off("move", redraw).off("click", tap);
  }, [map]);

  /** The ground stays still under a moving pin until the pin nears an edge. */
  const keepInView = useEffectEvent(() => {
    const { clientWidth: width, clientHeight: height } = map.getContainer();
    if (provider) {
      const { sw, ne } = boundsOfBoth(pin, provider);
      map.fitBounds([sw, ne], {
        padding: MAP_MARGIN,
        maxZoom: ZOOM.street,
        animate: false,
      });
    } else if (
      !onMovePin ||
      !isInside({ width, height }, map.project(toLngLat(pin)), MARKER_SIZE)
    ) {
      map.jumpTo({ center: toLngLat(pin), zoom: firstZoom(pin) });
    }
  });
  useEffect(
    () => keepInView(),
    [map, pin.lat, pin.lng, provider?.lat, provider?.lng],
  );

  return (
    <>
      <MarkerLayer
        pinAt={map.project(toLngLat(pin))}
        approximate={pin.approximate}
        providerAt={provider && map.project(toLngLat(provider))}
        onDrop={onMovePin && moveTo}
      />
      {onMovePin && (
        <ZoomButtons onIn={() => map.zoomIn()} onOut={() => map.zoomOut()} />
      )}
    </>
  );
}

export function StreetMap({
  token,
  onFail,
  ...props
}: StreetMapProps): ReactElement {
  const t = useT();
  const { scheme } = useAppTheme();
  const { pin, provider, onMovePin } = props;
  const [container, setContainer] = useState<HTMLElement | null>(null);
  const map = useWebMap(
    container,
    {
      accessToken: token,
      style: STYLES[scheme],
      projection: "mercator",
      center: toLngLat(pin),
      zoom: firstZoom(pin),
      maxZoom: ZOOM.closest,
      maxPitch: 0,
      // A map that only shows a place leaves every gesture to the page, and any map leaves it the wheel.
      interactive: Boolean(onMovePin),
      scrollZoom: false,
      doubleClickZoom: false,
      dragRotate: false,
      performanceMetricsCollection: false,
      locale: { "Map.Title": t(provider ? "map.withProvider" : "map.withPin") },
    },
    onFail,
  );

  return (
    <>
      <div
        ref={setContainer}
        dir="ltr"
        data-testid="street-map"
        style={{ position: "absolute", inset: 0 }}
      />
      {map ? (
        <Overlay map={map} {...props} />
      ) : (
        <PlainMap pin={pin} provider={provider} />
      )}
    </>
  );
}
