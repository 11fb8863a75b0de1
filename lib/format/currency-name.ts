import type { Language } from "@/shared/vocabulary";

/** Taken from a written-out amount, since Hermes has no `Intl.DisplayNames`. */
export function currencyName(currency: string, language: Language): string {
  const name = new Intl.NumberFormat(language, {
    style: "currency",
    currency,
    currencyDisplay: "name",
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  })
    .format(1)
    .replace(/[\p{Nd}\p{Cf}]/gu, "")
    .trim();
  return name.charAt(0).toUpperCase() + name.slice(1);
}
