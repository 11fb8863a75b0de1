import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SIZE } from "@/constants/theme";
import { giveUpStreets, useMapboxToken } from "@/hooks/places/use-mapbox-token";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useT } from "@/hooks/use-language";
import { shiftPoint } from "@/lib/map-view";
import { MapButton } from "./map-button";
import type { MapProps } from "./markers";
import { PlainMap } from "./plain-map";
import { StreetMap } from "./street-map";

const STEP_METRES = 50;
const STEPS = [
  { towards: "west", icon: "arrow-left-thin", east: -1, north: 0 },
  { towards: "north", icon: "arrow-up-thin", east: 0, north: 1 },
  { towards: "south", icon: "arrow-down-thin", east: 0, north: -1 },
  { towards: "east", icon: "arrow-right-thin", east: 1, north: 0 },
] as const;

/** Mapbox's streets where the firm has a token and they can be drawn, and our plain map otherwise. */
export function PlaceMap({
  height = 180,
  ...map
}: MapProps & { height?: number }): ReactElement {
  const t = useT();
  const { colors } = useAppTheme();
  const token = useMapboxToken();
  const [stepping, setStepping] = useState(false);
  const { pin, onMovePin } = map;
  const km = STEP_METRES / 1000;

  return (
    <View
      style={[
        styles.frame,
        { height, backgroundColor: colors.panel, borderColor: colors.line },
      ]}
    >
      {token ? (
        <StreetMap {...map} token={token} onFail={giveUpStreets} />
      ) : (
        <PlainMap {...map} />
      )}
      {/* For those who cannot tap or drag a picture. */}
      {onMovePin && (
        <View style={styles.control}>
          <MapButton
            icon="cursor-move"
            label={t("map.moveByButtons")}
            expanded={stepping}
            onPress={() => setStepping(!stepping)}
          />
        </View>
      )}
      {onMovePin &&
        stepping &&
        STEPS.map(({ towards, icon, east, north }, index) => (
          <View
            key={towards}
            style={[styles.control, { left: 2 + (index + 1) * SIZE.target }]}
          >
            <MapButton
              icon={icon}
              label={t(`map.move.${towards}`, { length: STEP_METRES })}
              onPress={() =>
                onMovePin(shiftPoint(pin, east * km, north * km), false)
              }
            />
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: RADIUS.control, overflow: "hidden" },
  control: { position: "absolute", top: 2, left: 2 },
});
