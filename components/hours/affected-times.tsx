import type { ReactElement } from "react";
import { Platform, ScrollView, StyleSheet } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Column } from "@/components/ui/layout";
import { SPACE } from "@/constants/theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import type { AffectedTime } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";

const TONES = { colleague: "good", nobody: "bad", kept: "caution" } as const;

/** What a change of hours would do to each booked time. */
export function AffectedTimes({
  times,
}: {
  times: AffectedTime[];
}): ReactElement {
  const t = useT();
  const formats = useFormats();
  const now = useServerNow(MINUTE);

  const outcomeText = ({ accepted, outcome }: AffectedTime) =>
    outcome === "kept"
      ? t("hours.affected.kept")
      : t(`hours.affected.${accepted ? "job" : "reservation"}.${outcome}`);

  return (
    <>
      <AppText variant="section" role="alert">
        {t("hours.affected.title", { count: times.length })}
      </AppText>
      <ScrollView
        nestedScrollEnabled
        tabIndex={Platform.OS === "web" ? 0 : undefined}
        style={styles.list}
        contentContainerStyle={styles.rows}
      >
        {times.map((time, index) => (
          <Column key={index} gap={0} testID="affected-time">
            <AppText variant="row">
              {formats.moment(time.at, time, now)}
              {time.service && ` · ${formats.serviceName(time.service)}`}
            </AppText>
            <AppText tone={TONES[time.outcome]}>{outcomeText(time)}</AppText>
          </Column>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  list: { maxHeight: 230 },
  rows: { gap: SPACE.row, paddingBottom: SPACE.xs },
});
