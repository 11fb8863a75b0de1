import { useState, type ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { ChoiceGroup, ChoiceRow } from "@/components/ui/choice-row";
import { FormSheet } from "@/components/ui/form-sheet";
import { useForm } from "@/hooks/use-form";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { settleUnpaidJob } from "@/lib/data/operator-bookings";
import { useWrite } from "@/lib/writes";
import type { Booking } from "@/shared/contract";
import { SETTLEMENT_METHODS, type SettlementMethod } from "@/shared/vocabulary";

type Props = { booking: Booking };

function SettleSheet({
  booking: { id, totalMinor, currency },
  onClose,
}: Props & { onClose: () => void }): ReactElement {
  const t = useT();
  const { mutateAsync } = useWrite(settleUnpaidJob);
  const form = useForm({
    route: "POST /operator/unpaid/:id/settle",
    initial: { paidBy: "cash" as SettlementMethod },
    onSubmit: (body) => mutateAsync({ params: { id }, body }).then(onClose),
  });
  const title = t("operator.unpaid.ask", {
    amount: useFormats().money(totalMinor, currency),
  });
  return (
    <FormSheet
      title={title}
      form={{ ...form, edited: false }}
      submitLabel={t("operator.unpaid.settle")}
      onClose={onClose}
    >
      <ChoiceGroup label={title}>
        {SETTLEMENT_METHODS.map((method) => (
          <ChoiceRow
            key={method}
            title={t(`diary.paidBy.${method}`)}
            selected={form.values.paidBy === method}
            onPress={() => form.set("paidBy", method)}
          />
        ))}
      </ChoiceGroup>
    </FormSheet>
  );
}

/** Records how an unpaid job was paid in the end. Put it in a wrapping `Row`. */
export function SettleButton({ booking }: Props): ReactElement {
  const t = useT();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        label={t("operator.unpaid.settle")}
        compact
        half
        onPress={() => setAsking(true)}
      />
      {asking && (
        <SettleSheet booking={booking} onClose={() => setAsking(false)} />
      )}
    </>
  );
}
