import DateTimePicker from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { formatsFor } from "@/lib/format";
import type { WallTimePickerProps } from "./types";

/**
 * iOS's wheels. Every twin works in UTC, which has no clock changes, so any wall time can be picked
 * wherever the phone is. None sets limits: the form explains a time that cannot be booked.
 */
export function WallTimePicker({
  value,
  onChange,
  labels,
  theme,
}: WallTimePickerProps): ReactElement {
  return (
    <DateTimePicker
      testID="wall-time-picker"
      accessibilityLabel={`${labels.date}, ${labels.time}`}
      mode="datetime"
      display="spinner"
      timeZoneName="UTC"
      locale={formatsFor().locale}
      themeVariant={theme.scheme}
      value={new Date(value)}
      onValueChange={(_event, date) => onChange(date.getTime())}
      style={styles.wheels}
    />
  );
}

const styles = StyleSheet.create({ wheels: { alignSelf: "center" } });
