import { useState, type ReactElement } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import { useT } from "@/hooks/use-language";
import {
  isInside,
  onScreen,
  pointAt,
  viewOfBoth,
  type MapView,
  type ScreenPoint,
} from "@/lib/map-view";
import { ZoomButtons } from "./map-button";
import { MarkerLayer, touchOnPage } from "./marker-layer";
import { MARKER_SIZE, type MapProps } from "./markers";
import { PlainGround } from "./plain-ground";

/** Kilometres a point, closest first. */
const ZOOMS = [0.002, 0.008, 0.03, 0.1, 0.3];
const FIRST_ZOOM = 2;
const TAP_SLACK = 10;

/** Towns and a scale, from our own data. With no streets, it never takes a pin for a door. */
export function PlainMap({ pin, onMovePin, provider }: MapProps): ReactElement {
  const t = useT();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(FIRST_ZOOM);
  const [centre, setCentre] = useState(pin);
  const [touchedAt, setTouchedAt] = useState<ScreenPoint>({ x: 0, y: 0 });

  const view: MapView = provider
    ? viewOfBoth(pin, provider, size.width, size.height, MARKER_SIZE + 4)
    : { ...size, centre, kmPerPoint: ZOOMS[zoom] ?? 1 };
  const pinAt = onScreen(view, pin);
  // The ground stays still under a moving pin until the pin nears an edge.
  const offCentre = centre.lat !== pin.lat || centre.lng !== pin.lng;
  if (!provider && offCentre && !isInside(view, pinAt, MARKER_SIZE)) {
    setCentre(pin);
  }

  const moveTo = (at: ScreenPoint): void =>
    onMovePin?.(pointAt(view, at), false);

  function endTap(event: GestureResponderEvent): void {
    const { x, y } = touchOnPage(event);
    if (Math.hypot(x - touchedAt.x, y - touchedAt.y) > TAP_SLACK) return;
    moveTo({ x: event.nativeEvent.locationX, y: event.nativeEvent.locationY });
  }

  function zoomTo(level: number): void {
    setZoom(level);
    setCentre(pin);
  }

  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      <View
        testID="plain-map"
        accessible
        role="img"
        aria-label={t(provider ? "map.withProvider" : "map.withPin")}
        style={styles.fill}
        onStartShouldSetResponder={() => Boolean(onMovePin)}
        onResponderGrant={(event) => setTouchedAt(touchOnPage(event))}
        onResponderRelease={endTap}
      >
        {size.width > 0 && (
          <PlainGround view={view} pin={pin} provider={provider} />
        )}
      </View>
      {size.width > 0 && (
        <MarkerLayer
          pinAt={pinAt}
          approximate={pin.approximate}
          providerAt={provider && onScreen(view, provider)}
          onDrop={onMovePin && moveTo}
        />
      )}
      {onMovePin && (
        <ZoomButtons
          onIn={zoom > 0 ? () => zoomTo(zoom - 1) : undefined}
          onOut={zoom < ZOOMS.length - 1 ? () => zoomTo(zoom + 1) : undefined}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { ...StyleSheet.absoluteFill, userSelect: "none" },
});
