import type { GestureResponderEvent } from "react-native";
import { DOUBLE_TAP } from "./double-tap-limits";

/**
 * Covers the tapped point for a moment, so that a second tap reaches nothing. Ignoring its press
 * would not do: the browser would still move the focus or select the text that it lands on.
 */
export function beginsGesture(event?: GestureResponderEvent): boolean {
  const click: unknown = event?.nativeEvent;
  // A keyboard's click has no count.
  if (!(click instanceof MouseEvent) || click.detail === 0) return true;
  const { ms, radius } = DOUBLE_TAP;
  const cover = document.body.appendChild(document.createElement("div"));
  cover.style.cssText = `position:fixed;z-index:10001;left:${click.clientX - radius}px;top:${click.clientY - radius}px;padding:${radius}px;border-radius:50%;touch-action:manipulation;-webkit-tap-highlight-color:transparent`;
  cover.onmousedown = (second) => second.preventDefault();
  setTimeout(() => cover.remove(), ms);
  return true;
}
