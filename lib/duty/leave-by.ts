import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { onSessionEnd, personalStorage } from "@/lib/session/personal-data";
import type { Offer } from "@/shared/contract";
import { travelMinutes } from "@/shared/distance";
import { MINUTE } from "@/shared/durations";
import { TRAVEL_ALLOWANCE } from "@/shared/scheduling";

const REMEMBERED = 50;
const ROUND_TO_MINUTES = 5;

/** The distance on each accepted card. A live one would move the reminder, and could ring it twice. */
export const useJobDistances = create<{ kmByJob: Record<string, number> }>()(
  persist(() => ({ kmByJob: {} }), {
    name: "job-distances",
    storage: createJSONStorage(() => personalStorage),
  }),
);

export function rememberJobDistance({ bookingId, distanceKm }: Offer): void {
  useJobDistances.setState(({ kmByJob }) => ({
    kmByJob: Object.fromEntries([
      ...Object.entries(kmByJob).slice(-REMEMBERED),
      [bookingId, distanceKm],
    ]),
  }));
}

/** The usual allowance before the job, or the journey's time if that is longer. */
export function leaveBy(scheduledFor: string, distanceKm = 0): number {
  const minutes =
    Math.ceil(travelMinutes(distanceKm) / ROUND_TO_MINUTES) * ROUND_TO_MINUTES;
  return (
    Date.parse(scheduledFor) - Math.max(TRAVEL_ALLOWANCE, minutes * MINUTE)
  );
}

onSessionEnd(() => useJobDistances.setState({ kmByJob: {} }));
