import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import { tripLockedUntil } from "@/lib/duty/job-steps";
import { leaveForJob, useJourneys } from "@/lib/duty/leave-by";
import { bookingTime } from "@/lib/format/booking-time";
import { dayNumber } from "@/lib/format/time";
import type { Booking } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";

/** In words, for a scheduled job that has not been started: when to leave, and when Start trip opens. */
export function useJobTimes(job: Booking): { leave?: string; opens?: string } {
  const t = useT();
  const formats = useFormats();
  const now = useServerNow(MINUTE);
  const leaveAt = useJourneys((journeys) => leaveForJob(job, journeys));
  const opensAt = tripLockedUntil(job, now);
  if (!leaveAt) return {};

  /** These stand under the job's day, so one that falls on the day before names its own. */
  function timeText(instant: number): string {
    const time = formats.time(instant, job);
    return dayNumber(instant, job) === dayNumber(bookingTime(job), job)
      ? time
      : t("common.time.noted", { time, note: formats.day(instant, job, now) });
  }

  return {
    leave:
      now < leaveAt
        ? t("provider.lead.leaveBy", { time: timeText(leaveAt) })
        : t("provider.lead.timeToLeave"),
    opens: opensAt
      ? t("provider.step.opens", { time: timeText(opensAt) })
      : undefined,
  };
}
