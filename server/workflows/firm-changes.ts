import type { Tx } from "../db/tx";
import { lockInstallation } from "../settings/settings";
import type { Runtime } from "./runtime";

/** Runs an operator's change to lists that must stay consistent as a whole, one at a time. */
export function changeFirm<Result>(
  { transact }: Runtime,
  change: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  return transact(async (tx) => {
    await lockInstallation(tx);
    return change(tx);
  });
}
