import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";
import { SPACE } from "@/constants/theme";
import { AppText } from "./app-text";
import { Row } from "./layout";

type Props = { label: string; hairline?: boolean };

export function GroupLabel({ label, hairline }: Props): ReactElement {
  return (
    <Row style={styles.row}>
      <AppText variant="group" muted heading style={styles.label}>
        {label}
      </AppText>
      {hairline && <Divider bold style={styles.line} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: SPACE.sm },
  label: { flexShrink: 1 },
  line: { flex: 1 },
});
