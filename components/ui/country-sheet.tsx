import { useMemo, type ReactElement } from "react";
import { useLanguage, useT } from "@/hooks/use-language";
import { countryName } from "@/lib/format/country-name";
import { OTHER_COUNTRY_NAMES } from "@/lib/format/other-country-names";
import { PickerSheet, type PickerOption } from "./picker-sheet";

type Props = {
  /** `detail` is shown beside the name, and searched too. */
  countries: readonly { code: string; detail?: string }[];
  selected: string | undefined;
  onPick: (code: string) => void;
  onClose: () => void;
};

function byName(language: string) {
  const { compare } = new Intl.Collator(language);
  return (a: PickerOption, b: PickerOption) => compare(a.name, b.name);
}

export function CountrySheet({ countries, ...sheet }: Props): ReactElement {
  const t = useT();
  const language = useLanguage();
  const options = useMemo(
    () =>
      countries
        .map(({ code, detail }) => ({
          value: code,
          name: countryName(code, language),
          detail,
          keywords: `${code} ${countryName(code, "en")} ${OTHER_COUNTRY_NAMES[code] ?? ""}`,
        }))
        .sort(byName(language)),
    [countries, language],
  );

  return (
    <PickerSheet
      title={t("common.country.title")}
      options={options}
      noMatch={t("common.country.noMatch")}
      {...sheet}
    />
  );
}
