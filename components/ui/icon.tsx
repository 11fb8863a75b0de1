import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useDirection } from "@/hooks/use-language";
import { Glyph, type IconName } from "./glyph";

export { loadIconFont, type IconName } from "./glyph";

type Props = { name: IconName; size?: number; tone?: Tone; color?: string };

const POINTS_ALONG_THE_TEXT = /^(arrow|chevron)-(left|right)$|^(send|logout)/;

/** An operator may have stored any name. `Glyph` copes with one that the set lacks. */
export const serviceIcon = ({ icon }: { icon: string }): IconName =>
  icon as IconName;

/** Decorative, so screen readers skip it. Name arrows as in English: they flip by themselves. */
export function Icon({ name, size = 22, tone, color }: Props): ReactElement {
  const { colors, tones } = useAppTheme();
  const flipped = useDirection() === "rtl" && POINTS_ALONG_THE_TEXT.test(name);
  return (
    <View
      aria-hidden
      style={[
        styles.box,
        { width: size, height: size },
        flipped && styles.flipped,
      ]}
    >
      <Glyph
        name={name}
        size={size}
        color={color ?? (tone ? tones[tone].ink : colors.muted)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: "center", justifyContent: "center" },
  flipped: { transform: [{ scaleX: -1 }] },
});
