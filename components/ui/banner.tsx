import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE, type Tone } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Column, Row } from "./layout";
import { announcedAs, Announcement } from "./live-region";

type Props = {
  message: string;
  title?: string;
  /** A `bad` banner is announced as an alert. */
  tone?: Tone;
  icon?: IconName;
  /** Compact buttons for the next step. */
  children?: ReactNode;
};

const ICONS: Partial<Record<Tone, IconName>> = {
  bad: "alert-circle-outline",
  caution: "alert-outline",
  good: "check-circle-outline",
};

export function Banner({
  message,
  title,
  tone = "info",
  icon,
  children,
}: Props): ReactElement {
  const { tint, edge } = useAppTheme().tones[tone];
  const role = tone === "bad" ? "alert" : "status";
  const urgency = announcedAs({ role });
  return (
    <View
      role={role}
      aria-live={tone === "bad" ? "assertive" : "polite"}
      style={[styles.banner, { backgroundColor: tint, borderColor: edge }]}
    >
      {urgency && (
        <Announcement
          urgency={urgency}
          words={title ? `${title}. ${message}` : message}
        />
      )}
      <Icon
        name={icon ?? ICONS[tone] ?? "information-outline"}
        size={20}
        tone={tone}
      />
      <Column grow gap={2}>
        {title ? (
          <AppText variant="row" tone={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText tone={title ? undefined : tone}>{message}</AppText>
        {children ? (
          <Row wrap style={styles.actions}>
            {children}
          </Row>
        ) : null}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    gap: SPACE.row,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  actions: { marginTop: 6 },
});
