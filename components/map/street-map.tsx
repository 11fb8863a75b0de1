import Mapbox from "@rnmapbox/maps";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useAppTheme } from "@/hooks/use-app-theme";
import type { Point } from "@/shared/distance";
import { MARKER_SIZE, PIN_TIP, PinMarker, ProviderMarker } from "./markers";
import {
  boundsOfBoth,
  firstZoom,
  MAP_MARGIN,
  toLngLat,
  ZOOM,
  type StreetMapProps,
} from "./street-view";

function cameraOn(pin: Point, provider: Point | undefined) {
  if (!provider) return { centerCoordinate: toLngLat(pin) };
  return {
    bounds: boundsOfBoth(pin, provider),
    padding: {
      paddingTop: MAP_MARGIN,
      paddingBottom: MAP_MARGIN,
      /* eslint-disable no-restricted-syntax -- Mapbox's own names */
      paddingLeft: MAP_MARGIN,
      paddingRight: MAP_MARGIN,
      /* eslint-enable no-restricted-syntax */
    },
  };
}

/** A map that is mounted before Mapbox has its token crashes on Android. */
function useTokenSet(token: string, onFail: () => void): boolean {
  const [current, setCurrent] = useState<string>();
  useEffect(() => {
    Mapbox.setAccessToken(token).then(() => {
      Mapbox.setTelemetryEnabled(false);
      setCurrent(token);
    }, onFail);
  }, [token, onFail]);
  return current === token;
}

export function StreetMap({
  token,
  pin,
  onMovePin,
  provider,
  onFail,
}: StreetMapProps): ReactElement | null {
  const { scheme } = useAppTheme();
  const camera = useRef<Mapbox.Camera>(null);
  const zoom = useRef(firstZoom(pin));
  const hasStyle = useRef(false);
  if (!useTokenSet(token, onFail)) return null;

  function moveTo({ geometry }: { geometry: { coordinates: number[] } }): void {
    if (!onMovePin) return;
    const [lng = pin.lng, lat = pin.lat] = geometry.coordinates;
    const isDoor = zoom.current >= ZOOM.doors;
    if (!isDoor) camera.current?.zoomTo(ZOOM.street, 0);
    onMovePin({ lat, lng }, isDoor);
  }

  return (
    <Mapbox.MapView
      testID="street-map"
      style={styles.map}
      styleURL={
        scheme === "dark" ? Mapbox.StyleURL.Dark : Mapbox.StyleURL.Street
      }
      rotateEnabled={false}
      pitchEnabled={false}
      // On Android, the sheet or screen around the map would take the drag and scroll.
      requestDisallowInterceptTouchEvent
      onPress={moveTo}
      onCameraChanged={({ properties }) => (zoom.current = properties.zoom)}
      onDidFinishLoadingStyle={() => (hasStyle.current = true)}
      // A tile that is lost later leaves a map that can still be used.
      onMapLoadingError={() => hasStyle.current || onFail()}
    >
      <Mapbox.Camera
        ref={camera}
        defaultSettings={{
          centerCoordinate: toLngLat(pin),
          zoomLevel: firstZoom(pin),
        }}
        maxZoomLevel={ZOOM.closest}
        animationMode="none"
        {...cameraOn(pin, provider)}
      />
      {/* An annotation is drawn once as a picture, so new colours need a new one. */}
      <Mapbox.PointAnnotation
        key={`${scheme} ${pin.approximate}`}
        id="pin"
        coordinate={toLngLat(pin)}
        anchor={{ x: 0.5, y: PIN_TIP / MARKER_SIZE }}
        draggable={Boolean(onMovePin)}
        onDragEnd={moveTo}
      >
        <PinMarker approximate={pin.approximate} />
      </Mapbox.PointAnnotation>
      {provider && (
        <Mapbox.MarkerView coordinate={toLngLat(provider)} allowOverlap>
          <ProviderMarker />
        </Mapbox.MarkerView>
      )}
    </Mapbox.MapView>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
