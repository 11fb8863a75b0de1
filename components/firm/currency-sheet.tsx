import { useMemo, type ReactElement } from "react";
import { PickerSheet } from "@/components/ui/picker-sheet";
import { useLanguage, useT } from "@/hooks/use-language";
import { currencyName } from "@/lib/format/currency-name";
import { CURRENCIES } from "@/shared/currencies";

type Props = {
  selected: string | undefined;
  onPick: (currency: string) => void;
  onClose: () => void;
};

export function CurrencySheet({
  selected,
  onPick,
  onClose,
}: Props): ReactElement {
  const t = useT();
  const language = useLanguage();
  const options = useMemo(
    () =>
      CURRENCIES.map((code) => ({
        value: code,
        name: currencyName(code, language),
        detail: code,
      })).sort((a, b) => a.name.localeCompare(b.name, language)),
    [language],
  );
  return (
    <PickerSheet
      title={t("operator.currency.title")}
      hint={t("operator.currency.hint")}
      noMatch={t("operator.currency.noMatch")}
      options={options}
      selected={selected}
      onPick={(currency) => {
        onClose();
        onPick(currency);
      }}
      onClose={onClose}
    />
  );
}
