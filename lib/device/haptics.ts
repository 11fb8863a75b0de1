import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

export function lightHaptic(): void {
  // A phone without a motor rejects.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
