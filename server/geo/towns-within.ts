import { EARTH_RADIUS_KM, toRadians, type Point } from "@/shared/distance";
import { gazetteer, type Town } from "./gazetteer";

export type NearTown = { town: Town; km: number };

const KM_PER_DEGREE = toRadians(1) * EARTH_RADIUS_KM;

/**
 * In no order. It reads a box of the index, so an empty sea costs nothing; a search outwards for the
 * nearest town that suits can walk the whole world.
 */
export function townsWithin({ lat, lng }: Point, rangeKm: number): NearTown[] {
  const { towns, index } = gazetteer();
  const narrowing = Math.max(0.01, Math.cos(toRadians(lat)));
  const north = rangeKm / KM_PER_DEGREE;
  const east = north / narrowing;
  const centres =
    Math.abs(lng) + east > 180 ? [lng, lng - 360 * Math.sign(lng)] : [lng];
  const found: NearTown[] = [];
  for (const centre of centres) {
    for (const id of index.range(
      centre - east,
      lat - north,
      centre + east,
      lat + north,
    )) {
      const town = towns[id]!;
      const km =
        KM_PER_DEGREE *
        Math.sqrt(
          ((town.lng - centre) * narrowing) ** 2 + (town.lat - lat) ** 2,
        );
      if (km <= rangeKm) found.push({ town, km });
    }
  }
  return found;
}

/** The wide range is tried only where the short one is empty, so neither holds many towns. */
const RANGES_KM = [12, 50];

/** The town within 50 km with the lowest cost. A cost of Infinity rules a town out. */
export function bestTownNear(
  point: Point,
  costOf: (near: NearTown) => number,
): NearTown | undefined {
  for (const rangeKm of RANGES_KM) {
    let best: NearTown | undefined;
    let lowest = Infinity;
    for (const near of townsWithin(point, rangeKm)) {
      const cost = costOf(near);
      if (cost < lowest) [best, lowest] = [near, cost];
    }
    if (best) return best;
  }
  return undefined;
}

export const nearestTown = (point: Point): Town | undefined =>
  bestTownNear(point, ({ km }) => km)?.town;
