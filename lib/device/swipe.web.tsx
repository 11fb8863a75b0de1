// The browser's pointer events, since gesture-handler and Reanimated would add 170 kB to the download.
import { useRef, type PointerEvent, type ReactElement } from "react";
import type { SwipeAreaProps } from "./types";

export { View as SwipeFrame } from "react-native";

export function SwipeArea({
  enabled,
  slack,
  onMove,
  onEnd,
  children,
}: SwipeAreaProps): ReactElement {
  const startX = useRef<number>(undefined);

  function move({ clientX, buttons, currentTarget, pointerId }: PointerEvent) {
    if (buttons === 0) startX.current = undefined;
    if (!enabled || startX.current === undefined) return;
    const distance = clientX - startX.current;
    // Not at once, so that a tap still reaches what is inside.
    if (Math.abs(distance) > slack) currentTarget.setPointerCapture(pointerId);
    if (currentTarget.hasPointerCapture(pointerId)) onMove(distance);
  }

  function end({ clientX, type }: PointerEvent) {
    if (startX.current === undefined) return;
    onEnd(enabled && type === "pointerup" ? clientX - startX.current : 0);
    startX.current = undefined;
  }

  return (
    <div
      onPointerDown={({ clientX }) => (startX.current = clientX)}
      onPointerMove={move}
      onPointerUp={end}
      onPointerCancel={end}
      style={{ touchAction: "pan-y", userSelect: "none" }}
    >
      {children}
    </div>
  );
}
