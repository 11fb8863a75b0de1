import { feature } from "@rapideditor/country-coder";
import { foldName } from "./fold-name";
import { gazetteer, type Town } from "./gazetteer";
import { countryName } from "./town-labels";

/** Each is worth a town this many times as large. */
const WEIGHT = {
  wholeName: 40,
  startOfName: 1,
  laterWord: 0.2,
  homeCountry: 300,
};
const SMALL_TOWN_SIZE = 5;
const MAX_WORDS = 8;

/** What people call a few large places that GeoNames lists under another name. */
const OTHER_NAMES = new Map([
  ["new york", "new york city"],
  ["nyc", "new york city"],
  ["bangalore", "bengaluru"],
  ["bombay", "mumbai"],
  ["calcutta", "kolkata"],
  ["gurgaon", "gurugram"],
  ["mecca", "makkah"],
  ["medina", "madinah"],
  ["ciudad de mexico", "mexico city"],
  ["cdmx", "mexico city"],
  ["londres", "london"],
  ["munchen", "munich"],
]);

type Match = { town: Town; weight: number };

let foldedNames: string[] | undefined;

/** Best first, and those in `homeCountry` before the rest. */
export function searchTowns(
  query: string,
  homeCountry: string | undefined,
  limit: number,
): Town[] {
  const isHome = (town: Town): number => Number(town.country === homeCountry);
  return matchAddress(query)
    .map(({ town, weight }) => ({
      town,
      score:
        weight *
        (town.size || SMALL_TOWN_SIZE) *
        WEIGHT.homeCountry ** isHome(town),
    }))
    .sort((a, b) => b.score - a.score)
    .slice(0, limit)
    .map(({ town }) => town)
    .sort((a, b) => isHome(b) - isHome(a));
}

/**
 * The first words are read as a town and the rest as where it lies, longest name first, so that
 * "paris france" needs no comma. Failing that, what stands before the first comma is a street.
 */
function matchAddress(query: string): Match[] {
  for (const text of new Set([query, query.slice(query.indexOf(",") + 1)])) {
    const words = foldName(text).split(" ").filter(Boolean).slice(0, MAX_WORDS);
    for (let nameLength = words.length; nameLength > 0; nameLength--) {
      const where = words.slice(nameLength);
      const name = words.slice(0, nameLength).join(" ");
      const matches = matchName(name, where.length > 0).filter(({ town }) =>
        liesIn(town, where),
      );
      if (matches.length > 0) return matches;
    }
  }
  return [];
}

/** `finished` says that other words follow, so that the last one is not half typed. */
function matchName(typed: string, finished: boolean): Match[] {
  const { towns } = gazetteer();
  foldedNames ??= towns.map((town) => foldName(town.name));
  const otherName = OTHER_NAMES.get(typed);
  const start = finished ? `${typed} ` : typed;
  const laterWord = ` ${typed}`;
  const matches: Match[] = [];
  for (let id = 0; id < towns.length; id++) {
    const name = foldedNames[id]!;
    let weight = 0;
    if (name === typed || name === otherName) weight = WEIGHT.wholeName;
    else if (name.length <= typed.length) continue;
    else if (name.startsWith(start)) weight = WEIGHT.startOfName;
    else if (!finished && name.includes(laterWord)) weight = WEIGHT.laterWord;
    if (weight > 0) matches.push({ town: towns[id]!, weight });
  }
  return matches;
}

/** Whether each word starts a name, code or the initials of the town's district, region or country. */
function liesIn(town: Town, words: string[]): boolean {
  if (words.length === 0) return true;
  const country = feature(town.country)?.properties;
  const names = [
    town.district?.name,
    town.region?.name,
    town.region?.code,
    town.country,
    countryName(town.country),
    country?.iso1A3,
    ...(country?.aliases ?? []),
  ].flatMap((name = "") => {
    const parts = foldName(name).split(" ");
    return [...parts, parts.map((part) => part[0]).join("")];
  });
  // A postcode says nothing that the data could check.
  return words.every(
    (word) => /\d/.test(word) || names.some((name) => name.startsWith(word)),
  );
}
