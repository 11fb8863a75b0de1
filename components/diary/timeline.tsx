import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, SIZE, SPACE } from "@/constants/theme";
import { useOpenBooking } from "@/hooks/operator/use-open-booking";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import { serverNow } from "@/lib/clock/server-clock";
import {
  entriesOf,
  hoursToShow,
  placeEntries,
  rangeWithin,
  type Range,
} from "@/lib/diary/day-layout";
import type { Diary, DiaryProvider } from "@/shared/contract";
import { HOUR, MINUTE } from "@/shared/durations";
import { EntryBlock } from "./entry-block";
import { ProviderLabel } from "./provider-label";
import { ScrollGrid } from "./scroll-grid";
import { boxOf, heightOf, hoursOf, SHORTEST_BLOCK } from "./time-scale";

/** Eight providers then fit a 1440-wide window, with the menu and a booking open. */
const NARROW_COLUMN = 76;
/** A larger firm has to scroll sideways anyway, and so gets room for whole names. */
const ROOMY_COLUMN = 116;
const MOST_NARROW_COLUMNS = 12;
const LANE_WIDTH = SIZE.target + 5;
const GUTTER_WIDTH = 62;

type Props = { diary: Diary; onProvider: (provider: DiaryProvider) => void };

function layOut(diary: Diary) {
  const shown = hoursToShow(diary);
  const columns = [undefined, ...diary.providers].map((provider) => {
    const blocks = placeEntries(
      entriesOf(diary, provider?.id),
      shown,
      SHORTEST_BLOCK,
    );
    const width = Math.max(
      diary.providers.length > MOST_NARROW_COLUMNS
        ? ROOMY_COLUMN
        : NARROW_COLUMN,
      ...blocks.map(({ lanes }) => lanes * LANE_WIDTH),
    );
    return { key: provider?.id ?? "nobody", provider, blocks, width };
  });
  return { shown, columns };
}

/** Today opens a little before now, and another day at its first booking. */
function openingInstant({ date, today, entries, from }: Diary): number {
  if (date === today) return serverNow() - 3 * HOUR;
  const starts = entries.map((entry) => Date.parse(entry.from) - HOUR);
  return starts.length > 0 ? Math.min(...starts) : Date.parse(from) + 8 * HOUR;
}

function NowLine({ start, end }: Range): ReactElement | null {
  const { tones } = useAppTheme();
  const now = useServerNow(MINUTE);
  if (now < start || now >= end) return null;
  const fill = { backgroundColor: tones.bad.ink };
  return (
    <View
      testID="now-line"
      style={[styles.rule, styles.now, fill, { top: heightOf(now - start) }]}
    >
      <View style={[styles.nowDot, fill]} />
    </View>
  );
}

/** A day with a column for each provider, after one for the bookings that have nobody. */
export function Timeline({ diary, onProvider }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { colors, tones, scheme } = useAppTheme();
  const { besideId, open } = useOpenBooking();
  const { shown, columns } = useMemo(() => layOut(diary), [diary]);
  const lines = { borderColor: colors.line };
  const offDuty = {
    backgroundColor: scheme === "dark" ? colors.page : tones.neutral.tint,
  };
  const cell = (width: number) => [
    styles.cell,
    lines,
    { width, flexGrow: width },
  ];

  const header = (
    <View style={[styles.columns, styles.header, lines]}>
      {columns.map(({ key, provider, width }) =>
        provider ? (
          <Touchable
            key={key}
            onPress={() => onProvider(provider)}
            style={[cell(width), styles.head]}
          >
            <ProviderLabel diary={diary} provider={provider} />
          </Touchable>
        ) : (
          <View key={key} style={[cell(width), styles.head]}>
            <ProviderLabel diary={diary} />
          </View>
        ),
      )}
    </View>
  );
  const gutter = hoursOf(shown).map((hour) => (
    <View key={hour} style={styles.hour}>
      <AppText
        variant="caption"
        muted
        align="end"
        allowFontScaling={false}
        style={styles.hourText}
      >
        {formats.at(hour, diary, "time")}
      </AppText>
    </View>
  ));

  return (
    <View style={[styles.frame, lines, { backgroundColor: colors.card }]}>
      <ScrollGrid
        key={diary.date}
        label={t("diary.timeline")}
        header={header}
        gutter={gutter}
        gutterWidth={GUTTER_WIDTH}
        minWidth={columns.reduce((sum, { width }) => sum + width, 0)}
        startAt={heightOf(
          Math.max(
            0,
            Math.floor((openingInstant(diary) - shown.start) / HOUR),
          ) * HOUR,
        )}
      >
        <View
          style={[
            styles.columns,
            { height: heightOf(shown.end - shown.start) },
          ]}
        >
          <View style={[StyleSheet.absoluteFill, styles.columns]}>
            {columns.map(({ key, provider, width }) => (
              <View key={key} style={[cell(width), provider && offDuty]}>
                {provider?.working.map((span) => (
                  <View
                    key={span.from}
                    style={[
                      styles.rule,
                      { backgroundColor: colors.card },
                      boxOf(rangeWithin(span, shown), shown),
                    ]}
                  />
                ))}
              </View>
            ))}
          </View>
          {hoursOf(shown)
            .slice(1)
            .map((hour) => (
              <View
                key={hour}
                style={[
                  styles.rule,
                  {
                    top: heightOf(hour - shown.start),
                    backgroundColor: colors.line,
                  },
                ]}
              />
            ))}
          <NowLine {...shown} />
          {columns.map(({ key, provider, blocks, width }) => (
            <View
              key={key}
              role="group"
              aria-label={
                provider ? formats.personName(provider) : t("diary.nobody")
              }
              style={cell(width)}
            >
              {blocks.map(({ entry, lane, lanes, ...range }) => (
                <EntryBlock
                  key={entry.id}
                  entry={entry}
                  offsets={diary.offsets}
                  {...boxOf(range, shown)}
                  lane={lane}
                  lanes={lanes}
                  selected={entry.id === besideId}
                  onOpen={open}
                />
              ))}
            </View>
          ))}
        </View>
      </ScrollGrid>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: RADIUS.button,
    overflow: "hidden",
  },
  columns: { flex: 1, flexDirection: "row" },
  header: { borderBottomWidth: 1 },
  cell: { borderStartWidth: 1 },
  head: { paddingStart: 7, paddingEnd: 2, paddingVertical: SPACE.sm },
  hour: { height: heightOf(HOUR), paddingTop: 2, paddingEnd: 6 },
  hourText: { fontSize: 11 },
  rule: { position: "absolute", start: 0, end: 0, height: 1 },
  now: { height: 2 },
  nowDot: { top: -4, width: 10, height: 10, borderRadius: 5 },
});
