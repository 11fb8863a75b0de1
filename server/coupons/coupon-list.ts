import { and, eq, getTableColumns, gt } from "drizzle-orm";
import { bookings, coupons, type CouponRow } from "@/drizzle/schema";
import type { Coupon, ParsedInput } from "@/shared/contract";
import { newCouponSchema } from "@/shared/contract/coupons";
import { codeField } from "@/shared/contract/fields";
import { toIso } from "@/shared/durations";
import { isOpenAt } from "../db/booking-filters";
import type { Db } from "../db/database";
import { mapPage, readPage, type Page, type PageRequest } from "../db/pages";
import type { Tx } from "../db/tx";
import { Failure, found, parseOrRefuse } from "../failure";

export type NewCoupon = ParsedInput<"POST /operator/coupons">["body"];

const present = (row: CouponRow & { heldCount: number }): Coupon => ({
  ...row,
  validFrom: toIso(row.validFrom),
  validTo: toIso(row.validTo),
});

const toRow = (coupon: NewCoupon) => ({
  ...coupon,
  validFrom: Date.parse(coupon.validFrom),
  validTo: Date.parse(coupon.validTo),
});

const selectCoupons = (db: Db, now: number) =>
  db
    .select({
      ...getTableColumns(coupons),
      heldCount: db.$count(
        bookings,
        and(eq(bookings.couponCode, coupons.code), isOpenAt(now)),
      ),
    })
    .from(coupons);

export async function listCoupons(
  db: Db,
  request: PageRequest,
  now: number,
): Promise<Page<Coupon>> {
  const page = await readPage(
    request,
    codeField,
    (after, limit) =>
      selectCoupons(db, now)
        .where(after ? gt(coupons.code, after) : undefined)
        .orderBy(coupons.code)
        .limit(limit),
    ({ code }) => code,
  );
  return mapPage(page, present);
}

export async function readCoupon(tx: Tx, code: string): Promise<Coupon> {
  const [row] = await selectCoupons(tx.db, tx.now()).where(
    eq(coupons.code, code),
  );
  return present(found(row));
}

export async function insertCoupon(tx: Tx, coupon: NewCoupon): Promise<Coupon> {
  const [row] = await tx.db
    .insert(coupons)
    .values(toRow(coupon))
    .onConflictDoNothing()
    .returning();
  if (!row) throw new Failure("coupon_taken");
  return present({ ...row, heldCount: 0 });
}

export async function updateCoupon(
  tx: Tx,
  coupon: Coupon,
  changes: Partial<NewCoupon>,
): Promise<Coupon> {
  const edited = parseOrRefuse(newCouponSchema, { ...coupon, ...changes });
  await tx.db
    .update(coupons)
    .set(toRow(edited))
    .where(eq(coupons.code, coupon.code));
  return readCoupon(tx, coupon.code);
}
