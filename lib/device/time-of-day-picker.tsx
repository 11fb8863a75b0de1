import DateTimePicker from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { formatsFor } from "@/lib/format";
import { timeOfDay, wallTimeOf } from "@/lib/hours/week";
import { DAY } from "@/shared/durations";
import type { TimeOfDayPickerProps } from "./types";

/** iOS's compact field, which opens wheels over the screen. */
export function TimeOfDayPicker({
  value,
  onChange,
  label,
  theme,
}: TimeOfDayPickerProps): ReactElement {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="time"
      display="compact"
      timeZoneName="UTC"
      locale={formatsFor().locale}
      themeVariant={theme.scheme}
      accentColor={theme.colors.brand}
      // A day on, since the picker takes an instant of 0 for no value.
      value={new Date(DAY + wallTimeOf(value))}
      onValueChange={(_event, date) => onChange(timeOfDay(date.getTime()))}
    />
  );
}
