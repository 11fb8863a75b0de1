import { useMemo, useState, type ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";
import { RADIUS, SPACE } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useLanguage, useT } from "@/hooks/use-language";
import { countryName } from "@/lib/format/country-name";
import { toLatinDigits } from "@/shared/digits";
import { AppText } from "./app-text";
import { Icon } from "./icon";
import { Sheet } from "./sheet";
import { TextField } from "./text-field";
import { Touchable } from "./touchable";

type Props = {
  /** `detail` is shown beside the name, and searched too. */
  countries: readonly { code: string; detail?: string }[];
  selected: string | undefined;
  onPick: (code: string) => void;
  onClose: () => void;
};

const folded = (text: string): string =>
  toLatinDigits(text)
    .normalize("NFD")
    .replace(/\p{M}/gu, "")
    .toLowerCase()
    .trim();

/** A searchable list, with the chosen country first. */
export function CountrySheet({
  countries,
  selected,
  onPick,
  onClose,
}: Props): ReactElement {
  const t = useT();
  const language = useLanguage();
  const { tones } = useAppTheme();
  const [search, setSearch] = useState("");

  const rows = useMemo(() => {
    const { compare } = new Intl.Collator(language);
    return countries
      .map(({ code, detail = "" }) => {
        const name = countryName(code, language);
        return {
          code,
          detail,
          name,
          words: folded(`${name} ${countryName(code, "en")} ${code} ${detail}`),
        };
      })
      .sort(
        (a, b) =>
          Number(b.code === selected) - Number(a.code === selected) ||
          compare(a.name, b.name),
      );
  }, [countries, language, selected]);

  return (
    <Sheet title={t("common.country.title")} onClose={onClose} scroll={false}>
      <TextField
        label={t("common.search")}
        labelHidden
        placeholder={t("common.search")}
        value={search}
        onChangeText={setSearch}
        autoCorrect={false}
      />
      <FlatList
        data={rows.filter(({ words }) => words.includes(folded(search)))}
        keyExtractor={({ code }) => code}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <AppText muted align="center">
            {t("common.country.noMatch")}
          </AppText>
        }
        renderItem={({ item: { code, name, detail } }) => (
          <Touchable
            onPress={() => onPick(code)}
            style={[
              styles.row,
              code === selected && { backgroundColor: tones.brand.tint },
            ]}
          >
            <AppText variant="row" style={styles.name}>
              {name}
            </AppText>
            {code === selected && <Icon name="check" size={20} tone="brand" />}
            <AppText muted style={styles.detail}>
              {detail}
            </AppText>
          </Touchable>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: 48,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
  },
  name: { flex: 1 },
  detail: { writingDirection: "ltr" },
});
