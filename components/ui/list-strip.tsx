import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, SPACE, type Tone } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { AppText } from "./app-text";
import { Badge } from "./badge";
import { Row } from "./layout";

type Props = { label: string; count?: number; tone?: Tone };

/** Heads a group of cards in a list, such as one day's. */
export function ListStrip({ label, count, tone }: Props): ReactElement {
  const { colors, tones } = useAppTheme();
  return (
    <Row
      style={[
        styles.strip,
        tone
          ? { backgroundColor: tones[tone].tint, borderColor: tones[tone].edge }
          : { backgroundColor: colors.panel, borderColor: colors.line },
      ]}
    >
      <AppText variant="group" tone={tone} heading style={styles.label}>
        {label}
      </AppText>
      {count !== undefined && <Badge label={String(count)} tone="brand" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: 36,
    marginTop: SPACE.xs,
    paddingStart: SPACE.gutter,
    paddingEnd: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  label: { flex: 1 },
});
