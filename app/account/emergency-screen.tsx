import { useState, type ReactElement } from "react";
import { EmergencyRow } from "@/components/emergency/contact-row";
import { EmergencyCountryRow } from "@/components/emergency/country-row";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Screen } from "@/components/ui/screen";
import {
  useDeviceCountry,
  useEmergencyContacts,
  type FoundCountry,
} from "@/lib/data/emergency";
import { useT } from "@/hooks/use-language";

export function EmergencyScreen(): ReactElement {
  const t = useT();
  const { data: everyCountry, refetch } = useEmergencyContacts();
  const detected = useDeviceCountry();
  const [chosen, setChosen] = useState<FoundCountry>();
  const country = chosen ?? detected;
  const contacts =
    everyCountry?.filter(({ countryCode }) => countryCode === country?.code) ??
    [];
  const whyNone = everyCountry ? "emergency.none" : "emergency.notLoaded";

  return (
    <Screen title={t("common.emergency")} onRefresh={refetch}>
      {country !== undefined && (
        <>
          <EmergencyCountryRow
            code={country?.code}
            caption={
              country ? t(`emergency.source.${country.source}`) : undefined
            }
            onPick={(code) => setChosen({ code, source: "chosen" })}
          />
          {contacts.map(({ order, label, number }) => (
            <EmergencyRow key={order} label={label} number={number} />
          ))}
          {contacts.length === 0 && (
            <>
              <Banner
                tone="caution"
                title={country ? t(whyNone) : undefined}
                message={t("emergency.try112")}
              />
              <EmergencyRow label="Emergency" number="112" />
            </>
          )}
          <AppText variant="caption" muted>
            {t("emergency.hint")}
          </AppText>
        </>
      )}
    </Screen>
  );
}
