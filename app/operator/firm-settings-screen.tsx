import { useState, type ReactElement } from "react";
import { NeedsCurrency } from "@/components/operator/needs-currency";
import { ReferralSheet } from "@/components/operator/referral-sheet";
import { TemporaryPasswordSheet } from "@/components/operator/temporary-password-sheet";
import { Screen } from "@/components/ui/screen";
import { SettingsRow } from "@/components/ui/settings-row";
import { Loaded } from "@/components/ui/states";
import { useFormats } from "@/hooks/use-formats";
import { useInstallation } from "@/lib/data/installation";
import { useT } from "@/hooks/use-language";
import {
  operatorKeys,
  useFirmSettings,
} from "@/hooks/operator/use-operator-data";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";

export function FirmSettingsScreen(): ReactElement {
  const t = useT();
  const formats = useFormats();
  const settings = useFirmSettings();
  const currency = useInstallation().data?.currency;
  const [sheet, setSheet] = useState<"referral" | "password">();
  const close = () => setSheet(undefined);
  useRefetchOnFocus(operatorKeys.settings);

  return (
    <Screen title={t("operator.sections.FirmSettings")}>
      <Loaded query={settings}>
        {({ referralRewardMinor }) =>
          currency ? (
            <>
              <SettingsRow
                icon="gift-outline"
                tone="violet"
                title={t("operator.firm.referral")}
                caption={formats.money(referralRewardMinor, currency)}
                onPress={() => setSheet("referral")}
              />
              {sheet === "referral" && (
                <ReferralSheet
                  rewardMinor={referralRewardMinor}
                  currency={currency}
                  onClose={close}
                />
              )}
            </>
          ) : (
            <NeedsCurrency />
          )
        }
      </Loaded>
      <SettingsRow
        icon="lock-reset"
        tone="orange"
        title={t("operator.firm.password")}
        caption={t("operator.firm.passwordHint")}
        onPress={() => setSheet("password")}
      />
      {sheet === "password" && <TemporaryPasswordSheet onClose={close} />}
    </Screen>
  );
}
