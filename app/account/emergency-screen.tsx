import { useState, type ReactElement } from "react";
import { EmergencyRow } from "@/components/emergency/contact-row";
import { EmergencyCountryRow } from "@/components/emergency/country-row";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Chip } from "@/components/ui/chip";
import { ChoiceGroup } from "@/components/ui/choice-row";
import { Screen } from "@/components/ui/screen";
import { useAddressCountry } from "@/hooks/places/use-address-country";
import { useLanguage, useT } from "@/hooks/use-language";
import {
  useDeviceCountry,
  useEmergencyContacts,
  type FoundCountry,
} from "@/lib/data/emergency";
import { countryName } from "@/lib/format/country-name";

export function EmergencyScreen(): ReactElement {
  const t = useT();
  const { data: everyCountry, refetch } = useEmergencyContacts();
  const language = useLanguage();
  const detected = useDeviceCountry({ follow: true });
  const ofAddress = useAddressCountry();
  const [chosen, setChosen] = useState<FoundCountry>();
  const country =
    chosen ?? (detected === null ? (ofAddress ?? null) : detected);
  const contacts =
    everyCountry?.filter(({ countryCode }) => countryCode === country?.code) ??
    [];
  const whyNone = everyCountry ? "emergency.none" : "emergency.notLoaded";

  return (
    <Screen title={t("common.emergency")} onRefresh={refetch}>
      {country !== undefined && (
        <>
          {detected && ofAddress && detected.code !== ofAddress.code && (
            <ChoiceGroup inline label={t("common.country.title")}>
              <Chip
                icon="cellphone"
                label={countryName(detected.code, language)}
                selected={country?.code === detected.code}
                onPress={() => setChosen(undefined)}
              />
              <Chip
                icon="map-marker-outline"
                label={countryName(ofAddress.code, language)}
                selected={country?.code === ofAddress.code}
                onPress={() => setChosen(ofAddress)}
              />
            </ChoiceGroup>
          )}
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
