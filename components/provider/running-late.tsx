import { useState, type ReactElement } from "react";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FailureBanner } from "@/components/ui/failure-banner";
import { Grid } from "@/components/ui/grid";
import { Sheet } from "@/components/ui/sheet";
import { SPACE } from "@/constants/theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { serverNow } from "@/lib/clock/server-clock";
import { useRunningLate } from "@/lib/data/jobs";
import { laterArrivals } from "@/lib/duty/job-steps";
import type { Booking } from "@/shared/contract";

type Props = { job: Booking };

/** One tap on a time sends it, since the provider is probably in a van. */
function NewTimeSheet({
  job,
  onClose,
}: Props & { onClose: () => void }): ReactElement {
  const t = useT();
  const formats = useFormats();
  // Fixed on opening, so that no button changes its time under a thumb.
  const [times] = useState(() => laterArrivals(job, serverNow()));
  const { mutate, isPending, variables, error } = useRunningLate();
  return (
    <Sheet title={t("provider.late.title")} onClose={onClose}>
      <AppText muted>
        {t(job.byPhone ? "provider.late.hintForCaller" : "provider.late.hint")}
      </AppText>
      <Grid columns={2} gap={SPACE.sm}>
        {times.map((at) => (
          <Button
            key={at}
            label={formats.time(at, job)}
            variant="tinted"
            loading={isPending && variables.at === at}
            disabled={isPending && variables.at !== at}
            onPress={() => mutate({ id: job.id, at }, { onSuccess: onClose })}
          />
        ))}
      </Grid>
      <FailureBanner error={error} />
    </Sheet>
  );
}

export function RunningLate({ job }: Props): ReactElement {
  const t = useT();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        label={t("provider.late.open")}
        variant="outlined"
        tone={job.late ? "bad" : "brand"}
        compact
        onPress={() => setOpen(true)}
      />
      {open && <NewTimeSheet job={job} onClose={() => setOpen(false)} />}
    </>
  );
}
