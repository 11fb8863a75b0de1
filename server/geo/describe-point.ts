import { iso1A2Code } from "@rapideditor/country-coder";
import { around } from "geokdbush";
import type { Point } from "@/shared/distance";
import { gazetteer } from "./gazetteer";
import { townAndRegion } from "./town-labels";
import { timeZoneAt } from "./zones";

const NAMING_RANGE_KM = 50;

/** The label is the nearest town of the same country, or else the coordinates. At sea the country is "ZZ". */
export function describePoint(point: Point): {
  label: string;
  countryCode: string;
  timeZone: string;
} {
  const { lat, lng } = point;
  const { towns, index } = gazetteer();
  // Puerto Rico and Hong Kong have towns and emergency numbers of their own. The Canaries have Spain's.
  const territory = iso1A2Code([lng, lat], { level: "territory" });
  const country = iso1A2Code([lng, lat]);
  const nearestIn = (code: string | null) =>
    around(
      index,
      lng,
      lat,
      1,
      NAMING_RANGE_KM,
      (id) => towns[id]!.country === code,
    ).map((id) => towns[id]!)[0];
  const town = nearestIn(territory) ?? nearestIn(country);
  const timeZone = timeZoneAt(point);
  // The country outlines are drawn far out to sea. The zone outlines end with territorial waters.
  const countryWithoutTown = timeZone.startsWith("Etc/") ? null : territory;
  return {
    label: town ? townAndRegion(town) : `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
    countryCode: town?.country ?? countryWithoutTown ?? "ZZ",
    timeZone,
  };
}
