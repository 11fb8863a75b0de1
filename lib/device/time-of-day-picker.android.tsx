import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, Text } from "react-native";
import { RADIUS, SIZE, SPACE, TYPE } from "@/constants/theme";
import { formatsFor } from "@/lib/format";
import { timeOfDay, wallTimeOf } from "@/lib/hours/week";
import type { TimeOfDayPickerProps } from "./types";

/** A field that opens Android's clock dialog. */
export function TimeOfDayPicker({
  value,
  onChange,
  label,
  theme: { colors },
}: TimeOfDayPickerProps): ReactElement {
  const formats = formatsFor();
  const text = formats.wall(wallTimeOf(value), "time");
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={text}
      android_ripple={{ color: colors.line }}
      style={[styles.field, { borderColor: colors.outline }]}
      onPress={() =>
        DateTimePickerAndroid.open({
          mode: "time",
          value: new Date(wallTimeOf(value)),
          timeZoneName: "UTC",
          is24Hour: formats.clock24,
          onValueChange: (_event, date) => onChange(timeOfDay(date.getTime())),
        })
      }
    >
      <Text style={[TYPE.row, { color: colors.text }]}>{text}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
