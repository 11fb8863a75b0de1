import { navigationRef } from "@/lib/navigation/navigation-ref";
import type { Notice } from "@/shared/contract";

type About = { bookingId: string; serviceTypeId: string };

const STEPS = {
  booking: ({ bookingId }) =>
    navigationRef.navigate("BookingStatus", { bookingId }),
  otherTime: ({ bookingId }) =>
    navigationRef.navigate("Reschedule", { bookingId }),
  bookAgain: ({ bookingId, serviceTypeId }) =>
    navigationRef.navigate("Booking", { serviceTypeId, againOf: bookingId }),
  rate: ({ bookingId }) => navigationRef.navigate("Rate", { bookingId }),
  chat: ({ bookingId }) => navigationRef.navigate("Chat", { bookingId }),
  job: ({ bookingId }) => navigationRef.navigate("Job", { bookingId }),
  details: ({ bookingId }) =>
    navigationRef.navigate("BookingDetails", { bookingId }),
  rewards: () => navigationRef.navigate("CustomerTabs", { screen: "Rewards" }),
  agenda: () => navigationRef.navigate("ProviderTabs", { screen: "Agenda" }),
  profile: () =>
    navigationRef.navigate("ProviderTabs", { screen: "ProviderProfile" }),
  hours: () => navigationRef.navigate("WorkingHours"),
} satisfies Record<string, (about: About) => void>;

export type NextStep = keyof typeof STEPS;

export function takeNextStep(
  step: NextStep,
  { bookingId = "", booking }: Notice,
): void {
  STEPS[step]({ bookingId, serviceTypeId: booking?.serviceTypeId ?? "" });
}
