import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "@/constants/theme";
import { Card } from "./card";
import { Icon } from "./icon";
import { RowContent, type RowContentProps } from "./row-content";

type Props = RowContentProps & { onPress?: () => unknown; testID?: string };

export function SettingsRow({
  onPress,
  testID,
  ...content
}: Props): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card} testID={testID}>
      <RowContent
        trailing={onPress && <Icon name="chevron-right" />}
        {...content}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACE.md } });
