import type { Language } from "@/shared/vocabulary";
import * as en from "./en";
import type { Dictionary } from "./types";

export const bundledDictionaries: Partial<Record<Language, Dictionary>> = {
  en,
};

const DOWNLOADS: Record<Language, () => Promise<Dictionary>> = {
  en: async () => en,
  es: () => import("./es"),
  fr: () => import("./fr"),
  ar: () => import("./ar"),
  hi: () => import("./hi"),
};

export const fetchDictionary = (language: Language): Promise<Dictionary> =>
  DOWNLOADS[language]();
