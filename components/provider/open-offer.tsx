import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { FailureBanner } from "@/components/ui/failure-banner";
import { Column, Row } from "@/components/ui/layout";
import { SPACE } from "@/constants/theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useAcceptOffer, useDeclineOffer } from "@/lib/data/offers";
import { SwipeArea } from "@/lib/device/swipe";
import type { Offer } from "@/shared/contract";
import { CountdownRing } from "./countdown-ring";
import { offerTone, OfferWhat, OfferWhen } from "./offer-facts";
import { SwipeToAnswer, type OfferAnswer } from "./swipe-to-answer";

export function OpenOffer({ offer }: { offer: Offer }): ReactElement {
  const t = useT();
  const service = useFormats().serviceName(offer.service);
  const accept = useAcceptOffer();
  const decline = useDeclineOffer();
  const tone = offerTone(offer);

  function answer(given: OfferAnswer): void {
    (given === "accept" ? decline : accept).reset();
    (given === "accept" ? accept : decline).mutate(offer);
  }

  return (
    <SwipeToAnswer
      enabled={!accept.isPending && !decline.isPending}
      onAnswer={answer}
    >
      {(swipe) => (
        <Card
          accessibilityLabel={t("provider.offer.label", { service })}
          style={styles.box}
          testID="open-offer"
        >
          <SwipeArea {...swipe}>
            <OfferWhen
              offer={offer}
              tone={tone}
              trailing={<CountdownRing until={offer.expiresAt} tone={tone} />}
            />
            <OfferWhat offer={offer} />
          </SwipeArea>
          <Column gap={SPACE.md} style={styles.foot}>
            <Divider />
            <FailureBanner error={accept.error ?? decline.error} />
            <Row wrap gap={SPACE.row}>
              <Button
                label={t("provider.offer.accept")}
                variant="accept"
                icon="check"
                loading={accept.isPending}
                disabled={decline.isPending}
                onPress={() => answer("accept")}
                half
              />
              <Button
                label={t("provider.offer.decline")}
                variant="outlined"
                tone="bad"
                icon="close"
                loading={decline.isPending}
                disabled={accept.isPending}
                onPress={() => answer("decline")}
                half
              />
            </Row>
          </Column>
        </Card>
      )}
    </SwipeToAnswer>
  );
}

const styles = StyleSheet.create({
  box: { padding: 0, gap: 0 },
  foot: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gutter },
});
