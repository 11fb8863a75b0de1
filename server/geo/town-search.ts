import { feature } from "@rapideditor/country-coder";
import { LANGUAGES } from "@/shared/vocabulary";
import { foldName } from "./fold-name";
import type { Area, Town } from "./gazetteer";
import { matchName, type NameMatch } from "./town-names";

/** Each is worth a town this many times as large. */
const WEIGHT = {
  wholeName: 40,
  startOfName: 1,
  laterWord: 0.2,
  homeCountry: 300,
};
const SMALL_TOWN_SIZE = 5;
const MAX_WORDS = 8;
const COUNTRY_NAMES = LANGUAGES.map(
  (language) => new Intl.DisplayNames(language, { type: "region" }),
);

/** Best first, and those in `homeCountry` before the rest. */
export function searchTowns(
  query: string,
  homeCountry: string | undefined,
  limit: number,
): Town[] {
  const isHome = (town: Town): number => Number(town.country === homeCountry);
  // One letter matches tens of thousands, so only the best so far are kept and sorted.
  const best: { town: Town; score: number }[] = [];
  for (const { town, part } of matchAddress(query)) {
    const score =
      WEIGHT[part] *
      (town.size || SMALL_TOWN_SIZE) *
      (isHome(town) ? WEIGHT.homeCountry : 1);
    if (score <= (best[limit - 1]?.score ?? 0)) continue;
    const underOtherName = best.find((one) => one.town === town);
    if (underOtherName)
      underOtherName.score = Math.max(underOtherName.score, score);
    else best.push({ town, score });
    best.sort((a, b) => b.score - a.score).splice(limit);
  }
  return best.map(({ town }) => town).sort((a, b) => isHome(b) - isHome(a));
}

/**
 * The first words are read as a town and the rest as where it lies, longest name first, so that
 * "paris france" needs no comma. Failing that, what stands before the first comma is a street.
 */
function matchAddress(query: string): NameMatch[] {
  for (const text of new Set([query, query.slice(query.search(/[,،]/) + 1)])) {
    const words = foldName(text).split(" ").filter(Boolean).slice(0, MAX_WORDS);
    for (let nameLength = words.length; nameLength > 0; nameLength--) {
      const where = words.slice(nameLength);
      const name = words.slice(0, nameLength).join(" ");
      const matches = matchName(name, where.length > 0).filter(({ town }) =>
        where.every((word) => liesIn(town, word)),
      );
      if (matches.length > 0) return matches;
    }
  }
  return [];
}

/** Whether the word starts a name, code or the initials of the town's district, region or country. */
function liesIn({ district, region, country }: Town, word: string): boolean {
  return (
    // A postcode says nothing that the data could check.
    /\d/.test(word) ||
    [district, region, country].some(
      (place) => place && wordsFor(place).some((own) => own.startsWith(word)),
    )
  );
}

const knownWords = new Map<Area | string, string[]>();

function wordsFor(place: Area | string): string[] {
  let words = knownWords.get(place);
  if (!words) {
    words = namesOf(place).flatMap((name) => {
      const parts = foldName(name).split(" ");
      return [...parts, parts.map((part) => part[0]).join("")];
    });
    knownWords.set(place, words);
  }
  return words;
}

function namesOf(place: Area | string): string[] {
  if (typeof place !== "string") return [place.name, place.code];
  const { iso1A3 = "", aliases = [] } = feature(place)?.properties ?? {};
  return [
    place,
    iso1A3,
    ...aliases,
    ...COUNTRY_NAMES.map((names) => names.of(place) ?? ""),
  ];
}
