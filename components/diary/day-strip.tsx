import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { CountBadge } from "@/components/ui/count-badge";
import { IconButton } from "@/components/ui/icon-button";
import { Column, Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, SPACE } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useDiaryDays } from "@/lib/data/diary";
import { joinFacts } from "@/lib/format/facts";
import { dateOfDay } from "@/lib/hours/dates";
import type { DiaryDay } from "@/shared/contract";
import { DAY } from "@/shared/durations";

/** So that one job in a large firm's day still shows. */
const LEAST_BAR_PERCENT = 8;

function percentFull({
  jobs,
  bookedMinutes,
  workingMinutes,
}: DiaryDay): number {
  return jobs === 0
    ? 0
    : Math.min(100, Math.ceil((100 * bookedMinutes) / workingMinutes));
}

type CellProps = {
  day: number;
  load: DiaryDay | undefined;
  chosen: boolean;
  isToday: boolean;
  onPress: () => void;
};

function DayCell({
  day,
  load,
  chosen,
  isToday,
  onPress,
}: CellProps): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { colors, tones } = useAppTheme();
  const percent = load ? percentFull(load) : 0;
  const closed = load?.workingMinutes === 0 && load.jobs === 0;
  const withNobody = load?.withNobody ?? 0;
  const text = {
    align: "center",
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.2,
  } as const;

  return (
    <View style={styles.slot}>
      <Touchable
        role="radio"
        aria-checked={chosen}
        aria-label={joinFacts(
          formats.wall(day * DAY, "fullDay"),
          load && t("diary.jobs", { count: load.jobs }),
          closed ? t("hours.firm.off") : load && t("diary.full", { percent }),
          withNobody > 0 && t("diary.withNobody", { number: withNobody }),
        )}
        onPress={onPress}
        style={[
          styles.cell,
          chosen
            ? { backgroundColor: tones.brand.tint, borderColor: colors.brand }
            : {
                backgroundColor: closed ? colors.page : colors.card,
                borderColor: colors.line,
              },
        ]}
      >
        <AppText
          {...text}
          variant="caption"
          muted
          tone={isToday ? "brand" : undefined}
        >
          {formats.wall(day * DAY, "weekday")}
        </AppText>
        <AppText
          {...text}
          variant="strong"
          muted={closed}
          tone={isToday ? "brand" : undefined}
        >
          {new Date(day * DAY).getUTCDate()}
        </AppText>
        <View
          style={[
            styles.track,
            !closed && {
              backgroundColor: chosen ? tones.brand.edge : colors.line,
            },
          ]}
        >
          {percent > 0 && (
            <View
              style={{
                width: `${Math.max(percent, LEAST_BAR_PERCENT)}%`,
                backgroundColor: colors.brand,
              }}
            />
          )}
        </View>
      </Touchable>
      {withNobody > 0 && (
        <View aria-hidden style={styles.flag}>
          <CountBadge count={withNobody} tone="caution" size={18} />
        </View>
      )}
    </View>
  );
}

type Props = {
  date: string;
  today: string;
  /** How many days it shows. They are counted from today, since the days ahead matter most. */
  length: number;
  zoneNote: string | undefined;
  onPick: (date: string) => void;
};

/** The chosen date, over a strip of days that shows how full each is. */
export function DayStrip({
  date,
  today,
  length,
  zoneNote,
  onPick,
}: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const chosen = Date.parse(date) / DAY;
  const current = Date.parse(today) / DAY;
  const first = current + Math.floor((chosen - current) / length) * length;
  const loads = useDiaryDays(dateOfDay(first), length).data;

  return (
    <Column gap={SPACE.xs}>
      <Row gap={0}>
        <Column grow gap={0}>
          <AppText variant="strong" heading>
            {formats.wall(chosen * DAY, "fullDay")}
          </AppText>
          {zoneNote && (
            <AppText variant="caption" tone="info">
              {zoneNote}
            </AppText>
          )}
        </Column>
        {date !== today && (
          <Button
            label={t("common.time.today")}
            variant="plain"
            compact
            onPress={() => onPick(today)}
          />
        )}
        <IconButton
          icon="chevron-left"
          label={t("diary.earlierDays")}
          repeatable
          onPress={() => onPick(dateOfDay(first - 1))}
        />
        <IconButton
          icon="chevron-right"
          label={t("diary.laterDays")}
          repeatable
          onPress={() => onPick(dateOfDay(first + length))}
        />
      </Row>
      <Row gap={SPACE.xs} role="radiogroup" aria-label={t("diary.day")}>
        {Array.from({ length }, (_, index) => first + index).map((day) => (
          <DayCell
            key={day}
            day={day}
            load={loads?.[day - first]}
            chosen={day === chosen}
            isToday={day === current}
            onPress={() => onPick(dateOfDay(day))}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1 },
  cell: {
    minWidth: 0,
    paddingTop: SPACE.xs,
    paddingBottom: 7,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
  },
  track: {
    flexDirection: "row",
    height: 4,
    marginTop: 2,
    marginHorizontal: SPACE.sm,
    borderRadius: 2,
    overflow: "hidden",
  },
  flag: { position: "absolute", top: -6, end: -2, pointerEvents: "none" },
});
