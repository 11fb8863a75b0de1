import { randomBytes } from "node:crypto";
import { Socket } from "node:net";
import pg from "pg";
import type { Logger } from "pino";
import { SECOND } from "@/shared/durations";
import type { Connection } from "./connection";
import { listenForever } from "./postgres-listener";

const POOL_SIZE = 10;
/** A database that says nothing for this long to a client in use is taken to be gone. */
const SILENCE_LIMIT = 10 * SECOND;

/**
 * Drops the socket after `ms` without traffic (0: never). `pg`'s own `query_timeout` would keep it,
 * and hand the next caller a session with an open transaction.
 */
export function setSilenceLimit(client: pg.PoolClient, ms: number): void {
  const { stream } = (client as pg.PoolClient & pg.Client).connection;
  if (stream instanceof Socket) stream.setTimeout(ms);
}

/** `pg` checks the certificate in these modes too, but warns at length that its next version will not. */
const withCertificateCheck = (url: string): string =>
  url.includes("uselibpqcompat=true")
    ? url
    : url.replace(/(?<=[?&]sslmode=)(prefer|require|verify-ca)/, "verify-full");

export function connectPostgres(url: string, logger?: Logger): Connection {
  const config: pg.ClientConfig = {
    connectionString: withCertificateCheck(url),
    fallback_application_name: "home-services",
    connectionTimeoutMillis: 5 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
    // Frees the row locks of a server that vanished in the middle of a transaction.
    idle_in_transaction_session_timeout: 15 * SECOND,
    // Compiling a query takes far longer than running any of ours.
    options: "-c jit=off",
  };
  const pool = new pg.Pool({
    ...config,
    pipeline: true,
    max: POOL_SIZE,
    idleTimeoutMillis: 300 * SECOND,
  });
  const reportLoss = (error: Error): void =>
    logger?.warn({ reason: error.message }, "Lost a database connection");

  // An unheard "error" event ends the process. The pool hears only idle clients, and repeats theirs.
  pool.on("error", () => {});
  pool.on("connect", (client) => {
    client.on("error", reportLoss);
    const { stream } = (client as pg.PoolClient & pg.Client).connection;
    stream.on("timeout", () => stream.destroy());
  });
  pool.on("acquire", (client) => setSilenceLimit(client, SILENCE_LIMIT));
  pool.on("release", (_error, client) => setSilenceLimit(client, 0));

  const listeners: (() => Promise<void>)[] = [];
  return {
    pool,
    shared: true,
    async listen(channel, onPayload, onResume) {
      listeners.push(
        await listenForever(config, channel, {
          onPayload,
          onResume,
          onLoss: reportLoss,
        }),
      );
    },
    async checkWritable() {
      // Only a new table is sure to need new room on the disk.
      const probe = `health_probe_${randomBytes(8).toString("hex")}`;
      await pool.query(`begin; create table ${probe} as select 1; rollback`);
    },
    readAtLength: (read) => read(pool),
    async close() {
      await Promise.all(listeners.splice(0).map((stop) => stop()));
      if (!pool.ending) await pool.end();
    },
  };
}
