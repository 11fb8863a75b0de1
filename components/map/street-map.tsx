import Mapbox from "@rnmapbox/maps";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useAppTheme } from "@/hooks/use-app-theme";
import type { Point } from "@/shared/distance";
import {
  MARKER_SIZE,
  PIN_TIP,
  PinMarker,
  ProviderMarker,
  type MapProps,
} from "./markers";

const TOKEN = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
const STREET_ZOOM = 15;
const MARGIN = 48;

if (TOKEN) {
  void Mapbox.setAccessToken(TOKEN).then(() =>
    Mapbox.setTelemetryEnabled(false),
  );
}

const toPosition = ({ lat, lng }: Point): number[] => [lng, lat];

function cameraOn(pin: Point, provider: Point | undefined) {
  if (!provider) return { centerCoordinate: toPosition(pin) };
  // Beyond ±180 where the two lie on either side of that meridian, so the view does not span the globe.
  const lng = provider.lng + 360 * Math.round((pin.lng - provider.lng) / 360);
  return {
    bounds: {
      ne: [Math.max(pin.lng, lng), Math.max(pin.lat, provider.lat)],
      sw: [Math.min(pin.lng, lng), Math.min(pin.lat, provider.lat)],
    },
    padding: {
      paddingTop: MARGIN,
      paddingBottom: MARGIN,
      /* eslint-disable no-restricted-syntax -- Mapbox's own names */
      paddingLeft: MARGIN,
      paddingRight: MARGIN,
      /* eslint-enable no-restricted-syntax */
    },
  };
}

function MapboxMap({ pin, onMovePin, provider }: MapProps): ReactElement {
  const { scheme } = useAppTheme();

  function moveTo({ geometry }: { geometry: { coordinates: number[] } }): void {
    const [lng = pin.lng, lat = pin.lat] = geometry.coordinates;
    onMovePin?.({ lat, lng });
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
      onPress={moveTo}
    >
      <Mapbox.Camera
        defaultSettings={{
          centerCoordinate: toPosition(pin),
          zoomLevel: STREET_ZOOM,
        }}
        maxZoomLevel={STREET_ZOOM + 3}
        animationMode="none"
        {...cameraOn(pin, provider)}
      />
      {/* An annotation is drawn once as a picture, so a new scheme needs a new one. */}
      <Mapbox.PointAnnotation
        key={scheme}
        id="pin"
        coordinate={toPosition(pin)}
        anchor={{ x: 0.5, y: PIN_TIP / MARKER_SIZE }}
        draggable={Boolean(onMovePin)}
        onDragEnd={moveTo}
      >
        <PinMarker />
      </Mapbox.PointAnnotation>
      {provider && (
        <Mapbox.MarkerView coordinate={toPosition(provider)} allowOverlap>
          <ProviderMarker />
        </Mapbox.MarkerView>
      )}
    </Mapbox.MapView>
  );
}

/** Undefined without a Mapbox token. */
export const StreetMap = TOKEN ? MapboxMap : undefined;

const styles = StyleSheet.create({ map: { flex: 1 } });
