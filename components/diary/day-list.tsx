import { useState, type ReactElement, type ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";
import { OPERATOR_ICONS } from "@/components/operator/sections";
import { Avatar } from "@/components/ui/avatar";
import { usePullToRefresh } from "@/components/ui/pull-to-refresh";
import { SettingsRow } from "@/components/ui/settings-row";
import { EmptyCard, LoadingState } from "@/components/ui/states";
import { SPACE } from "@/constants/theme";
import { useOpenBooking } from "@/hooks/operator/use-open-booking";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { entriesOf } from "@/lib/diary/day-layout";
import type { Diary, DiaryProvider } from "@/shared/contract";
import { EntryRow } from "./entry-row";
import { ProviderFilter } from "./provider-filter";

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
      initialNumToRender={6}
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
          <ProviderFilter diary={diary} value={filter} onChange={setWanted} />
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
});
