import { and, count, eq, isNotNull, or, sql } from "drizzle-orm";
import {
  bookings,
  coupons,
  users,
  type CouponRow,
  type CouponUses,
  type UserRow,
} from "@/drizzle/schema";
import { toIso } from "@/shared/durations";
import type { FailureCode, FailureDetails } from "@/shared/failures";
import { isOpenAt } from "../db/booking-filters";
import type { Db } from "../db/database";
import { arg, prepared } from "../db/prepared";
import type { Tx } from "../db/tx";
import { Failure } from "../failure";

const withCode = eq(bookings.couponCode, arg("code"));
const ofCustomer = eq(bookings.customerId, arg("customerId"));
const isCompleted = sql`${bookings.status} = 'completed'`;

// One statement, so that a booking completing meanwhile is counted exactly once.
const selectUses = prepared((db) =>
  db
    .select({
      coupon: coupons,
      held: db.$count(bookings, and(withCode, isOpenAt(arg("now")))),
      heldByCustomer: db.$count(
        bookings,
        and(withCode, ofCustomer, isOpenAt(arg("now"))),
      ),
      usedByCustomer: db.$count(
        bookings,
        and(withCode, ofCustomer, isCompleted),
      ),
      earlierUses: users.earlierCouponUses,
    })
    .from(coupons)
    .leftJoin(users, eq(users.id, arg("customerId")))
    .where(eq(coupons.code, arg("code"))),
);

const refusal = (code: FailureCode, details: FailureDetails): Failure =>
  new Failure(code, undefined, undefined, details);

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
  if (!uses) throw new Failure("coupon_unknown");
  const { coupon, held, heldByCustomer, usedByCustomer, earlierUses } = uses;
  const { validFrom, validTo, minOrderMinor } = coupon;
  if (now < validFrom)
    throw refusal("coupon_not_started", { validFrom: toIso(validFrom) });
  if (now > validTo) throw new Failure("coupon_expired");

  const leftButForOwnBookings = Math.min(
    coupon.maxUses - coupon.usedCount - (held - heldByCustomer),
    coupon.perUserLimit - usedByCustomer - (earlierUses?.[code] ?? 0),
  );
  if (leftButForOwnBookings <= 0) throw new Failure("coupon_used_up");
  if (leftButForOwnBookings <= heldByCustomer) throw new Failure("coupon_held");
  if (priceMinor < minOrderMinor)
    throw refusal("coupon_minimum_not_met", { minOrderMinor });
  return coupon;
}

/** What counts against a customer's own limits: used, held, or used under an earlier account. */
export async function couponUsesOf(
  db: Db,
  customer: UserRow,
  now: number,
): Promise<CouponUses> {
  const own = await db
    .select({ code: sql<string>`${bookings.couponCode}`, uses: count() })
    .from(bookings)
    .where(
      and(
        eq(bookings.customerId, customer.id),
        isNotNull(bookings.couponCode),
        or(isCompleted, isOpenAt(now)),
      ),
    )
    .groupBy(bookings.couponCode);
  const all = { ...customer.earlierCouponUses };
  for (const { code, uses } of own) all[code] = uses + (all[code] ?? 0);
  return all;
}

export async function countCouponUse(tx: Tx, code: string): Promise<void> {
  await tx.db
    .update(coupons)
    .set({ usedCount: sql`${coupons.usedCount} + 1` })
    .where(eq(coupons.code, code));
}
