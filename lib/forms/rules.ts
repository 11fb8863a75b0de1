// The only way from the app to zod and libphonenumber. Imported anywhere but through
// load-rules.ts, they would join the JavaScript that the first screen waits for.
import {
  getCountries,
  getCountryCallingCode,
  parsePhoneNumberFromString,
} from "libphonenumber-js";
import { toE164 } from "@/shared/phone";

export { routes } from "@/shared/contract";
export { toE164 };

export const CALLING_CODES = getCountries().map((code) => ({
  code: code as string,
  detail: `+${getCountryCallingCode(code)}`,
}));

/** Known only for a number that starts with its calling code. */
export const countryOfPhone = (typed: string): string | undefined =>
  parsePhoneNumberFromString(toE164(typed) ?? "")?.country;
