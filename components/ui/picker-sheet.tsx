import { useState, type ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";
import { RADIUS, SPACE } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useT } from "@/hooks/use-language";
import { toLatinDigits } from "@/shared/digits";
import { AppText } from "./app-text";
import { Icon } from "./icon";
import { Sheet } from "./sheet";
import { TextField } from "./text-field";
import { Touchable } from "./touchable";

export type PickerOption = {
  value: string;
  name: string;
  /** Shown beside the name, and searched too. */
  detail?: string;
  /** Searched, and not shown. */
  keywords?: string;
};

type Props = {
  title: string;
  hint?: string;
  options: readonly PickerOption[];
  selected: string | undefined;
  noMatch: string;
  onPick: (value: string) => void;
  onClose: () => void;
};

const folded = (text: string): string =>
  toLatinDigits(text)
    .normalize("NFD")
    .replace(/\p{M}/gu, "")
    .toLowerCase()
    .trim();

/** A whole word comes before a part of one, so that "UK" is not first of all Ukraine. */
function matching(
  options: readonly PickerOption[],
  typed: string,
): PickerOption[] {
  const search = folded(typed);
  const whole: PickerOption[] = [];
  const partial: PickerOption[] = [];
  for (const option of options) {
    const { name, detail = "", keywords = "" } = option;
    const words = ` ${folded(`${name} ${detail} ${keywords}`)} `;
    if (!search || words.includes(` ${search} `)) whole.push(option);
    else if (words.includes(search)) partial.push(option);
  }
  return [...whole, ...partial];
}

/** A searchable list, in the order given but with the chosen option first. */
export function PickerSheet({
  title,
  hint,
  options,
  selected,
  noMatch,
  onPick,
  onClose,
}: Props): ReactElement {
  const t = useT();
  const { tones } = useAppTheme();
  const [search, setSearch] = useState("");
  const chosenFirst = [
    ...options.filter(({ value }) => value === selected),
    ...options.filter(({ value }) => value !== selected),
  ];

  return (
    <Sheet title={title} onClose={onClose} scroll={false}>
      <TextField
        label={t("common.search")}
        labelHidden
        placeholder={t("common.search")}
        hint={hint}
        value={search}
        onChangeText={setSearch}
        autoCorrect={false}
      />
      <FlatList
        data={matching(chosenFirst, search)}
        keyExtractor={({ value }) => value}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <AppText muted align="center">
            {noMatch}
          </AppText>
        }
        renderItem={({ item: { value, name, detail } }) => (
          <Touchable
            onPress={() => onPick(value)}
            style={[
              styles.row,
              value === selected && { backgroundColor: tones.brand.tint },
            ]}
          >
            <AppText variant="row" style={styles.name}>
              {name}
            </AppText>
            {value === selected && <Icon name="check" size={20} tone="brand" />}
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
