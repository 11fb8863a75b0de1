import {
  parsePhoneNumberFromString,
  type CountryCode,
} from "libphonenumber-js";
import { toLatinDigits } from "./digits";

/** Contact lists wrap a copied number in these. */
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Without a country, the number must start with its calling code. */
export function toE164(typed: string, country?: string): string | undefined {
  const cleaned = toLatinDigits(typed).replace(DIRECTION_MARKS, "").trim();
  const parsed = parsePhoneNumberFromString(cleaned, {
    defaultCountry: country as CountryCode | undefined,
    extract: false,
  });
  return parsed?.isPossible() ? parsed.number : undefined;
}
