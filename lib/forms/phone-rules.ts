// Reached only through rules.ts, which keeps the library out of a browser's first download.
import {
  getCountries,
  getCountryCallingCode,
  parsePhoneNumberFromString,
} from "libphonenumber-js";
import metadata from "libphonenumber-js/min/metadata";
import { toE164 } from "@/shared/phone";

export { isValidPhoneNumber } from "libphonenumber-js";
export { groupedPhone, toE164 } from "@/shared/phone";

export const CALLING_CODES = getCountries().map((code) => ({
  code: code as string,
  detail: `+${getCountryCallingCode(code)}`,
}));

/** Known only for a number that starts with its calling code. Where countries share that, an unknown number is the main one's. */
export function countryOfPhone(typed: string): string | undefined {
  const parsed = parsePhoneNumberFromString(toE164(typed) ?? "");
  if (!parsed) return undefined;
  return (
    parsed.country ??
    metadata.country_calling_codes[parsed.countryCallingCode]?.[0]
  );
}
