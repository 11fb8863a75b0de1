import { AppState } from "react-native";
import type { AlertTarget } from "@/lib/device/types";
import { navigationRef } from "@/lib/navigation/navigation-ref";
import type { Role } from "@/shared/vocabulary";

function screenOf({ screen }: AlertTarget, role: Role) {
  if (screen === "chat") return "Chat";
  return role === "provider" ? "Job" : "BookingStatus";
}

export function isOnScreen(target: AlertTarget, role: Role): boolean {
  if (AppState.currentState !== "active" || !navigationRef.isReady())
    return false;
  const route: { name: string; params?: object } | undefined =
    navigationRef.getCurrentRoute();
  if (target.screen === "offers") return route?.name === "ProviderHome";
  const { bookingId } = (route?.params ?? {}) as { bookingId?: string };
  return (
    route?.name === screenOf(target, role) && bookingId === target.bookingId
  );
}

/** A tap that starts the app comes before there is any screen to leave. */
export function openTarget(target: AlertTarget, role: Role): void {
  if (!navigationRef.isReady()) {
    const stopWaiting = navigationRef.addListener("state", () => {
      stopWaiting();
      openTarget(target, role);
    });
  } else if (target.screen === "offers") {
    navigationRef.navigate(
      "ProviderTabs",
      { screen: "ProviderHome" },
      { pop: true },
    );
  } else {
    navigationRef.navigate(screenOf(target, role), {
      bookingId: target.bookingId,
    });
  }
}
