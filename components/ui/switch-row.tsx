import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useAppTheme } from "@/hooks/use-app-theme";
import { RowContent, type RowContentProps } from "./row-content";
import { Touchable } from "./touchable";

type Props = Omit<RowContentProps, "trailing"> & {
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
  /** When the title changes with the value, or does not say what is switched. */
  accessibilityLabel?: string;
};

/** The whole row is the switch. Drawn here, since the platform's follows the phone's direction and not the app's. */
export function SwitchRow({
  value,
  onChange,
  disabled,
  accessibilityLabel,
  ...content
}: Props): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowContent
        {...content}
        trailing={
          <View
            style={[
              styles.track,
              value && styles.on,
              disabled && styles.disabled,
              { backgroundColor: value ? colors.brand : colors.outline },
            ]}
          >
            <View style={[styles.thumb, { backgroundColor: colors.card }]} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "center" },
  track: { flexDirection: "row", width: 52, padding: 3, borderRadius: 16 },
  on: { justifyContent: "flex-end" },
  disabled: { opacity: 0.4 },
  thumb: { width: 26, height: 26, borderRadius: 13 },
});
