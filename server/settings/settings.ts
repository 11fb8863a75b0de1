import { settings } from "@/drizzle/schema";
import type { Db } from "../db/database";
import type { Tx } from "../db/tx";
import { found } from "../failure";

export type FirmSettings = { referralRewardMinor: number };

const fields = { referralRewardMinor: settings.referralRewardMinor };

export async function readFirmSettings(db: Db): Promise<FirmSettings> {
  return found((await db.select(fields).from(settings))[0]);
}

export async function updateFirmSettings(
  db: Db,
  changes: Partial<FirmSettings>,
): Promise<FirmSettings> {
  return found(
    (
      await db
        .update(settings)
        .set({ id: true, ...changes })
        .returning(fields)
    )[0],
  );
}

/** Lines up the rare changes that concern the whole installation: its operators and its currency. */
export async function lockInstallation(tx: Tx): Promise<void> {
  await tx.db.select().from(settings).for("update");
}
