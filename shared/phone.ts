import {
  parsePhoneNumberFromString,
  type CountryCode,
} from "libphonenumber-js";
import { toPlainText } from "./digits";

/** Without a country, the number must start with its calling code. */
export function toE164(typed: string, country?: string): string | undefined {
  // The library misses the plus in "(+44) 20 …".
  const cleaned = toPlainText(typed).replace(/^\( ?\+/, "+(");
  const parsed = parsePhoneNumberFromString(cleaned, {
    defaultCountry: country as CountryCode | undefined,
    extract: false,
  });
  return parsed?.isPossible() ? parsed.number : undefined;
}
