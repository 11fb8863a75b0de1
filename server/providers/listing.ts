import { and, desc, eq, isNull, sql, type SQL } from "drizzle-orm";
import * as z from "zod";
import { providerProfiles, users, type ProviderRow } from "@/drizzle/schema";
import type { NamedProvider } from "@/shared/contract";
import type { Db } from "../db/database";
import {
  cursorParts,
  mapPage,
  readPage,
  type Page,
  type PageRequest,
} from "../db/pages";
import { found } from "../failure";
import { presentProfile } from "./profiles";

const { withdrawn, approved, position } = providerProfiles;

const selectNamed = (db: Db, condition: SQL | undefined) =>
  db
    .select({ profile: providerProfiles, name: users.name, phone: users.phone })
    .from(providerProfiles)
    .innerJoin(users, eq(users.id, providerProfiles.userId))
    .where(and(eq(users.role, "provider"), condition));

const presentNamed = (row: {
  profile: ProviderRow;
  name: string;
  phone: string | null;
}): NamedProvider => ({
  ...presentProfile(row.profile),
  name: row.name,
  phone: row.phone ?? "",
});

export const readNamedProvider = async (
  db: Db,
  userId: string,
): Promise<NamedProvider> =>
  presentNamed(found((await selectNamed(db, eq(users.id, userId)))[0]));

/** Blocked accounts are left out. */
export async function listProviders(
  db: Db,
  request: PageRequest,
): Promise<Page<NamedProvider>> {
  const page = await readPage(
    request,
    z.tuple([cursorParts.flag, cursorParts.flag, cursorParts.number]),
    (after, limit) =>
      selectNamed(
        db,
        and(
          isNull(users.blockedAt),
          after &&
            sql`(${withdrawn}, ${approved}, -${position}) > (${after[0]}, ${after[1]}, ${-after[2]})`,
        ),
      )
        .orderBy(withdrawn, approved, desc(position))
        .limit(limit),
    ({ profile }): [boolean, boolean, number] => [
      profile.withdrawn,
      profile.approved,
      profile.position,
    ],
  );
  return mapPage(page, presentNamed);
}
