import { around } from "geokdbush";
import type { Address } from "@/shared/contract";
import type { Point } from "@/shared/distance";
import { invalidField } from "../failure";
import { gazetteer, type Town } from "./gazetteer";
import { distinctLabels } from "./town-labels";
import { searchTowns } from "./town-search";

const SEARCH_RESULTS = 10;
const MAP_TOWNS = 20;
const MAP_RANGE_KM = 100;
const NON_LATIN_LETTER = /(?![\p{Script=Latin}\p{Script=Common}])\p{L}/u;

/** Towns for what somebody typed, best first, such as "são p", "Springfield, IL" or "paris france". */
export function findTowns(query: string, country?: string): Address[] {
  const towns = searchTowns(query, country, SEARCH_RESULTS);
  if (towns.length === 0 && NON_LATIN_LETTER.test(query))
    throw invalidField(
      "q",
      "no town was found; most are listed only in Latin letters, such as Tanta or Meerut",
    );
  const labels = distinctLabels(towns);
  return towns.map((town, at) => toAddress(town, labels[at]!));
}

/** The towns around a point, nearest first, labelled by name alone. */
export function townsNear({ lat, lng }: Point): Address[] {
  const { towns, index } = gazetteer();
  return around(index, lng, lat, MAP_TOWNS, MAP_RANGE_KM)
    .map((id) => towns[id]!)
    .map((town) => toAddress(town, town.name));
}

function toAddress({ lat, lng, country }: Town, label: string): Address {
  return { lat, lng, label, countryCode: country };
}
