import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon, serviceIcon } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, serviceTone } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { entryStart, entryState } from "@/lib/diary/entry-wording";
import { joinFacts } from "@/lib/format/facts";
import type { DiaryEntry } from "@/shared/contract";
import type { Offsets } from "@/shared/wall-clock";

type Props = {
  entry: DiaryEntry;
  offsets: Offsets;
  top: number;
  height: number;
  lane: number;
  lanes: number;
  selected: boolean;
  onOpen: (bookingId: string) => void;
};

const THREE_LINES = 58;
const LINE = {
  variant: "caption",
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.2,
} as const;

/** A booking on the timeline. A reservation is only outlined, since nobody has agreed to it yet. */
export const EntryBlock = memo(function EntryBlock({
  entry,
  offsets,
  top,
  height,
  lane,
  lanes,
  selected,
  onOpen,
}: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { colors, tones } = useAppTheme();
  const { label, tone } = entryState(entry, { offsets }, formats, t);
  const { ink, tint, edge } = tones[tone];
  const time = entryStart(entry, { offsets }, formats);
  const customer = formats.personName({ name: entry.customerName });
  const done = entry.status === "completed";

  return (
    <View
      style={[
        styles.place,
        {
          top,
          height,
          start: `${(100 * lane) / lanes}%`,
          width: `${100 / lanes}%`,
        },
      ]}
    >
      <Touchable
        testID="diary-entry"
        aria-label={joinFacts(
          customer,
          time,
          label,
          formats.serviceName(entry.service),
        )}
        onPress={() => onOpen(entry.id)}
        style={[
          styles.block,
          { backgroundColor: tint, borderColor: edge },
          done && { backgroundColor: colors.page, borderColor: colors.line },
          entry.reserved && {
            backgroundColor: colors.card,
            borderColor: colors.brand,
            borderStyle: "dashed",
          },
          selected && { borderColor: ink, boxShadow: `0 0 0 1.5px ${ink}` },
        ]}
      >
        <AppText {...LINE} userText muted={done} style={styles.bold}>
          {entry.customerName || customer}
        </AppText>
        <Row gap={2}>
          <Icon
            name={serviceIcon(entry.service)}
            size={12}
            tone={serviceTone(entry.service)}
          />
          <AppText {...LINE} muted style={styles.time}>
            {time}
          </AppText>
        </Row>
        {height >= THREE_LINES && (
          <AppText {...LINE} tone={tone}>
            {label}
          </AppText>
        )}
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  place: { position: "absolute", paddingHorizontal: 2 },
  block: {
    flex: 1,
    paddingStart: 5,
    paddingEnd: 2,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: RADIUS.badge,
  },
  bold: { fontWeight: "700" },
  time: { flexShrink: 1, fontSize: 11 },
});
