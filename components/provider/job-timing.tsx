import type { ReactElement } from "react";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import { useFormats } from "@/hooks/use-formats";
import { useLeaveBy } from "@/hooks/provider/use-job-steps";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import { tripLockedUntil } from "@/lib/duty/job-steps";
import type { Booking } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";

/** At the foot of a listed job: when to leave, and when Start trip opens. */
export function JobTiming({ job }: { job: Booking }): ReactElement | null {
  const t = useT();
  const formats = useFormats();
  const now = useServerNow(MINUTE);
  const leaveBy = useLeaveBy(job);
  const opensAt = tripLockedUntil(job, now);
  if (!leaveBy || job.late) return null;
  return (
    <Row wrap spread gap={2}>
      <Row gap={6}>
        <Icon name="alarm" size={16} tone="brand" />
        <AppText variant="label" tone="brand">
          {now < leaveBy
            ? t("provider.lead.leaveBy", { time: formats.time(leaveBy, job) })
            : t("provider.lead.timeToLeave")}
        </AppText>
      </Row>
      {opensAt && (
        <AppText variant="caption" muted>
          {t("provider.step.opens", { time: formats.time(opensAt, job) })}
        </AppText>
      )}
    </Row>
  );
}
