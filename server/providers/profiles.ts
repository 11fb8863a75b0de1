import { eq, inArray, sql } from "drizzle-orm";
import {
  providerPhotos,
  providerPositions,
  providerProfiles,
  serviceTypes,
  type ProviderRow,
} from "@/drizzle/schema";
import type { ProviderProfile } from "@/shared/contract";
import type { Point } from "@/shared/distance";
import type { Db } from "../db/database";
import { arg, prepared } from "../db/prepared";
import type { Tx } from "../db/tx";
import { found, invalidField } from "../failure";

const DEFAULT_RADIUS_KM = 10;

export type Reputation = Pick<
  ProviderRow,
  "photoId" | "starsTotal" | "ratingCount"
>;

export function presentReputation({
  photoId,
  starsTotal,
  ratingCount,
}: Reputation): Pick<
  ProviderProfile,
  "photoUrl" | "ratingAvg" | "ratingCount"
> {
  return {
    photoUrl: photoId ? `/photos/${photoId}` : undefined,
    ratingAvg: ratingCount && starsTotal / ratingCount,
    ratingCount,
  };
}

export const baseOf = ({
  baseLat: lat,
  baseLng: lng,
}: Pick<ProviderRow, "baseLat" | "baseLng">): Point | null =>
  lat === null || lng === null ? null : { lat, lng };

export function presentProfile(row: ProviderRow): ProviderProfile {
  const { userId, serviceTypeIds, radiusKm, approved, online } = row;
  return {
    userId,
    serviceTypeIds,
    radiusKm,
    approved,
    approval: approved ? "approved" : row.withdrawn ? "withdrawn" : "pending",
    online,
    workingHours: row.workingHours,
    daysOff: row.daysOff,
    base: baseOf(row),
    ...presentReputation(row),
  };
}

export async function insertProfile(tx: Tx, userId: string): Promise<void> {
  await tx.db
    .insert(providerProfiles)
    .values({ userId, serviceTypeIds: [], radiusKm: DEFAULT_RADIUS_KM });
  tx.announceChange("operators", "providers");
}

const byUserId = eq(providerProfiles.userId, arg("userId"));

const selectProfile = prepared((db) =>
  db.select().from(providerProfiles).where(byUserId),
);

export async function readProfile(
  db: Db,
  userId: string,
): Promise<ProviderRow> {
  return found((await selectProfile(db, { userId }))[0]);
}

const selectForUpdate = prepared((db) =>
  db.select().from(providerProfiles).where(byUserId).for("no key update"),
);

/** Whatever adds to a provider's diary, or changes their service points, holds this lock. */
export const lockProfile = async (
  tx: Tx,
  userId: string,
): Promise<ProviderRow | undefined> =>
  (await selectForUpdate(tx.db, { userId }))[0];

export async function updateProfile(
  tx: Tx,
  userId: string,
  changes: Partial<ProviderRow>,
): Promise<ProviderRow> {
  if (Object.values(changes).every((value) => value === undefined))
    return readProfile(tx.db, userId);
  const [row] = await tx.db
    .update(providerProfiles)
    .set(changes)
    .where(eq(providerProfiles.userId, userId))
    .returning();
  return found(row);
}

export async function knownServiceTypeIds(
  db: Db,
  ids: string[],
): Promise<string[]> {
  const distinct = [...new Set(ids)];
  if (
    (await db.$count(serviceTypes, inArray(serviceTypes.id, distinct))) <
    distinct.length
  ) {
    throw invalidField(
      "serviceTypeIds",
      "names a service type that does not exist",
    );
  }
  return distinct;
}

export async function addStars(
  tx: Tx,
  userId: string,
  stars: number,
): Promise<void> {
  await tx.db
    .update(providerProfiles)
    .set({
      starsTotal: sql`${providerProfiles.starsTotal} + ${stars}`,
      ratingCount: sql`${providerProfiles.ratingCount} + 1`,
    })
    .where(eq(providerProfiles.userId, userId));
}

export async function eraseProvider(tx: Tx, userId: string): Promise<void> {
  await tx.db
    .delete(providerProfiles)
    .where(eq(providerProfiles.userId, userId));
  await tx.db
    .delete(providerPhotos)
    .where(eq(providerPhotos.providerId, userId));
  await tx.db
    .delete(providerPositions)
    .where(eq(providerPositions.providerId, userId));
}
