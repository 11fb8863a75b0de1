import type { Pool, PoolClient } from "pg";
import { setSilenceLimit } from "./postgres";

/** A transaction for migrations, backups and restores, free of the time limits that requests have. */
export async function inLongTransaction<Result>(
  pool: Pool,
  work: (client: PoolClient) => Promise<Result>,
  mode:
    "read write" | "isolation level repeatable read read only" = "read write",
): Promise<Result> {
  const client = await pool.connect();
  setSilenceLimit(client, 0);
  try {
    await client.query(
      `begin ${mode}; set local idle_in_transaction_session_timeout = 0`,
    );
    const result = await work(client);
    await client.query("commit");
    client.release();
    return result;
  } catch (error) {
    // Ending the session rolls back, and cannot fail in a way that hides the first error.
    client.release(true);
    throw error;
  }
}
