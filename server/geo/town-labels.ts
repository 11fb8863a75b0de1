import type { Town } from "./gazetteer";

const countryNames = new Intl.DisplayNames("en", { type: "region" });

const countryName = (code: string): string => countryNames.of(code) ?? code;

const joinNames = (...names: (string | undefined)[]): string =>
  [...new Set(names)].filter(Boolean).join(", ");

/** For somebody who is there: "Springfield, Illinois". */
export const townAndRegion = (town: Town): string =>
  joinNames(town.name, town.region?.name);

/** For a list of search results, with the district wherever two towns would read the same. */
export function distinctLabels(towns: readonly Town[]): string[] {
  const label = (town: Town, district?: string): string =>
    joinNames(
      town.name,
      district,
      town.region?.name,
      countryName(town.country),
    );
  const short = towns.map((town) => label(town));
  const long = towns.map((town, at) =>
    isRepeated(short, at) ? label(town, town.district?.name) : short[at]!,
  );
  return towns.map(({ lat, lng }, at) =>
    isRepeated(long, at)
      ? `${long[at]} (${lat.toFixed(2)}, ${lng.toFixed(2)})`
      : long[at]!,
  );
}

const isRepeated = (labels: string[], at: number): boolean =>
  labels.some((label, other) => other !== at && label === labels[at]);
