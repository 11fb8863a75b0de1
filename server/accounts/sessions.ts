import { createHash, randomBytes } from "node:crypto";
import { and, eq, isNull } from "drizzle-orm";
import { sessions, users } from "@/drizzle/schema";
import { DAY, HOUR } from "@/shared/durations";
import type { Role } from "@/shared/vocabulary";
import type { Db } from "../db/database";
import { arg, isAnyOf, prepared } from "../db/prepared";
import type { Tx } from "../db/tx";
import { Failure } from "../failure";

export type Person = { id: string; role: Role };
export type Requester = Person & { tokenHash: string };

/** Staff see other people's addresses, so a phone left in a drawer must not stay signed in. */
const STAFF_TOKEN_LAPSE = 90 * DAY;
/** Recording every use would add a write to every request. */
const RECORD_USE_EVERY = HOUR;

/** For secrets with too much entropy to guess, which need no slow hash. */
export const digest = (secret: string): string =>
  createHash("sha256").update(secret).digest("base64url");

const selectRequester = prepared((db) =>
  db
    .select({ id: users.id, role: users.role, lastUsedAt: sessions.lastUsedAt })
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
  now: number,
): Promise<Requester> {
  if (!token) throw new Failure("unauthenticated");
  const tokenHash = digest(token);
  const [session] = await selectRequester(db, { tokenHash });
  if (!session) throw new Failure("unauthenticated");
  const { id, role, lastUsedAt } = session;
  const unusedFor = now - (lastUsedAt ?? now);
  if (role !== "customer" && unusedFor >= STAFF_TOKEN_LAPSE)
    throw new Failure("unauthenticated");
  if (Math.abs(unusedFor) >= RECORD_USE_EVERY)
    await recordUse(db, tokenHash, now);
  return { id, role, tokenHash };
}

/** A database that cannot be written to must still answer reads, and the next request tries again. */
async function recordUse(
  db: Db,
  tokenHash: string,
  now: number,
): Promise<void> {
  await db
    .update(sessions)
    .set({ lastUsedAt: now })
    .where(eq(sessions.tokenHash, tokenHash))
    .catch(() => undefined);
}

/** Tokens from before use was recorded count as used now, so that an upgrade signs nobody out. */
export async function dateOlderSessions(db: Db, now: number): Promise<void> {
  await db
    .update(sessions)
    .set({ lastUsedAt: now })
    .where(isNull(sessions.lastUsedAt));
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
  await tx.db.insert(sessions).values({
    tokenHash: digest(token),
    userId,
    createdAt: tx.now(),
    lastUsedAt: tx.now(),
  });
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
