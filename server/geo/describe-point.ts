import { iso1A2Code } from "@rapideditor/country-coder";
import type { Point } from "@/shared/distance";
import type { Town } from "./gazetteer";
import { townAndRegion } from "./town-labels";
import {
  bestTownNear,
  nearestTown,
  townsWithin,
  type NearTown,
} from "./towns-within";
import { usStateAt } from "./us-states";
import { timeZoneAt, zonesOf } from "./zones";

type Name = { label: string; countryCode: string };

/** A city's name reaches further than a village's: by about the cube root of their sizes. */
const SIZE_EXPONENT = 0.33;
/** No town counts as nearer, or the centre of each district would be cut out of its city. */
const CENTRE_KM = 0.5;

/** The label is a town of the same country, or else the coordinates. At sea the country is "ZZ". */
export function describePoint(point: Point): Name & { timeZone: string } {
  const timeZone = timeZoneAt(point);
  const countries = countriesAt(point, timeZone);
  for (const country of countries) {
    const label = labelIn(country, point);
    if (label) return { label, countryCode: country, timeZone };
  }
  return {
    label: `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`,
    // The country outlines are drawn far out to sea. The zone outlines end with territorial waters.
    countryCode: (!timeZone.startsWith("Etc/") && countries[0]) || "ZZ",
    timeZone,
  };
}

/** The territory, then its country. Puerto Rico has towns and emergency numbers of its own; the Canaries have Spain's. */
function countriesAt(point: Point, timeZone: string): string[] {
  const outlined = [
    ...new Set(
      (["territory", "country"] as const).flatMap(
        (level) => iso1A2Code([point.lng, point.lat], { level }) ?? [],
      ),
    ),
  ];
  if (outlined.some((country) => zonesOf(country).includes(timeZone)))
    return outlined;
  // The outlines are coarse at a border, and a zone may span countries. It takes both the zone and the nearest town to overrule them.
  const neighbour = nearestTown(point)?.country;
  return neighbour && zonesOf(neighbour).includes(timeZone)
    ? [neighbour]
    : outlined;
}

const namingTown = (
  point: Point,
  suits: (town: Town) => boolean,
): NearTown | undefined =>
  bestTownNear(point, ({ town, km }) =>
    suits(town)
      ? Math.max(km, CENTRE_KM) / town.size ** SIZE_EXPONENT
      : Infinity,
  );

function labelIn(country: string, point: Point): string | undefined {
  const state = country === "US" && usStateAt(point);
  if (state) {
    const named = namingTown(point, (town) => town.region?.code === state);
    return named && townAndRegion(named.town);
  }
  const named = namingTown(point, (town) => town.country === country);
  return (
    named &&
    (isRegionSure(point, named) ? townAndRegion(named.town) : named.town.name)
  );
}

/** With no outline to go by, a town of another region nearby may mean that the border lies between. */
const isRegionSure = (point: Point, { town, km }: NearTown): boolean =>
  townsWithin(point, 2 * km + 3).every(
    ({ town: other }) =>
      other.country !== town.country ||
      !other.region ||
      other.region === town.region,
  );
