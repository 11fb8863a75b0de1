import type { Pool } from "pg";

/** What the embedded database and PostgreSQL have in common. Both are reached through `pg`. */
export type Connection = {
  pool: Pool;
  /** Whether other servers may be using the same database. */
  shared: boolean;
  /**
   * Hears what any server sends with NOTIFY, and resolves once it is listening. A lost connection
   * is reopened, and `onResume` then says that payloads may have been missed.
   */
  listen(
    channel: string,
    onPayload: (payload: string) => void,
    onResume: () => void,
  ): Promise<void>;
  /** Fails unless the database could store more. It writes, so it is not for every request. */
  checkWritable(): Promise<void>;
  /** Lends `read` a pool on which it may take as long as it likes, without holding up any request. */
  readAtLength<Result>(
    read: (pool: Pool) => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result>;
  close(): Promise<void>;
};
