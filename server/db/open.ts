import type { Pool } from "pg";
import type { Logger } from "pino";
import { systemClock } from "../clock";
import { keepBackup, keptBackupPath } from "./backup/kept-backups";
import { writeBackup } from "./backup/write-backup";
import type { Connection } from "./connection";
import { connectEmbedded } from "./embedded/connect";
import { folderPaths } from "./embedded/data-folder";
import { requireUtf8 } from "./encoding";
import { inLongTransaction } from "./long-transaction";
import { appliedMigrations, applyMigrations, readMigrations } from "./migrate";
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
  return connectEmbedded(
    target === "memory" ? undefined : target.dataDir,
    logger,
  );
}

async function backUpBeforeUpgrade(pool: Pool, dataDir: string): Promise<void> {
  const reached = (await inLongTransaction(pool, appliedMigrations)).at(-1);
  const earlier = readMigrations().slice(0, -1);
  if (!reached || !earlier.some(({ id }) => id === reached)) return;
  const { backups } = folderPaths(dataDir);
  await keepBackup(
    backups,
    keptBackupPath(backups, systemClock.now(), `before-upgrade-${reached}`),
    (file) => writeBackup(pool, file),
  );
}

/** The database, migrated and ready. */
export async function openDatabase(
  target: DatabaseTarget,
  logger?: Logger,
): Promise<Connection> {
  const connection = await connectDatabase(target, logger);
  try {
    await requireUtf8(connection.pool);
    if (target !== "memory" && "dataDir" in target)
      await backUpBeforeUpgrade(connection.pool, target.dataDir);
    await inLongTransaction(connection.pool, (client) =>
      applyMigrations(client, readMigrations()),
    );
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
