import type { ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";
import Svg, { Circle, G, Line, Path, Text } from "react-native-svg";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useT } from "@/hooks/use-language";
import { useNearbyTowns } from "@/lib/data/places";
import {
  placeTownLabels,
  roundKmWithin,
  onScreen,
  type MapView,
} from "@/lib/map-view";
import { MARKER_SIZE, type MapProps } from "./markers";

const TOWN_RADIUS_KM = 0.7;
const FONT = Platform.select({ web: "system-ui, sans-serif" });

/** Everything under the markers. It draws no streets, since the bundled data has none. */
export function PlainGround({
  view,
  pin,
  provider,
}: MapProps & { view: MapView }): ReactElement {
  const t = useT();
  const { colors, tones, scheme } = useAppTheme();
  const towns = useNearbyTowns(pin);
  const { width, height } = view;
  const pinAt = onScreen(view, pin);
  const providerAt = provider && onScreen(view, provider);
  const scaleKm = roundKmWithin(view, 90);
  const step = scaleKm / view.kmPerPoint;
  const marker = { width: MARKER_SIZE - 12, height: MARKER_SIZE };
  const labels = placeTownLabels(view, towns, [
    { ...marker, x: pinAt.x, y: pinAt.y - MARKER_SIZE / 2 },
    ...(providerAt ? [{ ...marker, ...providerAt }] : []),
    // The corners hold the scale, the credit and the buttons.
    { x: 24, y: 24, width: 48, height: 48 },
    { x: 55, y: height - 20, width: 110, height: 40 },
    { x: width - 40, y: height - 10, width: 80, height: 20 },
    { x: width - 26, y: 48, width: 52, height: 96 },
  ]);
  const lines = (length: number) =>
    Array.from(
      { length: Math.ceil(length / step) + 1 },
      (_, index) => ((length / 2) % step) + index * step,
    );
  const grid = [
    ...lines(width).map((x) => `M${x} 0V${height}`),
    ...lines(height).map((y) => `M0 ${y}H${width}`),
  ].join("");
  const lettering = { fontFamily: FONT, textAnchor: "middle" } as const;

  return (
    <Svg width={width} height={height} style={styles.ground}>
      <G fill={colors.highlight} opacity={scheme === "dark" ? 0.06 : 0.14}>
        {towns.map((town, index) => {
          const { x, y } = onScreen(view, town);
          const r = Math.max(12, TOWN_RADIUS_KM / view.kmPerPoint);
          return <Circle key={index} cx={x} cy={y} r={r} />;
        })}
      </G>
      <Path d={grid} stroke={colors.brand} strokeOpacity={0.13} />
      <Circle
        cx={pinAt.x}
        cy={pinAt.y}
        r={pin.approximate ? 52 : 26}
        strokeDasharray={pin.approximate ? "4 4" : undefined}
        fill={colors.brand}
        fillOpacity={0.12}
        stroke={colors.brand}
        strokeOpacity={0.35}
      />
      {providerAt && (
        <Line
          x1={providerAt.x}
          y1={providerAt.y}
          x2={pinAt.x}
          y2={pinAt.y}
          stroke={tones.info.ink}
          strokeWidth={3}
          strokeDasharray="0.1 7"
          strokeLinecap="round"
        />
      )}
      {labels.map(({ x, y, name }, index) => (
        <G key={index} fill={colors.muted}>
          <Circle cx={x} cy={y} r={3} stroke={colors.card} />
          <Text {...lettering} x={x} y={y + 16} fontSize={11} fontWeight="600">
            {name}
          </Text>
        </G>
      ))}
      <Path
        d={`M12 ${height - 17}v5h${step}v-5`}
        fill="none"
        stroke={colors.muted}
        strokeWidth={1.5}
      />
      <G fill={colors.muted}>
        <Text {...lettering} x={12 + step / 2} y={height - 19} fontSize={11}>
          {scaleKm < 1
            ? t("map.metres", { length: Math.round(scaleKm * 1000) })
            : t("map.kilometres", { length: scaleKm })}
        </Text>
        <Text {...lettering} x={width - 36} y={height - 10} fontSize={10}>
          GeoNames
        </Text>
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({ ground: { pointerEvents: "none" } });
