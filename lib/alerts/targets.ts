import { AppState } from "react-native";
import type { AlertTarget } from "@/lib/device/types";
import { navigationRef } from "@/lib/navigation/navigation-ref";
import type { Role } from "@/shared/vocabulary";

const SCREENS = {
  customer: { home: "Home", booking: "BookingStatus", chat: "Chat" },
  provider: { home: "ProviderHome", booking: "Job", chat: "Chat" },
  operator: {
    home: "Attention",
    booking: "BookingDetails",
    chat: "BookingDetails",
  },
} as const;

export function isOnScreen(target: AlertTarget, role: Role): boolean {
  if (AppState.currentState !== "active" || !navigationRef.isReady())
    return false;
  const route: { name: string; params?: object } | undefined =
    navigationRef.getCurrentRoute();
  if (!("bookingId" in target)) return route?.name === SCREENS[role].home;
  const { bookingId } = (route?.params ?? {}) as { bookingId?: string };
  return (
    route?.name === SCREENS[role][target.screen] &&
    bookingId === target.bookingId
  );
}

function openHome(role: Role): void {
  const back = { pop: true };
  if (role === "customer")
    navigationRef.navigate("CustomerTabs", { screen: "Home" }, back);
  if (role === "provider")
    navigationRef.navigate("ProviderTabs", { screen: "ProviderHome" }, back);
  if (role === "operator")
    navigationRef.navigate("OperatorDrawer", { screen: "Attention" }, back);
}

/** A tap that starts the app comes before there is any screen to leave. */
export function openTarget(target: AlertTarget, role: Role): void {
  if (!navigationRef.isReady()) {
    const stopWaiting = navigationRef.addListener("state", () => {
      stopWaiting();
      openTarget(target, role);
    });
  } else if ("bookingId" in target) {
    const { screen, bookingId } = target;
    navigationRef.navigate(SCREENS[role][screen], { bookingId });
  } else {
    openHome(role);
  }
}
