import { and, desc, eq, inArray, sql } from "drizzle-orm";
import * as z from "zod";
import {
  providerPhotos,
  providerPositions,
  providerProfiles,
  serviceTypes,
  users,
  type ProviderRow,
} from "@/drizzle/schema";
import type { ProviderProfile } from "@/shared/contract";
import type { Point } from "@/shared/distance";
import type { Db } from "../db/database";
import {
  cursorParts,
  mapPage,
  readPage,
  type Page,
  type PageRequest,
} from "../db/pages";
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
}

const selectProfile = prepared((db) =>
  db
    .select()
    .from(providerProfiles)
    .where(eq(providerProfiles.userId, arg("userId"))),
);

export async function readProfile(
  db: Db,
  userId: string,
): Promise<ProviderRow> {
  return found((await selectProfile(db, { userId }))[0]);
}

/**
 * Locks the provider, with or without changing anything. Whatever could make them less offerable
 * must come through here: the new version makes a search that read the old one start again.
 */
export async function lockProvider(
  tx: Tx,
  userId: string,
  changes: Partial<ProviderRow> = {},
): Promise<ProviderRow> {
  const [row] = await tx.db
    .update(providerProfiles)
    .set({ ...changes, version: sql`${providerProfiles.version} + 1` })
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

export async function listProviders(
  db: Db,
  request: PageRequest,
): Promise<Page<ProviderProfile & { name: string; phone: string }>> {
  const { approved, position } = providerProfiles;
  const page = await readPage(
    request,
    z.tuple([cursorParts.flag, cursorParts.number]),
    (after, limit) =>
      db
        .select({
          profile: providerProfiles,
          name: users.name,
          phone: users.phone,
        })
        .from(providerProfiles)
        .innerJoin(users, eq(users.id, providerProfiles.userId))
        .where(
          and(
            eq(users.role, "provider"),
            after &&
              sql`${approved} >= ${after[0]} and (${approved} > ${after[0]} or ${position} < ${after[1]})`,
          ),
        )
        .orderBy(approved, desc(position))
        .limit(limit),
    ({ profile }): [boolean, number] => [profile.approved, profile.position],
  );
  return mapPage(page, ({ profile, name, phone }) => ({
    ...presentProfile(profile),
    name,
    phone: phone ?? "",
  }));
}
