import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Surface } from "react-native-paper";
import { RADIUS, SPACE, type Tone } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { Touchable } from "./touchable";

type Props = {
  children: ReactNode;
  /** Makes the whole card a button, so it must hold no other. */
  onPress?: () => unknown;
  /** A stripe on the leading edge. */
  stripe?: Tone;
  /** A tinted fill. */
  tone?: Tone;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Card({
  children,
  onPress,
  stripe,
  tone,
  accessibilityLabel,
  style,
  testID,
}: Props): ReactElement {
  const { colors, tones } = useAppTheme();
  const box = [
    styles.card,
    tone
      ? { backgroundColor: tones[tone].tint, borderColor: tones[tone].edge }
      : { backgroundColor: colors.card, borderColor: colors.line },
    style,
  ];
  const content = (
    <>
      {stripe && (
        <View style={[styles.stripe, { backgroundColor: tones[stripe].ink }]} />
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={box}
      testID={testID}
    >
      {content}
    </Touchable>
  ) : (
    <Surface
      mode="flat"
      elevation={0}
      role={accessibilityLabel ? "group" : undefined}
      aria-label={accessibilityLabel}
      style={box}
      testID={testID}
    >
      {content}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACE.row,
    padding: SPACE.gutter,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    overflow: "hidden",
  },
  stripe: { position: "absolute", top: 0, bottom: 0, start: 0, width: 4 },
});
