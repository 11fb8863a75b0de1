import { useState, type ReactElement } from "react";
import { AppText } from "@/components/ui/app-text";
import { FailureBanner } from "@/components/ui/failure-banner";
import { SettingsRow } from "@/components/ui/settings-row";
import { TextField } from "@/components/ui/text-field";
import { useFormats } from "@/hooks/use-formats";
import { useLanguage, useT } from "@/hooks/use-language";
import { useTownSearch } from "@/lib/data/places";
import { ApiFailure } from "@/lib/api/failure";
import { withoutCountry } from "@/lib/booking/address-label";
import { countryName } from "@/lib/format/country-name";
import type { Address } from "@/shared/contract";
import { codePointCount, LIMITS } from "@/shared/limits";

const TOWNS_SHOWN = 5;
/** Leaves room in the label for the town. */
const STREET_LENGTH = LIMITS.addressLength - 120;

export const isStreetTooLong = (street: string): boolean =>
  codePointCount(street.trim()) > STREET_LENGTH;

type Props = {
  street: string;
  onStreet: (street: string) => void;
  /** The town that the pin is in, once there is one. */
  town?: string;
  onTown: (town: Address) => void;
};

export function AddressEditor({
  street,
  onStreet,
  town,
  onTown,
}: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const language = useLanguage();
  const [search, setSearch] = useState<string>();
  const towns = useTownSearch(search ?? "");
  const searching = Boolean(search?.trim());
  // The server knows only large cities by their names in other scripts.
  const needsLatin =
    towns.error instanceof ApiFailure && towns.error.field === "q";

  return (
    <>
      <TextField
        label={t("home.address.enter")}
        placeholder={t("home.address.streetHint")}
        autoComplete="street-address"
        value={street}
        onChangeText={onStreet}
        error={
          isStreetTooLong(street)
            ? t("errors.tooLong", { limit: STREET_LENGTH })
            : undefined
        }
      />
      <TextField
        label={t("home.address.town")}
        placeholder={t("home.address.townHint")}
        autoCorrect={false}
        selectTextOnFocus
        value={search ?? town ?? ""}
        onChangeText={setSearch}
      />
      {searching &&
        (needsLatin ? (
          <AppText muted role="status">
            {t("home.address.tryLatin")}
          </AppText>
        ) : (
          <FailureBanner error={towns.error} />
        ))}
      {searching &&
        towns.data?.slice(0, TOWNS_SHOWN).map((found) => (
          <SettingsRow
            key={`${found.lat},${found.lng},${found.label}`}
            testID="town"
            title={formats.userText(withoutCountry(found.label))}
            caption={countryName(found.countryCode, language)}
            onPress={() => {
              if (isStreetTooLong(street)) return;
              setSearch(undefined);
              onTown({ ...found, label: withoutCountry(found.label) });
            }}
          />
        ))}
      {searching && !towns.isFetching && towns.data?.length === 0 && (
        <AppText muted>{t("home.address.noTown")}</AppText>
      )}
    </>
  );
}
