import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SIZE, type Tone } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

type Props = {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  /** Gives it a tinted disc. */
  tone?: Tone;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  disabled,
}: Props): ReactElement {
  const { colors, tones } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        tone && { backgroundColor: tones[tone].tint },
        disabled && styles.disabled,
      ]}
    >
      <Icon
        name={icon}
        size={24}
        color={tone ? tones[tone].ink : colors.text}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: SIZE.target / 2,
  },
  disabled: { opacity: 0.3 },
});
