import type { ReactElement } from "react";
import { FirmContact } from "@/components/firm/firm-contact";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/sheet";
import { useFailureText } from "@/hooks/use-failure";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useBooking } from "@/lib/data/bookings";
import { useMarkStep } from "@/lib/data/jobs";

type Props = { jobId: string; onClose: () => void };

/** Finishes a cash job, paid or not. Mount it above the job's own parts: it must outlast a cancellation to explain it. */
export function CashSheet({ jobId, onClose }: Props): ReactElement | null {
  const t = useT();
  const formats = useFormats();
  const { data: job } = useBooking(jobId);
  const { mutate, isPending, variables, error } = useMarkStep();
  const failure = useFailureText(error);
  // A try whose reply was lost may have completed it.
  if (!job || job.status === "completed") return null;

  if (job.status === "cancelled")
    return (
      <Sheet
        title={t("provider.lead.cancelled")}
        onClose={onClose}
        footer={<Button label={t("common.done")} onPress={onClose} />}
      >
        <Banner tone="bad" message={t("provider.cash.cancelled")} />
        <FirmContact />
      </Sheet>
    );

  const finishing = (payment: "cashReceived" | "unpaid") => ({
    loading: isPending && payment in variables,
    disabled: isPending && !(payment in variables),
    onPress: () =>
      mutate(
        { id: jobId, status: "completed", [payment]: true },
        { onSuccess: onClose },
      ),
  });
  return (
    <Sheet
      title={t("provider.cash.title", {
        amount: formats.money(job.totalMinor, job.currency),
      })}
      onClose={onClose}
      footer={
        <>
          {failure && <Banner tone="bad" message={failure} />}
          <Button
            label={t("provider.cash.received")}
            {...finishing("cashReceived")}
          />
          <Row wrap>
            <Button
              label={t("provider.cash.notYet")}
              variant="plain"
              tone="neutral"
              onPress={onClose}
              half
            />
            <Button
              label={t("provider.cash.unpaid")}
              variant="plain"
              tone="bad"
              {...finishing("unpaid")}
              half
            />
          </Row>
        </>
      }
    >
      <AppText muted>{t("provider.cash.message")}</AppText>
    </Sheet>
  );
}
