import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useLanguage } from "@/hooks/use-language";
import { usePermission } from "@/hooks/use-permission";
import { useServerEvent } from "@/hooks/use-server-event";
import { useBookings } from "@/lib/data/bookings";
import { offersQuery } from "@/lib/data/offers";
import { useProviderProfile } from "@/lib/data/provider-profile";
import { keepScreenAwake } from "@/lib/device/keep-awake";
import { watchPosition } from "@/lib/device/location";
import { tuneBackgroundUpdates } from "@/lib/duty/background-updates";
import {
  changeDuty,
  dutyOfJobs,
  isOnDuty,
  useDutyStore,
} from "@/lib/duty/duty-store";
import { noteJobs } from "@/lib/duty/leave-by";
import { listenOverHttp } from "@/lib/duty/listening";
import { ringForOffers } from "@/lib/duty/offer-alerts";
import { makeReportsDue } from "@/lib/duty/pace";
import { reportPosition } from "@/lib/duty/reports";
import { cancelSilenceAlerts } from "@/lib/duty/silence-alerts";
import { startDuty } from "@/lib/duty/start-duty";
import { useSocketStore } from "@/lib/socket";
import { SECOND } from "@/shared/durations";

/** Keeps positions going out and offers coming in, for as long as the provider is on duty. Mount it once. */
export function useDuty(): void {
  // Fetching the profile is what tells the duty whether the provider is online.
  const base = useProviderProfile().data?.base ?? undefined;
  const { items: jobs } = useBookings("upcoming");
  const { items: pastJobs } = useBookings("past");
  const duty = useDutyStore((state) => state.duty);
  const location = usePermission("location");
  const language = useLanguage();
  const ready = duty !== undefined && jobs !== undefined;
  const travelling = ready && duty.tripId !== null;

  useEffect(() => startDuty(), []);
  useQuery(offersQuery);

  useEffect(() => {
    if (ready) changeDuty(dutyOfJobs(jobs));
  }, [ready, jobs]);

  useEffect(() => {
    if (jobs) noteJobs(jobs, pastJobs ?? [], base);
  }, [jobs, pastJobs, base]);

  useEffect(() => {
    if (!ready) return;
    void cancelSilenceAlerts();
    void tuneBackgroundUpdates();
    const appState = AppState.addEventListener("change", (state) => {
      if (state === "active") void tuneBackgroundUpdates();
      void ringForOffers();
    });
    return () => appState.remove();
  }, [ready, duty, location, language]);

  useEffect(() => {
    if (!ready || !isOnDuty(duty)) return;
    makeReportsDue();
    void reportPosition();
    const timer = setInterval(() => {
      void reportPosition();
      void listenOverHttp();
    }, SECOND);
    return () => clearInterval(timer);
  }, [ready, duty, location]);

  useEffect(() => {
    if (travelling && location === "granted")
      return watchPosition(reportPosition);
  }, [travelling, location]);

  useEffect(() => (travelling ? keepScreenAwake() : undefined), [travelling]);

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
