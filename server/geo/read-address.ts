import { liesIn } from "./area-words";
import { foldName } from "./fold-name";
import {
  isWhole,
  matchStartOfName,
  matchWholeName,
  type NameMatch,
} from "./town-names";

/** One way to read a text: these words are a town, those before a street, and those after where it lies. */
export type Reading = {
  matches: NameMatch[];
  /** As typed. */
  street: string;
  /** The numbers after the town, as typed. */
  postcode: string;
  /** The start of the text, a comma or a postcode comes just before the town. */
  setApart: boolean;
  /** The end of the text, a comma or a number comes just after it. */
  endsCleanly: boolean;
  /** A short number follows, as after the name of a street: "Toledo, 12, Madrid". */
  numbered: boolean;
  /** What the words after it say of the town's region and country. */
  area: "unsaid" | "agrees" | "unknown";
};

type Word = {
  folded: string;
  from: number;
  to: number;
  afterComma: boolean;
  isNumber: boolean;
};

const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}'`‘’]*/gu;
/** A town is looked for in this many words from the end. */
const LAST_WORDS = 12;
const LONGEST_NAME = 6;
/** Shorter words in an address are abbreviations, and shorter numbers are doors. */
const SHORTEST_NAME = 3;
const SHORTEST_POSTCODE = 4;
const SHORTEST_CUT_NAME = 6;

function wordsOf(text: string): Word[] {
  let previousEnd = 0;
  return Array.from(text.matchAll(WORD), ({ 0: word, index: from }) => {
    const afterComma = /[,،;\n]/.test(text.slice(previousEnd, from));
    previousEnd = from + word.length;
    return { word, from, to: previousEnd, afterComma };
  })
    .slice(-LAST_WORDS)
    .map(({ word, ...place }) => ({
      ...place,
      folded: foldName(word),
      isNumber: /\p{N}/u.test(word),
    }));
}

/** Of towns with one name, those that the most of the following words fit. */
function bestFitting(
  matches: NameMatch[],
  after: Word[],
  halfTyped?: Word,
): Pick<Reading, "matches" | "area"> {
  if (after.length === 0) return { matches, area: "unsaid" };
  const fits = matches.map(
    ({ town }) =>
      after.filter((word) => liesIn(town, word.folded, word === halfTyped))
        .length,
  );
  const most = fits.reduce((a, b) => Math.max(a, b), 0);
  return {
    matches: matches.filter((_, at) => fits[at] === most),
    area: most === after.length ? "agrees" : "unknown",
  };
}

function readSpan(
  text: string,
  words: Word[],
  first: number,
  last: number,
): Reading | undefined {
  const [start, before, next] = [
    words[first]!,
    words[first - 1],
    words[last + 1],
  ];
  const name = foldName(text.slice(start.from, words[last]!.to));
  if (!name || (before && name.length < SHORTEST_NAME)) return undefined;
  const setApart =
    !before ||
    start.afterComma ||
    (before.isNumber && before.folded.length >= SHORTEST_POSTCODE);
  const endsCleanly = !next || next.afterComma || next.isNumber;
  // "Frankfurt" may stand for Frankfurt am Main, but "San" in "San Pedro Street" for none of its thousands.
  const mayBeCut =
    setApart && (name.length >= SHORTEST_CUT_NAME || endsCleanly);
  const named = matchWholeName(name).concat(
    mayBeCut ? matchStartOfName(name, next !== undefined) : [],
  );
  if (named.length === 0) return undefined;

  const after = words.slice(last + 1);
  const numbers = after.filter((word) => word.isNumber);
  return {
    ...bestFitting(
      named,
      after.filter((word) => !word.isNumber),
      setApart ? after.at(-1) : undefined,
    ),
    street: before
      ? text
          .slice(0, start.from)
          .replace(/[\s,،;]+$/, "")
          .trim()
      : "",
    postcode: numbers[0] ? text.slice(numbers[0].from, numbers.at(-1)!.to) : "",
    setApart,
    endsCleanly,
    numbered: next !== undefined && /^\p{N}{1,3}$/u.test(next.folded),
  };
}

/** The likeliest readings of a town's name, or of a whole address with or without its commas. */
export function readAddress(text: string): Reading[] {
  const words = wordsOf(text);
  const likely: Reading[] = [];
  const possible: Reading[] = [];
  for (let first = 0; first < words.length; first++) {
    for (
      let last = Math.min(words.length, first + LONGEST_NAME) - 1;
      last >= first;
      last--
    ) {
      const reading = readSpan(text, words, first, last);
      if (!reading) continue;
      const { area, street, setApart, endsCleanly, numbered, matches } =
        reading;
      if (numbered && area !== "unsaid") {
        possible.push(reading);
        continue;
      }
      // Such as "Springfield IL", "12 Elm St, Albany, New York" or a name alone.
      if ((area === "agrees" && setApart) || (area === "unsaid" && !street))
        return [reading];
      const standsAlone = setApart && endsCleanly && matches.some(isWhole);
      if (standsAlone || area === "agrees") likely.push(reading);
      else if (setApart || endsCleanly) possible.push(reading);
    }
  }
  return likely.length > 0 ? likely : possible;
}
