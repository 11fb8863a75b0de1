import type { ReactElement } from "react";
// Not Paper's, which a browser has to redraw from JavaScript on every frame.
import { ActivityIndicator, View } from "react-native";
import { useAppTheme } from "@/hooks/use-app-theme";

type Props = { size?: "small" | "large"; color?: string };

/** Decorative: whatever holds it says that it is busy. */
export function Spinner({ size, color }: Props): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <ActivityIndicator size={size} color={color ?? colors.brand} />
    </View>
  );
}
