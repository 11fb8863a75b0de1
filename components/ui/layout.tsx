import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACE } from "@/constants/theme";

type Props = ViewProps & {
  gap?: number;
  /** Takes the spare room in its parent. */
  grow?: boolean;
};

/** Children side by side, centred on each other. With `wrap` they break onto more lines in large text. */
export function Row({
  gap = SPACE.sm,
  grow,
  wrap,
  spread,
  style,
  ...props
}: Props & { wrap?: boolean; spread?: boolean }): ReactElement {
  return (
    <View
      {...props}
      style={[
        styles.row,
        { gap },
        grow && styles.grow,
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
    />
  );
}

export function Column({
  gap = SPACE.row,
  grow,
  style,
  ...props
}: Props): ReactElement {
  return <View {...props} style={[{ gap }, grow && styles.grow, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  grow: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
});
