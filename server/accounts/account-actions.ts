import { and, desc, eq, lt } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { accountActions, users } from "@/drizzle/schema";
import type {
  AccountAction,
  AccountActionKind,
  ParsedInput,
} from "@/shared/contract";
import { toIso } from "@/shared/durations";
import type { Db } from "../db/database";
import { cursorParts, mapPage, readPage, type Page } from "../db/pages";
import type { Tx } from "../db/tx";
import type { Person } from "./sessions";

const operators = alias(users, "operators");

/** Without an operator, it was done on the server's command line. */
export async function recordAccountAction(
  tx: Tx,
  userId: string,
  kind: AccountActionKind,
  operator: Person | undefined,
): Promise<void> {
  await tx.db
    .insert(accountActions)
    .values({ userId, kind, byUserId: operator?.id, at: tx.now() });
  tx.announceChange("operators", "people");
}

export async function listAccountActions(
  db: Db,
  {
    accountId,
    ...request
  }: ParsedInput<"GET /operator/account-actions">["query"],
): Promise<Page<AccountAction>> {
  const page = await readPage(
    request,
    cursorParts.number,
    (after, limit) =>
      db
        .select({
          id: accountActions.id,
          kind: accountActions.kind,
          at: accountActions.at,
          account: { id: users.id, name: users.name },
          by: { id: operators.id, name: operators.name },
        })
        .from(accountActions)
        .innerJoin(users, eq(users.id, accountActions.userId))
        .leftJoin(operators, eq(operators.id, accountActions.byUserId))
        .where(
          and(
            accountId ? eq(accountActions.userId, accountId) : undefined,
            after === undefined ? undefined : lt(accountActions.id, after),
          ),
        )
        .orderBy(desc(accountActions.id))
        .limit(limit),
    ({ id }) => id,
  );
  return mapPage(page, ({ at, by, ...action }) => ({
    ...action,
    at: toIso(at),
    by: by ?? undefined,
  }));
}
