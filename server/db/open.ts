import type { Logger } from "pino";
import type { Connection } from "./connection";
import { inLongTransaction } from "./long-transaction";
import { applyMigrations, readMigrations } from "./migrate";
import { connectPostgres } from "./postgres";

export type DatabaseTarget = { url: string } | { dataDir: string } | "memory";

/** The database as it is, migrated or not. */
export async function connectDatabase(
  target: DatabaseTarget,
  logger?: Logger,
): Promise<Connection> {
  if (target !== "memory" && "url" in target) {
    return connectPostgres(target.url, logger);
  }
  // Loaded on demand, so that a server on PostgreSQL does not carry it.
  const { connectEmbedded } = await import("./embedded/connect");
  return connectEmbedded(
    target === "memory" ? undefined : target.dataDir,
    logger,
  );
}

/** The database, migrated and ready. */
export async function openDatabase(
  target: DatabaseTarget,
  logger?: Logger,
): Promise<Connection> {
  const connection = await connectDatabase(target, logger);
  try {
    await inLongTransaction(connection.pool, (client) =>
      applyMigrations(client, readMigrations()),
    );
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
