import { toLatinDigits } from "@/shared/digits";
import type { Point } from "@/shared/distance";

const LINK = /\b(?:https?:\/\/|geo:|maps:)\S+/i;
const DEGREES = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
const PAIR = String.raw`${DEGREES}[\s+]*[,~][\s+]*${DEGREES}(?![\d.]|[\s+]*[a-z])`;

const patterns = (...sources: string[]): RegExp[] =>
  sources.map((source) => new RegExp(source, "i"));

/** Where links keep the latitude and longitude of the place that they mark. */
const MARKED = patterns(
  `.*!3d${DEGREES}!4d${DEGREES}`,
  `[?&]mlat=${DEGREES}&mlon=${DEGREES}`,
  String.raw`[?&](?:q|query|daddr|destination|coordinate|to|pt)=(?:loc:|ll\.)?${PAIR}`,
  `/(?:place|search|dir/[^/]*)/${PAIR}`,
  `^geo:(?!.*[?&]z=)${PAIR}`,
  // Apple and Waze mark `ll` when the link names it or leads there.
  `^(?=.*[?&](?:q|address|navigate)=).*[?&]ll=${PAIR}`,
);
/** The middle of what the map showed. That is a door only from very close, and never for a route. */
const IN_VIEW = patterns(
  `(?:^geo:|/@|[?&](?:ll|cp|center)=)${PAIR}`,
  String.raw`#map=[\d.]+/${DEGREES}/${DEGREES}`,
);
const VIEW_ZOOM = /(?:#map=|[?&](?:z|zoom|lvl)=)([\d.]+)|,([\d.]+)z\b/;
const DOOR_ZOOM = 17;
const ROUTE = /\/dir(ections)?\b/;

export type PastedPin = { pin: Point; isDoor: boolean };

/** Three decimals at least, which no house or flat number has. Four after a comma, which also groups thousands. */
const DECIMAL = String.raw`([-+]?\d{1,3}(?:\.\d{3,}|,\d{4,}))°?`;
const DECIMAL_PAIR = new RegExp(
  String.raw`(?:^|[\s(])${DECIMAL}[\s,;،]+${DECIMAL}\)?`,
);
const SEXAGESIMAL = String.raw`(\d{1,3}(?:[.,]\d+)?)\s*[°º]\s*(?:(\d{1,2}(?:[.,]\d+)?)\s*['′’]\s*)?(?:(\d{1,2}(?:[.,]\d+)?)\s*(?:["″”]|'')\s*)?`;
/** West is O in Spanish and French. */
const COMPASS_PAIR = new RegExp(
  String.raw`${SEXAGESIMAL}([NS])[\s,;،]*${SEXAGESIMAL}([EWO])\b`,
  "i",
);

const toNumber = (text = "0"): number => Number(text.replace(",", "."));

/** 0,0 is how a link says that it has no position. */
function toPin(lat: number, lng: number, isDoor = true): PastedPin | undefined {
  const onEarth = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return onEarth && (lat !== 0 || lng !== 0)
    ? { pin: { lat, lng }, isDoor }
    : undefined;
}

function pinOfLink([link]: string[]): PastedPin | undefined {
  const unescaped = link!.replace(/%([2-7][\da-f])/gi, (_, code: string) =>
    String.fromCharCode(parseInt(code, 16)),
  );
  const longitudeFirst = /^https?:\/\/([^/]+\.)?yandex\./i.test(unescaped);
  const [, named, suffixed] = VIEW_ZOOM.exec(unescaped) ?? [];
  const showsDoor =
    Number(named ?? suffixed) >= DOOR_ZOOM && !ROUTE.test(unescaped);
  for (const pattern of [...MARKED, ...IN_VIEW]) {
    const pair = pattern.exec(unescaped)?.slice(1).map(Number);
    if (longitudeFirst) pair?.reverse();
    const pin =
      pair && toPin(pair[0]!, pair[1]!, showsDoor || MARKED.includes(pattern));
    if (pin) return pin;
  }
  return undefined;
}

function compassDegrees([degrees, minutes, seconds, side]: string[]): number {
  const size =
    toNumber(degrees) + toNumber(minutes) / 60 + toNumber(seconds) / 3600;
  return /[NE]/i.test(side!) ? size : -size;
}

const READERS: [RegExp, (match: string[]) => PastedPin | undefined][] = [
  [LINK, pinOfLink],
  [
    COMPASS_PAIR,
    (match) =>
      toPin(compassDegrees(match.slice(1)), compassDegrees(match.slice(5))),
  ],
  [DECIMAL_PAIR, ([, lat, lng]) => toPin(toNumber(lat), toNumber(lng))],
];

/** The coordinates in a text, or in a maps link within it, and the text without them. No link is ever opened. */
export function readPin(
  text: string,
): (PastedPin & { rest: string }) | undefined {
  // Each replacement keeps the length, so a match's place holds for the original too.
  const readable = toLatinDigits(text)
    .replace(/[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, " ")
    .replace(/−/g, "-")
    .replace(/٫/g, ".");
  for (const [pattern, read] of READERS) {
    const match = pattern.exec(readable);
    const pin = match && read(match);
    if (!pin) continue;
    const rest = [
      text.slice(0, match.index),
      text.slice(match.index + match[0].length),
    ]
      .map((part) => part.replace(/^[\s,،]+|[\s,،]+$/g, ""))
      .filter(Boolean)
      .join(", ");
    return { ...pin, rest };
  }
  return undefined;
}

/** Such as a short link, which only its own server could expand. */
export const hasLinkWithoutPin = (text: string): boolean =>
  LINK.test(text) && !readPin(text);
