import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { FailureBanner } from "@/components/ui/failure-banner";
import { useBookings } from "@/lib/data/bookings";
import { useFormats } from "@/hooks/use-formats";
import { useJobStep } from "@/hooks/provider/use-job-steps";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import { isUnderWay, tripLockedUntil } from "@/lib/duty/job-steps";
import type { Booking } from "@/shared/contract";
import { nextStep } from "@/shared/statuses";

const ICONS = {
  en_route: "navigation-variant",
  arrived: "map-marker-check",
  in_progress: "tools",
  completed: "check-circle",
} as const;

/** The job's one next step. While that cannot be taken, it says why. */
export function StepButton({ job }: { job: Booking }): ReactElement | null {
  const t = useT();
  const formats = useFormats();
  const now = useServerNow();
  const { mark, marking, error } = useJobStep(job);
  const { items: jobs } = useBookings("upcoming");
  const step = nextStep(job.status);
  if (!step) return null;

  const opensAt = tripLockedUntil(job, now);
  const busy =
    step === "en_route" &&
    jobs?.some((other) => other.id !== job.id && isUnderWay(other));
  const obstacle = opensAt
    ? t("provider.step.opens", { time: formats.dayAndTime(opensAt, job, now) })
    : busy && t("provider.step.finishOther");

  return (
    <>
      <FailureBanner error={error} />
      <Button
        label={obstacle || t(`provider.step.${step}`)}
        icon={obstacle ? undefined : ICONS[step]}
        disabled={Boolean(obstacle)}
        loading={marking}
        onPress={() => mark(step)}
      />
    </>
  );
}
