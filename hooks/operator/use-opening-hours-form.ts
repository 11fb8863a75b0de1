import { useHoursForm, type HoursForm } from "@/hooks/hours/use-hours-form";
import { editSettings } from "@/lib/data/settings";
import type { FirmSettings } from "@/shared/contract";

export function useOpeningHoursForm(
  { openingHours, closedDates }: FirmSettings,
  onSaved?: () => void,
): HoursForm {
  return useHoursForm({
    owner: "firm",
    stored: { hours: openingHours, dates: closedDates },
    // The hours are always sent, since saving them unchanged also answers Set-up.
    save: ({ hours = openingHours, dates }) =>
      editSettings({
        openingHours: hours,
        closedDates: dates,
        previous: { openingHours, closedDates },
      }),
    onSaved,
  });
}
