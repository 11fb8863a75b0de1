import { useState, type ReactElement } from "react";
import { AddCardSheet } from "@/components/payments/add-card-sheet";
import { Button } from "@/components/ui/button";
import { ChoiceGroup, ChoiceRow } from "@/components/ui/choice-row";
import { GroupLabel } from "@/components/ui/group-label";
import type { BookingForm } from "@/hooks/booking/use-booking-form";
import { useInstallation } from "@/lib/data/installation";
import { useT } from "@/hooks/use-language";
import { cardLabel } from "@/lib/payments/card-label";

export function PaymentSection({ form }: { form: BookingForm }): ReactElement {
  const t = useT();
  const gateway = useInstallation().data?.cardPayments ?? "off";
  const [adding, setAdding] = useState(false);
  return (
    <>
      <GroupLabel label={t("booking.pay.title")} />
      <ChoiceGroup label={t("booking.pay.title")}>
        <ChoiceRow
          icon="cash"
          title={t("common.payBy.cash")}
          caption={t("booking.pay.cash")}
          selected={!form.card}
          onPress={() => form.edit({ payWith: "cash" })}
        />
        {form.cards.map((card) => (
          <ChoiceRow
            key={card.id}
            icon="credit-card-outline"
            tone="info"
            title={cardLabel(card, t)}
            caption={t(
              gateway === "test" ? "booking.pay.test" : "booking.pay.card",
            )}
            selected={card === form.card}
            onPress={() => form.edit({ payWith: card.id })}
          />
        ))}
      </ChoiceGroup>
      {gateway !== "off" && (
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
          onAdded={({ id }) => form.edit({ payWith: id })}
        />
      )}
    </>
  );
}
