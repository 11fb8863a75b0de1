import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { FailureBanner } from "@/components/ui/failure-banner";
import { useFailureShown } from "@/hooks/use-failure";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import { useBooking, useBookings } from "@/lib/data/bookings";
import { useMarkStep } from "@/lib/data/jobs";
import {
  cashDueMinor,
  isUnderWay,
  tripLockedUntil,
} from "@/lib/duty/job-steps";
import { nextStep } from "@/shared/statuses";

const ICONS = {
  en_route: "navigation-variant",
  arrived: "map-marker-check",
  in_progress: "tools",
  completed: "check-circle",
} as const;

type Props = {
  jobId: string;
  /** Called in place of completing a job with cash to collect. */
  onCashDue: (jobId: string) => void;
};

/** The job's one next step. While that cannot be taken, it says why. */
export function StepButton({ jobId, onCashDue }: Props): ReactElement | null {
  const t = useT();
  const formats = useFormats();
  const now = useServerNow();
  const { data: job } = useBooking(jobId);
  const { items: jobs } = useBookings("upcoming");
  const { mutate, isPending, variables, error } = useMarkStep();
  // A step whose reply was lost may have been taken all the same.
  const taken = variables?.status === job?.status;
  useFailureShown(taken && error);
  const step = job && nextStep(job.status);
  if (!step) return null;

  const opensAt = tripLockedUntil(job, now);
  const busy =
    step === "en_route" &&
    jobs?.some((other) => other.id !== jobId && isUnderWay(other));
  const obstacle = opensAt
    ? t("provider.step.opens", { time: formats.dayAndTime(opensAt, job, now) })
    : busy && t("provider.step.finishOther");

  return (
    <>
      {!taken && <FailureBanner error={error} />}
      <Button
        label={obstacle || t(`provider.step.${step}`)}
        icon={obstacle ? undefined : ICONS[step]}
        disabled={Boolean(obstacle)}
        loading={isPending}
        onPress={() =>
          step === "completed" && cashDueMinor(job) > 0
            ? onCashDue(jobId)
            : mutate({ id: jobId, status: step })
        }
      />
    </>
  );
}
