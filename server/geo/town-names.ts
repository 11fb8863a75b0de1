import { foldName } from "./fold-name";
import { gazetteer, type Town } from "./gazetteer";
import { OTHER_NAMES } from "./other-names";

export type NameMatch = {
  town: Town;
  part: "wholeName" | "startOfName" | "laterWord";
};

type Entry = { town: Town; name: string };

const KEY_LENGTH = 2;

let index: Map<string, Entry[]> | undefined;

/** Folded names, under the first letter and the first two of each of their words. Built on first use. */
export const townIndex = (): Map<string, Entry[]> => (index ??= buildIndex());

function buildIndex(): Map<string, Entry[]> {
  const built = new Map<string, Entry[]>();
  function file(key: string, entry: Entry) {
    const entries = built.get(key);
    if (!entries) built.set(key, [entry]);
    else if (entries.at(-1) !== entry) entries.push(entry);
  }
  for (const town of gazetteer().towns) {
    const others =
      town.size > 0 && OTHER_NAMES[`${town.name}, ${town.country}`];
    for (const name of [town.name, ...(others || [])]) {
      const entry = { town, name: foldName(name) };
      for (const word of entry.name.split(" ")) {
        file(word.slice(0, 1), entry);
        file(word.slice(0, KEY_LENGTH), entry);
      }
    }
  }
  return built;
}

/** `typed` is folded. `finished` says that other words follow, so that its last one is not half typed. */
export function matchName(typed: string, finished: boolean): NameMatch[] {
  const start = finished ? `${typed} ` : typed;
  const laterWord = ` ${typed}`;
  const matches: NameMatch[] = [];
  for (const { town, name } of townIndex().get(
    typed.slice(0, KEY_LENGTH).trim(),
  ) ?? []) {
    if (name === typed) matches.push({ town, part: "wholeName" });
    else if (name.length <= typed.length) continue;
    else if (name.startsWith(start))
      matches.push({ town, part: "startOfName" });
    else if (!finished && name.includes(laterWord))
      matches.push({ town, part: "laterWord" });
  }
  return matches;
}
