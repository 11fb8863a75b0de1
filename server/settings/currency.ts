import { gt, sql, type Column, type SQL } from "drizzle-orm";
import { bookings, coupons, serviceTypes, settings } from "@/drizzle/schema";
import { CURRENCIES, faceValueFactor } from "@/shared/currencies";
import { LIMITS } from "@/shared/limits";
import type { Db } from "../db/database";
import type { Tx } from "../db/tx";
import { invalidField } from "../failure";
import { readFirmSettings } from "./settings";

/** The first booking fixes it, so no receipt, hold or reward is ever in another currency. */
export async function isCurrencyFixed(db: Db): Promise<boolean> {
  return (
    (await db.select({ id: bookings.id }).from(bookings).limit(1)).length > 0
  );
}

async function hasAmountOverLimit(db: Db): Promise<boolean> {
  const amounts = [
    serviceTypes.basePriceMinor,
    coupons.amountOffMinor,
    coupons.minOrderMinor,
    settings.referralRewardMinor,
  ];
  for (const amount of amounts)
    if (await db.$count(amount.table, gt(amount, LIMITS.maxAmountMinor)))
      return true;
  return false;
}

/** Every amount keeps its face value, to the nearest unit that the new currency has. Needs the installation's lock. */
export async function setCurrency(tx: Tx, currency: string): Promise<void> {
  const { currency: old } = await readFirmSettings(tx.db);
  if (currency === old) return;
  if (!CURRENCIES.includes(currency))
    throw invalidField("currency", "must be an ISO 4217 code, such as EUR");
  // Waits for a first booking that is being stored, whose foreign key locks its service.
  await tx.db.select({ id: serviceTypes.id }).from(serviceTypes).for("update");
  if (await isCurrencyFixed(tx.db))
    throw invalidField("currency", `must stay ${old} after the first booking`);

  const factor = faceValueFactor(old ?? currency, currency);
  // An amount that was something never rounds down to nothing.
  const rescaled = (amount: Column): SQL =>
    sql`greatest(round(${amount} * ${factor}::numeric), sign(${amount}::numeric))`;
  await tx.db.update(settings).set({
    currency,
    referralRewardMinor: rescaled(settings.referralRewardMinor),
  });
  await tx.db
    .update(serviceTypes)
    .set({ currency, basePriceMinor: rescaled(serviceTypes.basePriceMinor) });
  await tx.db.update(coupons).set({
    amountOffMinor: rescaled(coupons.amountOffMinor),
    minOrderMinor: rescaled(coupons.minOrderMinor),
  });
  if (await hasAmountOverLimit(tx.db))
    throw invalidField(
      "currency",
      `a price, coupon or reward is too large for ${currency}`,
    );
  tx.announceChange(
    "everyone",
    "installation",
    "service-types",
    "prices",
    "rewards",
  );
  tx.announceChange("operators", "settings", "coupons");
}
