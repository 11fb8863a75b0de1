import { I18n } from "i18n-js";
import { ar, en, es, fr, hi } from "make-plural";
import { LANGUAGES, type Language } from "@/shared/vocabulary";
import { bundledDictionaries, fetchDictionary } from "./dictionaries";
import { isolate } from "./isolate";
import type { TextValues, Translate } from "./types";

const PLURAL_RULES = { en, es, fr, ar, hi };

const i18n = new I18n(bundledDictionaries, {
  defaultLocale: "en",
  enableFallback: true,
});

for (const language of LANGUAGES) {
  i18n.pluralization.register(language, (_, count) => [
    PLURAL_RULES[language](count),
    "other",
  ]);
}

// One pass, unlike the library's own, so that a "%{...}" typed by a user stays text.
i18n.interpolate = (_, text, values) =>
  text.replace(/%\{(\w+)\}/g, (placeholder, name: string) => {
    const value = values[name] ?? placeholder;
    return typeof value === "string"
      ? isolate(value, values.locale as Language)
      : String(value);
  });

export async function loadLanguage(language: Language): Promise<void> {
  if (language in i18n.translations) return;
  i18n.store({ [language]: { ...(await fetchDictionary(language)) } });
}

export const translatorFor = (language: Language): Translate =>
  ((key: string, values?: TextValues) =>
    i18n.t(key, { ...values, locale: language })) as Translate;
