import { sql, type SQL } from "drizzle-orm";
import type { PointKind } from "@/drizzle/schema";
import type { Point } from "@/shared/distance";
import { arg, preparedSql } from "../db/prepared";
import {
  BY_PRIORITY,
  constant,
  DEGREES_PER_KM,
  hasJobDuring,
  hasOpenOffer,
  kmBetween,
} from "./narrowing";
import type { Context } from "./timetable";

/** Rounding moves a pin by at most this much. */
const ROUNDING_KM = 0.8;

const now = sql`${arg("now")}::bigint`;
// Twice, for the grace that a first offer gives.
const reachKm = sql`(provider.radius_km + ${constant(2 * ROUNDING_KM)})::float8`;
const reachInDegrees = sql`${reachKm} * ${constant(DEGREES_PER_KM)}`;

/** The waiting bookings around each changed provider's points of this kind. */
const waitingAround = (kind: PointKind, wanted: SQL) => sql`
  json_to_recordset(${arg("changed")}) earlier(id uuid, lat float8, lng float8)
  cross join lateral (
    select job.id, job.scheduled_for, job.expires_at, job.created_at
    from provider_profiles provider
    join service_points point on point.provider_id = provider.user_id and point.kind = ${sql.raw(`'${kind}'`)}
    join bookings job on job.waiting and job.service_type_id = point.service_type_id
      and job.lat between point.lat - ${reachInDegrees} and point.lat + ${reachInDegrees}
    where provider.user_id = earlier.id and provider.approved and job.expires_at > ${now}
      and case when ${kmBetween("point", "job")} <= ${reachKm} then ${wanted}
        and not ${hasJobDuring(sql`earlier.id`, sql`job.busy_from + ${now} - least(${now}, coalesce(job.scheduled_for, job.busy_from))`, sql`job.busy_until`)} end
    order by ${BY_PRIORITY}
  ) job`;

const selectUnoffered = preparedSql<{
  providerId: string;
  bookingIds: string[];
}>(sql`
  select "providerId", json_agg(id order by ${BY_PRIORITY}) as "bookingIds"
  from (select earlier.id as "providerId", job.* from ${waitingAround(
    "position",
    sql`provider.online and job.offers_open_at <= ${now} and not job.needs_fresh_hold
      and (earlier.lat is null or ${kmBetween("earlier", "job")} > provider.radius_km - ${constant(ROUNDING_KM)}::float8)
      and not ${hasOpenOffer(sql`earlier.id`, sql`(job.scheduled_for is null)`)}`,
  )}) found
  group by "providerId"`);

/** For each provider, the bookings that might be offered to them, by priority; after a move, those not in range before. */
export const findUnoffered = (
  { db, now }: Context,
  changed: ({ id: string } & Partial<Point>)[],
): Promise<{ providerId: string; bookingIds: string[] }[]> =>
  selectUnoffered(db, { changed: JSON.stringify(changed), now });

const selectUnreserved = preparedSql<{ id: string }>(sql`
  select distinct job.id, job.created_at from ${waitingAround(
    "base",
    sql`job.scheduled_for is not null and not exists (select from reservations where booking_id = job.id)`,
  )}
  order by job.created_at, job.id`);

/** The unreserved bookings that one of these providers might have room for, oldest first. */
export async function findUnreserved(
  { db, now }: Context,
  providerIds: string[],
): Promise<string[]> {
  if (providerIds.length === 0) return [];
  const changed = JSON.stringify(providerIds.map((id) => ({ id })));
  return (await selectUnreserved(db, { changed, now })).map(({ id }) => id);
}
