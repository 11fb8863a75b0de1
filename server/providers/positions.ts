import { eq, sql } from "drizzle-orm";
import { providerPositions, type PositionRow } from "@/drizzle/schema";
import { arg, argsFor, prepared, preparedSql } from "../db/prepared";
import type { Tx } from "../db/tx";

/** About 550 m. Stored rows depend on it, so a change needs a migration. */
export const BANDS_PER_DEGREE = 200;

export const bandOf = (lat: number): number =>
  Math.floor(lat * BANDS_PER_DEGREE);

const copyToSpots = preparedSql(sql`
  with wanted as (
    insert into service_spots (provider_id, service_type_id, band, lat, lng, reported_at)
    select provider_id, unnest(service_type_ids), floor(lat * ${sql.raw(String(BANDS_PER_DEGREE))}), lat, lng, reported_at
    from provider_positions join provider_profiles on user_id = provider_id
    where provider_id = ${arg("providerId")}
    on conflict (provider_id, service_type_id) do update
      set band = excluded.band, lat = excluded.lat, lng = excluded.lng, reported_at = excluded.reported_at
    returning service_type_id
  )
  delete from service_spots
  where provider_id = ${arg("providerId")} and service_type_id <> all(array(select service_type_id from wanted))`);

/** Must follow any change of position or services, under the user's lock so that neither overtakes the other. */
export async function refreshSpots(tx: Tx, providerId: string): Promise<void> {
  await copyToSpots(tx.db, { providerId });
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
  const [previous] = await selectPosition(tx.db, position);
  await upsertPosition(tx.db, position);
  await refreshSpots(tx, position.providerId);
  return previous;
}

/** Searches then pass over it at once, while a quote can still say that the area is covered. */
export async function retirePosition(
  tx: Tx,
  providerId: string,
): Promise<void> {
  await tx.db
    .update(providerPositions)
    .set({ reportedAt: 0 })
    .where(eq(providerPositions.providerId, providerId));
  await refreshSpots(tx, providerId);
}
