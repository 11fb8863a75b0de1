import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type TextStyle } from "react-native";
import { Badge } from "react-native-paper";
import type { Tone } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";

type Props = {
  count: number;
  tone?: Tone;
  size?: number;
  style?: StyleProp<TextStyle>;
};

/** A number on a solid disc. Whatever holds it says what is counted. */
export function CountBadge({
  count,
  tone = "brand",
  size = 20,
  style,
}: Props): ReactElement {
  const { colors, tones } = useAppTheme();
  return (
    <Badge
      size={size}
      allowFontScaling={false}
      style={[
        styles.badge,
        {
          backgroundColor: tones[tone].ink,
          color: colors.onBrand,
          fontSize: Math.round(size * 0.6),
          lineHeight: size,
        },
        style,
      ]}
    >
      {count}
    </Badge>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: "auto", paddingHorizontal: 5, fontWeight: "700" },
});
