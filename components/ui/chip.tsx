import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE, type Tone } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { AppText } from "./app-text";
import { CountBadge } from "./count-badge";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

type Props = {
  label: string;
  onPress: () => unknown;
  selected?: boolean;
  /** A radio by default when `selected` is given; put those in a `ChoiceGroup`. */
  role?: "radio" | "checkbox" | "button";
  count?: number;
  icon?: IconName;
  tone?: Tone;
};

export function Chip({
  label,
  onPress,
  selected,
  role = selected === undefined ? "button" : "radio",
  count,
  icon,
  tone = "brand",
}: Props): ReactElement {
  const { colors, tones } = useAppTheme();
  const { ink, tint } = tones[tone];
  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : selected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          selected
            ? { backgroundColor: tint, borderColor: ink }
            : { backgroundColor: colors.card, borderColor: colors.line },
        ]}
      >
        {icon && (
          <Icon name={icon} size={18} color={selected ? ink : colors.muted} />
        )}
        <AppText
          variant="label"
          color={selected ? ink : colors.text}
          style={styles.label}
        >
          {label}
        </AppText>
        {count !== undefined && (
          <CountBadge
            count={count}
            tone={tone}
            style={
              !selected && {
                backgroundColor: colors.panel,
                color: colors.muted,
              }
            }
          />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: "center",
    maxWidth: "100%",
    borderRadius: RADIUS.chip,
  },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: 38,
    paddingHorizontal: 14,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.chip,
    borderWidth: 1.5,
  },
  label: { flexShrink: 1 },
});
