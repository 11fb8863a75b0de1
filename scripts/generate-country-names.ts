// Writes the country names that phones use, from the Unicode CLDR data inside Node.
import fs from "node:fs";
import { getCountries } from "libphonenumber-js";
import { LANGUAGES } from "@/shared/vocabulary";

const names = LANGUAGES.map((language) => {
  const regions = new Intl.DisplayNames(language, { type: "region" });
  const entries = getCountries().map((code) => [code, regions.of(code)]);
  return [language, Object.fromEntries(entries)];
});

fs.writeFileSync(
  new URL("../lib/format/country-names.json", import.meta.url),
  `${JSON.stringify(Object.fromEntries(names), null, 2)}\n`,
);
