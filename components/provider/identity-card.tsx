import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Avatar } from "@/components/ui/avatar";
import { Badge } from "@/components/ui/badge";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Column, Row } from "@/components/ui/layout";
import { SPACE } from "@/constants/theme";
import { useAccount, useSessionUser } from "@/lib/data/account";
import { useFailureShown } from "@/hooks/use-failure";
import { useFormatPhone } from "@/hooks/use-format-phone";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { usePhotoChange } from "@/lib/data/provider-profile";
import { photoFailureText } from "@/lib/device/photo-picker";
import type { ProviderProfile } from "@/shared/contract";

const APPROVAL_TONES = {
  approved: "good",
  pending: "caution",
  withdrawn: "bad",
} as const;

/** The provider as customers see them. */
export function IdentityCard({
  photoUrl,
  approval,
  ratingAvg,
  ratingCount,
}: ProviderProfile): ReactElement {
  const t = useT();
  const formats = useFormats();
  const navigation = useNavigation();
  const name = useSessionUser()?.name ?? "";
  const phone = useAccount().data?.phone;
  const photo = usePhotoChange();
  const formatPhone = useFormatPhone();
  useFailureShown(photo.error);
  const action = {
    variant: "tinted",
    compact: true,
    style: styles.action,
  } as const;

  return (
    <Card>
      <Row gap={SPACE.gutter}>
        <Avatar name={name} photoUrl={photoUrl} size={72} />
        <Column grow gap={2}>
          <AppText variant="section">{formats.userText(name)}</AppText>
          {phone && <AppText muted>{formatPhone(phone)}</AppText>}
          <Row wrap gap={6} style={styles.badges}>
            <Badge
              label={t(`provider.approval.${approval}`)}
              tone={APPROVAL_TONES[approval]}
              icon={approval === "approved" ? "check-decagram" : undefined}
            />
            {ratingCount > 0 ? (
              <Badge
                label={t("provider.profile.ratings", {
                  average: formats.number(ratingAvg),
                  count: ratingCount,
                })}
                tone="caution"
                icon="star"
              />
            ) : (
              <Badge label={t("provider.profile.noRatings")} tone="neutral" />
            )}
          </Row>
        </Column>
      </Row>
      {photo.error ? (
        <Banner tone="bad" message={photoFailureText(photo.error, t)} />
      ) : null}
      <Row wrap>
        <Button
          {...action}
          icon="camera-outline"
          label={t(
            photoUrl
              ? "provider.profile.changePhoto"
              : "provider.profile.addPhoto",
          )}
          loading={photo.saving}
          onPress={photo.choose}
        />
        <Button
          {...action}
          icon="pencil-outline"
          label={t("provider.profile.editDetails")}
          onPress={() => navigation.navigate("EditProfile")}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { marginTop: SPACE.xs },
  action: { flexGrow: 1, paddingHorizontal: SPACE.sm },
});
