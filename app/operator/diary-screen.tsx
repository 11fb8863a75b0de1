import { useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { AllowAlertsButton } from "@/components/attention/allow-alerts-button";
import { AttentionSummary } from "@/components/attention/attention-summary";
import { BookingBeside } from "@/components/booking-desk/booking-beside";
import { DayList } from "@/components/diary/day-list";
import { DayStrip } from "@/components/diary/day-strip";
import { SetupReminder } from "@/components/diary/setup-reminder";
import { Timeline } from "@/components/diary/timeline";
import { ProviderSheet } from "@/components/operator/provider-sheet";
import { OPERATOR_ICONS } from "@/components/operator/sections";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Column, Row } from "@/components/ui/layout";
import { Screen } from "@/components/ui/screen";
import { Loaded, LoadingState } from "@/components/ui/states";
import { LARGE_TEXT, SIZE, SPACE } from "@/constants/theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useDiary } from "@/lib/data/diary";
import type { SectionProps } from "@/lib/navigation/screens";
import type { Diary, DiaryProvider } from "@/shared/contract";

export function DiaryScreen({
  route,
  navigation,
}: SectionProps<"Diary">): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { width, fontScale } = useWindowDimensions();
  const wide = width >= SIZE.wide && fontScale <= LARGE_TEXT;
  const date = route.params?.date;
  const query = useDiary(date);
  const loading = query.isPlaceholderData;
  const [provider, setProvider] = useState<DiaryProvider>();

  const bookButton = (
    <Button
      label={t("diary.caller.book")}
      icon="phone-plus-outline"
      compact={wide}
      onPress={() => navigation.navigate("CallerBooking")}
    />
  );

  function day(diary: Diary): ReactElement {
    const { today } = diary;
    const header = (
      <>
        <AttentionSummary wide={wide} />
        <SetupReminder />
        <DayStrip
          date={date ?? today}
          today={today}
          length={wide ? 14 : 7}
          zoneNote={formats.zoneNote(diary.from, diary)}
          onPick={(picked) =>
            navigation.setParams({
              date: picked === today ? undefined : picked,
            })
          }
        />
      </>
    );
    return wide ? (
      <Column grow style={styles.day}>
        {header}
        {loading ? (
          <LoadingState />
        ) : (
          <Timeline diary={diary} onProvider={setProvider} />
        )}
      </Column>
    ) : (
      <DayList
        diary={diary}
        loading={loading}
        header={header}
        onRefresh={query.refetch}
        onProvider={setProvider}
      />
    );
  }

  return (
    <BookingBeside>
      <Screen
        title={t("operator.sections.Diary")}
        wide={wide}
        scroll={false}
        action={
          <Row>
            <AllowAlertsButton />
            <IconButton
              icon={OPERATOR_ICONS.FindBookings}
              label={t("common.search")}
              onPress={() => navigation.navigate("FindBookings")}
            />
            {wide && bookButton}
          </Row>
        }
        footer={!wide && bookButton}
      >
        <Loaded query={query}>{day}</Loaded>
        {date && !query.data && query.isError && (
          <Button
            label={t("common.time.today")}
            variant="plain"
            onPress={() => navigation.setParams({ date: undefined })}
          />
        )}
        {provider && (
          <ProviderSheet
            provider={provider}
            onClose={() => setProvider(undefined)}
          />
        )}
      </Screen>
    </BookingBeside>
  );
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gutter },
});
