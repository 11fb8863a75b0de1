import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import { RowContent } from "@/components/ui/row-content";
import { Spinner } from "@/components/ui/spinner";
import { SPACE, type Tone } from "@/constants/theme";
import type { JobAddress } from "@/hooks/places/use-job-address";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";

type Props = { place: JobAddress; onPress: () => void };

function Remark({
  icon,
  text,
  tone = "neutral",
}: {
  icon: IconName;
  text: string;
  tone?: Tone;
}): ReactElement {
  return (
    <Row>
      <Icon name={icon} size={16} tone={tone} />
      <AppText
        variant="caption"
        tone={tone}
        numberOfLines={2}
        style={styles.remark}
      >
        {text}
      </AppText>
    </Row>
  );
}

/** The address that the next booking is for. A tap opens `AddressSheet`. */
export function AddressRow({
  place: { address, source, locating, needsStreet },
  onPress,
}: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const missing = t(locating ? "address.locating" : "address.enter");
  return (
    <Card testID="job-address" onPress={onPress} style={styles.card}>
      <RowContent
        icon={source === "detected" ? "crosshairs-gps" : "map-marker-outline"}
        title={address ? formats.userText(address.label) : missing}
        caption={address && source && t(`address.source.${source}`)}
        trailing={
          !address && locating ? (
            <Spinner />
          ) : (
            <AppText variant="label" tone="brand">
              {t(address ? "address.change" : "common.add")}
            </AppText>
          )
        }
      />
      {address?.approximate && (
        <Remark
          icon="map-marker-question-outline"
          tone="caution"
          text={t(needsStreet ? "address.invite.street" : "address.invite.pin")}
        />
      )}
      {address?.directions ? (
        <Remark icon="door" text={formats.userText(address.directions)} />
      ) : null}
      {address?.personOnSite && (
        <Remark
          icon="account-outline"
          text={t("address.person.named", {
            name: formats.userText(address.personOnSite.name),
          })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingVertical: SPACE.md },
  remark: { flex: 1 },
});
