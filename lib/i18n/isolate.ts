import type { Language } from "@/shared/vocabulary";
import { directionOf } from "./languages";

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Keeps a name or address in its own direction, so that it cannot reorder the words around it. */
export function isolate(text: string, language: Language): string {
  const mayMix =
    directionOf(language) === "rtl" || RIGHT_TO_LEFT_LETTER.test(text);
  return mayMix && text ? `\u2068${text}\u2069` : text;
}

/** For phone numbers and codes, which read left to right in every language. */
export function isolateLtr(text: string, language: Language): string {
  return directionOf(language) === "rtl" ? `\u2066${text}\u2069` : text;
}
