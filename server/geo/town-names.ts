import { foldName } from "./fold-name";
import { gazetteer, SMALL_TOWN_SIZE, townsAt, type Town } from "./gazetteer";
import { tableRows } from "./tables";

export type NameMatch = {
  town: Town;
  part: "wholeName" | "otherName" | "startOfName" | "laterWord";
};

export const isWhole = ({ part }: NameMatch): boolean =>
  part === "wholeName" || part === "otherName";

type Entry = [name: string, town: Town];
/** Sorted by folded name. Arrays side by side take a third of the memory of one array of entries. */
type NameList = { names: string[]; towns: Town[]; sizes: Uint16Array };
type TownIndex = Record<"names" | "laterWords" | "otherLatinNames", NameList>;

/** A start such as "s" fits thousands of names. Beyond this many, only larger towns count until more is typed. */
const MANY_NAMES = 400;

let index: TownIndex | undefined;

/** Built on first use. */
export const townIndex = (): TownIndex => (index ??= buildIndex());

function toList(entries: Entry[]): NameList {
  entries.sort((a, b) => (a[0] < b[0] ? -1 : Number(a[0] > b[0])));
  const towns = entries.map(([, town]) => town);
  return {
    names: entries.map(([name]) => name),
    towns,
    sizes: new Uint16Array(towns.map(({ size }) => size)),
  };
}

function buildIndex(): TownIndex {
  const places = gazetteer();
  const names = places.towns.map((town): Entry => [foldName(town.name), town]);
  // Matched only whole: by their start, "san" would find Shanghai, which is "Sanghaj" in Hungarian.
  const otherLatinNames: Entry[] = [];
  for (const [lat, lng, ...others] of tableRows("other-names.tsv")) {
    for (const town of townsAt(places, Number(lat), Number(lng))) {
      for (const name of others)
        (/^[a-z]/.test(name) ? otherLatinNames : names).push([name, town]);
    }
  }
  const laterWords: Entry[] = [];
  for (const [name, town] of names) {
    for (let at = name.indexOf(" "); at >= 0; at = name.indexOf(" ", at + 1))
      laterWords.push([name.slice(at + 1), town]);
  }
  return {
    names: toList(names),
    laterWords: toList(laterWords),
    otherLatinNames: toList(otherLatinNames),
  };
}

function firstNotBefore(names: string[], name: string): number {
  let [low, high] = [0, names.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (names[middle]! < name) low = middle + 1;
    else high = middle;
  }
  return low;
}

function between(
  { names, towns, sizes }: NameList,
  from: string,
  before: string,
  part: NameMatch["part"],
): NameMatch[] {
  const first = firstNotBefore(names, from);
  const end = firstNotBefore(names, before);
  const smallest = (SMALL_TOWN_SIZE * (end - first)) / MANY_NAMES;
  const matches: NameMatch[] = [];
  for (let at = first; at < end; at++) {
    if (sizes[at]! >= smallest) matches.push({ town: towns[at]!, part });
  }
  return matches;
}

/** The towns with exactly this folded name. */
export function matchWholeName(name: string): NameMatch[] {
  const { names, otherLatinNames } = townIndex();
  return between(names, name, `${name}\0`, "wholeName").concat(
    between(otherLatinNames, name, `${name}\0`, "otherName"),
  );
}

/** The towns with a longer name that starts so. `finished` says that other words follow, so that the last one is not half typed. */
export function matchStartOfName(
  start: string,
  finished: boolean,
): NameMatch[] {
  const { names, laterWords } = townIndex();
  if (finished)
    return between(names, `${start} `, `${start} \uffff`, "startOfName");
  return between(names, `${start}\0`, `${start}\uffff`, "startOfName").concat(
    between(laterWords, start, `${start}\uffff`, "laterWord"),
  );
}
