import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "@/constants/theme";
import { Column, Row } from "./layout";

/** Two short fields side by side. */
export function FieldPair({
  children: [first, second],
}: {
  children: [ReactNode, ReactNode];
}): ReactElement {
  return (
    <Row gap={SPACE.md} style={styles.row}>
      <Column grow>{first}</Column>
      <Column grow>{second}</Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: "flex-start" } });
