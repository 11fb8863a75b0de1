import type { ReactElement } from "react";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Row } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import { useForm } from "@/hooks/use-form";
import { useT } from "@/hooks/use-language";
import { api } from "@/lib/api";
import { storeBooking } from "@/lib/query/bookings";
import type { Booking } from "@/shared/contract";
import { LIMITS } from "@/shared/limits";
import { isBeforeArrival } from "@/shared/statuses";

type Props = { job: Booking; visible: boolean; onClose: () => void };

/** Stays mounted while closed, so a typed reason is kept. */
export function CancelJobSheet({ job, visible, onClose }: Props): ReactElement {
  const t = useT();
  const needsReason = t("provider.cancel.needsReason", {
    limit: LIMITS.reasonLength,
  });
  const form = useForm({
    route: "POST /bookings/:id/cancel",
    initial: { reason: "" },
    check: ({ reason }) => (reason.trim() ? {} : { reason: needsReason }),
    messages: { reason: needsReason },
    onSubmit: async (body) => {
      storeBooking(
        await api("POST /bookings/:id/cancel", {
          params: { id: job.id },
          body,
        }),
      );
      onClose();
    },
  });
  const away = isBeforeArrival(job.status);
  const usualReasons = away
    ? (["time", "vehicle", "parts"] as const)
    : (["absent", "parts"] as const);

  return (
    <Sheet
      title={t("provider.cancel.title")}
      visible={visible}
      onClose={onClose}
      footer={
        <>
          {form.failure && <Banner tone="bad" message={form.failure} />}
          <Button
            label={t("provider.cancel.open")}
            tone="bad"
            loading={form.submitting}
            onPress={form.submit}
          />
          <Button
            label={t("provider.cancel.keep")}
            variant="plain"
            tone="neutral"
            onPress={onClose}
          />
        </>
      }
    >
      <AppText muted>
        {t(
          away
            ? "provider.cancel.beforeArrival"
            : "provider.cancel.afterArrival",
        )}
      </AppText>
      <Row wrap>
        {usualReasons.map((key) => {
          const reason = t(`provider.cancel.common.${key}`);
          return (
            <Chip
              key={key}
              role="button"
              label={reason}
              selected={form.values.reason === reason}
              onPress={() => form.set("reason", reason)}
            />
          );
        })}
      </Row>
      <TextField
        label={t("provider.cancel.reason")}
        hint={t("provider.cancel.reasonHint")}
        limit={LIMITS.reasonLength}
        multiline
        {...form.field("reason")}
      />
    </Sheet>
  );
}
