import type { ReactElement } from "react";
import { Banner } from "@/components/ui/banner";
import type { TimeChoice } from "@/hooks/booking/use-time-choice";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";

type Props = { choice: TimeChoice; timeZone: string };

/** What has become of a time that was chosen earlier, or for another address. */
export function ChosenTimeNote({
  choice: { when, jobTime, passed },
  timeZone,
}: Props): ReactElement | null {
  const t = useT();
  const formats = useFormats();
  if (!when.time) return null;
  const time = formats.wall(when.time.wallTime, "time");

  if (passed)
    return <Banner tone="caution" message={t("booking.when.passed")} />;
  if (jobTime === undefined)
    return <Banner tone="bad" message={t("booking.when.skipped", { time })} />;
  return when.time.pickedIn === timeZone ? null : (
    <Banner icon="earth" message={t("booking.when.zoneChanged", { time })} />
  );
}
