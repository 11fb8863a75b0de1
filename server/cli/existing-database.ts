import { resolve } from "node:path";
import { holdsDatabase } from "../db/embedded/data-folder";
import type { DatabaseTarget } from "../db/open";
import { SetupError } from "../db/setup-error";
import { databaseTarget, type Settings } from "./settings";

/** For commands that would mislead if a mistyped DATA_DIR quietly gave them a new, empty database. */
export function existingDatabase(settings: Settings): DatabaseTarget {
  const target = databaseTarget(settings);
  if ("dataDir" in target && !holdsDatabase(target.dataDir)) {
    throw new SetupError(
      `There is no database in ${resolve(target.dataDir)}. Set DATA_DIR or DATABASE_URL as you do for serve.`,
    );
  }
  return target;
}
