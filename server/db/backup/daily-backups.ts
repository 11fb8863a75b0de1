import { existsSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import type { Logger } from "pino";
import { MINUTE, SECOND } from "@/shared/durations";
import type { Clock } from "../../clock";
import type { Connection } from "../connection";
import { keepBackup, keptBackupPath } from "./kept-backups";
import { writeBackup } from "./write-backup";

const CHECK_EVERY = 5 * SECOND;
const RETRY_AFTER = 10 * MINUTE;

type Options = {
  connection: Connection;
  folder: string;
  clock: Clock;
  logger: Logger;
};

/** Sees to it that each day has its backup. Gives the function that stops it. */
export function startDailyBackups({
  connection,
  folder,
  clock,
  logger,
}: Options): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;

  /** Gives the time to wait before the next check. */
  async function backUpToday(): Promise<number> {
    const file = keptBackupPath(folder, clock.now(), "daily");
    if (existsSync(file)) return CHECK_EVERY;
    try {
      await keepBackup(folder, file, (path) =>
        connection.readAtLength(
          (pool) => writeBackup(pool, path, signal),
          signal,
        ),
      );
      logger.info({ file }, "Wrote today's backup");
      return CHECK_EVERY;
    } catch (error) {
      const reason = (error as Error).message;
      if (!signal.aborted) logger.error({ reason }, "Today's backup failed");
      return RETRY_AFTER;
    }
  }

  async function run(): Promise<void> {
    for (let wait = CHECK_EVERY; ; wait = await backUpToday())
      await sleep(wait, undefined, { signal });
  }

  // It fails only by being stopped.
  const running = run().catch(() => {});
  return () => {
    stopping.abort();
    return running;
  };
}
