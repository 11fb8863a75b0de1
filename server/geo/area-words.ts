import { feature } from "@rapideditor/country-coder";
import { LANGUAGES } from "@/shared/vocabulary";
import { foldName } from "./fold-name";
import type { Area, Town } from "./gazetteer";
import { tableRows } from "./tables";

const COUNTRY_NAMES = LANGUAGES.map(
  (language) => new Intl.DisplayNames(language, { type: "region" }),
);

const knownWords = new Map<Area | string, string[]>();
let abbreviations: Map<string, string> | undefined;

/** Whether a folded word is in a name, the code or the initials of the town's district, region or country. */
export function liesIn(
  { district, region, country }: Town,
  word: string,
  halfTyped: boolean,
): boolean {
  return [district, region, country].some(
    (place) =>
      place &&
      wordsFor(place).some((own) =>
        halfTyped ? own.startsWith(word) : own === word,
      ),
  );
}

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
  if (typeof place !== "string") {
    abbreviations ??= new Map(
      tableRows("region-codes.tsv") as Iterable<[string, string]>,
    );
    return [place.name, place.code, abbreviations.get(place.code) ?? ""];
  }
  const { iso1A3 = "", aliases = [] } = feature(place)?.properties ?? {};
  return [
    place,
    iso1A3,
    ...aliases,
    ...COUNTRY_NAMES.map((names) => names.of(place) ?? ""),
  ];
}
