import { sql, type SQL } from "drizzle-orm";
import { openOffer } from "@/drizzle/schema";
import { literals } from "@/drizzle/schema/columns";
import { EARTH_RADIUS_KM, PRESENCE_STALE_AFTER } from "@/shared/distance";
import { ASSIGNED_STATUSES } from "@/shared/statuses";
import { arg } from "../db/prepared";

/*
 * The one place that decides who may be offered a job. These are conditions on three rows that the
 * query must name: `job` (a booking), `provider` (a profile) and `near` (the provider's position's
 * `reported_at`, and the distance `km` between the two). The query binds `now`.
 */

export const now = sql`${arg("now")}::bigint`;

/** A `job` row made of bound values, which is quicker to read than the booking's own. */
export const boundJob = sql`(
  select ${arg("id")}::uuid as id, ${arg("serviceTypeId")}::uuid as service_type_id,
    ${arg("lat")}::float8 as lat, ${arg("lng")}::float8 as lng, ${arg("scheduledFor")}::bigint as scheduled_for,
    ${arg("busyFrom")}::bigint as busy_from, ${arg("busyUntil")}::bigint as busy_until,
    ${arg("excludedProviderIds")}::uuid[] as excluded_provider_ids
)`;

/** Great-circle distance between two rows that have `lat` and `lng`. */
export function kmBetween(from: string, to: string): SQL {
  return sql.raw(`${2 * EARTH_RADIUS_KM} * asin(least(1, sqrt(
    sin(radians(${to}.lat - ${from}.lat) / 2) ^ 2 +
    cos(radians(${from}.lat)) * cos(radians(${to}.lat)) * sin(radians(${to}.lng - ${from}.lng) / 2) ^ 2)))`);
}

export const isRecent = (reportedAt: SQL): SQL =>
  sql`${reportedAt} >= ${now} - ${sql.raw(String(PRESENCE_STALE_AFTER))}`;

export const covers = sql`provider.approved and job.service_type_id = any(provider.service_type_ids) and near.km <= provider.radius_km`;

/** A Now job's span starts when it is offered. */
export function isFree(offeredAt: SQL): SQL {
  const shift = sql`case when job.scheduled_for is null then ${offeredAt} - job.busy_from else 0 end`;
  return sql`not exists (
    select from bookings held
    where held.provider_id = provider.user_id and held.status in ${literals(ASSIGNED_STATUSES)} and (
      (held.busy_from < job.busy_until + ${shift} and job.busy_from + ${shift} < held.busy_until)
      or (job.scheduled_for is null and (held.scheduled_for is null or held.status <> 'accepted'))
    )
    offset 0
  )`;
}

export const isEligible = sql`${covers} and provider.online and ${isRecent(sql`near.reported_at`)} and ${isFree(now)}`;

// "offset 0" keeps each check an index probe for one provider, whatever the tables held when it was planned.
const holdsNoCardOfItsKind = sql`not exists (
  select from offers card
  where card.provider_id = provider.user_id and card.is_now = (job.scheduled_for is null)
    and ${openOffer.byProvider} and card.expires_at > ${now}
  offset 0
)`;

const earlierOffer = sql`select from offers earlier where earlier.booking_id = job.id and earlier.provider_id = provider.user_id`;

const isFit = sql`${isEligible} and ${holdsNoCardOfItsKind} and provider.user_id <> all(job.excluded_provider_ids)`;

export const isOfferable = sql`${isFit}
  and not exists (${earlierOffer} and (earlier.outcome = 'declined' or earlier.ask_again_at > ${now}) offset 0)`;

export const isOfferableAndUntried = sql`${isFit} and not exists (${earlierOffer} offset 0)`;

/** Of bookings that want the same provider: Now before scheduled, then in order of expiry. */
export const byPriority = (table: string): SQL =>
  sql.raw(
    `${table}.scheduled_for is not null, ${table}.expires_at, ${table}.created_at`,
  );
