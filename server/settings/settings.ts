import { getTableColumns } from "drizzle-orm";
import { settings } from "@/drizzle/schema";
import type { FirmSettings } from "@/shared/contract";
import type { Db } from "../db/database";
import { prepared } from "../db/prepared";
import type { Tx } from "../db/tx";
import { found } from "../failure";

export type StoredSettings = Omit<FirmSettings, "currencyFixed">;

const { id: _id, ...fields } = getTableColumns(settings);

const selectSettings = prepared((db) => db.select(fields).from(settings));

export async function readFirmSettings(db: Db): Promise<StoredSettings> {
  return found((await selectSettings(db))[0]);
}

export async function updateFirmSettings(
  tx: Tx,
  changes: Partial<StoredSettings>,
): Promise<void> {
  await tx.db.update(settings).set({ id: true, ...changes });
}

/** Lines up the rare changes that concern the whole installation: its operators, settings and lists. */
export async function lockInstallation(tx: Tx): Promise<void> {
  await tx.db.select({ id: settings.id }).from(settings).for("update");
}
