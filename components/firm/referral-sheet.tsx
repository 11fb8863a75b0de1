import type { ReactElement } from "react";
import { FormSheet } from "@/components/ui/form-sheet";
import { useForm } from "@/hooks/use-form";
import { useT } from "@/hooks/use-language";
import { useSharedEdit } from "@/hooks/operator/use-shared-edit";
import { editSettings } from "@/lib/data/settings";
import { amountError, minorOf } from "@/lib/forms/typed-number";
import { useWrite } from "@/lib/writes";
import { toDecimalText } from "@/shared/money";
import { AmountField } from "./amount-field";

type Props = { rewardMinor: number; currency: string; onClose: () => void };

export function ReferralSheet({
  rewardMinor,
  currency,
  onClose,
}: Props): ReactElement {
  const t = useT();
  const { mutateAsync } = useWrite(editSettings);
  const saveEdit = useSharedEdit({ referralRewardMinor: rewardMinor });
  const form = useForm({
    route: "PATCH /operator/settings",
    initial: { amount: toDecimalText(rewardMinor, currency) },
    toBody: ({ amount }) => ({
      referralRewardMinor: minorOf(amount, currency),
    }),
    check: ({ amount }) => ({ amount: amountError(amount, currency, t) }),
    onSubmit: (body) => saveEdit(body, mutateAsync).then(onClose),
  });
  return (
    <FormSheet
      title={t("operator.firm.referral")}
      form={form}
      onClose={onClose}
    >
      <AmountField
        label={t("operator.firm.amount")}
        hint={t("operator.firm.referralHint")}
        currency={currency}
        {...form.field("amount")}
      />
    </FormSheet>
  );
}
