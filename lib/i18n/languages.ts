import type { Language } from "@/shared/vocabulary";

export type Direction = "ltr" | "rtl";

/** Each in its own words, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  es: "Español",
  fr: "Français",
  ar: "العربية",
  hi: "हिन्दी",
};

export const directionOf = (language: Language): Direction =>
  language === "ar" ? "rtl" : "ltr";
