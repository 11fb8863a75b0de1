import { useDeferredValue, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, SPACE } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useT } from "@/hooks/use-language";
import { entriesOf } from "@/lib/diary/day-layout";
import type { Diary } from "@/shared/contract";
import { NameAndNote, ProviderLabel } from "./provider-label";

type Props = {
  diary: Diary;
  /** "everyone", "nobody" or a provider's id. */
  value: string;
  onChange: (value: string) => void;
};

/** Enough to fill a phone's width. The others are drawn after the day itself. */
const DRAWN_FIRST = 6;

export function ProviderFilter({
  diary,
  value,
  onChange,
}: Props): ReactElement {
  const t = useT();
  const { colors, tones } = useAppTheme();
  const drawn = useDeferredValue(Infinity, DRAWN_FIRST);

  const choice = (key: string, label: ReactNode) => (
    <Touchable
      key={key}
      role="radio"
      aria-checked={key === value}
      onPress={() => onChange(key)}
      style={[
        styles.choice,
        key === value
          ? { backgroundColor: tones.brand.tint, borderColor: colors.brand }
          : { backgroundColor: colors.card, borderColor: colors.line },
      ]}
    >
      {label}
    </Touchable>
  );

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t("common.roles.provider")}
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
      contentContainerStyle={styles.choices}
    >
      {choice(
        "everyone",
        <NameAndNote
          name={t("diary.everyone")}
          note={t("diary.jobs", { count: diary.entries.length })}
        />,
      )}
      {(value === "nobody" || entriesOf(diary, undefined).length > 0) &&
        choice("nobody", <ProviderLabel diary={diary} />)}
      {diary.providers
        .slice(0, drawn)
        .map((each) =>
          choice(each.id, <ProviderLabel diary={diary} provider={each} />),
        )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -SPACE.gutter },
  choices: { gap: 6, paddingHorizontal: SPACE.gutter },
  choice: {
    maxWidth: 170,
    paddingHorizontal: SPACE.md,
    paddingVertical: 5,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
  },
});
