import { randomUUID } from "node:crypto";
import {
  and,
  count,
  eq,
  isNull,
  sql,
  type Placeholder,
  type SQL,
} from "drizzle-orm";
import { users, type UserRow } from "@/drizzle/schema";
import type { Account } from "@/shared/contract";
import { toIso } from "@/shared/durations";
import { databaseError, type Db } from "../db/database";
import { arg, prepared } from "../db/prepared";
import type { Tx } from "../db/tx";
import { Failure, found } from "../failure";
import { randomCode } from "./random-code";

const REFERRAL_CODE_LENGTH = 8;

const isLive = isNull(users.deletionRequestedAt);

export const isLiveUser = (id: string | Placeholder): SQL | undefined =>
  and(eq(users.id, id), isLive);

export function presentAccount(user: UserRow): Account {
  return {
    id: user.id,
    role: user.role,
    name: user.name,
    phone: user.phone ?? "",
    language: user.language,
    referralCode: user.referralCode ?? "",
    referredBy: user.referredBy ?? undefined,
    rewardBalanceMinor: user.rewardBalanceMinor,
    createdAt: toIso(user.createdAt),
  };
}

export async function findUser(
  db: Db,
  by: "id" | "phone" | "referralCode",
  value: string,
): Promise<UserRow | undefined> {
  const [user] = await db.select().from(users).where(eq(users[by], value));
  return user;
}

const selectForUpdate = prepared((db) =>
  db
    .select()
    .from(users)
    .where(isLiveUser(arg("id")))
    .for("no key update"),
);

/** Refuses a request that its sender's deletion or block has overtaken. */
function stillAdmitted(user: UserRow | undefined): UserRow {
  if (user?.deletionRequestedAt !== null || user.blockedAt !== null)
    throw new Failure("unauthenticated");
  return user;
}

export async function requireAdmitted(db: Db, id: string): Promise<void> {
  stillAdmitted(await findUser(db, "id", id));
}

/** For a user's own request. Lines up everything that spends their credit, counts their bookings or changes their credentials. */
export async function lockUser(tx: Tx, id: string): Promise<UserRow> {
  const [user] = await selectForUpdate(tx.db, { id });
  return stillAdmitted(user);
}

/** The same lock on somebody else's account, which may be blocked. */
export async function lockAccount(tx: Tx, id: string): Promise<UserRow> {
  const [user] = await selectForUpdate(tx.db, { id });
  return found(user);
}

type NewUser = Pick<
  UserRow,
  "role" | "name" | "language" | "passwordHash" | "referredBy"
> & { phone: string };

export async function insertUser(tx: Tx, fields: NewUser): Promise<UserRow> {
  const [user] = await tx.db
    .insert(users)
    .values({
      ...fields,
      id: randomUUID(),
      referralCode: randomCode(REFERRAL_CODE_LENGTH),
      createdAt: tx.now(),
    })
    .onConflictDoNothing()
    .returning();
  if (user) return user;
  if (await findUser(tx.db, "phone", fields.phone))
    throw new Failure("phone_taken");
  // Then it was the referral code that clashed.
  return insertUser(tx, fields);
}

export async function updateUser(
  db: Db,
  id: string,
  changes: Partial<UserRow>,
): Promise<UserRow> {
  try {
    const [user] = await db
      .update(users)
      .set({ id, ...changes })
      .where(isLiveUser(id))
      .returning();
    return found(user);
  } catch (error) {
    throw databaseError(error).constraint === "users_phone_unique"
      ? new Failure("phone_taken")
      : error;
  }
}

export async function eraseUser(tx: Tx, id: string): Promise<void> {
  await updateUser(tx.db, id, {
    name: "",
    phone: null,
    passwordHash: null,
    referralCode: null,
    earlierCouponUses: {},
    deletionRequestedAt: tx.now(),
  });
}

/** Those who can sign in. */
export async function countOperators(db: Db): Promise<number> {
  const [row] = await db
    .select({ operators: count() })
    .from(users)
    .where(
      and(sql`${users.role} = 'operator'`, isLive, isNull(users.blockedAt)),
    );
  return row?.operators ?? 0;
}
