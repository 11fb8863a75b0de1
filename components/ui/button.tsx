import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import {
  RADIUS,
  SIZE,
  SPACE,
  type AppTheme,
  type Tone,
} from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { AppText } from "./app-text";
import { CountBadge } from "./count-badge";
import { Icon, type IconName } from "./icon";
import { Spinner } from "./spinner";
import { Touchable } from "./touchable";

type Variant = "solid" | "accept" | "tinted" | "outlined" | "plain";

type Props = {
  label: string;
  onPress: () => unknown;
  variant?: Variant;
  tone?: Tone;
  icon?: IconName;
  /** Of unread things. Say so in `accessibilityLabel` too. */
  count?: number;
  /** 44 high rather than 52. */
  compact?: boolean;
  /** Shares a wrapping row with another button. */
  half?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** When the label alone does not say what it acts on. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

function paint(
  { colors, tones }: AppTheme,
  variant: Variant,
  tone: Tone,
  disabled: boolean,
): { fill?: string; edge?: string; ink: string } {
  const { ink, tint } = tones[tone];
  if (disabled)
    return variant === "plain"
      ? { ink: colors.muted }
      : { fill: colors.line, ink: colors.muted };
  return {
    solid: { fill: tone === "brand" ? colors.brand : ink, ink: colors.onBrand },
    accept: { fill: colors.accept, ink: colors.onAccept },
    tinted: { fill: tint, ink },
    outlined: { edge: ink, ink },
    plain: { ink },
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = "solid",
  tone = "brand",
  icon,
  count = 0,
  compact,
  half,
  loading = false,
  disabled = false,
  accessibilityLabel,
  style,
  testID,
}: Props): ReactElement {
  const { fill, edge, ink } = paint(useAppTheme(), variant, tone, disabled);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      testID={testID}
      style={[
        styles.button,
        compact && styles.compact,
        half && styles.half,
        { backgroundColor: fill, borderColor: edge ?? "transparent" },
        style,
      ]}
    >
      {loading ? (
        <Spinner color={ink} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <AppText
        variant={compact ? "row" : "strong"}
        color={ink}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      {count > 0 && <CountBadge count={count} tone="bad" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    maxWidth: "100%",
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1.5,
  },
  compact: {
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
  },
  half: { flexGrow: 1, minWidth: "45%" },
  label: { flexShrink: 1 },
});
