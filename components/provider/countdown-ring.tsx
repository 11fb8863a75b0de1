import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { AppText } from "@/components/ui/app-text";
import type { Tone } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import { SECOND } from "@/shared/durations";
import { OFFER_LIFETIME } from "@/shared/scheduling";

const DIAMETER = 48;
const STROKE = 4;
const HURRY_FROM = 10 * SECOND;

export function CountdownRing({
  until,
  tone,
}: {
  until: string;
  tone: Tone;
}): ReactElement {
  const t = useT();
  const { tones, colors } = useAppTheme();
  const remaining = Date.parse(until) - useServerNow(SECOND / 4);
  const left = Math.max(0, Math.min(OFFER_LIFETIME, remaining));
  const seconds = Math.ceil(left / SECOND);
  const { ink, edge } = tones[left <= HURRY_FROM ? "bad" : tone];
  const ring = {
    cx: DIAMETER / 2,
    cy: DIAMETER / 2,
    r: (DIAMETER - STROKE) / 2,
    strokeWidth: STROKE,
  };
  const length = 2 * Math.PI * ring.r;

  return (
    <View
      accessible
      role="timer"
      aria-label={t("provider.offer.secondsLeft", { seconds })}
      style={styles.ring}
    >
      <View style={styles.drawing}>
        <Svg width={DIAMETER} height={DIAMETER}>
          <Circle {...ring} fill={colors.card} stroke={edge} />
          <Circle
            {...ring}
            fill="none"
            stroke={ink}
            strokeLinecap="round"
            strokeDasharray={`${(length * left) / OFFER_LIFETIME} ${length}`}
          />
        </Svg>
      </View>
      <AppText
        variant="strong"
        color={ink}
        maxFontSizeMultiplier={1.3}
        style={styles.seconds}
      >
        {seconds}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: "center",
    justifyContent: "center",
  },
  drawing: { position: "absolute", transform: [{ rotate: "-90deg" }] },
  seconds: { fontVariant: ["tabular-nums"] },
});
