import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Column, Row } from "@/components/ui/layout";
import { SPACE, type Tone } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useFirmMoney } from "@/hooks/use-firm-money";
import { useT } from "@/hooks/use-language";
import type { Takings } from "@/shared/contract";
import { SHARES, type Share } from "@/shared/takings";

export const SHARE_TONES: Record<Share, Tone> = {
  cash: "brand",
  card: "info",
  unpaid: "bad",
};

/** Cash, card and unpaid side by side. Their dots are the key to the bars. */
export function ShareFigures({ takings }: { takings: Takings }): ReactElement {
  const t = useT();
  const money = useFirmMoney();
  const { tones } = useAppTheme();

  return (
    <Row wrap gap={SPACE.sm}>
      {SHARES.map((share) => {
        const minor = takings[`${share}Minor`];
        return (
          <Column key={share} gap={0} accessible style={styles.figure}>
            <Row gap={6}>
              <View
                style={[
                  styles.dot,
                  { backgroundColor: tones[SHARE_TONES[share]].ink },
                ]}
              />
              <AppText variant="caption" muted>
                {t(`takings.shares.${share}`)}
              </AppText>
            </Row>
            <AppText
              variant="row"
              muted={minor === 0}
              tone={share === "unpaid" && minor > 0 ? "bad" : undefined}
            >
              {money(minor)}
            </AppText>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { minWidth: "30%" },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
