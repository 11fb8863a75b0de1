import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { IconTile } from "@/components/ui/icon-tile";
import { Column } from "@/components/ui/layout";
import { RowContent } from "@/components/ui/row-content";
import { SPACE } from "@/constants/theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { dismissOffer, type EndedOffer } from "@/lib/duty/offer-store";
import type { Offer } from "@/shared/contract";

export function DismissOffer({ offer }: { offer: Offer }): ReactElement {
  const t = useT();
  return (
    <IconButton
      icon="close"
      label={t("provider.gone.dismiss")}
      onPress={() => dismissOffer(offer)}
    />
  );
}

export function EndedOfferRow({ offer, why }: EndedOffer): ReactElement {
  const t = useT();
  const formats = useFormats();

  return (
    <Column role="status" aria-live="polite">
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
          trailing={<DismissOffer offer={offer} />}
        />
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.row, paddingEnd: SPACE.xs },
});
