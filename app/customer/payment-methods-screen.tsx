import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { AddCardSheet } from "@/components/payments/add-card-sheet";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { SettingsRow } from "@/components/ui/settings-row";
import { EmptyCard, Loaded } from "@/components/ui/states";
import { useCards } from "@/lib/data/payment-cards";
import { useInstallation } from "@/lib/data/installation";
import { useT } from "@/hooks/use-language";
import { api } from "@/lib/api";
import { failureCode, failureText } from "@/lib/api/failure";
import { askToConfirm } from "@/lib/device/ask";
import { cardLabel } from "@/lib/payments/card-label";
import { refresh } from "@/lib/query/client";
import { queryKeys } from "@/lib/query/keys";
import type { SavedCard } from "@/shared/contract";

function CardRow({
  card,
  testOnly,
}: {
  card: SavedCard;
  testOnly: boolean;
}): ReactElement {
  const t = useT();
  const label = cardLabel(card, t);
  const { mutate, error } = useMutation({
    mutationFn: () =>
      api("DELETE /payments/methods/:id", { params: { id: card.id } }),
    onSettled: () => refresh(queryKeys.cards),
  });
  const remove = async () => {
    const title = t("payments.askDelete", { card: label });
    if (
      await askToConfirm({
        title,
        confirmLabel: t("common.delete"),
        destructive: true,
      })
    )
      mutate();
  };

  return (
    <>
      <SettingsRow
        icon="credit-card-outline"
        tone="info"
        title={label}
        caption={testOnly ? t("payments.testOnly") : undefined}
        trailing={
          <IconButton
            icon="trash-can-outline"
            tone="bad"
            label={t("payments.delete", { card: label })}
            onPress={remove}
          />
        }
      />
      {error && (
        <Banner
          tone="bad"
          message={
            failureCode(error) === "active_bookings"
              ? t("payments.inUse")
              : failureText(error, t)
          }
        />
      )}
    </>
  );
}

export function PaymentMethodsScreen(): ReactElement {
  const t = useT();
  const cards = useCards();
  const gateway = useInstallation().data?.cardPayments;
  const [adding, setAdding] = useState(false);

  if (gateway === "off")
    return (
      <Screen title={t("payments.title")}>
        <EmptyCard
          icon="cash"
          title={t("payments.cashOnly")}
          message={t("payments.cashHint")}
        />
      </Screen>
    );

  return (
    <Screen
      title={t("payments.title")}
      onRefresh={cards.refetch}
      footer={
        <Button
          label={t("payments.add")}
          icon="plus"
          onPress={() => setAdding(true)}
        />
      }
    >
      <Loaded query={cards}>
        {(saved) =>
          saved.length ? (
            saved.map((card) => (
              <CardRow
                key={card.id}
                card={card}
                testOnly={gateway === "test"}
              />
            ))
          ) : (
            <EmptyCard
              icon="credit-card-outline"
              title={t("payments.none")}
              message={t("payments.noneHint")}
            />
          )
        }
      </Loaded>
      {adding && <AddCardSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
