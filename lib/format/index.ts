import { serverNow } from "@/lib/clock/server-clock";
import { deviceRegion, uses24HourClock } from "@/lib/device/locale";
import { translatorFor } from "@/lib/i18n/translator";
import { useLanguageStore } from "@/lib/stores/language";
import type { Language } from "@/shared/vocabulary";
import { createFormats, type Formats } from "./formats";

export type { Formats } from "./formats";

const byLanguage: Partial<Record<Language, Formats>> = {};

/** For code outside React. Components call `useFormats`, which redraws them. */
export function formatsFor(
  language = useLanguageStore.getState().language,
): Formats {
  return (byLanguage[language] ??= createFormats(
    { language, region: deviceRegion(), clock24: uses24HourClock() },
    translatorFor(language),
    serverNow,
  ));
}
