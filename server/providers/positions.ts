import { eq, sql } from "drizzle-orm";
import { providerPositions, type PositionRow } from "@/drizzle/schema";
import { allInOrder } from "../db/database";
import { arg, argsFor, prepared, preparedSql } from "../db/prepared";
import type { Tx } from "../db/tx";

/** About 2 km. Stored rows depend on it, so a change needs a migration. */
export const BANDS_PER_DEGREE = 50;

const copyToPoints = preparedSql(sql`
  with wanted as (
    select point.*, unnest(service_type_ids) as service_type_id
    from provider_profiles
    left join provider_positions reported on reported.provider_id = user_id
    left join bookings site on site.provider_id = user_id and site.status in ('arrived', 'in_progress')
    cross join lateral (values
      ('base', base_lat, base_lng, null),
      ('position', coalesce(site.lat, reported.lat), coalesce(site.lng, reported.lng),
        case when not online then 0 when site.id is null then reported.reported_at end)
    ) point(kind, lat, lng, heard_at)
    where user_id = ${arg("providerId")} and point.lat is not null
  ),
  stored as (
    insert into service_points as kept (provider_id, kind, service_type_id, band, lat, lng, heard_at)
    select ${arg("providerId")}, kind, service_type_id, floor(lat * ${sql.raw(String(BANDS_PER_DEGREE))}), lat, lng, heard_at from wanted
    on conflict (provider_id, kind, service_type_id) do update
      set band = excluded.band, lat = excluded.lat, lng = excluded.lng, heard_at = excluded.heard_at
      where (kept.lat, kept.lng, kept.heard_at) is distinct from (excluded.lat, excluded.lng, excluded.heard_at)
  )
  delete from service_points
  where provider_id = ${arg("providerId")} and (kind, service_type_id) not in (select kind, service_type_id from wanted)`);

/** Must follow any change to what the points copy, under the provider's lock. */
export async function refreshServicePoints(
  tx: Tx,
  providerId: string,
): Promise<void> {
  await copyToPoints(tx.db, { providerId });
}

const upsertPosition = prepared((db) =>
  db
    .insert(providerPositions)
    .values(argsFor(["providerId", "lat", "lng", "reportedAt"]))
    .onConflictDoUpdate({
      target: providerPositions.providerId,
      set: {
        lat: sql`excluded.lat`,
        lng: sql`excluded.lng`,
        reportedAt: sql`excluded.reported_at`,
      },
    }),
);

const selectPosition = prepared((db) =>
  db
    .select()
    .from(providerPositions)
    .where(eq(providerPositions.providerId, arg("providerId"))),
);

/** Gives the position that this one replaces. */
export async function storePosition(
  tx: Tx,
  position: PositionRow,
): Promise<PositionRow | undefined> {
  const [[previous]] = await allInOrder([
    selectPosition(tx.db, position),
    upsertPosition(tx.db, position),
    refreshServicePoints(tx, position.providerId),
  ]);
  return previous;
}
