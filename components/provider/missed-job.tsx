import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Column } from "@/components/ui/layout";
import { SPACE } from "@/constants/theme";
import { useFailureText } from "@/hooks/use-failure";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { failureCode } from "@/lib/api/failure";
import { useClaimJob } from "@/lib/data/offers";
import type { Offer } from "@/shared/contract";
import { DismissOffer } from "./ended-offer-row";
import { OfferWhat, OfferWhen } from "./offer-facts";

export function MissedJob({ offer }: { offer: Offer }): ReactElement {
  const t = useT();
  const service = useFormats().serviceName(offer.service);
  const claim = useClaimJob();
  const failure = useFailureText(claim.error);
  // A job that is still listed after this refusal is with a colleague for the moment.
  const withColleague = failureCode(claim.error) === "offer_gone";
  return (
    <Card
      accessibilityLabel={t("provider.missed.label", { service })}
      style={styles.box}
      testID="missed-job"
    >
      <OfferWhen
        offer={offer}
        tone="neutral"
        trailing={<DismissOffer offer={offer} />}
      />
      <OfferWhat offer={offer} />
      <Column style={styles.foot}>
        {failure ? (
          <Banner
            tone="bad"
            message={withColleague ? t("provider.missed.held") : failure}
          />
        ) : (
          <AppText variant="caption" muted>
            {t("provider.missed.hint")}
          </AppText>
        )}
        <Button
          label={t("provider.missed.claim")}
          variant="tinted"
          icon="check"
          compact
          loading={claim.isPending}
          onPress={() => claim.mutate(offer)}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  box: { padding: 0, gap: 0 },
  foot: { padding: SPACE.gutter, paddingTop: 0 },
});
