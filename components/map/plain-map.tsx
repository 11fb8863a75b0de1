import { useState, type ReactElement } from "react";
import {
  Platform,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type ViewStyle,
} from "react-native";
import { useT } from "@/hooks/use-language";
import {
  isInside,
  pointAt,
  spotOf,
  viewOfBoth,
  type MapView,
  type Spot,
} from "@/lib/map-view";
import { MapButton } from "./map-button";
import {
  MARKER_SIZE,
  PIN_TIP,
  PinMarker,
  ProviderMarker,
  type MapProps,
} from "./markers";
import { PlainGround } from "./plain-ground";

/** Kilometres a point, closest first. */
const ZOOMS = [0.002, 0.008, 0.03, 0.1, 0.3];
const FIRST_ZOOM = 2;
const TAP_SLACK = 10;

const onPage = ({ nativeEvent }: GestureResponderEvent): Spot => ({
  x: nativeEvent.pageX,
  y: nativeEvent.pageY,
});

/** Positions are physical, left and top, so the map is not mirrored in a right-to-left language. */
export function PlainMap({ pin, onMovePin, provider }: MapProps): ReactElement {
  const t = useT();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(FIRST_ZOOM);
  const [centre, setCentre] = useState(pin);
  const [touch, setTouch] = useState<{ from: Spot; to?: Spot }>();

  const view: MapView = provider
    ? viewOfBoth(pin, provider, size.width, size.height, MARKER_SIZE + 4)
    : { ...size, centre, kmPerPoint: ZOOMS[zoom] ?? 1 };
  const pinSpot = spotOf(view, pin);
  // The ground stays still under a moving pin until the pin nears an edge.
  const offCentre = centre.lat !== pin.lat || centre.lng !== pin.lng;
  if (!provider && offCentre && !isInside(view, pinSpot, MARKER_SIZE)) {
    setCentre(pin);
  }
  const dragged = ({ x, y }: Spot): Spot => ({
    x: pinSpot.x + x - (touch?.from.x ?? x),
    y: pinSpot.y + y - (touch?.from.y ?? y),
  });
  const shownPin = touch?.to ? dragged(touch.to) : pinSpot;

  const touchable = {
    onStartShouldSetResponder: () => Boolean(onMovePin),
    onResponderTerminate: () => setTouch(undefined),
  };

  function endTap(event: GestureResponderEvent): void {
    const { x, y } = dragged(onPage(event));
    const { locationX, locationY } = event.nativeEvent;
    setTouch(undefined);
    if (Math.hypot(x - pinSpot.x, y - pinSpot.y) > TAP_SLACK) return;
    onMovePin?.(pointAt(view, { x: locationX, y: locationY }));
  }

  function endDrag(event: GestureResponderEvent): void {
    setTouch(undefined);
    if (touch?.to) onMovePin?.(pointAt(view, dragged(onPage(event))));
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
        {...touchable}
        onResponderGrant={(event) => setTouch({ from: onPage(event) })}
        onResponderRelease={endTap}
      >
        {size.width > 0 && (
          <PlainGround view={view} pin={pin} provider={provider} />
        )}
      </View>
      {size.width > 0 && (
        <View
          testID="map-pin"
          style={[
            styles.marker,
            onMovePin && styles.grip,
            at(shownPin, PIN_TIP),
          ]}
          {...touchable}
          onResponderGrant={(event) => {
            setTouch({ from: onPage(event) });
            // Keeps a surrounding scroll view from taking the drag.
            return true;
          }}
          onResponderMove={(event) =>
            touch && setTouch({ from: touch.from, to: onPage(event) })
          }
          onResponderTerminationRequest={() => false}
          onResponderRelease={endDrag}
        >
          <PinMarker />
        </View>
      )}
      {provider && size.width > 0 && (
        <View
          testID="map-provider"
          style={[styles.marker, at(spotOf(view, provider), MARKER_SIZE / 2)]}
        >
          <ProviderMarker />
        </View>
      )}
      {onMovePin && (
        <View style={styles.zoom}>
          <MapButton
            icon="plus"
            label={t("map.zoomIn")}
            disabled={zoom === 0}
            onPress={() => zoomTo(zoom - 1)}
          />
          <MapButton
            icon="minus"
            label={t("map.zoomOut")}
            disabled={zoom === ZOOMS.length - 1}
            onPress={() => zoomTo(zoom + 1)}
          />
        </View>
      )}
    </View>
  );
}

const at = ({ x, y }: Spot, above: number): ViewStyle => ({
  left: x - MARKER_SIZE / 2,
  top: y - above,
});

const styles = StyleSheet.create({
  fill: { ...StyleSheet.absoluteFill, userSelect: "none" },
  marker: { position: "absolute" },
  grip: Platform.select<object>({
    web: { cursor: "grab", touchAction: "none" },
    default: {},
  }),
  zoom: { position: "absolute", top: 2, right: 2 },
});
