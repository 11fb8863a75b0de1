import { AccessibilityInfo, Platform } from "react-native";
import Toast from "react-native-simple-toast";

/** Only a browser has anything to prepare. */
export function prepareToasts(): void {}

export function showToast(message: string): void {
  Toast.show(message, Toast.LONG);
  // Android reads its own toasts aloud.
  if (Platform.OS === "ios")
    AccessibilityInfo.announceForAccessibility(message);
}
