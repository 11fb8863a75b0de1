// The only way from the app to zod and libphonenumber. Imported anywhere but through
// load-rules.ts, they would join the JavaScript that the first screen waits for.
export {
  getCountries,
  getCountryCallingCode,
  parsePhoneNumberFromString,
} from "libphonenumber-js";
export { routes } from "@/shared/contract";
export { toE164 } from "@/shared/phone";
