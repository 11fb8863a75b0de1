import type { ReactElement } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import type { SwipeAreaProps } from "./types";

/** Goes around a `SwipeArea`, and must itself stay still. */
export { GestureHandlerRootView as SwipeFrame } from "react-native-gesture-handler";

export function SwipeArea({
  enabled,
  slack,
  onMove,
  onEnd,
  children,
}: SwipeAreaProps): ReactElement {
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .enabled(enabled)
    .activeOffsetX([-slack, slack])
    .failOffsetY([-slack, slack])
    .onUpdate(({ translationX }) => onMove(translationX))
    .onEnd(({ translationX }, finished) => onEnd(finished ? translationX : 0));
  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
