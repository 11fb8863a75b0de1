import type { ReactElement } from "react";
import Svg, { Circle, Ellipse, Path } from "react-native-svg";
import { useAppTheme } from "@/hooks/use-app-theme";
import type { Point } from "@/shared/distance";

export type MapProps = {
  pin: Point & { approximate?: boolean };
  /** With it, a tap or a drag moves the pin. `isDoor` says that the map showed single houses then. */
  onMovePin?: (pin: Point, isDoor: boolean) => void;
  provider?: Point;
};

export const MARKER_SIZE = 44;
/** How far down its drawing the pin's tip is. */
export const PIN_TIP = 41;

export function PinMarker({
  approximate,
}: {
  approximate?: boolean;
}): ReactElement {
  const { colors, tones } = useAppTheme();
  return (
    <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
      <Ellipse cx={22} cy={PIN_TIP} rx={7} ry={2.5} fill="#000" opacity={0.2} />
      <Path
        d="M22 41C13 31 8 24 8 16a14 14 0 0 1 28 0c0 8-5 15-14 25z"
        fill={approximate ? tones.caution.ink : colors.brand}
        stroke={colors.card}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {approximate ? (
        <Path
          d="M18 13a4 4 0 1 1 6 3.4c-1.4.9-2 1.4-2 2.6M22 23.5v.1"
          fill="none"
          stroke={colors.card}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      ) : (
        <Path d="M22 8.5l7 6V22H15v-7.5z" fill={colors.onBrand} />
      )}
    </Svg>
  );
}

export function ProviderMarker(): ReactElement {
  const { colors, tones } = useAppTheme();
  return (
    <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
      <Circle cx={22} cy={22} r={22} fill={tones.info.ink} opacity={0.18} />
      <Circle
        cx={22}
        cy={22}
        r={14}
        fill={tones.info.ink}
        stroke={colors.card}
        strokeWidth={2}
      />
      <Circle cx={22} cy={18} r={3.5} fill={colors.card} />
      <Path d="M15.5 29a6.5 6 0 0 1 13 0z" fill={colors.card} />
    </Svg>
  );
}
