import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Column, Row } from "@/components/ui/layout";
import { SwitchRow } from "@/components/ui/switch-row";
import { SIZE, SPACE } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { firstDayOfWeek } from "@/lib/device/week-start";
import {
  daysOfWeek,
  describeSpans,
  sameHours,
  spansOn,
  typicalDay,
  wallDayOf,
  withSpans,
  workingDays,
  type Span,
  type Week,
} from "@/lib/hours/week";
import { DayHours } from "./day-hours";

type Props = {
  week: Week;
  onChange: (week: Week) => void;
  /** What a day without hours is called. */
  offLabel: string;
};

/** A switch for each day of the week. One day at a time opens to show its time fields. */
export function WeekEditor({ week, onChange, offLabel }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { colors } = useAppTheme();
  const [openDay, setOpenDay] = useState<number>();

  function dayRow(day: number, index: number): ReactElement {
    const name = formats.wall(wallDayOf(day), "weekday");
    const spans = spansOn(week, day);
    const working = spans.length > 0;
    const open = working && day === openDay;
    const setSpans = (next: Span[]) => onChange(withSpans(week, [day], next));
    const copied = withSpans(week, workingDays(week), spans);
    return (
      <Column
        key={day}
        gap={SPACE.sm}
        style={[
          styles.day,
          index > 0 && { borderTopWidth: 1, borderColor: colors.line },
        ]}
      >
        <Row gap={SPACE.xs}>
          <Column grow>
            <SwitchRow
              title={name}
              caption={describeSpans(spans, formats, t) || offLabel}
              value={working}
              onChange={(on) => setSpans(on ? typicalDay(week) : [])}
            />
          </Column>
          <View style={styles.edit}>
            {working && (
              <IconButton
                icon={open ? "chevron-up" : "pencil-outline"}
                label={t("hours.edit", { day: name })}
                onPress={() => setOpenDay(open ? undefined : day)}
              />
            )}
          </View>
        </Row>
        {open && (
          <DayHours
            dayName={name}
            spans={spans}
            onChange={setSpans}
            onCopy={
              sameHours(copied, week) ? undefined : () => onChange(copied)
            }
          />
        )}
      </Column>
    );
  }

  return (
    <Card style={styles.card} testID="week">
      {daysOfWeek(firstDayOfWeek()).map(dayRow)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACE.xs },
  day: { paddingVertical: SPACE.sm },
  edit: { width: SIZE.target, marginEnd: -SPACE.sm },
});
