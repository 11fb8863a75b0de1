import { useState, type ReactElement } from "react";
import { Icon } from "@/components/ui/icon";
import { SettingsRow } from "@/components/ui/settings-row";
import { useLanguage, useT } from "@/hooks/use-language";
import { editSettings } from "@/lib/data/settings";
import { askToConfirm } from "@/lib/device/ask";
import { currencyName } from "@/lib/format/currency-name";
import { editOf } from "@/lib/forms/edit-of";
import { useWrite } from "@/lib/writes";
import { decimalsOf } from "@/shared/money";
import { CurrencySheet } from "./currency-sheet";

type Props = { currency: string | null; fixed?: boolean };

/** Shows the firm's currency, and changes it. It also stands in for anything with an amount until there is one. */
export function CurrencyRow({ currency, fixed }: Props): ReactElement {
  const t = useT();
  const language = useLanguage();
  const [picking, setPicking] = useState(false);
  const { mutate } = useWrite(editSettings);
  const row = {
    icon: "cash-multiple",
    tone: "teal",
    title: t(currency ? "operator.currency.title" : "operator.currency.choose"),
  } as const;
  const name = currency
    ? `${currencyName(currency, language)} · ${currency}`
    : undefined;

  async function change(picked: string): Promise<void> {
    const rounds = currency && decimalsOf(picked) < decimalsOf(currency);
    const agreed =
      !rounds ||
      (await askToConfirm({
        title: t("operator.currency.ask", { currency: picked }),
        message: t("operator.currency.rounds"),
        confirmLabel: t("operator.currency.change"),
      }));
    if (agreed) mutate(editOf({ currency: picked }, { currency }));
  }

  if (fixed)
    return (
      <SettingsRow
        {...row}
        caption={`${name}\n${t("operator.currency.fixed")}`}
        trailing={<Icon name="lock-outline" />}
      />
    );
  return (
    <>
      <SettingsRow {...row} caption={name} onPress={() => setPicking(true)} />
      {picking && (
        <CurrencySheet
          selected={currency ?? undefined}
          onPick={change}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
