import { pipeline } from "node:stream/promises";
import { createBackupFile } from "../db/backup/backup-file";
import { verifyBackup } from "../db/backup/read-backup";
import { restoreBackup } from "../db/backup/restore-backup";
import { writeBackup } from "../db/backup/write-backup";
import { connectDatabase } from "../db/open";
import { databaseTarget, type Settings } from "./settings";
import { withDatabase } from "./with-database";

export async function backup(settings: Settings, file: string): Promise<void> {
  // Exiting, unlike being killed by the signal, removes the unfinished file.
  process
    .on("SIGINT", () => process.exit(130))
    .on("SIGTERM", () => process.exit(143));
  const rows = await withDatabase(settings, {
    open: connectDatabase,
    directly: ({ pool }) => writeBackup(pool, file),
    async throughServer(ask) {
      await createBackupFile(file, async (output) =>
        pipeline(await ask("backup"), output),
      );
      return verifyBackup(file);
    },
  });
  console.log(`Backed up ${rows} rows to ${file}.`);
}

export async function restore(settings: Settings, file: string): Promise<void> {
  await verifyBackup(file);
  const { pool, close } = await connectDatabase(databaseTarget(settings));
  const rows = await restoreBackup(pool, file).finally(close);
  console.log(`Restored ${rows} rows from ${file}.`);
}
