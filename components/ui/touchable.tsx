import type { KeyboardEvent, ReactElement, ReactNode } from "react";
import {
  Platform,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { TouchableRipple } from "react-native-paper";
import { SIZE } from "@/constants/theme";
import { beginsGesture } from "@/lib/device/double-tap";

export type TapProps = {
  onPress: () => unknown;
  /** For steppers and month arrows, where each of several quick taps is meant. */
  repeatable?: boolean;
  disabled?: boolean;
};

type Props = TapProps &
  Omit<
    PressableProps,
    "style" | "children" | "disabled" | `on${string}Press${string}`
  > & { style?: StyleProp<ViewStyle>; children?: ReactNode };

/** The press handler below every control: one gesture, one action. */
export const oncePerGesture =
  ({ onPress, repeatable }: TapProps) =>
  (event: GestureResponderEvent): void => {
    if (repeatable || beginsGesture(event)) onPress();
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
export function Touchable({
  style,
  children,
  repeatable,
  ...props
}: Props): ReactElement {
  return (
    <TouchableRipple
      role="button"
      borderless
      {...props}
      {...spaceKey(props)}
      onPress={oncePerGesture({ onPress: props.onPress, repeatable })}
      style={[styles.target, style]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    // Paper fades the fill but not the text on it, which is unreadable meanwhile.
    ...(Platform.OS === "web" && { transition: "none" }),
  },
});
