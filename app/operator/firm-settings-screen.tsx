import { useState, type ReactElement } from "react";
import { CurrencyRow } from "@/components/firm/currency-row";
import { FirmDetailsRow } from "@/components/firm/firm-details-row";
import { OpeningHoursRow } from "@/components/firm/opening-hours-row";
import { ReferralSheet } from "@/components/firm/referral-sheet";
import { OPERATOR_ICONS } from "@/components/operator/sections";
import { Screen } from "@/components/ui/screen";
import { SettingsRow } from "@/components/ui/settings-row";
import { Loaded } from "@/components/ui/states";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useFirmSettings } from "@/lib/data/settings";

export function FirmSettingsScreen(): ReactElement {
  const t = useT();
  const formats = useFormats();
  const [editingReward, setEditingReward] = useState(false);

  return (
    <Screen title={t("operator.sections.FirmSettings")}>
      <Loaded query={useFirmSettings()}>
        {(settings) => {
          const { currency, currencyFixed, referralRewardMinor } = settings;
          return (
            <>
              <FirmDetailsRow
                settings={settings}
                icon={OPERATOR_ICONS.FirmSettings}
              />
              <OpeningHoursRow
                settings={settings}
                icon="clock-outline"
                tone="info"
              />
              <CurrencyRow currency={currency} fixed={currencyFixed} />
              {currency && (
                <SettingsRow
                  icon="gift-outline"
                  tone="violet"
                  title={t("operator.firm.referral")}
                  caption={formats.money(referralRewardMinor, currency)}
                  onPress={() => setEditingReward(true)}
                />
              )}
              {currency && editingReward && (
                <ReferralSheet
                  rewardMinor={referralRewardMinor}
                  currency={currency}
                  onClose={() => setEditingReward(false)}
                />
              )}
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
