import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import {
  Gesture,
  GestureHandlerRootView,
  type PanGesture,
} from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { RADIUS, SPACE } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useDirection, useT } from "@/hooks/use-language";

/** Long enough that a scroll gone sideways answers nothing. */
const ANSWER_DISTANCE = 120;
const SLACK = 16;

export type OfferAnswer = "accept" | "decline";

type Props = {
  enabled: boolean;
  onAnswer: (answer: OfferAnswer) => void;
  /** Attach the gesture clear of any button, which a browser would also click when the swipe ends. */
  children: (swipe: PanGesture) => ReactNode;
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
  const shift = useSharedValue(0);
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: shift.get() }],
  }));
  const revealed = {
    accept: useAnimatedStyle(() => ({
      opacity: shift.get() * forward > 0 ? 1 : 0,
    })),
    decline: useAnimatedStyle(() => ({
      opacity: shift.get() * forward < 0 ? 1 : 0,
    })),
  };

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .enabled(enabled)
    .activeOffsetX([-SLACK, SLACK])
    .failOffsetY([-SLACK, SLACK])
    .onUpdate(({ translationX }) => shift.set(translationX))
    .onEnd(({ translationX }, finished) => {
      if (finished && Math.abs(translationX) >= ANSWER_DISTANCE)
        onAnswer(translationX * forward > 0 ? "accept" : "decline");
    })
    .onFinalize(() => shift.set(withTiming(0)));

  return (
    <GestureHandlerRootView style={styles.frame}>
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
              revealed[answer],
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
      <Animated.View style={sliding}>{children(swipe)}</Animated.View>
    </GestureHandlerRootView>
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
