import { eq, sql } from "drizzle-orm";
import { providerPositions } from "@/drizzle/schema";
import type { Point } from "@/shared/distance";
import { argsFor, prepared } from "../db/prepared";
import type { Tx } from "../db/tx";

/** About 550 m. Stored rows depend on it, so a change needs a migration. */
export const BANDS_PER_DEGREE = 200;

export const bandOf = (lat: number): number =>
  Math.floor(lat * BANDS_PER_DEGREE);

const upsertPosition = prepared((db) =>
  db
    .insert(providerPositions)
    .values(argsFor(["providerId", "band", "lat", "lng", "reportedAt"]))
    .onConflictDoUpdate({
      target: providerPositions.providerId,
      set: {
        band: sql`excluded.band`,
        lat: sql`excluded.lat`,
        lng: sql`excluded.lng`,
        reportedAt: sql`excluded.reported_at`,
      },
    }),
);

export async function storePosition(
  tx: Tx,
  providerId: string,
  { lat, lng }: Point,
): Promise<void> {
  await upsertPosition(tx.db, {
    providerId,
    band: bandOf(lat),
    lat,
    lng,
    reportedAt: tx.now(),
  });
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
}
