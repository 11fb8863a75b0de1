import type { GestureResponderEvent } from "react-native";
import { DOUBLE_TAP } from "./double-tap-limits";

let last: { x: number; y: number; at: number } | undefined;

/** False for the second tap of a double tap, whichever control has come under the finger since. */
export function beginsGesture(event?: GestureResponderEvent): boolean {
  // A screen reader or a keyboard presses from no position.
  if (event?.nativeEvent?.pageX === undefined) return true;
  // The touch's own time, which a busy JavaScript thread cannot stretch.
  const { pageX: x, pageY: y, timestamp: at } = event.nativeEvent;
  const second =
    last &&
    at - last.at < DOUBLE_TAP.ms &&
    Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP.radius;
  if (!second) last = { x, y, at };
  return !second;
}
