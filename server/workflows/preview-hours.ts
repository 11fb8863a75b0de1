import type { AffectedTime, ParsedInput } from "@/shared/contract";
import type { Person } from "../accounts/sessions";
import type { Tx } from "../db/tx";
import {
  findJobsOutsideHours,
  presentAffected,
  presentPassedOn,
} from "../dispatch/affected-times";
import { firmHoursChanged } from "../dispatch/firm-hours";
import { readJobs } from "../dispatch/read-facts";
import type { PassedOn } from "../dispatch/reservations";
import { contextOf } from "../dispatch/timetable";
import { Failure } from "../failure";
import { lockInstallation, updateFirmSettings } from "../settings/settings";
import { editProfile } from "./provider-profile";
import type { Runtime } from "./runtime";

type Proposal = ParsedInput<"POST /hours/preview">["body"];

async function makeChange(
  tx: Tx,
  by: Person,
  { providerId, hours, dates }: Proposal,
): Promise<PassedOn[]> {
  if (providerId)
    return (
      await editProfile(tx, by, providerId, {
        workingHours: hours,
        daysOff: dates,
      })
    ).passedOn;
  await lockInstallation(tx);
  await updateFirmSettings(tx, { openingHours: hours, closedDates: dates });
  return firmHoursChanged(tx);
}

async function listEffects(
  tx: Tx,
  by: Person,
  proposal: Proposal,
): Promise<AffectedTime[]> {
  const outsideHours = async () =>
    findJobsOutsideHours(await contextOf(tx), proposal.providerId);
  const outsideAlready = await outsideHours();
  const passedOn = await makeChange(tx, by, proposal);
  const kept = await readJobs(
    tx.db,
    (await outsideHours()).filter((id) => !outsideAlready.includes(id)),
  );
  return [
    ...passedOn.map((one) => presentPassedOn(one, by, tx.now())),
    ...kept.map((job) => presentAffected(job, "kept", by, tx.now())),
  ].sort((a, b) => a.at.localeCompare(b.at));
}

/** Makes the real change and rolls it back, so that a preview cannot differ from what saving does. */
export async function previewHours(
  { transact }: Runtime,
  by: Person,
  proposal: Proposal,
): Promise<AffectedTime[]> {
  const providerId =
    proposal.providerId ?? (by.role === "provider" ? by.id : undefined);
  if (by.role === "provider" && providerId !== by.id)
    throw new Failure("forbidden");

  const rollBack = new Error("A preview keeps nothing.");
  let effects: AffectedTime[] = [];
  await transact(async (tx) => {
    effects = await listEffects(tx, by, { ...proposal, providerId });
    throw rollBack;
  }).catch((error: unknown) => {
    if (error !== rollBack) throw error;
  });
  return effects;
}
