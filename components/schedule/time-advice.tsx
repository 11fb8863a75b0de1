import type { ReactElement } from "react";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import type { TimeChoice } from "@/hooks/booking/use-time-choice";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import { isNotFree, nearestFreeTimes } from "@/lib/booking/availability";
import { whenAt } from "@/lib/booking/when";
import { MINUTE } from "@/shared/durations";
import { slotRange } from "@/shared/slots";
import { FreeTimeChips } from "./free-time-chips";

type Props = {
  choice: TimeChoice;
  /** Drawn instead when nothing stands against the time. */
  children?: ReactElement;
};

const REMEDY = { compact: true, variant: "outlined", tone: "bad" } as const;

/** What stands against the chosen time, with the nearest times that can be had. */
export function TimeAdvice({
  choice: { availability, jobTime, verdict, refused, change },
  children,
}: Props): ReactElement | null {
  const t = useT();
  const formats = useFormats();
  const now = useServerNow(MINUTE);
  const known = availability?.data;
  if (!known || !jobTime || !verdict) return children ?? null;
  if (verdict === "free" || verdict === "unchecked") return children ?? null;
  const choose = (time: number) => change(whenAt(known, time));

  if (isNotFree(verdict)) {
    const wasShownFree =
      refused && known.slots.some(({ at }) => at === jobTime);
    const times = nearestFreeTimes(known, jobTime, now);
    return (
      <Banner
        tone={refused ? "bad" : "caution"}
        title={t(`booking.notFree.${wasShownFree ? "refused" : verdict}`)}
        message={t(
          times.length > 0
            ? "booking.notFree.orNearest"
            : "booking.notFree.ask",
        )}
      >
        {times.length > 0 && (
          <FreeTimeChips
            times={times}
            zone={known}
            now={now}
            wanted={jobTime}
            onChoose={choose}
          />
        )}
      </Banner>
    );
  }

  const tooSoon = verdict === "schedule_too_soon";
  const allowed = slotRange(known.offsets, now)[tooSoon ? "suggested" : "last"];
  const [nearest = allowed] = nearestFreeTimes(known, jobTime, now, 1);
  return (
    <Banner tone="bad" message={t(`errors.${verdict}`)}>
      <Button
        {...REMEDY}
        label={t("booking.when.useNearest", {
          time: formats.dayAndTime(nearest, known, now),
        })}
        onPress={() => choose(nearest)}
      />
      {tooSoon && (
        <Button
          {...REMEDY}
          label={t("booking.when.useNow")}
          onPress={() => change({ scheduled: false })}
        />
      )}
    </Banner>
  );
}
