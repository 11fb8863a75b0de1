import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Row } from "@/components/ui/layout";
import { SPACE } from "@/constants/theme";

/** The parts of a list's row: stacked on a phone, and side by side as far as a wider screen has room. */
export function Cells({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap gap={SPACE.row} style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={styles.cell}>{child}</View>,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACE.lg },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
});
