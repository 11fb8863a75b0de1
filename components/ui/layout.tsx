import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACE } from "@/constants/theme";
import { announcedAs, LiveRegion } from "./live-region";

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

/** With `aria-live`, screen readers hear its text change, on iOS too. */
export function Column({
  gap = SPACE.row,
  grow,
  style,
  ...props
}: Props): ReactElement {
  const urgency = announcedAs(props);
  const column = (
    <View {...props} style={[{ gap }, grow && styles.grow, style]} />
  );
  return urgency ? <LiveRegion value={urgency}>{column}</LiveRegion> : column;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  grow: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
});
