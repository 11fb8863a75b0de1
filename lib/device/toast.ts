import { AccessibilityInfo, Platform } from "react-native";
import Toast from "react-native-simple-toast";

export function showToast(message: string): void {
  Toast.show(message, Toast.LONG);
  // Android reads its own toasts aloud.
  if (Platform.OS === "ios")
    AccessibilityInfo.announceForAccessibility(message);
}
