import type { ReactElement } from "react";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import { useJobTimes } from "@/hooks/provider/use-job-times";
import type { Booking } from "@/shared/contract";

/** At the foot of a listed job: when to leave, and when Start trip opens. */
export function JobTiming({ job }: { job: Booking }): ReactElement | null {
  const { leave, opens } = useJobTimes(job);
  if (!leave || job.late) return null;
  return (
    <Row wrap spread gap={2}>
      <Row gap={6}>
        <Icon name="alarm" size={16} tone="brand" />
        <AppText variant="label" tone="brand">
          {leave}
        </AppText>
      </Row>
      {opens && (
        <AppText variant="caption" muted>
          {opens}
        </AppText>
      )}
    </Row>
  );
}
