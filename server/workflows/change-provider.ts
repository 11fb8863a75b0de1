import type { BookingRow, ProviderRow } from "@/drizzle/schema";
import { isBeforeArrival } from "@/shared/statuses";
import type { Actor } from "../bookings/history";
import { lockJobsOfProvider } from "../bookings/rows";
import type { Tx } from "../db/tx";
import { judgeProviders } from "../dispatch/judge-providers";
import { lockDispatch } from "../dispatch/lock";
import { withdrawUnfitOffers } from "../dispatch/offer-endings";
import { readJob } from "../dispatch/read-facts";
import { recheck } from "../dispatch/rechecks";
import { reviewDiaries, type PassedOn } from "../dispatch/reservations";
import { found } from "../failure";
import { refreshServicePoints } from "../providers/positions";
import { lockProfile, updateProfile } from "../providers/profiles";
import { replaceDroppedJob } from "./end-booking";

type Change = {
  fields: Partial<ProviderRow>;
  /** Which of the jobs that they have not reached go back to the search. */
  handBack?: {
    cause: "provider_withdrawn" | "provider_off";
    which(job: BookingRow): boolean;
  };
};

export type Changed = {
  before: ProviderRow;
  profile: ProviderRow;
  passedOn: PassedOn[];
};

export function announceProfile(tx: Tx, userId: string): void {
  tx.announceChange({ userId }, "provider-profile", "offers");
  tx.announceChange("operators", "providers", "diary");
}

async function handBackJobs(
  tx: Tx,
  providerId: string,
  by: Actor,
  { handBack }: Change,
): Promise<PassedOn[]> {
  if (!handBack) return [];
  const passedOn: PassedOn[] = [];
  // Again and out of turn, for a job accepted since the caller locked them.
  const jobs = await lockJobsOfProvider(tx, providerId, { noWait: true });
  for (const job of jobs.sort((a, b) => a.jobAt - b.jobAt)) {
    if (!isBeforeArrival(job.status) || !handBack.which(job)) continue;
    const id = await replaceDroppedJob(tx, job, by, null, handBack.cause);
    const colleagues = await judgeProviders(tx.db, { id }, tx.now());
    passedOn.push({
      job: await readJob(tx.db, job.id),
      covered: colleagues.some(
        ({ holdsReservation, reason }) => holdsReservation || !reason,
      ),
    });
  }
  return passedOn;
}

/**
 * Changes a profile, and passes on whatever the provider can no longer do. A caller that may hand
 * jobs back locks them first.
 */
export async function changeProvider(
  tx: Tx,
  providerId: string,
  by: Actor,
  decide: (before: ProviderRow) => Change,
): Promise<Changed> {
  await lockDispatch(tx);
  const before = found(await lockProfile(tx, providerId));
  const change = decide(before);
  const profile = await updateProfile(tx, providerId, change.fields);
  await refreshServicePoints(tx, providerId);
  const passedOn = [
    ...(await handBackJobs(tx, providerId, by, change)),
    ...(await reviewDiaries(tx, providerId)),
  ];
  await withdrawUnfitOffers(tx, providerId);
  if (profile.approved) await recheck(tx, { providerIds: [providerId] });
  announceProfile(tx, providerId);
  return { before, profile, passedOn };
}
