import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { IconTile } from "@/components/ui/icon-tile";
import { RowContent } from "@/components/ui/row-content";
import { SPACE } from "@/constants/theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { noteCardEnded, type GoneCard } from "@/lib/duty/job-cards";

export function GoneCardRow({ offer, why }: GoneCard): ReactElement {
  const t = useT();
  const formats = useFormats();

  return (
    <View role="status" aria-live="polite">
      <Card style={styles.card}>
        <RowContent
          leading={
            <IconTile
              icon={
                why === "lapsed"
                  ? "timer-sand-complete"
                  : "close-circle-outline"
              }
              tone="neutral"
              size={36}
            />
          }
          title={t("provider.gone.title", {
            service: formats.serviceName(offer.service),
          })}
          caption={t(`provider.gone.${why}`)}
          trailing={
            <IconButton
              icon="close"
              label={t("provider.gone.dismiss")}
              onPress={() => noteCardEnded(offer.bookingId, "dismissed")}
            />
          }
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.row, paddingEnd: SPACE.xs },
});
