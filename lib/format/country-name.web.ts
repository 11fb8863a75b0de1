import type { Language } from "@/shared/vocabulary";

const names: Partial<Record<Language, Intl.DisplayNames>> = {};

export function countryName(code: string, language: Language): string {
  names[language] ??= new Intl.DisplayNames(language, { type: "region" });
  return names[language].of(code) ?? code;
}
