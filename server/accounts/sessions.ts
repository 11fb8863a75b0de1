import { createHash, randomBytes } from "node:crypto";
import { and, eq } from "drizzle-orm";
import { sessions, users } from "@/drizzle/schema";
import type { Role } from "@/shared/vocabulary";
import type { Db } from "../db/database";
import { arg, isAnyOf, prepared } from "../db/prepared";
import type { Tx } from "../db/tx";
import { Failure } from "../failure";

export type Person = { id: string; role: Role };
export type Caller = Person & { tokenHash: string };

/** For secrets with too much entropy to guess, which need no slow hash. */
export const digest = (secret: string): string =>
  createHash("sha256").update(secret).digest("base64url");

const selectCaller = prepared((db) =>
  db
    .select({ id: users.id, role: users.role })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, arg("tokenHash"))),
);

const selectLive = prepared((db) =>
  db
    .select({ tokenHash: sessions.tokenHash })
    .from(sessions)
    .where(isAnyOf(sessions.tokenHash, "tokenHashes")),
);

export const bearerToken = (
  authorization: string | undefined,
): string | undefined => authorization?.match(/^Bearer +(\S+)$/i)?.[1];

export async function authenticate(
  db: Db,
  token: string | undefined,
): Promise<Caller> {
  if (!token) throw new Failure("unauthenticated");
  const tokenHash = digest(token);
  const [person] = await selectCaller(db, { tokenHash });
  if (!person) throw new Failure("unauthenticated");
  return { ...person, tokenHash };
}

export async function liveTokenHashes(
  db: Db,
  tokenHashes: string[],
): Promise<Set<string>> {
  return new Set(
    (await selectLive(db, { tokenHashes })).map(({ tokenHash }) => tokenHash),
  );
}

export async function openSession(tx: Tx, userId: string): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  await tx.db
    .insert(sessions)
    .values({ tokenHash: digest(token), userId, createdAt: tx.now() });
  return token;
}

/** All of the user's, unless one is named. */
export async function revokeSessions(
  tx: Tx,
  userId: string,
  tokenHash?: string,
): Promise<void> {
  await tx.db
    .delete(sessions)
    .where(
      and(
        eq(sessions.userId, userId),
        tokenHash ? eq(sessions.tokenHash, tokenHash) : undefined,
      ),
    );
  tx.announceRevocation(userId);
}
