import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE, type Tone } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";

type Props = { label: string; tone: Tone; icon?: IconName };

/** Put it in a `Row`, or it stretches. */
export function Badge({ label, tone, icon }: Props): ReactElement {
  const { tint, edge } = useAppTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint, borderColor: edge }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <AppText variant="caption" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    maxWidth: "100%",
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.badge,
    // Keeps its shape on a card of the same tone.
    borderWidth: 1,
  },
  label: { flexShrink: 1, fontWeight: "700" },
});
