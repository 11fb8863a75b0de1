import {
  isValidPhoneNumber,
  parsePhoneNumberFromString,
} from "libphonenumber-js/max";
import { Failure } from "../failure";

function isDoubtful(phone: string): boolean {
  const parsed = parsePhoneNumberFromString(phone);
  if (!parsed?.isValid()) return true;
  // A German mobile typed as "49 171 …", with no plus, is also a valid landline in area 0491.
  const { countryCallingCode, nationalNumber } = parsed;
  return (
    nationalNumber.startsWith(countryCallingCode) &&
    isValidPhoneNumber(`+${nationalNumber}`)
  );
}

/** For a number that is not stored yet. The library's tables age, so whoever typed it has the last word. */
export function requireLikelyPhone(
  phone: string,
  phoneConfirmed: boolean | undefined,
): void {
  if (!phoneConfirmed && isDoubtful(phone)) throw new Failure("phone_doubtful");
}
