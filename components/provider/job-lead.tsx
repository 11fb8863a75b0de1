import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Column, Row } from "@/components/ui/layout";
import { SPACE, STATUS_TONES } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useFormats } from "@/hooks/use-formats";
import { useJobTimes } from "@/hooks/provider/use-job-times";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import type { Booking } from "@/shared/contract";
import { SECOND } from "@/shared/durations";
import { ASSIGNED_STATUSES, isBeforeArrival } from "@/shared/statuses";
import { RunningLate } from "./running-late";

function useLead(job: Booking): [headline: string, next?: string] {
  const t = useT();
  const formats = useFormats();
  const now = useServerNow(10 * SECOND);
  const { leave } = useJobTimes(job);
  const { status, scheduledFor, endedAt } = job;
  const cause = job.replacementCause ?? job.cancelCause;
  // The usual hints speak of what the customer sees in the app.
  const forCaller = job.byPhone ? t("provider.lead.byPhone") : undefined;

  if (job.late)
    return [t("provider.lead.late"), forCaller ?? t("provider.lead.lateHint")];
  if (status === "en_route")
    return [
      t("provider.lead.en_route"),
      forCaller ?? t("provider.lead.en_routeHint"),
    ];
  if (status === "arrived" || status === "in_progress")
    return [t(`provider.lead.${status}`), t(`provider.lead.${status}Hint`)];
  if (status === "completed")
    return [
      t("provider.lead.completed"),
      endedAt && formats.moment(endedAt, job, now),
    ];
  if (cause)
    return [t("provider.lead.cancelled"), t(`provider.lead.cause.${cause}`)];
  if (!scheduledFor || !leave || now >= Date.parse(scheduledFor))
    return [t("provider.lead.now"), forCaller ?? t("provider.lead.nowHint")];
  return [
    leave,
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

/** How far a job has got, and what comes next. */
export function JobLead({ job }: { job: Booking }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const [headline, next] = useLead(job);
  const { opens } = useJobTimes(job);
  const awaited = isBeforeArrival(job.status) && !opens;
  return (
    <Column>
      <Column gap={SPACE.xs}>
        <Row wrap spread gap={SPACE.xs}>
          <AppText
            variant="section"
            heading
            aria-live="polite"
            tone={job.late ? "bad" : undefined}
          >
            {headline}
          </AppText>
          {awaited && <RunningLate job={job} />}
        </Row>
        {next ? <AppText muted>{next}</AppText> : null}
        {awaited && job.expectedAt && (
          <AppText variant="row" tone="caution" aria-live="polite">
            {t("provider.late.told", {
              time: formats.time(job.expectedAt, job),
            })}
          </AppText>
        )}
      </Column>
      <Progress {...job} />
    </Column>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 4, borderRadius: 2 },
});
