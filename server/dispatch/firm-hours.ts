import { eq } from "drizzle-orm";
import { providerProfiles } from "@/drizzle/schema";
import type { Tx } from "../db/tx";
import { sweepWaiting } from "./due-work";
import { lockDispatch } from "./lock";
import { recheck } from "./rechecks";
import { reviewDiaries, type PassedOn } from "./reservations";

/** Follows a change, already stored, to the firm's opening hours or closed dates. */
export async function firmHoursChanged(tx: Tx): Promise<PassedOn[]> {
  await lockDispatch(tx);
  // A Confirm reads the hours under its provider's lock, so none can still reserve by the old ones.
  const providers = await tx.db
    .select({ id: providerProfiles.userId })
    .from(providerProfiles)
    .where(eq(providerProfiles.approved, true))
    .orderBy(providerProfiles.userId)
    .for("no key update");
  const passedOn = await reviewDiaries(tx);
  await recheck(tx, { providerIds: providers.map(({ id }) => id) });
  await sweepWaiting(tx);
  tx.announceChange("everyone", "slots");
  tx.announceChange("operators", "diary");
  return passedOn;
}
