import type { Language } from "@/shared/vocabulary";
import * as ar from "./ar";
import * as en from "./en";
import * as es from "./es";
import * as fr from "./fr";
import * as hi from "./hi";
import type { Dictionary } from "./types";

/** Phones carry every language, so that a background task can translate at once. */
export const bundledDictionaries: Partial<Record<Language, Dictionary>> = {
  en,
  es,
  fr,
  ar,
  hi,
};

export const fetchDictionary = async (
  language: Language,
): Promise<Dictionary> => bundledDictionaries[language] ?? en;
