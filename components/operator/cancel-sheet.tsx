import type { ReactElement } from "react";
import { AppText } from "@/components/ui/app-text";
import { FormSheet } from "@/components/ui/form-sheet";
import { TextField } from "@/components/ui/text-field";
import { useForm } from "@/hooks/use-form";
import { useT } from "@/hooks/use-language";
import { api } from "@/lib/api";
import { storeBooking } from "@/lib/query/bookings";
import { LIMITS } from "@/shared/limits";

export function OperatorCancelSheet({
  id,
  onClose,
}: {
  id: string;
  onClose: () => void;
}): ReactElement {
  const t = useT();
  const limit = LIMITS.reasonLength;
  const form = useForm({
    route: "POST /bookings/:id/cancel",
    initial: { reason: "" },
    check: ({ reason }) => ({
      reason: reason.trim() ? undefined : t("operator.bookings.needsReason"),
    }),
    messages: { reason: t("errors.tooLong", { limit }) },
    onSubmit: async (body) => {
      storeBooking(
        await api("POST /bookings/:id/cancel", { params: { id }, body }),
      );
      onClose();
    },
  });

  return (
    <FormSheet
      title={t("operator.bookings.askCancel")}
      form={form}
      submitLabel={t("operator.bookings.cancel")}
      submitTone="bad"
      onClose={onClose}
    >
      <AppText muted>{t("operator.bookings.cancelHint")}</AppText>
      <TextField
        label={t("operator.bookings.reason")}
        multiline
        limit={limit}
        {...form.field("reason")}
      />
    </FormSheet>
  );
}
