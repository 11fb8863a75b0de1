import { eq, getTableColumns, sql } from "drizzle-orm";
import {
  bookings,
  isOpenOffer,
  reservations,
  serviceTypes,
  type BookingRow,
} from "@/drizzle/schema";
import { literals } from "@/drizzle/schema/columns";
import type { ServiceLabel } from "@/shared/contract";
import { LONGEST_JOURNEY, type Visit } from "@/shared/journeys";
import { ASSIGNED_STATUSES } from "@/shared/statuses";
import { serviceLabel } from "../bookings/details";
import type { Db } from "../db/database";
import { arg, isAnyOf, prepared, preparedSql } from "../db/prepared";
import { found } from "../failure";
import type { Job, LastOffer, Provider } from "./facts";

const VISIT = sql`lat, lng, busy_from as "busyFrom", busy_until as "busyUntil"`;

const selectProviders = preparedSql<Provider>(sql`
  select user_id as id, approved, online, to_json(service_type_ids) as "serviceTypeIds", radius_km as "radiusKm",
    working_hours as "workingHours", days_off as "daysOff", active_at::float8 as "activeAt",
    case when base_lat is not null then json_build_object('lat', base_lat, 'lng', base_lng) end as base,
    (select to_json(one) from (
      select lat, lng, reported_at as "reportedAt" from provider_positions where provider_id = user_id
    ) one) as position,
    (select coalesce(json_agg(one), '[]') from (
      select id, status, scheduled_for as "scheduledFor", arrived_at as "arrivedAt", duration_minutes as "durationMinutes", ${VISIT}
      from bookings
      where provider_id = user_id and status in ${literals(ASSIGNED_STATUSES)}
    ) one) as jobs,
    (select coalesce(json_agg(one), '[]') from (
      select booking_id as "bookingId", ${VISIT} from reservations
      where provider_id = user_id and busy_until > ${arg("from")} and busy_from < ${arg("until")}
    ) one) as reservations,
    (select coalesce(json_agg(one), '[]') from (
      select booking_id as "bookingId", is_now as "isNow" from offers where provider_id = user_id and ${isOpenOffer}
    ) one) as "openOffers"
  from provider_profiles where user_id = any(${arg("ids")})`);

function inOrderOf<Row extends { id: string }>(
  ids: string[],
  rows: Row[],
): Row[] {
  const byId = new Map(rows.map((row) => [row.id, row]));
  return [...new Set(ids)].flatMap((id) => byId.get(id) ?? []);
}

/** In the order of `ids`, each with the reservations that could clash with any of `visits`. */
export async function readProviders(
  db: Db,
  ids: string[],
  visits: Visit[],
): Promise<Provider[]> {
  if (ids.length === 0) return [];
  const window =
    visits.length === 0
      ? { from: null, until: null }
      : {
          from:
            Math.min(...visits.map((one) => one.busyFrom)) - LONGEST_JOURNEY,
          until:
            Math.max(...visits.map((one) => one.busyUntil)) + LONGEST_JOURNEY,
        };
  return inOrderOf(ids, await selectProviders(db, { ids, ...window }));
}

export const readProvider = async (
  db: Db,
  id: string,
  visit: Visit,
): Promise<Provider> => found((await readProviders(db, [id], [visit]))[0]);

export type BookedJob = BookingRow & Job & { service: ServiceLabel };

const selectJobs = prepared((db) =>
  db
    .select({
      ...getTableColumns(bookings),
      service: serviceLabel,
      reservedWith: reservations.providerId,
      handedBackBy: sql<string | null>`(
        select provider_id from bookings replaced
        where replaced.id = bookings.replaces_id and replaced.replacement_cause = 'provider_off')`,
      lastOffers: sql<LastOffer[]>`(select coalesce(json_agg(one), '[]') from (
        select distinct on (provider_id) provider_id as "providerId", outcome, made_at as "madeAt",
          expires_at as "expiresAt", ask_again_at as "askAgainAt", distance_km as "distanceKm", grace_km as "graceKm"
        from offers where booking_id = bookings.id order by provider_id, id desc
      ) one)`,
    })
    .from(bookings)
    .innerJoin(serviceTypes, eq(serviceTypes.id, bookings.serviceTypeId))
    .leftJoin(reservations, eq(reservations.bookingId, bookings.id))
    .where(isAnyOf(bookings.id, "ids")),
);

/** In the order of `ids`. */
export const readJobs = async (db: Db, ids: string[]): Promise<BookedJob[]> =>
  ids.length === 0 ? [] : inOrderOf(ids, await selectJobs(db, { ids }));

export const readJob = async (db: Db, id: string): Promise<BookedJob> =>
  found((await readJobs(db, [id]))[0]);

const FIRST_PAGE = 2;
/** Few enough to read and judge without holding up other requests. */
const LARGEST_PAGE = 256;

/** For a search that usually ends with the first few. */
export function* growingPages<Item>(items: Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length;) {
    const size = Math.min(FIRST_PAGE + 3 * start, LARGEST_PAGE);
    yield items.slice(start, (start += size));
  }
}
