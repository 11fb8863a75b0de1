import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Chip } from "@/components/ui/chip";
import { ChoiceGroup } from "@/components/ui/choice-row";
import { IconButton } from "@/components/ui/icon-button";
import { Column, Row } from "@/components/ui/layout";
import { SIZE } from "@/constants/theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import type { ChosenPeriod } from "@/hooks/use-takings-period";
import { PERIOD_KINDS } from "@/lib/takings/periods";

export function PeriodPicker({
  choice,
  period,
  choose,
}: ChosenPeriod): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { kind, monthsBack } = choice;
  const { firstDate, lastDate } = period;

  function title(): string {
    if (kind === "month") return formats.wall(firstDate, "month");
    if (kind === "today") return formats.wall(firstDate, "fullDay");
    return `${formats.wall(firstDate, "day")} – ${formats.wall(lastDate, "day")}`;
  }

  return (
    <Column gap={0}>
      <ChoiceGroup label={t("takings.period")} inline>
        {PERIOD_KINDS.map((other) => (
          <Chip
            key={other}
            label={t(`takings.periods.${other}`)}
            selected={other === kind}
            onPress={() => choose({ kind: other, monthsBack: 0 })}
          />
        ))}
      </ChoiceGroup>
      <Row gap={0} style={styles.dates}>
        <Column grow>
          <AppText variant="strong" aria-live="polite">
            {title()}
          </AppText>
        </Column>
        {kind === "month" && (
          <>
            <IconButton
              icon="chevron-left"
              label={t("takings.earlierMonth")}
              repeatable
              onPress={() => choose({ kind, monthsBack: monthsBack + 1 })}
            />
            <IconButton
              icon="chevron-right"
              label={t("takings.laterMonth")}
              repeatable
              disabled={monthsBack === 0}
              onPress={() => choose({ kind, monthsBack: monthsBack - 1 })}
            />
          </>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  dates: { minHeight: SIZE.target, maxWidth: 360 },
});
