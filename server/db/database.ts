import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import type { Pool, PoolClient } from "pg";

/** Runs queries: on the pool, or on the one connection of a transaction. */
export type Db = NodePgDatabase & { $client: Pool | PoolClient };

const DEADLOCK = "40P01";
const MAX_ATTEMPTS = 4;

const perClient = new WeakMap<Pool | PoolClient, Db>();

/** One instance for each client, since prepared statements are cached on it. */
export function dbOn(client: Pool | PoolClient): Db {
  let db = perClient.get(client);
  if (!db) perClient.set(client, (db = drizzle({ client })));
  return db;
}

/** PostgreSQL's own error, which Drizzle wraps in one that quotes the query's values. */
export function databaseError(
  error: unknown,
): Error & { code?: string; constraint?: string } {
  if (!(error instanceof Error)) return new Error(String(error));
  return error.cause instanceof Error ? error.cause : error;
}

/** `work` runs again after a deadlock, so it must have no effect outside the database. */
export async function inTransaction<Result>(
  pool: Pool,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    const client = await pool.connect();
    let broken = false;
    try {
      await client.query("begin");
      const result = await work(dbOn(client));
      await client.query("commit");
      return result;
    } catch (error) {
      await client.query("rollback").catch(() => (broken = true));
      if (databaseError(error).code !== DEADLOCK || attempt === MAX_ATTEMPTS)
        throw error;
    } finally {
      client.release(broken);
    }
  }
}
