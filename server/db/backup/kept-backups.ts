import fs from "node:fs";
import { basename, join } from "node:path";
import { toIso } from "@/shared/durations";
import { syncPath } from "../sync-path";

/* The backups that the server makes by itself. Each name starts with its day, in UTC. */

const DAYS_KEPT = 7;
const KEPT_NAME = /^\d{4}-\d\d-\d\d\.(before-upgrade-\d+|daily)\.backup$/;
const UNFINISHED = "unfinished";

const dayOf = (text: string): string => text.slice(0, 10);

export const keptBackupPath = (
  folder: string,
  at: number,
  label: "daily" | `before-upgrade-${number}`,
): string => join(folder, `${dayOf(toIso(at))}.${label}.backup`);

/** Oldest first. */
export const keptBackups = (folder: string): string[] =>
  (fs.existsSync(folder) ? fs.readdirSync(folder) : [])
    .filter((name) => KEPT_NAME.test(name))
    .sort()
    .map((name) => join(folder, name));

/**
 * Has `write` make the backup, and only then deletes old ones. It counts the days that have a
 * backup and not their age, so that neither a long stop nor a wrong clock empties the folder.
 */
export async function keepBackup(
  folder: string,
  file: string,
  write: (file: string) => Promise<unknown>,
): Promise<void> {
  fs.mkdirSync(folder, { recursive: true, mode: 0o700 });
  for (const name of fs.readdirSync(folder))
    if (name.startsWith(UNFINISHED)) fs.rmSync(join(folder, name));
  await write(join(folder, UNFINISHED));
  fs.renameSync(join(folder, UNFINISHED), file);
  syncPath(folder);

  const day = (path: string): string => dayOf(basename(path));
  const kept = keptBackups(folder);
  const days = [...new Set(kept.map(day))].slice(-DAYS_KEPT).concat(day(file));
  for (const old of kept) if (!days.includes(day(old))) fs.rmSync(old);
}
