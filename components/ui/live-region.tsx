import { Children, createContext, useEffect, type ReactNode } from "react";
import { AccessibilityInfo, Platform, type ViewProps } from "react-native";

type Urgency = "polite" | "assertive";

/** iOS has no live regions, so there the text inside one announces itself. */
export const LiveRegion = createContext<Urgency | undefined>(undefined);

/** Undefined for what is no live region, and where the platform reads those out by itself. */
export function announcedAs({
  role,
  "aria-live": live,
}: Pick<ViewProps, "role" | "aria-live">): Urgency | undefined {
  if (Platform.OS !== "ios" || live === "off") return undefined;
  if (live) return live;
  if (role === "alert") return "assertive";
  return role === "status" ? "polite" : undefined;
}

/** Has VoiceOver read these words when they appear or change. */
export function Announcement({
  urgency,
  words,
}: {
  urgency: Urgency;
  words: ReactNode;
}): null {
  const text = Children.toArray(words)
    .filter((part) => typeof part !== "object")
    .join("");
  useEffect(() => {
    if (!text) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {
      queue: urgency === "polite",
    });
  }, [text, urgency]);
  return null;
}
