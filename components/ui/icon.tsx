import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useDirection } from "@/hooks/use-language";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type Props = { name: IconName; size?: number; tone?: Tone; color?: string };

const POINTS_ALONG_THE_TEXT = /^(arrow|chevron)-(left|right)$|^(send|logout)/;

/** Call before the first icon is drawn. Left to the icons, each would wait for the font and none would catch its failure. */
export function loadIconFont(): void {
  MaterialCommunityIcons.loadFont().catch(console.warn);
}

/** An operator may have stored any name. */
export const serviceIcon = ({ icon }: { icon: string }): IconName =>
  Object.hasOwn(MaterialCommunityIcons.glyphMap, icon)
    ? (icon as IconName)
    : "tools";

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
      <MaterialCommunityIcons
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
