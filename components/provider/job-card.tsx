import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { Divider } from "react-native-paper";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { FailureBanner } from "@/components/ui/failure-banner";
import { Icon } from "@/components/ui/icon";
import { ServiceTile } from "@/components/ui/icon-tile";
import { Column, Row } from "@/components/ui/layout";
import { Quote } from "@/components/ui/quote";
import { RowContent } from "@/components/ui/row-content";
import { SPACE } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useFormats } from "@/hooks/use-formats";
import { useCardAnswer } from "@/hooks/provider/use-job-cards";
import { useT } from "@/hooks/use-language";
import type { Offer } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";
import { CountdownRing } from "./countdown-ring";
import { SwipeToAnswer } from "./swipe-to-answer";

/** Now and scheduled differ in colour, icon and words, since one means leaving at once. */
function When({ offer }: { offer: Offer }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { scheduledFor } = offer;
  const tone = scheduledFor ? "info" : "orange";
  const { tint } = useAppTheme().tones[tone];
  const zoneNote = scheduledFor && formats.zoneNote(scheduledFor, offer);
  return (
    <Row gap={SPACE.md} style={[styles.band, { backgroundColor: tint }]}>
      <Column grow gap={0}>
        <Row gap={SPACE.xs}>
          <Icon
            name={scheduledFor ? "calendar-clock" : "lightning-bolt"}
            size={16}
            tone={tone}
          />
          <AppText variant="group" tone={tone}>
            {t(scheduledFor ? "provider.card.scheduled" : "common.now")}
          </AppText>
        </Row>
        <AppText variant="section">
          {scheduledFor
            ? formats.dayAndTime(
                scheduledFor,
                offer,
                Date.parse(offer.offeredAt),
              )
            : t("provider.card.leaveNow")}
        </AppText>
        {zoneNote ? (
          <AppText variant="caption" tone={tone}>
            {zoneNote}
          </AppText>
        ) : null}
      </Column>
      <CountdownRing until={offer.expiresAt} tone={tone} />
    </Row>
  );
}

function What({ offer }: { offer: Offer }): ReactElement {
  const t = useT();
  const formats = useFormats();
  return (
    <Column style={styles.what}>
      <RowContent
        leading={<ServiceTile service={offer.service} />}
        title={formats.serviceName(offer.service)}
        caption={[
          t("provider.card.away", {
            distance: formats.distance(offer.distanceKm),
          }),
          formats.duration(offer.durationMinutes * MINUTE),
        ].join(" · ")}
        trailing={
          <Column gap={0}>
            <AppText variant="strong" align="end">
              {formats.money(offer.totalMinor, offer.currency)}
            </AppText>
            <AppText variant="caption" muted align="end">
              {t(`common.payBy.${offer.paymentMethod}`)}
            </AppText>
          </Column>
        }
      />
      {/* Cut short, so that a long note cannot push Accept off the screen. */}
      {offer.note ? <Quote text={offer.note} folded /> : null}
    </Column>
  );
}

export function JobCard({ offer }: { offer: Offer }): ReactElement {
  const t = useT();
  const service = useFormats().serviceName(offer.service);
  const {
    mutate: answer,
    isPending,
    variables: sent,
    error,
  } = useCardAnswer(offer);

  return (
    <SwipeToAnswer enabled={!isPending} onAnswer={answer}>
      {(swipe) => (
        <Card
          accessibilityLabel={t("provider.card.label", { service })}
          style={styles.card}
          testID="job-card"
        >
          <GestureDetector gesture={swipe} touchAction="pan-y">
            <View collapsable={false}>
              <When offer={offer} />
              <What offer={offer} />
            </View>
          </GestureDetector>
          <Column gap={SPACE.md} style={styles.foot}>
            <Divider />
            <FailureBanner error={error} />
            <Row wrap gap={SPACE.row}>
              <Button
                label={t("provider.card.accept")}
                variant="accept"
                icon="check"
                loading={isPending && sent === "accept"}
                disabled={isPending && sent !== "accept"}
                onPress={() => answer("accept")}
                half
              />
              <Button
                label={t("provider.card.decline")}
                variant="outlined"
                tone="bad"
                icon="close"
                loading={isPending && sent === "decline"}
                disabled={isPending && sent !== "decline"}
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
  card: { padding: 0, gap: 0 },
  band: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.md },
  what: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.md },
  foot: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gutter },
});
