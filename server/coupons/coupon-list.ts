import { eq, gt } from "drizzle-orm";
import { coupons, type CouponRow } from "@/drizzle/schema";
import type { Coupon, ParsedInput } from "@/shared/contract";
import { newCouponSchema } from "@/shared/contract/coupons";
import { codeField } from "@/shared/contract/fields";
import { toIso } from "@/shared/durations";
import type { Db } from "../db/database";
import { mapPage, readPage, type Page, type PageRequest } from "../db/pages";
import type { Tx } from "../db/tx";
import { Failure, found, parseOrRefuse } from "../failure";

type NewCoupon = ParsedInput<"POST /operator/coupons">["body"];

const present = (row: CouponRow): Coupon => ({
  ...row,
  validFrom: toIso(row.validFrom),
  validTo: toIso(row.validTo),
});

const toRow = (coupon: NewCoupon) => ({
  ...coupon,
  validFrom: Date.parse(coupon.validFrom),
  validTo: Date.parse(coupon.validTo),
});

export async function listCoupons(
  db: Db,
  request: PageRequest,
): Promise<Page<Coupon>> {
  const page = await readPage(
    request,
    codeField,
    (after, limit) =>
      db
        .select()
        .from(coupons)
        .where(after ? gt(coupons.code, after) : undefined)
        .orderBy(coupons.code)
        .limit(limit),
    ({ code }) => code,
  );
  return mapPage(page, present);
}

export async function insertCoupon(db: Db, coupon: NewCoupon): Promise<Coupon> {
  const [row] = await db
    .insert(coupons)
    .values(toRow(coupon))
    .onConflictDoNothing()
    .returning();
  if (!row) throw new Failure("coupon_taken");
  return present(row);
}

export async function updateCoupon(
  tx: Tx,
  code: string,
  changes: Partial<NewCoupon>,
): Promise<Coupon> {
  const [current] = await tx.db
    .select()
    .from(coupons)
    .where(eq(coupons.code, code))
    .for("update");
  const edited = parseOrRefuse(newCouponSchema, {
    ...present(found(current)),
    ...changes,
  });
  const [row] = await tx.db
    .update(coupons)
    .set(toRow(edited))
    .where(eq(coupons.code, code))
    .returning();
  return present(found(row));
}
