import { sql } from "drizzle-orm";
import { preparedSql } from "../db/prepared";
import type { Tx } from "../db/tx";

/** Any number that no other advisory lock here uses. */
const DISPATCH_LOCK = 7_240_001;

const takeLock = preparedSql(
  sql.raw(`select pg_advisory_xact_lock(${DISPATCH_LOCK})`),
);

/**
 * Lines up, across servers, the worker's searches and whatever makes a provider less free, so that
 * no offer rests on stale facts. Only its holder may lock more than one provider. Confirm does
 * without it, and locks just the provider whose time it reserves.
 */
export async function lockDispatch(tx: Tx): Promise<void> {
  await takeLock(tx.db);
}
