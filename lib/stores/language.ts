import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { deviceLanguage } from "@/lib/device/locale";
import { loadLanguage, translatorFor } from "@/lib/i18n/translator";
import type { Translate } from "@/lib/i18n/types";
import { LANGUAGES, type Language } from "@/shared/vocabulary";

const STORAGE_KEY = "language";

type LanguageState = {
  language: Language;
  t: Translate;
  /** Picked while signed out, so it goes to the account that signs in next. */
  picked: boolean;
};

export const useLanguageStore = create<LanguageState>(() => ({
  language: "en",
  t: translatorFor("en"),
  picked: false,
}));

let wanted: Language | undefined;

async function show(language: Language): Promise<void> {
  wanted = language;
  await loadLanguage(language);
  if (wanted !== language) return;
  useLanguageStore.setState({ language, t: translatorFor(language) });
}

/** Rejects, and changes nothing, when a browser cannot download the language. */
export async function setLanguage(language: Language): Promise<void> {
  await show(language);
  await AsyncStorage.setItem(STORAGE_KEY, language);
}

/** Run at start-up, and by a background task before it shows any text. */
export async function restoreLanguage(): Promise<void> {
  if (wanted) return;
  const stored = await AsyncStorage.getItem(STORAGE_KEY);
  await show(LANGUAGES.find((known) => known === stored) ?? deviceLanguage());
}
