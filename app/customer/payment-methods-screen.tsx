import { useState, type ReactElement } from "react";
import { AddCardSheet } from "@/components/payments/add-card-sheet";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { SettingsRow } from "@/components/ui/settings-row";
import { EmptyCard, Loaded } from "@/components/ui/states";
import { useDeleteCard, useSavedCards } from "@/lib/data/payment-cards";
import { useInstallation } from "@/lib/data/installation";
import { useT } from "@/hooks/use-language";
import { useFailureText } from "@/hooks/use-failure";
import { failureCode } from "@/lib/api/failure";
import { askToConfirm } from "@/lib/device/ask";
import { savedCardLabel } from "@/lib/payments/card-label";
import type { SavedCard } from "@/shared/contract";

function SavedCardRow({
  saved,
  testOnly,
}: {
  saved: SavedCard;
  testOnly: boolean;
}): ReactElement {
  const t = useT();
  const label = savedCardLabel(saved, t);
  const { mutate, error } = useDeleteCard();
  const failure = useFailureText(error);
  const remove = async () => {
    const title = t("payments.askDelete", { card: label });
    if (
      await askToConfirm({
        title,
        confirmLabel: t("common.delete"),
        destructive: true,
      })
    )
      mutate(saved.id);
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
      {failure && (
        <Banner
          tone="bad"
          message={
            failureCode(error) === "active_bookings"
              ? t("payments.inUse")
              : failure
          }
        />
      )}
    </>
  );
}

export function PaymentMethodsScreen(): ReactElement {
  const t = useT();
  const savedCards = useSavedCards();
  const gateway = useInstallation().data?.cardPayments;
  const cashOnly = gateway === "off";
  const [adding, setAdding] = useState(false);

  return (
    <Screen
      title={t("payments.title")}
      onRefresh={savedCards.refetch}
      footer={
        !cashOnly && (
          <Button
            label={t("payments.add")}
            icon="plus"
            onPress={() => setAdding(true)}
          />
        )
      }
    >
      {cashOnly && (
        <EmptyCard
          icon="cash"
          title={t("payments.cashOnly")}
          message={t("payments.cashHint")}
        />
      )}
      <Loaded query={savedCards}>
        {(all) =>
          all.length > 0 || cashOnly ? (
            all.map((saved) => (
              <SavedCardRow
                key={saved.id}
                saved={saved}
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
