import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

type Props = { columns: number; gap: number; children: ReactNode };

/** Equal columns, where a short last row keeps its cells' width. */
export function Grid({ columns, gap, children }: Props): ReactElement {
  return (
    <View style={[styles.grid, { margin: -gap / 2 }]}>
      {Children.map(children, (child) => (
        <View
          style={{
            width: `${Math.floor(10_000 / columns) / 100}%`,
            padding: gap / 2,
          }}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
});
