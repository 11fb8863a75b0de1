import type { ReactElement } from "react";
import { AppText } from "@/components/ui/app-text";
import { Column } from "@/components/ui/layout";
import { useHoursAnswered } from "@/hooks/booking/use-hours-answered";
import type { TimeChoice } from "@/hooks/booking/use-time-choice";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import { isNotFree } from "@/lib/booking/availability";
import { MINUTE } from "@/shared/durations";
import { searchWindow } from "@/shared/scheduling";

/** Beside Confirm: the time that it books, and what it can promise. */
export function WhenSummary({
  choice: { jobTime, verdict, availability },
}: {
  choice: TimeChoice;
}): ReactElement {
  const t = useT();
  const formats = useFormats();
  const now = useServerNow(MINUTE);
  const hoursAnswered = useHoursAnswered();
  const zone = availability?.data;

  function outlook(): string | undefined {
    if (jobTime === undefined) return undefined;
    if (verdict === "schedule_too_soon" || verdict === "schedule_too_far")
      return t("booking.when.scheduleHint");
    if (verdict === "unchecked") return t("booking.outlook.unchecked");
    if (hoursAnswered && verdict)
      return t(`booking.outlook.${isNotFree(verdict) ? "waiting" : "free"}`);
    const { offersOpenAt } = searchWindow(jobTime, now);
    return offersOpenAt > now
      ? t("booking.searchLater", {
          time: formats.dayAndTime(offersOpenAt, zone, now),
        })
      : t("booking.searchAtOnce");
  }
  const caption = outlook();

  return (
    <Column grow gap={0} testID="when-summary">
      <AppText variant="row">
        {jobTime && zone
          ? formats.moment(jobTime, zone, now)
          : t(jobTime === null ? "common.now" : "booking.when.scheduleHint")}
      </AppText>
      {caption && (
        <AppText variant="caption" muted>
          {caption}
        </AppText>
      )}
    </Column>
  );
}
