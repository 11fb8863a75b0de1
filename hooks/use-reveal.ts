import { useRef, type RefObject } from "react";
import type { ScrollView, View } from "react-native";
import { useReducedMotion } from "./use-reduced-motion";

/** Give `scrollRef` to a `Screen`; `reveal` then scrolls one of its direct children to the top. */
export function useReveal(): {
  scrollRef: RefObject<ScrollView | null>;
  reveal: (child: View | null) => void;
} {
  const scrollRef = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  return {
    scrollRef,
    reveal: (child) =>
      child?.measure((_x, y) => scrollRef.current?.scrollTo({ y, animated })),
  };
}
