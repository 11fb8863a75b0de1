import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Icon } from "@/components/ui/icon";
import { ServiceTile } from "@/components/ui/icon-tile";
import { Column, Row } from "@/components/ui/layout";
import { Quote } from "@/components/ui/quote";
import { RowContent } from "@/components/ui/row-content";
import { SPACE, type Tone } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import { roughIf } from "@/lib/address/door";
import type { Offer } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";

/** Now and scheduled differ in colour, icon and words, since one means leaving at once. */
export const offerTone = ({ scheduledFor }: Offer): Tone =>
  scheduledFor ? "info" : "orange";

type WhenProps = { offer: Offer; tone: Tone; trailing: ReactNode };

export function OfferWhen({ offer, tone, trailing }: WhenProps): ReactElement {
  const t = useT();
  const formats = useFormats();
  const now = useServerNow(MINUTE);
  const { scheduledFor } = offer;
  const { tint } = useAppTheme().tones[tone];
  const zoneNote = scheduledFor && formats.zoneNote(scheduledFor, offer);
  return (
    <Row gap={SPACE.md} style={[styles.part, { backgroundColor: tint }]}>
      <Column grow gap={0}>
        <Row gap={SPACE.xs}>
          <Icon
            name={scheduledFor ? "calendar-clock" : "lightning-bolt"}
            size={16}
            tone={tone}
          />
          <AppText variant="group" tone={tone}>
            {t(scheduledFor ? "provider.offer.scheduled" : "common.now")}
          </AppText>
        </Row>
        <AppText variant="section">
          {scheduledFor
            ? formats.dayAndTime(scheduledFor, offer, now)
            : t("provider.offer.leaveNow")}
        </AppText>
        {zoneNote ? (
          <AppText variant="caption" tone={tone}>
            {zoneNote}
          </AppText>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
}

export function OfferWhat({ offer }: { offer: Offer }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const now = useServerNow(MINUTE);
  const distance = formats.distance(offer.distanceKm);
  return (
    <Column style={styles.part}>
      <RowContent
        leading={<ServiceTile service={offer.service} />}
        title={`${formats.serviceName(offer.service)} · ${formats.duration(offer.durationMinutes * MINUTE)}`}
        caption={[
          offer.neighbourhood && formats.userText(offer.neighbourhood),
          t("provider.offer.away", {
            distance: roughIf(offer.approximate, distance, t),
          }),
        ]
          .filter(Boolean)
          .join(" · ")}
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
      {offer.strands?.map((at) => (
        <Banner
          key={at}
          tone="caution"
          message={t("provider.offer.strands", {
            time: formats.momentMidSentence(at, offer, now),
          })}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  part: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.md },
});
