import type { ReactElement } from "react";
import { View } from "react-native";
import { ActivityIndicator } from "react-native-paper";

/** Decorative: whatever holds it says that it is busy. */
export function Spinner(props: {
  size?: number;
  color?: string;
}): ReactElement {
  return (
    <View aria-hidden>
      <ActivityIndicator size={20} {...props} />
    </View>
  );
}
