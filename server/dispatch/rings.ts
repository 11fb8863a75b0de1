import { sql, type SQL } from "drizzle-orm";
import {
  EARTH_RADIUS_KM,
  toDegrees,
  toRadians,
  type Point,
} from "@/shared/distance";
import { LIMITS } from "@/shared/limits";
import { arg } from "../db/prepared";
import { bandOf } from "../providers/positions";
import { kmBetween } from "./offerable";

const RING_EDGES_KM = [0.25, 1, 4, 16, LIMITS.maxRadiusKm];
/** Keeps rounding from shaving anything off a box. */
const MARGIN = 1.0001;

/** Degrees of latitude that a kilometre spans at most. */
export const DEGREES_PER_KM = toDegrees(MARGIN / EARTH_RADIUS_KM);

function boxAround({ lat, lng }: Point, km: number) {
  const height = km * DEGREES_PER_KM;
  // Not a number where the circle takes in a pole.
  const width = toDegrees(
    Math.asin(Math.sin(toRadians(height)) / Math.cos(toRadians(lat))),
  );
  const wraps = !(Math.abs(lng) + width < 180);
  return {
    south: bandOf(lat - height),
    north: bandOf(lat + height),
    west: wraps ? -180 : lng - width,
    east: wraps ? 180 : lng + width,
  };
}

/** The value to bind as `rings`. */
export function ringsAround(centre: Point): string {
  return JSON.stringify(
    RING_EDGES_KM.map((edge, index) => ({
      lat: centre.lat,
      lng: centre.lng,
      beyond: RING_EDGES_KM[index - 1] ?? -1,
      edge,
      ...boxAround(centre, edge),
    })),
  );
}

/**
 * The providers of the service bound as `serviceTypeId`, by distance, as `near` rows. The rings widen only as far as the rows are read, so a query
 * that stops at its first match looks at few providers however many there are.
 */
export const nearestFirst = (positionFilter: SQL): SQL => sql`(
  select inside.* from json_to_recordset(${arg("rings")})
    as ring(lat float8, lng float8, beyond float8, edge float8, south int, north int, west float8, east float8)
  cross join lateral (
    select * from (
      select spot.provider_id, spot.reported_at, ${kmBetween("ring", "spot")} as km
      from generate_series(ring.south, ring.north) band
      cross join lateral (
        select * from service_spots spot
        where spot.service_type_id = ${arg("serviceTypeId")} and spot.band = band.band
          and spot.lng between ring.west and ring.east and ${positionFilter}
        offset 0
      ) spot
      offset 0
    ) boxed
    where km > ring.beyond and km <= ring.edge
    order by km, provider_id
  ) inside
  offset 0
)`;
