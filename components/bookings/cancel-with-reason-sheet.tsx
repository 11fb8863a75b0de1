import type { ReactElement, ReactNode } from "react";
import { AppText } from "@/components/ui/app-text";
import { Chip } from "@/components/ui/chip";
import { FormSheet } from "@/components/ui/form-sheet";
import { Row } from "@/components/ui/layout";
import { TextField } from "@/components/ui/text-field";
import { useForm } from "@/hooks/use-form";
import { useT } from "@/hooks/use-language";
import { useCancelBooking } from "@/lib/data/bookings";
import type { Booking } from "@/shared/contract";
import { LIMITS } from "@/shared/limits";
import { isBeforeArrival } from "@/shared/statuses";

type Props = {
  booking: Booking;
  by: "provider" | "operator";
  onClose: () => void;
  /** Says which booking, where the screen behind does not. */
  children?: ReactNode;
};

const WORDING = {
  operator: {
    title: "operator.bookings.askCancel",
    consequence: "operator.bookings.cancelHint",
    submit: "operator.bookings.cancel",
    usualReasons: [],
  },
  providerAway: {
    title: "provider.cancel.title",
    consequence: "provider.cancel.beforeArrival",
    submit: "provider.cancel.open",
    usualReasons: ["time", "vehicle", "parts"],
  },
  providerOnSite: {
    title: "provider.cancel.title",
    consequence: "provider.cancel.afterArrival",
    submit: "provider.cancel.open",
    usualReasons: ["absent", "parts"],
  },
} as const;

export function CancelWithReasonSheet({
  booking: { id, status },
  by,
  onClose,
  children,
}: Props): ReactElement {
  const t = useT();
  const cancel = useCancelBooking();
  const limit = LIMITS.reasonLength;
  const needsReason = t("bookings.cancel.needsReason", { limit });
  const form = useForm({
    route: "POST /bookings/:id/cancel",
    initial: { reason: "" },
    check: ({ reason }) => (reason.trim() ? {} : { reason: needsReason }),
    messages: { reason: needsReason },
    onSubmit: async (body) => {
      await cancel.mutateAsync({ id, ...body });
      onClose();
    },
  });
  const provider = isBeforeArrival(status) ? "providerAway" : "providerOnSite";
  const { title, consequence, submit, usualReasons } =
    WORDING[by === "operator" ? by : provider];

  return (
    <FormSheet
      title={t(title)}
      form={form}
      submitLabel={t(submit)}
      submitTone="bad"
      onClose={onClose}
    >
      {children}
      <AppText muted>{t(consequence)}</AppText>
      {usualReasons.length > 0 && (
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
      )}
      <TextField
        label={t("bookings.cancel.reason")}
        hint={t("bookings.cancel.reasonHint")}
        limit={limit}
        multiline
        {...form.field("reason")}
      />
    </FormSheet>
  );
}
