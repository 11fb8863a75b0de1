import type { Translate } from "@/lib/i18n";
import { directionOf, type Direction } from "@/lib/i18n/languages";
import { useLanguageStore } from "@/lib/stores/language";
import type { Language } from "@/shared/vocabulary";

export const useT = (): Translate => useLanguageStore((state) => state.t);

export const useLanguage = (): Language =>
  useLanguageStore((state) => state.language);

export const useDirection = (): Direction => directionOf(useLanguage());
