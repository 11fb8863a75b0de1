import type { UseQueryResult } from "@tanstack/react-query";
import { useServerNow } from "@/hooks/use-server-now";
import { failureCode, type ApiFailureCode } from "@/lib/api/failure";
import {
  isNotFree,
  judgeTime,
  type Availability,
  type TimeVerdict,
} from "@/lib/booking/availability";
import { jobTimeOf, jobTimeText, type When } from "@/lib/booking/when";
import { useAvailability, type SlotSubject } from "@/lib/data/slots";
import { dayNumber } from "@/lib/format/time";
import type { RouteInput } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";
import type { JobTime } from "@/shared/scheduling";

const VERDICT_OF_REFUSAL: Partial<Record<ApiFailureCode, TimeVerdict>> = {
  slot_taken: "taken",
  schedule_too_soon: "schedule_too_soon",
  schedule_too_far: "schedule_too_far",
};

type Options = SlotSubject & {
  when: When;
  onChange: (when: When) => void;
  /** Why the last request for this time failed. */
  error: unknown;
  /** A request may have landed, so the time may look taken only because it is ours. */
  unanswered: boolean;
};

export type TimeChoice = {
  when: When;
  change: (when: When) => void;
  /** Left out until there is an address. */
  availability?: UseQueryResult<Availability>;
  /** Undefined until a time is chosen. */
  jobTime?: JobTime;
  /** The chosen day is over, as in an old draft, so it counts as no choice. */
  passed: boolean;
  /** Of a scheduled time. */
  verdict?: TimeVerdict;
  /** The verdict is the server's refusal. */
  refused: boolean;
  /** The time as Confirm and a move send it. */
  request?: RouteInput<"POST /bookings/:id/reschedule">["body"];
};

/** The time that a form holds, judged against the free slots. */
export function useTimeChoice({
  when,
  onChange,
  error,
  unanswered,
  ...subject
}: Options): TimeChoice {
  const now = useServerNow(MINUTE);
  const availability = useAvailability(subject);
  const known = availability.data;
  const chosen = jobTimeOf(when, known);
  const passed = Boolean(
    chosen && known && dayNumber(chosen, known) < dayNumber(now, known),
  );
  const jobTime = passed ? undefined : chosen;
  const code = failureCode(error);
  const refusal = code && VERDICT_OF_REFUSAL[code];

  function judge(): TimeVerdict | undefined {
    if (!jobTime || !known) return undefined;
    if (refusal) return refusal;
    const verdict = judgeTime(known, jobTime, now);
    return unanswered && verdict === "taken" ? "unchecked" : verdict;
  }
  const verdict = judge();

  return {
    when,
    change: onChange,
    availability: subject.address && availability,
    jobTime,
    passed,
    verdict,
    refused: Boolean(verdict && refusal),
    request:
      jobTime === undefined
        ? undefined
        : {
            scheduledFor: jobTimeText(jobTime),
            ...(verdict && !isNotFree(verdict) && { onlyIfFree: true }),
          },
  };
}
