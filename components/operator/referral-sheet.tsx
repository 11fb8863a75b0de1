import type { ReactElement } from "react";
import { FormSheet } from "@/components/ui/form-sheet";
import { useForm } from "@/hooks/use-form";
import { useT } from "@/hooks/use-language";
import { operatorKeys } from "@/hooks/operator/use-operator-data";
import { api } from "@/lib/api";
import { amountError, minorOf } from "@/lib/forms/typed-number";
import { refresh } from "@/lib/query/client";
import { toDecimalText } from "@/shared/money";
import { AmountField } from "./amount-field";

type Props = { rewardMinor: number; currency: string; onClose: () => void };

export function ReferralSheet({
  rewardMinor,
  currency,
  onClose,
}: Props): ReactElement {
  const t = useT();
  const form = useForm({
    route: "PATCH /operator/settings",
    initial: { amount: toDecimalText(rewardMinor, currency) },
    toBody: ({ amount }) => ({
      referralRewardMinor: minorOf(amount, currency),
    }),
    check: ({ amount }) => ({ amount: amountError(amount, currency, t) }),
    onSubmit: async (body) => {
      await api("PATCH /operator/settings", { body });
      await refresh(operatorKeys.settings);
      onClose();
    },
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
