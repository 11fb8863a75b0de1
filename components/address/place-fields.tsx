import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import type { TextInput } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FailureBanner } from "@/components/ui/failure-banner";
import { SettingsRow } from "@/components/ui/settings-row";
import { TextField } from "@/components/ui/text-field";
import type { PlaceForm } from "@/hooks/places/use-place-form";
import { useFormats } from "@/hooks/use-formats";
import { useLanguage, useT } from "@/hooks/use-language";
import { STREET_LENGTH } from "@/lib/address/address-draft";
import { nameOfTown, withoutCountry } from "@/lib/address/address-label";
import { countryName } from "@/lib/format/country-name";

const TOWNS_SHOWN = 5;

type Props = {
  form: PlaceForm;
  townOnly?: boolean;
  /** Goes between the street and the town. */
  children?: ReactNode;
};

export function PlaceFields({ form, townOnly, children }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const language = useLanguage();
  const { streetFault, townMissing } = form;
  const streetInput = useRef<TextInput>(null);
  const townInput = useRef<TextInput>(null);

  // Focusing what is missing scrolls it into view.
  useEffect(() => {
    if (townMissing) townInput.current?.focus();
    else if (streetFault) streetInput.current?.focus();
  }, [streetFault, townMissing]);

  return (
    <>
      {!townOnly && (
        <TextField
          ref={streetInput}
          label={t("address.enter")}
          placeholder={t("address.streetHint")}
          autoComplete="street-address"
          value={form.street}
          onChangeText={form.setStreet}
          error={
            streetFault === "tooLong"
              ? t("errors.tooLong", { limit: STREET_LENGTH })
              : streetFault && t(`address.street.${streetFault}`)
          }
        />
      )}
      {children}
      <TextField
        ref={townInput}
        label={t("address.town")}
        placeholder={t("address.townHint")}
        autoCorrect={false}
        selectTextOnFocus
        value={form.town}
        onChangeText={form.searchTown}
        error={townMissing ? t("address.pickFromList") : undefined}
      />
      <FailureBanner error={form.failure} />
      {form.noTown && (
        <AppText muted role="status">
          {t(`address.noTown.${form.noTown}`)}
        </AppText>
      )}
      {form.disputed && (
        <AppText muted role="status">
          {t("address.whichTown")}
        </AppText>
      )}
      {form.suggestions.slice(0, TOWNS_SHOWN).map((town) => (
        <SettingsRow
          key={`${town.lat},${town.lng},${town.label}`}
          testID="town"
          title={formats.userText(withoutCountry(town.label))}
          caption={countryName(town.countryCode, language)}
          onPress={() => form.pickTown(town)}
        />
      ))}
      {form.disputed && form.pin && (
        <Button
          compact
          variant="plain"
          label={t("address.keepTown", {
            town: formats.userText(nameOfTown(form.town)),
          })}
          onPress={form.keepTown}
        />
      )}
    </>
  );
}
