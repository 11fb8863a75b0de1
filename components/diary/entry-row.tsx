import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/layout";
import { serviceTone, SPACE } from "@/constants/theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { entryStart, entryState } from "@/lib/diary/entry-wording";
import { joinFacts } from "@/lib/format/facts";
import type { DiaryEntry, DiaryProvider } from "@/shared/contract";
import type { Offsets } from "@/shared/wall-clock";

type Props = {
  entry: DiaryEntry;
  provider: DiaryProvider | undefined;
  offsets: Offsets;
  onOpen: (bookingId: string) => void;
};

export const EntryRow = memo(function EntryRow({
  entry,
  provider,
  offsets,
  onOpen,
}: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const zone = { offsets };
  return (
    <Card
      testID="diary-entry"
      stripe={serviceTone(entry.service)}
      onPress={() => onOpen(entry.id)}
      style={styles.row}
    >
      <Row wrap spread gap={SPACE.xs}>
        <AppText variant="row">
          {t("hours.range", {
            from: entryStart(entry, zone, formats),
            to: formats.time(entry.to, zone),
          })}
        </AppText>
        <Badge {...entryState(entry, zone, formats, t)} />
      </Row>
      <AppText>
        {joinFacts(
          formats.serviceName(entry.service),
          provider ? formats.personName(provider) : t("diary.nobody"),
        )}
      </AppText>
      <AppText variant="caption" muted numberOfLines={1}>
        {joinFacts(
          formats.personName({ name: entry.customerName }),
          entry.place && formats.userText(entry.place),
        )}
      </AppText>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { gap: 2, marginBottom: SPACE.sm, paddingVertical: SPACE.row },
});
