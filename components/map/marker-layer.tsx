import { useState, type ReactElement } from "react";
import {
  Platform,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type ViewStyle,
} from "react-native";
import type { ScreenPoint } from "@/lib/map-view";
import { MARKER_SIZE, PIN_TIP, PinMarker, ProviderMarker } from "./markers";

type Props = {
  pinAt: ScreenPoint;
  approximate?: boolean;
  providerAt?: ScreenPoint;
  /** With it, the pin can be dragged. It is told of a release anywhere, also outside the map. */
  onDrop?: (at: ScreenPoint) => void;
};

export const touchOnPage = ({
  nativeEvent,
}: GestureResponderEvent): ScreenPoint => ({
  x: nativeEvent.pageX,
  y: nativeEvent.pageY,
});

/** Lies over a map. Positions are physical, left and top, so it is not mirrored in a right-to-left language. */
export function MarkerLayer({
  pinAt,
  approximate,
  providerAt,
  onDrop,
}: Props): ReactElement {
  const [drag, setDrag] = useState<{ from: ScreenPoint; to?: ScreenPoint }>();
  const draggedTo = (from: ScreenPoint, to: ScreenPoint): ScreenPoint => ({
    x: pinAt.x + to.x - from.x,
    y: pinAt.y + to.y - from.y,
  });

  return (
    <>
      <View
        testID="map-pin"
        style={[
          styles.marker,
          onDrop && styles.grip,
          placeAt(drag?.to ? draggedTo(drag.from, drag.to) : pinAt, PIN_TIP),
        ]}
        onStartShouldSetResponder={() => Boolean(onDrop)}
        onResponderGrant={(event) => {
          setDrag({ from: touchOnPage(event) });
          // Keeps a surrounding scroll view from taking the drag.
          return true;
        }}
        onResponderMove={(event) =>
          drag && setDrag({ from: drag.from, to: touchOnPage(event) })
        }
        onResponderTerminationRequest={() => false}
        onResponderTerminate={() => setDrag(undefined)}
        onResponderRelease={(event) => {
          setDrag(undefined);
          if (drag?.to) onDrop?.(draggedTo(drag.from, touchOnPage(event)));
        }}
      >
        <PinMarker approximate={approximate} />
      </View>
      {providerAt && (
        <View
          testID="map-provider"
          style={[styles.marker, placeAt(providerAt, MARKER_SIZE / 2)]}
        >
          <ProviderMarker />
        </View>
      )}
    </>
  );
}

const placeAt = ({ x, y }: ScreenPoint, above: number): ViewStyle => ({
  left: x - MARKER_SIZE / 2,
  top: y - above,
});

const styles = StyleSheet.create({
  marker: { position: "absolute" },
  grip: Platform.select<object>({
    web: { cursor: "grab", touchAction: "none" },
    default: {},
  }),
});
