import type { Address, FoundTown } from "@/shared/contract";
import type { Point } from "@/shared/distance";
import { invalidField } from "../failure";
import type { Town } from "./gazetteer";
import { distinctLabels } from "./town-labels";
import { searchTowns } from "./town-search";
import { townsWithin, type NearTown } from "./towns-within";

const SEARCH_RESULTS = 10;
const MAP_TOWNS = 20;
const MAP_RANGES_KM = [6, 12, 25, 50, 100];
const NON_LATIN_LETTER = /(?![\p{Script=Latin}\p{Script=Common}])\p{L}/u;

/** Towns for what somebody typed, best first, such as "são p", "paris france" or "12 Elm St, Chicago, IL 60601". */
export function findTowns(
  query: string,
  country?: string,
  near?: Point,
): FoundTown[] {
  const found = searchTowns(query, { country, near }, SEARCH_RESULTS);
  if (found.length === 0 && NON_LATIN_LETTER.test(query))
    throw invalidField(
      "q",
      "no town was found; only large ones are listed in Arabic and Devanagari, so try Latin letters",
    );
  const labels = distinctLabels(found.map(({ town }) => town));
  return found.map(({ town, street, wholeAddress }, at) => ({
    ...toAddress(town, labels[at]!),
    ...(street && { street }),
    ...(wholeAddress && { wholeAddress }),
  }));
}

/** The towns around a point, nearest first, labelled by name alone. */
export function townsNear(point: Point): Address[] {
  let near: NearTown[] = [];
  for (const rangeKm of MAP_RANGES_KM) {
    near = townsWithin(point, rangeKm);
    if (near.length >= MAP_TOWNS) break;
  }
  return near
    .sort((a, b) => a.km - b.km)
    .slice(0, MAP_TOWNS)
    .map(({ town }) => toAddress(town, town.name));
}

function toAddress({ lat, lng, country }: Town, label: string): Address {
  return { lat, lng, label, countryCode: country };
}
