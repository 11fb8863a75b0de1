import { and, eq, sql } from "drizzle-orm";
import { bookings, coupons, type CouponRow } from "@/drizzle/schema";
import { isOpenAt } from "../db/booking-filters";
import type { Db } from "../db/database";
import { arg, prepared } from "../db/prepared";
import type { Tx } from "../db/tx";
import { Failure } from "../failure";

const withCode = eq(bookings.couponCode, arg("code"));
const ofCustomer = eq(bookings.customerId, arg("customerId"));

// One statement, so that a booking completing meanwhile is counted exactly once.
const selectUses = prepared((db) =>
  db
    .select({
      coupon: coupons,
      held: db.$count(bookings, and(withCode, isOpenAt(arg("now")))),
      byCustomer: db.$count(
        bookings,
        and(
          withCode,
          ofCustomer,
          sql`(${bookings.status} = 'completed' or ${isOpenAt(arg("now"))})`,
        ),
      ),
    })
    .from(coupons)
    .where(eq(coupons.code, arg("code"))),
);

/** Held until the booking that uses it is stored, so that its limits hold. */
export async function lockCoupon(tx: Tx, code: string): Promise<void> {
  await tx.db
    .select({ code: coupons.code })
    .from(coupons)
    .where(eq(coupons.code, code))
    .for("update");
}

/** An open booking holds one use against both limits. */
export async function judgeCoupon(
  db: Db,
  code: string,
  customerId: string,
  priceMinor: number,
  now: number,
): Promise<CouponRow> {
  const [uses] = await selectUses(db, { code, customerId, now });
  if (!uses || now < uses.coupon.validFrom) throw new Failure("coupon_unknown");
  const { coupon, held, byCustomer } = uses;
  if (now > coupon.validTo) throw new Failure("coupon_expired");
  if (
    coupon.usedCount + held >= coupon.maxUses ||
    byCustomer >= coupon.perUserLimit
  )
    throw new Failure("coupon_used_up");
  if (priceMinor < coupon.minOrderMinor)
    throw new Failure("coupon_minimum_not_met");
  return coupon;
}

export async function countCouponUse(tx: Tx, code: string): Promise<void> {
  await tx.db
    .update(coupons)
    .set({ usedCount: sql`${coupons.usedCount} + 1` })
    .where(eq(coupons.code, code));
}
