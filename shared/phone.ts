import {
  parsePhoneNumberFromString,
  type CountryCode,
} from "libphonenumber-js";
import { toPlainText } from "./digits";

/** Mexico dropped the 1 before mobile numbers in 2019, but messengers still show it. */
const OLD_MEXICAN_MOBILE = /^\+521(\d{10})$/;

/** Without a country, the number must start with its calling code. */
export function toE164(typed: string, country?: string): string | undefined {
  // The library misses the plus in "(+44) 20 …".
  const cleaned = toPlainText(typed).replace(/^\( ?\+/, "+(");
  const parsed = parsePhoneNumberFromString(cleaned, {
    defaultCountry: country as CountryCode | undefined,
    extract: false,
  });
  if (!parsed) return undefined;
  if (OLD_MEXICAN_MOBILE.test(parsed.number))
    return parsed.number.replace(OLD_MEXICAN_MOBILE, "+52$1");
  return parsed.isPossible() ? parsed.number : undefined;
}

/** "+44 20 7946 0958". Text that is no E.164 number comes back as it is. */
export const groupedPhone = (phone: string): string =>
  parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
