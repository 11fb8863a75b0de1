import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { AppText } from "./app-text";
import { Row } from "./layout";

type Props = { label: string; hairline?: boolean };

export function GroupLabel({ label, hairline }: Props): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Row style={styles.row}>
      <AppText variant="group" muted heading style={styles.label}>
        {label}
      </AppText>
      {hairline && (
        <View style={[styles.line, { backgroundColor: colors.line }]} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: SPACE.sm },
  label: { flexShrink: 1 },
  line: { flex: 1, height: 1 },
});
