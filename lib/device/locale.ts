import { getCalendars, getLocales } from "expo-localization";
import { LANGUAGES, type Language } from "@/shared/vocabulary";

/** The first of the phone's preferred languages that the app speaks. */
export function deviceLanguage(): Language {
  const spoken = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return spoken[0] ?? "en";
}

/** The phone's region setting, which says nothing of where it is. */
export function deviceRegion(): string | undefined {
  const region = getLocales()[0]?.regionCode;
  return region && /^[A-Z]{2}$/.test(region) ? region : undefined;
}

export function uses24HourClock(): boolean {
  return (
    getCalendars()[0]?.uses24hourClock ??
    !new Intl.DateTimeFormat(getLocales()[0]?.languageTag, {
      hour: "numeric",
    }).resolvedOptions().hour12
  );
}

export const usesDecimalComma = (): boolean =>
  getLocales()[0]?.decimalSeparator === ",";
