import { useState, type ReactElement } from "react";
import { AddCardSheet } from "@/components/payments/add-card-sheet";
import { Button } from "@/components/ui/button";
import { ChoiceGroup, ChoiceRow } from "@/components/ui/choice-row";
import { GroupLabel } from "@/components/ui/group-label";
import type { PaymentChoice } from "@/hooks/booking/use-payment-choice";
import { useT } from "@/hooks/use-language";
import { savedCardLabel } from "@/lib/payments/card-label";

type Props = { payment: PaymentChoice; onChoose: (payWith: string) => void };

export function PaymentSection({
  payment: { cardPayments, savedCards, savedCard },
  onChoose,
}: Props): ReactElement {
  const t = useT();
  const [adding, setAdding] = useState(false);
  return (
    <>
      <GroupLabel label={t("booking.pay.title")} />
      <ChoiceGroup label={t("booking.pay.title")}>
        <ChoiceRow
          icon="cash"
          title={t("common.payBy.cash")}
          caption={t("booking.pay.cash")}
          selected={!savedCard}
          onPress={() => onChoose("cash")}
        />
        {savedCards.map((saved) => (
          <ChoiceRow
            key={saved.id}
            icon="credit-card-outline"
            tone="info"
            title={savedCardLabel(saved, t)}
            caption={t(
              cardPayments === "test" ? "booking.pay.test" : "booking.pay.card",
            )}
            selected={saved === savedCard}
            onPress={() => onChoose(saved.id)}
          />
        ))}
      </ChoiceGroup>
      {cardPayments !== "off" && (
        <Button
          compact
          variant="plain"
          icon="plus"
          label={t("payments.add")}
          onPress={() => setAdding(true)}
        />
      )}
      {adding && (
        <AddCardSheet
          onClose={() => setAdding(false)}
          onAdded={({ id }) => onChoose(id)}
        />
      )}
    </>
  );
}
