import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Column, Row } from "@/components/ui/layout";
import { SPACE, STATUS_TONES } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useFormats } from "@/hooks/use-formats";
import { useLeaveBy } from "@/hooks/provider/use-job-steps";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import { whyCancelled } from "@/lib/booking/cancel-cause";
import type { Booking } from "@/shared/contract";
import { SECOND } from "@/shared/durations";
import { ASSIGNED_STATUSES } from "@/shared/statuses";

function useLead(job: Booking): [headline: string, next?: string] {
  const t = useT();
  const formats = useFormats();
  const now = useServerNow(10 * SECOND);
  const leaveBy = useLeaveBy(job);
  const { status, scheduledFor, endedAt } = job;
  const cancelCause = whyCancelled(job);

  if (job.late) return [t("provider.lead.late"), t("provider.lead.lateHint")];
  if (status === "en_route" || status === "arrived" || status === "in_progress")
    return [t(`provider.lead.${status}`), t(`provider.lead.${status}Hint`)];
  if (status === "completed")
    return [
      t("provider.lead.completed"),
      endedAt && formats.moment(endedAt, job, now),
    ];
  if (cancelCause)
    return [
      t("provider.lead.cancelled"),
      t(`provider.lead.cause.${cancelCause}`),
    ];
  if (!scheduledFor || !leaveBy || now >= Date.parse(scheduledFor))
    return [t("provider.lead.now"), t("provider.lead.nowHint")];
  return [
    now < leaveBy
      ? t("provider.lead.leaveBy", { time: formats.time(leaveBy, job) })
      : t("provider.lead.timeToLeave"),
    t("provider.lead.startsIn", {
      duration: formats.duration(Date.parse(scheduledFor) - now),
    }),
  ];
}

function Progress({ status, late }: Booking): ReactElement | null {
  const t = useT();
  const { ink, edge } =
    useAppTheme().tones[late ? "bad" : STATUS_TONES[status]];
  const step = ASSIGNED_STATUSES.indexOf(status) + 1;
  if (step === 0) return null;
  return (
    <Row
      gap={SPACE.xs}
      accessible
      role="img"
      aria-label={t("provider.lead.progress", {
        step,
        steps: ASSIGNED_STATUSES.length,
      })}
    >
      {ASSIGNED_STATUSES.map((each, index) => (
        <View
          key={each}
          style={[
            styles.segment,
            { backgroundColor: index < step ? ink : edge },
          ]}
        />
      ))}
    </Row>
  );
}

/** Where a job stands, and what comes next. */
export function JobLead({ job }: { job: Booking }): ReactElement {
  const [headline, next] = useLead(job);
  return (
    <Column>
      <Column gap={2}>
        <AppText
          variant="section"
          heading
          aria-live="polite"
          tone={job.late ? "bad" : undefined}
        >
          {headline}
        </AppText>

        {next ? <AppText muted>{next}</AppText> : null}
      </Column>
      <Progress {...job} />
    </Column>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 4, borderRadius: 2 },
});
