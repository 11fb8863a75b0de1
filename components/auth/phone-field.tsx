import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { CountrySheet } from "@/components/ui/country-sheet";
import { Icon } from "@/components/ui/icon";
import { TextField, type TextFieldProps } from "@/components/ui/text-field";
import { Touchable } from "@/components/ui/touchable";
import { SPACE } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import type { FormState } from "@/hooks/use-form";
import { useFormRules } from "@/hooks/use-form-rules";
import { useFormats } from "@/hooks/use-formats";
import { useLanguage, useT } from "@/hooks/use-language";
import { countryName } from "@/lib/format/country-name";
import type { TypedPhone } from "@/lib/forms/typed-phone";

type InputProps = Partial<TextFieldProps> & {
  typed: TypedPhone;
  onType: (typed: TypedPhone) => void;
};

/** A number and its country. Start it with `emptyPhone`, and read it with `phoneToSend`. */
export function PhoneInput({
  typed,
  onType,
  ...input
}: InputProps): ReactElement {
  const t = useT();
  const language = useLanguage();
  const formats = useFormats();
  const { colors } = useAppTheme();
  const rules = useFormRules();
  const [picking, setPicking] = useState(false);

  const countries = rules?.CALLING_CODES ?? [];
  // A number typed with its own calling code overrules the choice.
  const country = rules?.countryOfPhone(typed.phone) ?? typed.country;
  const callingCode =
    countries.find(({ code }) => code === country)?.detail ?? "";

  function pick(code: string): void {
    onType({ phone: typed.phone, country: code });
    setPicking(false);
  }

  return (
    <>
      <TextField
        label={t("auth.phone")}
        ltr
        inputMode="tel"
        autoComplete="tel"
        {...input}
        value={typed.phone}
        onChangeText={(phone) => onType({ phone, country: typed.country })}
        leading={
          <Touchable
            aria-label={t("auth.countryCode", {
              country: countryName(country, language),
              code: callingCode,
            })}
            onPress={() => setPicking(true)}
            style={[styles.country, { borderColor: colors.line }]}
          >
            <AppText variant="row" maxFontSizeMultiplier={1.3}>
              {formats.ltr(
                typed.phone.includes("+")
                  ? country
                  : `${country} ${callingCode}`,
              )}
            </AppText>
            <Icon name="menu-down" size={20} />
          </Touchable>
        }
      />
      {picking && (
        <CountrySheet
          countries={countries}
          selected={country}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

/** The same for a form's `phone` and `country`. */
export function PhoneField<Values extends TypedPhone>({
  form,
  ...input
}: Partial<TextFieldProps> & { form: FormState<Values> }): ReactElement {
  return (
    <PhoneInput
      {...form.field("phone")}
      {...input}
      typed={form.values}
      onType={({ phone, country }) => {
        form.set("phone", phone as Values["phone"]);
        form.set("country", country as Values["country"]);
      }}
    />
  );
}

const styles = StyleSheet.create({
  country: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "stretch",
    paddingStart: 14,
    paddingEnd: SPACE.xs,
    borderEndWidth: 1,
  },
});
