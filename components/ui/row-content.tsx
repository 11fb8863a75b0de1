import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { LARGE_TEXT, SPACE, type Tone } from "@/constants/theme";
import { AppText } from "./app-text";
import type { IconName } from "./icon";
import { IconTile } from "./icon-tile";
import { Column, Row } from "./layout";

export type RowContentProps = {
  title: string;
  caption?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon tile. */
  leading?: ReactNode;
  trailing?: ReactNode;
};

/** A tile, a title over a caption, and something at the end: the inside of every kind of row. */
export function RowContent({
  title,
  caption,
  icon,
  tone,
  leading,
  trailing,
}: RowContentProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const large = fontScale > LARGE_TEXT;
  return (
    <Row gap={SPACE.md} wrap={large} style={styles.row}>
      <Row gap={SPACE.md} grow={!large} style={large && styles.roomy}>
        {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
        <Column grow gap={2}>
          <AppText variant="row">{title}</AppText>
          {caption ? (
            <AppText variant="caption" muted>
              {caption}
            </AppText>
          ) : null}
        </Column>
      </Row>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "flex-end" },
  // Anything much wider than a chevron then goes below, rather than break the words.
  roomy: { flexGrow: 1, flexShrink: 1, flexBasis: "76%" },
});
