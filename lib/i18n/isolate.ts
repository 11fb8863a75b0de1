import type { Language } from "@/shared/vocabulary";
import { directionOf } from "./languages";

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Keeps a name or address in its own direction, so that it cannot reorder the words around it. */
export function isolate(text: string, language: Language): string {
  const mayMix =
    directionOf(language) === "rtl" || RIGHT_TO_LEFT_LETTER.test(text);
  if (!mayMix || !text) return text;
  // "First strong" (U+2068) alone would skip text that is already isolated, as a day and its time are.
  const firstLetter = /\p{L}/u.exec(text)?.[0] ?? "";
  const opening = RIGHT_TO_LEFT_LETTER.test(firstLetter) ? "\u2067" : "\u2068";
  return `${opening}${text}\u2069`;
}

/** For phone numbers and codes, which read left to right in every language. */
export function isolateLtr(text: string, language: Language): string {
  return directionOf(language) === "rtl" ? `\u2066${text}\u2069` : text;
}
