import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { GroupLabel } from "@/components/ui/group-label";
import { Column, Row } from "@/components/ui/layout";
import { Quote } from "@/components/ui/quote";
import { Loaded } from "@/components/ui/states";
import { SPACE } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useBookingHistory } from "@/lib/data/bookings";
import { historyLine } from "@/lib/diary/history-wording";
import { joinFacts } from "@/lib/format/facts";
import type { Booking, HistoryEntry } from "@/shared/contract";

const OFFER_LINES_SHOWN = 6;

/** One history through all of a booking's replacements. A long search is folded to its last offers. */
export function HistoryList({
  booking,
  now,
}: {
  booking: Booking;
  now: number;
}): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { tones } = useAppTheme();
  const query = useBookingHistory(booking.id);
  const [whole, setWhole] = useState(false);
  const offerLines =
    query.data?.filter(
      ({ kind }) => kind === "offer_made" || kind === "offer_ended",
    ) ?? [];
  const folded = whole ? [] : offerLines.slice(0, -OFFER_LINES_SHOWN);

  function line(entry: HistoryEntry, index: number): ReactElement | null {
    if (entry === folded[0])
      return (
        <Button
          key={index}
          label={t("operator.history.earlier", {
            count: folded.filter(({ kind }) => kind === "offer_made").length,
          })}
          variant="plain"
          compact
          onPress={() => setWhole(true)}
        />
      );
    if (folded.includes(entry)) return null;
    const { title, tone, detail } = historyLine(entry, booking, formats, t);
    return (
      <Row key={index} gap={SPACE.row} style={styles.line}>
        <View style={[styles.dot, { backgroundColor: tones[tone].ink }]} />
        <Column grow gap={2}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption" muted>
            {joinFacts(formats.dayAndTime(entry.at, booking, now), detail)}
          </AppText>
          {entry.reason ? <Quote text={entry.reason} /> : null}
        </Column>
      </Row>
    );
  }

  return (
    <>
      <GroupLabel label={t("operator.history.title")} />
      <Loaded query={query}>
        {(entries) => <Card testID="booking-history">{entries.map(line)}</Card>}
      </Loaded>
    </>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: "flex-start" },
  dot: { width: 8, height: 8, marginTop: 5, borderRadius: 4 },
});
