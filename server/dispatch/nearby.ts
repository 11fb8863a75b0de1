import { sql } from "drizzle-orm";
import type { PointKind } from "@/drizzle/schema";
import { toDegrees, toRadians, type Point } from "@/shared/distance";
import { LIMITS } from "@/shared/limits";
import type { Db } from "../db/database";
import { arg, constant, preparedSql } from "../db/prepared";
import { BANDS_PER_DEGREE } from "../providers/positions";
import type { Provider } from "./facts";
import {
  DEGREES_PER_KM,
  hasJobDuring,
  hasOpenOffer,
  kmBetween,
} from "./narrowing";
import { growingPages, readProviders } from "./read-facts";

/** How far from an area's centre its jobs may lie. */
export const MAX_SPREAD_KM = 1;
export const WIDEN_BY = 8;
const FIRST_DEPTH = 16;
const CROWD = 250;
const FARTHEST_KM = LIMITS.maxRadiusKm + MAX_SPREAD_KM;
const RING_EDGES_KM = [0.5, 1, 2, 4, 8, 16, 32, FARTHEST_KM];
const ROUNDING_KM = 0.001;

/** Whom to find. Each optional field leaves out more of them. */
export type Area = Point & {
  serviceTypeId: string;
  kind: PointKind;
  /** How much nearer than the centre a job may be to a provider. */
  spreadKm?: number;
  heardSince?: number;
  /** Leaves out those with a job then, and for bases those with a reservation too. */
  busyFrom?: number;
  busyUntil?: number;
  /** A booking whose reservation counts as released. */
  releasedId?: string | null;
  /** Leaves out those who hold an offer of this kind. */
  isNow?: boolean;
};

export type Nearby = {
  /** Those with the fewest trades first, then those online, then the nearest. */
  ids: string[];
  /** Everyone up to this distance from the centre was considered. */
  reachKm: number;
};

/** Degrees of longitude that a kilometre spans at most. Near a pole or the 180th meridian, every ring takes them all. */
function lngPerKm({ lat, lng }: Point): number {
  const height = toRadians(FARTHEST_KM * DEGREES_PER_KM);
  const width = toDegrees(
    Math.asin(Math.sin(height) / Math.cos(toRadians(lat))),
  );
  return Math.abs(lng) + width < 180
    ? width / FARTHEST_KM
    : 360 / Math.min(...RING_EDGES_KM);
}

const bandAt = (sign: "+" | "-") =>
  sql`floor((area.lat ${sql.raw(sign)} ring.edge * ${constant(DEGREES_PER_KM)}) * ${constant(BANDS_PER_DEGREE)})::int`;

const kmToPoint = kmBetween("area", "point");

/** The rings are read in order and only until the limit is met, so the cost follows `depth` and not the city. */
const nearestPoints = sql`
  select inside.*
  from (values ${sql.raw(RING_EDGES_KM.map((edge, index) => `(${RING_EDGES_KM[index - 1] ?? -1}::float8, ${edge}::float8)`).join())}) ring(beyond, edge)
  cross join lateral (
    select point.provider_id, ${kmToPoint} as km from service_points point
    where point.service_type_id = area."serviceTypeId" and point.kind = area.kind
      and point.band = any(array(select generate_series(${bandAt("-")}, ${bandAt("+")})))
      and abs(point.lat - area.lat) <= ring.edge * ${constant(DEGREES_PER_KM)}
      and point.lng between area.lng - ring.edge * area."lngPerKm" and area.lng + ring.edge * area."lngPerKm"
      and (point.heard_at >= area."heardSince") is not false
      and width_bucket(${kmToPoint}, array[ring.beyond, ring.edge]) = 1
      and (area."isNow" is null or not ${hasOpenOffer(sql`point.provider_id`, sql`area."isNow"`)})
    order by km, point.provider_id limit area.depth
  ) inside
  limit area.depth`;

const mayBeFit = sql`
  provider.approved and near.km <= provider.radius_km + coalesce(area."spreadKm", 0) + ${constant(ROUNDING_KM)}
  and (area."busyFrom" is null or not ${hasJobDuring(sql`near.provider_id`, sql`area."busyFrom"`, sql`area."busyUntil"`)})
  and (area."busyFrom" is null or area.kind <> 'base' or not exists (
    select from reservations held
    where held.provider_id = near.provider_id and held.booking_id is distinct from area."releasedId"
      and held.busy_until > area."busyFrom" and held.busy_from < area."busyUntil"))`;

const selectNearby = preparedSql<{
  ids: string[] | null;
  reachKm: number | null;
}>(sql`
  select found.*
  from json_to_recordset(${arg("areas")}) area(
    serial int, depth int, lat float8, lng float8, "lngPerKm" float8, "serviceTypeId" uuid, kind text, "spreadKm" float8,
    "heardSince" bigint, "busyFrom" bigint, "busyUntil" bigint, "releasedId" uuid, "isNow" boolean)
  cross join lateral (
    select case when count(*) = area.depth then max(near.km) end as "reachKm",
      json_agg(near.provider_id order by cardinality(provider.service_type_ids), not provider.online, near.km, near.provider_id)
        filter (where ${mayBeFit}) as ids
    from (${nearestPoints}) near join provider_profiles provider on provider.user_id = near.provider_id
  ) found
  order by area.serial`);

/** For each area, those of its `depth` nearest providers who may be fit. */
export async function findNearby(
  db: Db,
  areas: (Area & { depth: number })[],
): Promise<Nearby[]> {
  if (areas.length === 0) return [];
  const rows = await selectNearby(db, {
    areas: JSON.stringify(
      areas.map((area, serial) => ({
        ...area,
        serial,
        lngPerKm: lngPerKm(area),
      })),
    ),
  });
  return rows.map(({ ids, reachKm }) => ({
    ids: ids ?? [],
    reachKm: reachKm ?? Infinity,
  }));
}

/** The ids of the area's providers, a page at a time and ever farther out. */
export async function* providersIn(
  db: Db,
  area: Area,
  nearestOnly = false,
): AsyncGenerator<string[]> {
  const seen = new Set<string>();
  for (let depth = FIRST_DEPTH; ; depth *= WIDEN_BY) {
    const [nearby] = await findNearby(db, [{ ...area, depth }]);
    const fresh = nearby?.ids.filter((id) => !seen.has(id)) ?? [];
    yield* growingPages(fresh);
    if (nearestOnly || nearby?.reachKm === Infinity) return;
    for (const id of fresh) seen.add(id);
  }
}

const selectCrowd = preparedSql<{ isCrowded: boolean }>(sql`
  select count(*) = ${constant(CROWD)} as "isCrowded"
  from (select from service_points where service_type_id = ${arg("serviceTypeId")} and kind = 'base' order by band limit ${constant(CROWD)}) some_of_them`);

/** Whether too many providers offer the service for a request to try them all. */
export const isCrowded = async (
  db: Db,
  serviceTypeId: string,
): Promise<boolean> =>
  (await selectCrowd(db, { serviceTypeId }))[0]?.isCrowded ?? false;

export async function isAnyoneIn(
  db: Db,
  area: Area,
  qualifies: (provider: Provider) => boolean = () => true,
): Promise<boolean> {
  for await (const ids of providersIn(db, area))
    if ((await readProviders(db, ids, [])).some(qualifies)) return true;
  return false;
}
