import { toPlainText } from "./digits";
import { LIMITS } from "./limits";

/** ISO 4217's exceptions to two decimals. `Intl` is not asked, since its answer differs between devices. */
const DECIMALS: [number, string][] = [
  [0, "BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF"],
  [3, "BHD IQD JOD KWD LYD OMR TND"],
  [4, "CLF UYW"],
];

export function decimalsOf(currency: string): number {
  const exception = DECIMALS.find(([, codes]) =>
    codes.split(" ").includes(currency),
  );
  return exception?.[0] ?? 2;
}

/** 1999 in USD is "19.99": what an amount field starts with. */
export function toDecimalText(minor: number, currency: string): string {
  const decimals = decimalsOf(currency);
  const digits = String(Math.abs(minor)).padStart(decimals + 1, "0");
  const point = digits.length - decimals;
  const fraction = decimals ? `.${digits.slice(point)}` : "";
  return `${minor < 0 ? "-" : ""}${digits.slice(0, point)}${fraction}`;
}

export type AmountFault = "malformed" | "ambiguous" | "too_precise" | "too_big";
export type TypedAmount = { minor: number } | { fault: AmountFault };

const ARABIC_POINT = "\u066b";
/** Spaces, apostrophes and the Arabic thousands mark only ever group digits. */
const GROUP_MARKS = /[\s'\u2019\u066c]/g;
/** In threes, or in twos before the last three as in India, with one kind of mark. */
const GROUPED = /^[1-9]\d{0,2}([., ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

/** The whole part and the fraction. A last mark that also occurs earlier groups digits. */
function splitAtPoint(text: string): [whole: string, fraction: string] {
  const [, whole = "", mark = "", fraction = ""] =
    /^(.*)([.,\u066b])(\d*)$/.exec(text) ?? [];
  return mark && !whole.includes(mark) ? [whole, fraction] : [text, ""];
}

/** Reads "19.99", "19,99", "1 234,50" or "١٩٫٩٩". "1,234" could be either of two amounts, so it is refused. */
export function parseAmount(typed: string, currency: string): TypedAmount {
  const text = toPlainText(typed)
    .replace(GROUP_MARKS, " ")
    .replace(/\u060c/g, ",");
  const decimals = decimalsOf(currency);
  let [whole, fraction] = splitAtPoint(text);

  if (fraction && GROUPED.test(text) && !text.includes(ARABIC_POINT)) {
    if (decimals === 0) [whole, fraction] = [text, ""];
    // A three-decimal currency is written "5.000", by `toDecimalText` too.
    else if (decimals !== 3 || text.includes(","))
      return { fault: "ambiguous" };
  }
  if (!/\d/.test(text) || !(/^\d*$/.test(whole) || GROUPED.test(whole)))
    return { fault: "malformed" };
  if (/[1-9]/.test(fraction.slice(decimals))) return { fault: "too_precise" };

  const minor = Number(
    whole.replace(/\D/g, "") +
      fraction.slice(0, decimals).padEnd(decimals, "0"),
  );
  return minor > LIMITS.maxAmountMinor ? { fault: "too_big" } : { minor };
}
