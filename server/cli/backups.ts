import type { Pool } from "pg";
import { verifyBackup } from "../db/backup/read-backup";
import { restoreBackup } from "../db/backup/restore-backup";
import { writeBackup } from "../db/backup/write-backup";
import { connectDatabase, type DatabaseTarget } from "../db/open";
import { existingDatabase } from "./existing-database";
import { databaseTarget, type Settings } from "./settings";

export async function backup(settings: Settings, file: string): Promise<void> {
  // Exiting, unlike being killed by the signal, removes the unfinished file.
  process
    .on("SIGINT", () => process.exit(130))
    .on("SIGTERM", () => process.exit(143));
  const rows = await withPool(existingDatabase(settings), (pool) =>
    writeBackup(pool, file),
  );
  console.log(`Backed up ${rows} rows to ${file}.`);
}

export async function restore(settings: Settings, file: string): Promise<void> {
  await verifyBackup(file);
  const rows = await withPool(databaseTarget(settings), (pool) =>
    restoreBackup(pool, file),
  );
  console.log(`Restored ${rows} rows from ${file}.`);
}

async function withPool(
  target: DatabaseTarget,
  work: (pool: Pool) => Promise<number>,
): Promise<number> {
  const connection = await connectDatabase(target);
  return work(connection.pool).finally(connection.close);
}
