import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { formatsFor } from "@/lib/format";
import type { WallTimePickerProps } from "./types";

/** Android has no combined picker, so each half opens its own dialog, which keeps the other half. */
export function WallTimePicker({
  value,
  onChange,
  labels,
  theme: { colors },
}: WallTimePickerProps): ReactElement {
  const formats = formatsFor();
  return (
    <View style={styles.row}>
      {(["date", "time"] as const).map((mode) => (
        <Pressable
          key={mode}
          role="button"
          android_ripple={{ color: colors.line }}
          style={[styles.field, { borderColor: colors.outline }]}
          onPress={() =>
            DateTimePickerAndroid.open({
              mode,
              value: new Date(value),
              timeZoneName: "UTC",
              is24Hour: formats.clock24,
              onValueChange: (_event, date) => onChange(date.getTime()),
            })
          }
        >
          <Text style={[styles.label, { color: colors.muted }]}>
            {labels[mode]}
          </Text>
          <Text style={[styles.value, { color: colors.text }]}>
            {formats.wall(value, mode === "date" ? "day" : "time")}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 10 },
  field: { flex: 1, gap: 2, padding: 12, borderWidth: 1, borderRadius: 12 },
  label: { fontSize: 12 },
  value: { fontSize: 16, fontWeight: "600" },
});
