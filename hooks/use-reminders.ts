import { useEffect } from "react";
import { AppState } from "react-native";
import { reconcileReminders } from "@/lib/alerts/reminders";
import { onClockJump } from "@/lib/clock/server-clock";
import { askPermission } from "@/lib/device/permissions";
import type { SessionUser } from "@/lib/stores/session";
import { useBookings } from "@/lib/data/bookings";
import { useLanguage } from "./use-language";
import { usePermission } from "./use-permission";

/** Reminders, and the permission for them, for a customer or provider. Mount it once. */
export function useReminders(user: SessionUser): void {
  const { items: upcoming } = useBookings("upcoming");
  const permission = usePermission("notifications");
  const language = useLanguage();
  const { role } = user;

  // Asked when there is first something to be told about. Providers are asked as they go online.
  const shouldAsk =
    role === "customer" &&
    permission === "undetermined" &&
    Boolean(upcoming?.length);
  useEffect(() => {
    if (shouldAsk) askPermission("notifications").catch(console.warn);
  }, [shouldAsk]);

  useEffect(() => {
    if (!upcoming) return;
    const reconcile = () => void reconcileReminders(user, upcoming);
    reconcile();
    const stopListening = onClockJump(reconcile);
    // Android keeps alarms by the phone's clock, which may have been changed meanwhile.
    const appState = AppState.addEventListener("change", (state) => {
      if (state === "active") reconcile();
    });
    return () => {
      stopListening();
      appState.remove();
    };
  }, [user, upcoming, permission, language]);
}
