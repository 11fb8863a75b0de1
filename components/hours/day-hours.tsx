import { Fragment, type ReactElement } from "react";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Column, Row } from "@/components/ui/layout";
import { SPACE } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useT } from "@/hooks/use-language";
import { TimeOfDayPicker } from "@/lib/device/time-of-day-picker";
import {
  endsNextDay,
  MOST_SPANS_A_DAY,
  withBreak,
  type Span,
} from "@/lib/hours/week";

type Props = {
  dayName: string;
  spans: Span[];
  onChange: (spans: Span[]) => void;
  /** Left out when every working day has these hours already. */
  onCopy?: () => void;
};

/** The time fields of one day. */
export function DayHours({
  dayName,
  spans,
  onChange,
  onCopy,
}: Props): ReactElement {
  const t = useT();
  const theme = useAppTheme();

  function spanFields(span: Span, index: number): ReactElement {
    const day = index === 0 ? dayName : `${dayName} (${index + 1})`;
    const field = (end: keyof Span) => (
      <TimeOfDayPicker
        label={t(`hours.${end}`, { day })}
        value={span[end]}
        theme={theme}
        onChange={(time) =>
          onChange(
            spans.map((each) =>
              each === span ? { ...span, [end]: time } : each,
            ),
          )
        }
      />
    );
    return (
      <Fragment key={index}>
        <Row wrap gap={6}>
          {field("from")}
          <AppText muted aria-hidden>
            –
          </AppText>
          {field("to")}
          {spans.length > 1 && (
            <IconButton
              icon="close"
              label={t("hours.remove", { what: day })}
              onPress={() => onChange(spans.filter((each) => each !== span))}
            />
          )}
        </Row>
        {endsNextDay(span) && (
          <AppText variant="caption" tone="info">
            {t("hours.nextDay")}
          </AppText>
        )}
      </Fragment>
    );
  }

  return (
    <Column gap={SPACE.sm}>
      {spans.map(spanFields)}
      <Row wrap>
        {spans.length < MOST_SPANS_A_DAY && (
          <Button
            label={t("hours.addBreak")}
            variant="tinted"
            compact
            onPress={() => onChange(withBreak(spans))}
          />
        )}
        {onCopy && (
          <Button
            label={t("hours.copy")}
            variant="plain"
            compact
            onPress={onCopy}
          />
        )}
      </Row>
    </Column>
  );
}
