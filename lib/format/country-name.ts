import type { Language } from "@/shared/vocabulary";
import names from "./country-names.json";

/** From a table (scripts/generate-country-names.ts), since Hermes has no `Intl.DisplayNames`. */
export const countryName = (code: string, language: Language): string =>
  (names[language] as Record<string, string>)[code] ?? code;
