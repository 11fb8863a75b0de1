import { and, desc, eq, isNotNull, isNull, or, sql } from "drizzle-orm";
import * as z from "zod";
import { users, type UserRow } from "@/drizzle/schema";
import type { ListedAccount, ParsedInput } from "@/shared/contract";
import { toIso } from "@/shared/durations";
import type { Db } from "../db/database";
import { cursorParts, mapPage, readPage, type Page } from "../db/pages";
import { nameContains, phoneContains } from "../db/text-search";
import { found } from "../failure";

/** Leaves out erased accounts, and people who only ever booked by phone. */
const hasAccount = isNotNull(users.phone);

export const presentListedAccount = (user: UserRow): ListedAccount => ({
  id: user.id,
  role: user.role,
  name: user.name,
  phone: user.phone ?? "",
  blocked: user.blockedAt !== null,
  createdAt: toIso(user.createdAt),
});

export async function readListedAccount(
  db: Db,
  id: string,
): Promise<ListedAccount> {
  const [user] = await db
    .select()
    .from(users)
    .where(and(eq(users.id, id), hasAccount));
  return presentListedAccount(found(user));
}

export async function listAccounts(
  db: Db,
  {
    q,
    role,
    blocked,
    ...request
  }: ParsedInput<"GET /operator/accounts">["query"],
): Promise<Page<ListedAccount>> {
  const wanted = and(
    hasAccount,
    q
      ? or(nameContains(users.name, q), phoneContains(users.phone, q))
      : undefined,
    role && eq(users.role, role),
    blocked === undefined
      ? undefined
      : (blocked ? isNotNull : isNull)(users.blockedAt),
  );
  const page = await readPage(
    request,
    z.tuple([cursorParts.number, cursorParts.id]),
    (after, limit) =>
      db
        .select()
        .from(users)
        .where(
          and(
            wanted,
            after &&
              sql`(${users.createdAt}, ${users.id}) < (${after[0]}, ${after[1]})`,
          ),
        )
        .orderBy(desc(users.createdAt), desc(users.id))
        .limit(limit),
    ({ createdAt, id }): [number, string] => [createdAt, id],
  );
  return mapPage(page, presentListedAccount);
}
