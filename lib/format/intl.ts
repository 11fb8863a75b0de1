// Intl, used only in ways that give the same text in Hermes as in a browser.
import { toLatinDigits } from "@/shared/digits";

type Format = (value: number) => string;

/** With the default matcher, Android answers a pair that it lacks, such as fr-US, in the phone's language. */
const MATCHER = { localeMatcher: "lookup" } as const;
const LATIN_DIGITS = "-u-nu-latn";
const SAMPLE_YEAR = 2000;

/** iOS ignores a request for Latin digits. */
const inLatinDigits = (text: string): string =>
  toLatinDigits(text)
    .replace(/\u066b/g, ".")
    .replace(/\u066c/g, ",");

export function numberFormat(
  locale: string,
  options: Intl.NumberFormatOptions,
): Format {
  const intl = new Intl.NumberFormat(locale + LATIN_DIGITS, {
    ...options,
    ...MATCHER,
  });
  return (value) => inLatinDigits(intl.format(value));
}

/** For wall times, which are held as though they were UTC. */
export function wallTimeFormat(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): Format {
  const intl = new Intl.DateTimeFormat(locale + LATIN_DIGITS, {
    ...options,
    ...MATCHER,
    timeZone: "UTC",
  });
  return (wallTime) => inLatinDigits(intl.format(wallTime));
}

/** Android ignores a request for the Gregorian calendar, so a region that has another is left out. */
export function gregorianLocale(locale: string): string {
  const year = wallTimeFormat(locale, { year: "numeric" })(
    Date.UTC(SAMPLE_YEAR, 6),
  );
  return year.includes(String(SAMPLE_YEAR))
    ? locale
    : locale.replace(/-.*/, "");
}
