import type { Language } from "@/shared/vocabulary";

/** Only a browser has a page to label. */
export const setPageLanguage: (language: Language) => void = () => undefined;
