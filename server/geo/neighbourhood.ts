import { around } from "geokdbush";
import type { Point } from "@/shared/distance";
import { gazetteer } from "./gazetteer";

const RANGE_KM = 50;

/** The nearest named place however small, such as "Lambeth" in London. Undefined at sea. */
export function neighbourhoodAt({ lat, lng }: Point): string | undefined {
  const { towns, index } = gazetteer();
  const [nearest] = around(index, lng, lat, 1, RANGE_KM);
  return nearest === undefined ? undefined : towns[nearest]!.name;
}
