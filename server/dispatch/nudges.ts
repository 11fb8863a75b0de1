import { sql } from "drizzle-orm";
import type { PositionRow } from "@/drizzle/schema";
import { greatCircleKm, PRESENCE_STALE_AFTER } from "@/shared/distance";
import { updateBookings } from "../bookings/rows";
import { arg, preparedSql } from "../db/prepared";
import type { Tx } from "../db/tx";
import { byPriority, isOfferable, isRecent, kmBetween, now } from "./offerable";
import { DEGREES_PER_KM } from "./rings";

const NUDGES_AT_ONCE = 50;
/** A provider holds two cards at most; the rest cover for bookings that find someone nearer. */
const BOOKINGS_PER_PROVIDER = 4;
/** After a gap this short, no search on any server can have passed the provider over as stale. */
const UNBROKEN_PRESENCE = PRESENCE_STALE_AFTER / 2;
const ROUNDING_KM = 0.001;

/** In separate rows: a provider's may stay, and would put the booking back in the queue again and again. */
const insertNudges = preparedSql(sql`
  insert into nudges (provider_id, booking_id, due_at)
  select unnest(${arg("providerIds")}::uuid[]), null::uuid, ${arg("dueAt")}::bigint
  union all
  select null, unnest(${arg("bookingIds")}::uuid[]), ${arg("dueAt")}`);

/** Says that these providers may be offerable from `dueAt`, and that these bookings have lost their offer. */
export async function nudge(
  tx: Tx,
  {
    providerIds = [],
    bookingIds = [],
  }: { providerIds?: string[]; bookingIds?: string[] },
  dueAt = tx.now(),
): Promise<void> {
  if (providerIds.length + bookingIds.length > 0)
    await insertNudges(tx.db, { providerIds, bookingIds, dueAt });
}

const insertMove = preparedSql(sql`
  insert into nudges (provider_id, due_at, moved_km) values (${arg("providerId")}, ${arg("reportedAt")}, ${arg("movedKm")})`);

/** Every provider reports each minute, and must not each time be tried against every booking in range. */
export async function nudgeAfterReport(
  tx: Tx,
  position: PositionRow,
  previous: PositionRow | undefined,
): Promise<void> {
  const gap = position.reportedAt - (previous?.reportedAt ?? 0);
  const movedKm =
    previous && gap > 0 && gap < UNBROKEN_PRESENCE
      ? greatCircleKm(previous, position) + ROUNDING_KM
      : null;
  await insertMove(tx.db, { ...position, movedKm });
}

/** A move brings into range only a rim as wide as itself. After a further move, that width says nothing. */
const inRangeBefore = sql`coalesce(case when spot.reported_at = nudge.due_at then provider.radius_km - nudge.moved_km end, 0)`;

const reach = sql`provider.radius_km * ${sql.raw(String(DEGREES_PER_KM))}::float8`;

/** A provider's nudge stays until no waiting booking could be offered to them. */
const takeNudges = preparedSql<{ bookingIds: string[] }>(sql`
  with taken as materialized (
    select nudge.id, nudge.booking_id, array(
      select near.id
      from provider_profiles provider
      join provider_positions spot on spot.provider_id = provider.user_id
      cross join lateral (
        select waiting.id, spot.reported_at, waiting.km, waiting.job
        from unnest(provider.service_type_ids) service
        cross join lateral (
          select job.*, job, ${kmBetween("spot", "job")} as km from bookings job
          where job.waiting and job.service_type_id = service.service and job.expires_at > ${now}
            and job.lat between spot.lat - ${reach} and spot.lat + ${reach}
            and ${kmBetween("spot", "job")} between ${inRangeBefore} and provider.radius_km
          offset 0
        ) waiting
        order by ${byPriority("waiting")}
      ) near
      cross join lateral (select from (select (near.job).*) job where ${isOfferable} offset 0) fit
      where provider.user_id = nudge.provider_id and provider.approved and provider.online and ${isRecent(sql`spot.reported_at`)}
      limit ${sql.raw(String(BOOKINGS_PER_PROVIDER))}
    ) as wanting
    from (select * from nudges where due_at <= ${now} order by due_at limit ${sql.raw(String(NUDGES_AT_ONCE))}) nudge
  ),
  spent as (delete from nudges where id = any(array(select id from taken where wanting = '{}')))
  select array_remove(wanting || booking_id, null) as "bookingIds" from taken`);

/** Marks due the bookings that nudges point to, and says whether there were any nudges. */
export async function followNudges(tx: Tx): Promise<boolean> {
  const taken = await takeNudges(tx.db, { now: tx.now() });
  const ids = [...new Set(taken.flatMap(({ bookingIds }) => bookingIds))];
  if (ids.length > 0) await updateBookings(tx.db, ids, { dueAt: tx.now() });
  return taken.length > 0;
}
