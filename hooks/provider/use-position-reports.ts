import { useEffect } from "react";
import { AppState } from "react-native";
import { watchPosition } from "@/lib/device/location";
import { tuneBackgroundUpdates } from "@/lib/duty/background";
import {
  changeDuty,
  dutyOfJobs,
  needsPosition,
  needsPresence,
  useDutyStore,
} from "@/lib/duty/duty-store";
import { cancelSilenceAlert } from "@/lib/duty/presence";
import { makeReportsDue, reportPosition } from "@/lib/duty/reports";
import { useSocketStore } from "@/lib/socket";
import { SECOND } from "@/shared/durations";
import { useBookings } from "@/lib/data/bookings";
import { useLanguage } from "@/hooks/use-language";
import { usePermission } from "@/hooks/use-permission";
import { useProviderProfile } from "@/lib/data/provider-profile";
import { useServerEvent } from "@/hooks/use-server-event";

/** Keeps the provider's position flowing for as long as matching or a trip needs it. Mount it once. */
export function usePositionReports(): void {
  // Fetching the profile is what tells the duty whether the provider is online.
  useProviderProfile();
  const { items: jobs } = useBookings("upcoming");
  const duty = useDutyStore((state) => state.duty);
  const location = usePermission("location");
  const background = usePermission("background");
  const language = useLanguage();
  const ready = duty !== undefined && jobs !== undefined;

  useEffect(() => {
    if (ready) changeDuty(dutyOfJobs(jobs));
  }, [ready, jobs]);

  useEffect(() => {
    if (!ready) return;
    if (!needsPresence(duty)) void cancelSilenceAlert();
    void tuneBackgroundUpdates();
    const appState = AppState.addEventListener("change", (state) => {
      if (state === "active") void tuneBackgroundUpdates();
    });
    return () => appState.remove();
  }, [ready, duty, background, language]);

  useEffect(() => {
    if (!ready || !needsPosition(duty)) return;
    makeReportsDue();
    void reportPosition();
    const timer = setInterval(() => reportPosition(), SECOND);
    const travelling = duty.tripId !== null && location === "granted";
    const stopWatching = travelling ? watchPosition(reportPosition) : undefined;
    return () => {
      clearInterval(timer);
      stopWatching?.();
    };
  }, [ready, duty, location]);

  // After a gap, the last position may be too old for any job to be offered.
  useServerEvent("refetch", makeReportsDue);
  useEffect(
    () =>
      useSocketStore.subscribe(({ open }) => {
        if (open) makeReportsDue();
      }),
    [],
  );
}
