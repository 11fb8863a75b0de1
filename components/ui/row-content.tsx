import type { ReactElement, ReactNode } from "react";
import { SPACE, type Tone } from "@/constants/theme";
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
  return (
    <Row gap={SPACE.md}>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <Column grow gap={2}>
        <AppText variant="row">{title}</AppText>
        {caption ? (
          <AppText variant="caption" muted>
            {caption}
          </AppText>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
}
