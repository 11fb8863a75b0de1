import type { Point } from "@/shared/distance";
import type { Town } from "./gazetteer";
import { readAddress, type Reading } from "./read-address";
import { isWhole, type NameMatch } from "./town-names";

/** Where the person who searches is. */
export type Searcher = { country?: string; near?: Point };
export type TownFound = { town: Town; street: string; wholeAddress: boolean };

/** Each is worth a town this many times as large. */
const WEIGHT = {
  wholeName: 40,
  otherName: 3,
  startOfName: 1,
  laterWord: 0.2,
  namedFirst: 30,
  nearby: 20,
  homeCountry: 300,
};
const NEARBY_DEGREES = 0.4;
/** In thousands: known all over its country, and all over the world. */
const SIZE = { city: 200, metropolis: 1000 };
/** As in "Rue de Lyon" and "Isle of Dogs", where the town is part of the street's name. */
const JOINING_WORD = /\b(de|del|des|di|do|da|du|la|le|of)$/i;

const isNear = (town: Town, { near }: Searcher): boolean =>
  near !== undefined &&
  Math.abs(town.lat - near.lat) < NEARBY_DEGREES &&
  Math.abs(town.lng - near.lng) < NEARBY_DEGREES;

/** Best first, and those in the searcher's country before the rest. */
export function searchTowns(
  query: string,
  searcher: Searcher,
  limit: number,
): TownFound[] {
  const isHome = (town: Town): number =>
    Number(town.country === searcher.country);
  // One letter matches tens of thousands, so only the best so far are kept and sorted.
  let best: { match: NameMatch; reading: Reading; score: number }[] = [];
  for (const reading of readAddress(query)) {
    for (const match of reading.matches) {
      const { town, part } = match;
      const score =
        WEIGHT[part] *
        town.size *
        (reading.street ? 1 : WEIGHT.namedFirst) *
        (isHome(town)
          ? WEIGHT.homeCountry * (isNear(town, searcher) ? WEIGHT.nearby : 1)
          : 1);
      if (score <= (best[limit - 1]?.score ?? 0)) continue;
      const sameTown = best.find((one) => one.match.town === town);
      if (sameTown && sameTown.score >= score) continue;
      best = [
        ...best.filter((one) => one !== sameTown),
        { match, reading, score },
      ]
        .sort((a, b) => b.score - a.score)
        .slice(0, limit);
    }
  }
  return best
    .map(({ match, reading }) => ({
      town: match.town,
      street: [reading.street, reading.postcode].filter(Boolean).join(", "),
      wholeAddress: isWholeAddress(reading, match, searcher),
    }))
    .sort((a, b) => isHome(b.town) - isHome(a.town));
}

/** Whether a text is a street and its town, rather than a street or a building that shares a town's name. */
function isWholeAddress(
  { street, setApart, endsCleanly, numbered, area }: Reading,
  match: NameMatch,
  searcher: Searcher,
): boolean {
  const { town } = match;
  if (!isWhole(match) || !/\p{L}{2}/u.test(street) || JOINING_WORD.test(street))
    return false;
  // "Apt 4" is a flat, and "Dublin 4" a part of town.
  if (numbered && town.size < SIZE.city) return false;
  if (area === "agrees") return true;
  // "Via Roma 5" is a street, and "5 Deansgate Manchester" is not.
  if (!endsCleanly || !(setApart || /^\p{N}/u.test(street))) return false;
  if (isNear(town, searcher) || town.size >= SIZE.metropolis) return true;
  const atHome = town.country === (searcher.country ?? town.country);
  return atHome && (setApart || town.size >= SIZE.city);
}
