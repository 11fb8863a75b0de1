import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Row } from "@/components/ui/layout";
import { STATUS_TONES, type Tone } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useT } from "@/hooks/use-language";
import { entriesOf } from "@/lib/diary/day-layout";
import type { Diary, DiaryProvider, ProviderState } from "@/shared/contract";

const STATE_TONES: Record<ProviderState, Tone> = {
  free: "good",
  travelling: STATUS_TONES.en_route,
  on_job: STATUS_TONES.in_progress,
  silent: "caution",
  off: "neutral",
};

/** A name over a note, which has a dot if it has a tone. */
export function NameAndNote({
  name,
  note,
  tone,
}: {
  name: string;
  note: string;
  tone?: Tone;
}): ReactElement {
  const { tones } = useAppTheme();
  return (
    <>
      <AppText variant="label" userText numberOfLines={1}>
        {name}
      </AppText>
      <Row gap={4}>
        {tone && (
          <View style={[styles.dot, { backgroundColor: tones[tone].ink }]} />
        )}
        <AppText
          variant="caption"
          muted
          tone={tone}
          numberOfLines={1}
          style={styles.note}
        >
          {note}
        </AppText>
      </Row>
    </>
  );
}

/** Today, what a provider is doing now; on another day, how much they have. Without one, it heads the bookings that have nobody. */
export function ProviderLabel({
  diary,
  provider,
}: {
  diary: Diary;
  provider?: DiaryProvider;
}): ReactElement {
  const t = useT();
  const entries = entriesOf(diary, provider?.id);
  const jobs = t("diary.jobs", { count: entries.length });
  if (!provider) {
    const waiting = entries.some(({ status }) => status === "requested");
    return (
      <NameAndNote
        name={t("diary.nobody")}
        note={jobs}
        tone={waiting ? "caution" : undefined}
      />
    );
  }

  const { state, dayOff, working } = provider;
  const name = provider.name || t("common.deletedPerson");
  const away = dayOff && (state === "off" || state === "silent");
  if (diary.date === diary.today && !away)
    return (
      <NameAndNote
        name={name}
        note={t(`diary.state.${state}`)}
        tone={STATE_TONES[state]}
      />
    );
  const rests = dayOff || working.length + entries.length === 0;
  return <NameAndNote name={name} note={rests ? t("diary.dayOff") : jobs} />;
}

const styles = StyleSheet.create({
  dot: { width: 7, height: 7, borderRadius: 4 },
  note: { flexShrink: 1 },
});
