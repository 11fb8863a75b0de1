import { directionOf } from "@/lib/i18n/languages";
import type { Language } from "@/shared/vocabulary";

export function setPageLanguage(language: Language): void {
  document.documentElement.lang = language;
  document.documentElement.dir = directionOf(language);
}
