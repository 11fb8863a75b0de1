import type { ReactElement } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { SIZE } from "@/constants/theme";

type Props = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** The base of everything that can be tapped: a role, a thumb-sized target and a pressed state. */
export function Touchable({ style, ...props }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.target, minWidth: SIZE.target },
  pressed: { opacity: 0.65 },
});
