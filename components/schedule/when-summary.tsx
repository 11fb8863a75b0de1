import type { ReactElement } from "react";
import { AppText } from "@/components/ui/app-text";
import { Column } from "@/components/ui/layout";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import type { Zone } from "@/lib/format/time";
import { MINUTE } from "@/shared/durations";
import { searchWindow, type JobTime } from "@/shared/scheduling";

type Props = { jobTime: JobTime | undefined; zone?: Zone };

/** Beside Confirm: the time that it books, and when the search will start. */
export function WhenSummary({ jobTime, zone }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const now = useServerNow(MINUTE);
  const { offersOpenAt } = searchWindow(jobTime ?? null, now);
  const unscheduled = t(
    jobTime === null ? "common.now" : "booking.when.scheduleHint",
  );
  return (
    <Column grow gap={0} testID="when-summary">
      <AppText variant="row">
        {jobTime && zone ? formats.moment(jobTime, zone, now) : unscheduled}
      </AppText>
      {jobTime !== undefined && (
        <AppText variant="caption" muted>
          {offersOpenAt > now
            ? t("booking.searchLater", {
                time: formats.dayAndTime(offersOpenAt, zone, now),
              })
            : t("booking.searchAtOnce")}
        </AppText>
      )}
    </Column>
  );
}
