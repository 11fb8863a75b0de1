import type { UserRow } from "@/drizzle/schema";
import {
  storeFormerNumber,
  takeFormerNumber,
} from "../accounts/former-numbers";
import { updateUser } from "../accounts/users";
import { couponUsesOf } from "../coupons/coupon-uses";
import type { Tx } from "../db/tx";
import { dropPendingReferral, referralHasPaid } from "../rewards/rewards";

/* Coupon uses and a paid referral follow a phone number from one account to the next. */

/** Call it before the user's number is erased or changed. A number that used nothing leaves no trace. */
export async function giveUpNumber(tx: Tx, user: UserRow): Promise<void> {
  const couponUses = await couponUsesOf(tx.db, user, tx.now());
  const referred =
    user.referredEarlier || (await referralHasPaid(tx.db, user.id));
  if (user.phone && (referred || Object.keys(couponUses).length > 0))
    await storeFormerNumber(tx, user.phone, {
      couponUses,
      referred,
      leftBy: user.id,
    });
}

export async function takeOverNumber(
  tx: Tx,
  user: UserRow,
  phone: string,
): Promise<void> {
  const former = await takeFormerNumber(tx, phone);
  // Someone who goes back to their own number still has those uses in their bookings.
  if (!former || former.leftBy === user.id) return;
  const earlierCouponUses = { ...user.earlierCouponUses };
  for (const [code, uses] of Object.entries(former.couponUses))
    earlierCouponUses[code] = Math.max(uses, earlierCouponUses[code] ?? 0);
  await updateUser(tx.db, user.id, {
    earlierCouponUses,
    referredEarlier: user.referredEarlier || former.referred,
  });
  if (former.referred) await dropPendingReferral(tx, user.id);
}
