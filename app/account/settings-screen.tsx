import { useNavigation } from "@react-navigation/native";
import Constants from "expo-constants";
import { useState, type ReactElement } from "react";
import { LanguageSheet } from "@/components/account/language-sheet";
import { LeavingRows } from "@/components/account/leaving-rows";
import { AppText } from "@/components/ui/app-text";
import { Avatar } from "@/components/ui/avatar";
import { GroupLabel } from "@/components/ui/group-label";
import { Screen } from "@/components/ui/screen";
import { SettingsRow } from "@/components/ui/settings-row";
import { useFormatPhone } from "@/hooks/use-format-phone";
import { useFormats } from "@/hooks/use-formats";
import { useLanguage, useT } from "@/hooks/use-language";
import { useAccount, useSessionUser } from "@/lib/data/account";
import { useInstallation } from "@/lib/data/installation";
import { LANGUAGE_NAMES } from "@/lib/i18n/languages";

export function SettingsScreen(): ReactElement | null {
  const t = useT();
  const formats = useFormats();
  const formatPhone = useFormatPhone();
  const language = useLanguage();
  const navigation = useNavigation();
  const user = useSessionUser();
  const phone = useAccount().data?.phone;
  const takesCards = useInstallation().data?.cardPayments !== "off";
  const [pickingLanguage, setPickingLanguage] = useState(false);
  if (!user) return null;
  const role = t(`common.roles.${user.role}`);

  return (
    <Screen title={t("common.tabs.settings")}>
      <SettingsRow
        leading={<Avatar name={user.name} size={56} />}
        title={formats.personName(user)}
        caption={phone ? `${role} · ${formatPhone(phone)}` : role}
        onPress={() => navigation.navigate("EditProfile")}
      />

      <GroupLabel label={t("account.general")} />
      <SettingsRow
        icon="translate"
        tone="info"
        title={t("account.language")}
        caption={LANGUAGE_NAMES[language]}
        onPress={() => setPickingLanguage(true)}
      />
      {user.role === "customer" && takesCards && (
        <SettingsRow
          icon="credit-card-outline"
          tone="violet"
          title={t("account.paymentMethods")}
          caption={t("account.paymentMethodsCaption")}
          onPress={() => navigation.navigate("PaymentMethods")}
        />
      )}
      <SettingsRow
        icon="phone-alert"
        tone="orange"
        title={t("common.emergency")}
        caption={t("account.emergencyCaption")}
        onPress={() => navigation.navigate("Emergency")}
      />

      <GroupLabel label={t("account.account")} />
      <SettingsRow
        icon="lock-outline"
        tone="teal"
        title={t("account.changePassword")}
        onPress={() => navigation.navigate("ChangePassword")}
      />
      <LeavingRows role={user.role} />

      <AppText variant="caption" muted align="center">
        {t("account.about", { version: Constants.expoConfig?.version ?? "" })}
      </AppText>
      {pickingLanguage && (
        <LanguageSheet onClose={() => setPickingLanguage(false)} />
      )}
    </Screen>
  );
}
