import { sql, type SQL } from "drizzle-orm";
import type { PointKind } from "@/drizzle/schema";
import type { Point } from "@/shared/distance";
import { arg, constant, preparedSql } from "../db/prepared";
import {
  BY_PRIORITY,
  DEGREES_PER_KM,
  hasJobDuring,
  hasOpenOffer,
  kmBetween,
} from "./narrowing";
import type { Context } from "./timetable";

/** Rounding a pin, and the grace that makes up for it, can each stretch a radius by 0.8 km. */
const MARGIN_KM = 1.6;
const FLOAT_ERROR_KM = 1e-6;

const now = sql`${arg("now")}::bigint`;
const reachKm = sql`(provider.radius_km + ${constant(MARGIN_KM)}::float8)`;
const reachInDegrees = sql`${reachKm} * ${constant(DEGREES_PER_KM)}`;
const busyFrom = sql`case when job.scheduled_for is null then ${now} else job.busy_from end`;

/** Joins each provider in `changed` to the waiting bookings around their points. The `case` keeps the cheap test first. */
const waitingAround = (kind: PointKind, isWanted: SQL) => sql`
  json_to_recordset(${arg("changed")}) changed(id uuid, lat float8, lng float8)
  cross join lateral (
    select around.* from provider_profiles provider
    join service_points point on point.provider_id = provider.user_id and point.kind = ${sql.raw(`'${kind}'`)}
    cross join lateral (
      select id, reference, scheduled_for, expires_at, created_at from bookings job
      where job.waiting and job.service_type_id = point.service_type_id
        and job.lat between point.lat - ${reachInDegrees} and point.lat + ${reachInDegrees}
        and case when job.expires_at > ${now} and ${kmBetween("point", "job")} <= ${reachKm}
          then ${isWanted} and not ${hasJobDuring(sql`changed.id`, busyFrom, sql`job.busy_until`)} end
      order by ${BY_PRIORITY}
    ) around
    where provider.user_id = changed.id and provider.approved
    order by ${BY_PRIORITY}
  ) job`;

/** A booking that they were asked for goes by its rounded pin, which is left to the rule. */
const mayHaveComeIntoRange = sql`(
  ${kmBetween("changed", "job")} > provider.radius_km - ${constant(MARGIN_KM)}::float8 and (
    provider.radius_km between ${kmBetween("point", "job")} - ${constant(FLOAT_ERROR_KM)} and ${kmBetween("changed", "job")} + ${constant(FLOAT_ERROR_KM)}
    or changed.id = any(array(select provider_id from offers where booking_id = job.id))))`;

// Any move may matter to a Now job, whose length includes the journey.
const mayBeOffered = sql`
  provider.online and job.offers_open_at <= ${now} and not job.needs_fresh_hold
  and (changed.lat is null or job.scheduled_for is null or ${mayHaveComeIntoRange})
  and not ${hasOpenOffer(sql`changed.id`, sql`(job.scheduled_for is null)`)}`;

type Unoffered = { providerId: string; bookingIds: string[] };

const selectUnoffered = preparedSql<Unoffered>(sql`
  select "providerId", json_agg(id order by ${BY_PRIORITY}) as "bookingIds"
  from (select changed.id as "providerId", job.* from ${waitingAround("position", mayBeOffered)}) found
  group by "providerId"`);

/** For each provider, the bookings that might be offered to them, by priority. A point is where they have moved from. */
export const findUnoffered = async (
  { db, now }: Context,
  changed: ({ id: string } & Partial<Point>)[],
): Promise<Unoffered[]> =>
  changed.length === 0
    ? []
    : selectUnoffered(db, { changed: JSON.stringify(changed), now });

const isUnreserved = sql`job.scheduled_for is not null and not exists (select from reservations where booking_id = job.id)`;

const selectUnreserved = preparedSql<{ id: string }>(sql`
  select distinct job.id, job.reference from ${waitingAround("base", isUnreserved)} order by job.reference`);

/** The unreserved bookings that one of these providers might have room for, oldest first. A replacement keeps its place. */
export async function findUnreserved(
  { db, now }: Context,
  providerIds: string[],
): Promise<string[]> {
  if (providerIds.length === 0) return [];
  const changed = JSON.stringify(providerIds.map((id) => ({ id })));
  return (await selectUnreserved(db, { changed, now })).map(({ id }) => id);
}
