import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { IconButton as PaperIconButton } from "react-native-paper";
import { SIZE, type Tone } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { Icon, type IconName } from "./icon";
import { oncePerGesture, type TapProps } from "./touchable";

type Props = TapProps & {
  icon: IconName;
  label: string;
  /** Gives it a tinted disc. */
  tone?: Tone;
  /** Smaller and paler, beside something that matters more. */
  quiet?: boolean;
};

export function IconButton({
  icon,
  label,
  tone,
  quiet,
  ...tap
}: Props): ReactElement {
  const { colors, tones } = useAppTheme();
  const plain = quiet ? colors.muted : colors.text;
  return (
    <PaperIconButton
      size={quiet ? 20 : 24}
      icon={({ size, color }) => <Icon name={icon} size={size} color={color} />}
      iconColor={tone ? tones[tone].ink : plain}
      containerColor={tone && tones[tone].tint}
      accessibilityLabel={label}
      disabled={tap.disabled}
      onPress={oncePerGesture(tap)}
      hitSlop={0}
      style={[styles.disc, styles.frame]}
      contentStyle={styles.disc}
    />
  );
}

const styles = StyleSheet.create({
  disc: {
    width: SIZE.target,
    height: SIZE.target,
    borderRadius: SIZE.target / 2,
  },
  // Clipping would hide a keyboard's focus ring.
  frame: { margin: 0, overflow: "visible" },
});
