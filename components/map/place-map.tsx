import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SIZE } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useT } from "@/hooks/use-language";
import { shiftPoint } from "@/lib/map-view";
import { MapButton } from "./map-button";
import type { MapProps } from "./markers";
import { PlainMap } from "./plain-map";
import { StreetMap } from "./street-map";

const NUDGE_METRES = 50;
const NUDGES = [
  { towards: "west", icon: "arrow-left-thin", east: -1, north: 0 },
  { towards: "north", icon: "arrow-up-thin", east: 0, north: 1 },
  { towards: "south", icon: "arrow-down-thin", east: 0, north: -1 },
  { towards: "east", icon: "arrow-right-thin", east: 1, north: 0 },
] as const;

const Surface = StreetMap ?? PlainMap;

/** Mapbox on a phone that has a token, and our plain map everywhere else. */
export function PlaceMap({
  height = 180,
  ...map
}: MapProps & { height?: number }): ReactElement {
  const t = useT();
  const { colors } = useAppTheme();
  const [nudging, setNudging] = useState(false);
  const { pin, onMovePin } = map;
  const km = NUDGE_METRES / 1000;

  return (
    <View
      style={[
        styles.frame,
        { height, backgroundColor: colors.panel, borderColor: colors.line },
      ]}
    >
      <Surface {...map} />
      {/* For those who cannot tap or drag a picture. */}
      {onMovePin && (
        <View style={styles.control}>
          <MapButton
            icon="cursor-move"
            label={t("map.moveByButtons")}
            expanded={nudging}
            onPress={() => setNudging(!nudging)}
          />
        </View>
      )}
      {onMovePin &&
        nudging &&
        NUDGES.map(({ towards, icon, east, north }, index) => (
          <View
            key={towards}
            style={[styles.control, { left: 2 + (index + 1) * SIZE.target }]}
          >
            <MapButton
              icon={icon}
              label={t(`map.move.${towards}`, { length: NUDGE_METRES })}
              onPress={() => onMovePin(shiftPoint(pin, east * km, north * km))}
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
