import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, SPACE } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useT } from "@/hooks/use-language";
import { AppText } from "./app-text";
import { Button } from "./button";
import { Column } from "./layout";

const FOLDED_LINES = 3;
const FOLDED_LENGTH = 140;

type Props = { text: string; label?: string; folded?: boolean };

/** What someone else wrote: a note, a reason or a comment. */
export function Quote({ text, label, folded }: Props): ReactElement {
  const t = useT();
  const { colors } = useAppTheme();
  const [opened, setOpened] = useState(false);
  const long =
    text.length > FOLDED_LENGTH || text.split("\n").length > FOLDED_LINES;
  const cut = folded && long && !opened;
  return (
    <Column gap={2} style={[styles.quote, { backgroundColor: colors.panel }]}>
      {label ? (
        <AppText variant="caption" muted>
          {label}
        </AppText>
      ) : null}
      <AppText userText numberOfLines={cut ? FOLDED_LINES : undefined}>
        {text}
      </AppText>
      {cut && (
        <Button
          label={t("common.loadMore")}
          variant="plain"
          compact
          onPress={() => setOpened(true)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  quote: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.row,
    borderRadius: RADIUS.control,
  },
});
