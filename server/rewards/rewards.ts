import { and, desc, eq, gt, inArray, sql } from "drizzle-orm";
import { referrals, settings, users, type UserRow } from "@/drizzle/schema";
import type { RouteReply } from "@/shared/contract";
import { toIso } from "@/shared/durations";
import type { Db } from "../db/database";
import type { Tx } from "../db/tx";

const LISTED_CREDITS = 200;

/** A negative amount spends credit. */
export async function addCredit(
  tx: Tx,
  userId: string,
  amountMinor: number,
): Promise<void> {
  if (amountMinor === 0) return;
  await tx.db
    .update(users)
    .set({
      rewardBalanceMinor: sql`${users.rewardBalanceMinor} + ${amountMinor}`,
    })
    .where(eq(users.id, userId));
}

export async function recordReferral(
  tx: Tx,
  referrerId: string,
  refereeId: string,
): Promise<void> {
  await tx.db
    .insert(referrals)
    .values({ referrerId, refereeId, status: "pending" });
}

const isReferralOf = (refereeId: string, status: "pending" | "rewarded") =>
  and(eq(referrals.refereeId, refereeId), eq(referrals.status, status));

export async function referralHasPaid(
  db: Db,
  refereeId: string,
): Promise<boolean> {
  return (await db.$count(referrals, isReferralOf(refereeId, "rewarded"))) > 0;
}

export async function dropPendingReferral(
  tx: Tx,
  refereeId: string,
): Promise<void> {
  await tx.db.delete(referrals).where(isReferralOf(refereeId, "pending"));
}

/** Pays whoever referred these users, unless that referral has paid already. */
export async function rewardReferrers(
  tx: Tx,
  refereeIds: string[],
): Promise<void> {
  const isPending = and(
    inArray(referrals.refereeId, refereeIds),
    eq(referrals.status, "pending"),
  );
  // Users are locked before their referrals.
  const referrers = await tx.db
    .select({ id: users.id })
    .from(users)
    .innerJoin(referrals, eq(referrals.referrerId, users.id))
    .where(isPending)
    .orderBy(users.id)
    .for("no key update", { of: users });
  if (referrers.length === 0) return;

  const rewarded = await tx.db
    .update(referrals)
    .set({
      status: "rewarded",
      rewardedAt: tx.now(),
      rewardMinor: sql`(select ${settings.referralRewardMinor} from ${settings})`,
    })
    .where(isPending)
    .returning();
  for (const { referrerId: userId, rewardMinor } of rewarded) {
    await addCredit(tx, userId, rewardMinor);
    if (rewardMinor > 0) tx.notify({ userId, kind: "reward_earned" });
    tx.announceChange({ userId }, "me", "rewards", "prices");
  }
}

export async function readRewards(
  db: Db,
  user: UserRow,
): Promise<RouteReply<"GET /me/rewards">> {
  const earned = and(
    eq(referrals.referrerId, user.id),
    eq(referrals.status, "rewarded"),
  );
  const latest = await db
    .select()
    .from(referrals)
    .where(and(earned, gt(referrals.rewardMinor, 0)))
    .orderBy(desc(referrals.rewardedAt))
    .limit(LISTED_CREDITS);
  const [firm] = await db.select().from(settings);
  return {
    referralCode: user.referralCode ?? "",
    referralRewardMinor: firm?.referralRewardMinor ?? 0,
    successfulReferrals: await db.$count(referrals, earned),
    rewardBalanceMinor: user.rewardBalanceMinor,
    credits: latest.map(({ rewardMinor, rewardedAt }) => ({
      rewardMinor,
      earnedAt: toIso(rewardedAt ?? 0),
    })),
  };
}
