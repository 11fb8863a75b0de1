import type { KeyboardEvent, ReactElement } from "react";
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { SIZE } from "@/constants/theme";

type Props = Omit<PressableProps, "style" | "onPress"> & {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
};

/** react-native-web presses buttons alone with Space, where radios, switches and tabs expect it too. */
function spaceKey({
  role = "button",
  disabled,
  onPress,
}: Props): object | undefined {
  if (Platform.OS !== "web" || role === "button" || disabled) return undefined;
  return {
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key !== " ") return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
}

/** The base of everything that can be tapped: a role, a thumb-sized target and a pressed state. */
export function Touchable({ style, ...props }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      {...spaceKey(props)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.target, minWidth: SIZE.target },
  pressed: { opacity: 0.65 },
});
