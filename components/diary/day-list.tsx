import { useState, type ReactElement, type ReactNode } from "react";
import { FlatList, ScrollView, StyleSheet } from "react-native";
import { OPERATOR_ICONS } from "@/components/operator/sections";
import { Avatar } from "@/components/ui/avatar";
import { usePullToRefresh } from "@/components/ui/pull-to-refresh";
import { SettingsRow } from "@/components/ui/settings-row";
import { EmptyCard, LoadingState } from "@/components/ui/states";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, SPACE } from "@/constants/theme";
import { useOpenBooking } from "@/hooks/operator/use-open-booking";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { entriesOf } from "@/lib/diary/day-layout";
import type { Diary, DiaryProvider } from "@/shared/contract";
import { EntryRow } from "./entry-row";
import { NameAndNote, ProviderLabel } from "./provider-label";

type Props = {
  diary: Diary;
  /** `diary` is still the day before the one chosen. */
  loading: boolean;
  header: ReactNode;
  onRefresh: () => Promise<unknown>;
  onProvider: (provider: DiaryProvider) => void;
};

/** The diary on a phone: a day's bookings in order, filtered by provider. */
export function DayList({
  diary,
  loading,
  header,
  onRefresh,
  onProvider,
}: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { colors, tones } = useAppTheme();
  const { open } = useOpenBooking();
  const refreshControl = usePullToRefresh(onRefresh);
  const [wanted, setWanted] = useState("everyone");
  const providerWith = (id?: string) =>
    diary.providers.find((each) => each.id === id);
  const provider = providerWith(wanted);
  const filter = provider || wanted === "nobody" ? wanted : "everyone";
  const entries =
    filter === "everyone" ? [...diary.entries] : entriesOf(diary, provider?.id);
  entries.sort((a, b) => Date.parse(a.from) - Date.parse(b.from));

  const choice = (value: string, label: ReactNode) => (
    <Touchable
      key={value}
      role="radio"
      aria-checked={value === filter}
      onPress={() => setWanted(value)}
      style={[
        styles.choice,
        value === filter
          ? { backgroundColor: tones.brand.tint, borderColor: colors.brand }
          : { backgroundColor: colors.card, borderColor: colors.line },
      ]}
    >
      {label}
    </Touchable>
  );
  const hoursOf = ({ working }: DiaryProvider) =>
    working
      .map(({ from, to }) =>
        from === diary.from && to === diary.to
          ? t("hours.aroundTheClock")
          : t("hours.range", {
              from: formats.time(from, diary),
              to: formats.time(to, diary),
            }),
      )
      .join(t("hours.comma")) || t("diary.dayOff");

  return (
    <FlatList
      data={loading ? [] : entries}
      keyExtractor={({ id }) => id}
      // Few rows at a time, so that drawing more never holds up a scroll.
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={16}
      windowSize={7}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <>
          {header}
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
            {(filter === "nobody" || entriesOf(diary, undefined).length > 0) &&
              choice("nobody", <ProviderLabel diary={diary} />)}
            {diary.providers.map((each) =>
              choice(each.id, <ProviderLabel diary={diary} provider={each} />),
            )}
          </ScrollView>
          {provider && (
            <SettingsRow
              leading={<Avatar {...provider} size={40} />}
              title={formats.personName(provider)}
              caption={hoursOf(provider)}
              onPress={() => onProvider(provider)}
            />
          )}
        </>
      }
      renderItem={({ item: entry }) => (
        <EntryRow
          entry={entry}
          provider={providerWith(entry.providerId)}
          offsets={diary.offsets}
          onOpen={open}
        />
      )}
      ListEmptyComponent={
        loading ? (
          <LoadingState />
        ) : (
          <EmptyCard
            icon={OPERATOR_ICONS.Diary}
            title={t("diary.none")}
            message={t("diary.noneHint")}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.gutter, paddingTop: SPACE.xs },
  header: { gap: SPACE.row, marginBottom: SPACE.row },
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
