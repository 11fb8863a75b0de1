import { useState, type ReactElement, type ReactNode } from "react";
import { Animated, Platform, StyleSheet } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { RADIUS, SPACE } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useDirection, useT } from "@/hooks/use-language";
import { useReducedMotion } from "@/hooks/use-reduced-motion";
import { SwipeFrame } from "@/lib/device/swipe";
import type { SwipeAreaProps } from "@/lib/device/types";

/** Long enough that a scroll gone sideways answers nothing. */
const ANSWER_DISTANCE = 120;
const SLACK = 16;
const RETURN_TIME = 250;

export type OfferAnswer = "accept" | "decline";

type Swipe = Omit<SwipeAreaProps, "children">;

type Props = {
  enabled: boolean;
  onAnswer: (answer: OfferAnswer) => void;
  /** Give it to a `SwipeArea` that is clear of any button, which a browser would also click when the swipe ends. */
  children: (swipe: Swipe) => ReactNode;
};

/** Along the reading direction accepts; against it declines. */
export function SwipeToAnswer({
  enabled,
  onAnswer,
  children,
}: Props): ReactElement {
  const t = useT();
  const { tones } = useAppTheme();
  const forward = useDirection() === "rtl" ? -1 : 1;
  const still = useReducedMotion();
  const [shift] = useState(() => new Animated.Value(0));
  const revealedBy = (direction: number) =>
    shift.interpolate({
      inputRange: [-1, 0, 1],
      outputRange: direction > 0 ? [0, 0, 1] : [1, 0, 0],
      extrapolate: "clamp",
    });

  const swipe: Swipe = {
    enabled,
    slack: SLACK,
    onMove: (distance) => shift.setValue(distance),
    onEnd: (distance) => {
      if (Math.abs(distance) >= ANSWER_DISTANCE)
        onAnswer(distance * forward > 0 ? "accept" : "decline");
      Animated.timing(shift, {
        toValue: 0,
        duration: still ? 0 : RETURN_TIME,
        useNativeDriver: Platform.OS !== "web",
      }).start();
    },
  };

  return (
    <SwipeFrame style={styles.frame}>
      {(["accept", "decline"] as const).map((answer) => {
        const tone = answer === "accept" ? "good" : "bad";
        return (
          <Animated.View
            key={answer}
            aria-hidden
            style={[
              styles.underneath,
              styles[answer],
              { backgroundColor: tones[tone].tint },
              { opacity: revealedBy(answer === "accept" ? forward : -forward) },
            ]}
          >
            <Icon
              name={answer === "accept" ? "check-circle" : "close-circle"}
              size={32}
              tone={tone}
            />
            <AppText variant="row" tone={tone}>
              {t(`provider.offer.${answer}`)}
            </AppText>
          </Animated.View>
        );
      })}
      <Animated.View style={{ transform: [{ translateX: shift }] }}>
        {children(swipe)}
      </Animated.View>
    </SwipeFrame>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.card, overflow: "hidden" },
  underneath: {
    ...StyleSheet.absoluteFill,
    justifyContent: "center",
    gap: SPACE.xs,
    padding: SPACE.lg,
  },
  accept: { alignItems: "flex-start" },
  decline: { alignItems: "flex-end" },
});
