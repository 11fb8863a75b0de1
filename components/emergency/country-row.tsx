import { useState, type ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { CountrySheet } from "@/components/ui/country-sheet";
import { SettingsRow } from "@/components/ui/settings-row";
import { useEmergencyContacts } from "@/lib/data/emergency";
import { useFormRules } from "@/hooks/use-form-rules";
import { useLanguage, useT } from "@/hooks/use-language";
import { countryName } from "@/lib/format/country-name";

type Props = {
  code: string | undefined;
  caption?: string;
  onPick: (code: string) => void;
};

/** Names the country whose contacts are shown, and changes it. */
export function EmergencyCountryRow({
  code,
  caption,
  onPick,
}: Props): ReactElement {
  const t = useT();
  const language = useLanguage();
  const [picking, setPicking] = useState(false);
  const listed =
    useEmergencyContacts().data?.map(({ countryCode }) => countryCode) ?? [];
  // A browser that is offline may lack these, so the cached list counts too.
  const others =
    useFormRules()?.CALLING_CODES.map((country) => country.code) ?? [];

  return (
    <>
      <SettingsRow
        icon="map-marker-outline"
        title={
          code ? countryName(code, language) : t("emergency.chooseCountry")
        }
        caption={caption}
        trailing={
          <Button
            label={t("emergency.change")}
            variant="tinted"
            compact
            onPress={() => setPicking(true)}
          />
        }
      />
      {picking && (
        <CountrySheet
          countries={Array.from(new Set([...listed, ...others]), (each) => ({
            code: each,
          }))}
          selected={code}
          onPick={(picked) => {
            setPicking(false);
            onPick(picked);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
