import { sql, type SQL } from "drizzle-orm";
import { isOpenOffer } from "@/drizzle/schema";
import { literals } from "@/drizzle/schema/columns";
import { EARTH_RADIUS_KM, toDegrees } from "@/shared/distance";
import { ASSIGNED_STATUSES } from "@/shared/statuses";

/* SQL that spares the rule from reading plain cases. It may leave out only what the rule would refuse. */

/** Degrees of latitude that a kilometre spans, with a margin so that rounding shaves nothing off a box. */
export const DEGREES_PER_KM = toDegrees(1.0001 / EARTH_RADIUS_KM);

/** Great-circle distance between two named rows that have `lat` and `lng`. */
export const kmBetween = (from: string, to: string): SQL =>
  sql.raw(`${2 * EARTH_RADIUS_KM} * asin(least(1, sqrt(
    sin(radians(${to}.lat - ${from}.lat) / 2) ^ 2 +
    cos(radians(${from}.lat)) * cos(radians(${to}.lat)) * sin(radians(${to}.lng - ${from}.lng) / 2) ^ 2)))`);

export const hasJobDuring = (
  providerId: SQL,
  from: SQL,
  until: SQL,
): SQL => sql`exists (
  select from bookings held
  where held.provider_id = ${providerId} and held.status in ${literals(ASSIGNED_STATUSES)}
    and held.busy_until > ${from} and held.busy_from < ${until})`;

export const hasOpenOffer = (providerId: SQL, isNow: SQL): SQL => sql`exists (
  select from offers where provider_id = ${providerId} and is_now = ${isNow} and ${isOpenOffer})`;

/** Of bookings that want the same provider: Now before scheduled, then in order of expiry. */
export const BY_PRIORITY = sql`scheduled_for is not null, expires_at, created_at, id`;
