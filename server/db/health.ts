import { SECOND } from "@/shared/durations";
import type { Connection } from "./connection";

/** Anyone may ask, so the check that writes is shared by all who do within this time. */
const WRITE_CHECK_STANDS = 2 * SECOND;

/** Gives a check that fails unless the database answers, and could store a booking. */
export function createHealthCheck(connection: Connection): () => Promise<void> {
  let writable: Promise<void> | undefined;
  const forgetSoon = (): void =>
    void setTimeout(() => (writable = undefined), WRITE_CHECK_STANDS).unref();
  return async () => {
    await connection.pool.query("select 1");
    await (writable ??= connection.checkWritable().finally(forgetSoon));
  };
}
