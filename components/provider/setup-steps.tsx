import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { FirmContact } from "@/components/firm/firm-contact";
import { Banner } from "@/components/ui/banner";
import { SettingsRow } from "@/components/ui/settings-row";
import { useT } from "@/hooks/use-language";
import { useServiceTypes } from "@/lib/data/service-types";
import type { ProviderProfile } from "@/shared/contract";

/** What stands between a provider and their first job. */
export function SetupSteps({
  approved,
  approval,
  serviceTypeIds,
  photoUrl,
}: ProviderProfile): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const { data: active } = useServiceTypes();
  const offersNothing =
    active && !active.some(({ id }) => serviceTypeIds.includes(id));
  const openProfile = () =>
    navigation.navigate("ProviderTabs", { screen: "ProviderProfile" });

  if (approval === "withdrawn")
    return (
      <>
        <Banner
          tone="bad"
          icon="account-cancel-outline"
          title={t("provider.approval.withdrawn")}
          message={t("provider.setup.withdrawnHint")}
        />
        <FirmContact />
      </>
    );
  return (
    <>
      {!approved && (
        <Banner
          tone="caution"
          icon="account-clock-outline"
          title={t("provider.approval.pending")}
          message={t("provider.setup.pendingHint")}
        />
      )}
      {offersNothing && (
        <SettingsRow
          icon="tools"
          tone="orange"
          title={t("provider.setup.services")}
          caption={t("provider.setup.servicesHint")}
          onPress={openProfile}
        />
      )}
      {!approved && !photoUrl && (
        <SettingsRow
          icon="camera-outline"
          tone="info"
          title={t("provider.setup.photo")}
          caption={t("provider.setup.photoHint")}
          onPress={openProfile}
        />
      )}
    </>
  );
}
