import { useInstallation } from "@/lib/data/installation";

/** Until the firm has given its hours, the app calls no time reserved. */
export const useHoursAnswered = (): boolean =>
  useInstallation().data?.hoursAnswered ?? false;
