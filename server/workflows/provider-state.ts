import type { ProviderRow } from "@/drizzle/schema";
import type {
  ParsedInput,
  ProviderProfile,
  RouteReply,
} from "@/shared/contract";
import { isBeforeArrival } from "@/shared/statuses";
import type { Person } from "../accounts/sessions";
import { lockUser } from "../accounts/users";
import { lockJobsOfProvider } from "../bookings/rows";
import type { Tx } from "../db/tx";
import { openJobCards } from "../dispatch/job-cards";
import { nudge, nudgeAfterReport } from "../dispatch/nudges";
import { withdrawUntenableOffers } from "../dispatch/offer-endings";
import { reencodePhoto, replacePhoto } from "../providers/photos";
import {
  refreshSpots,
  retirePosition,
  storePosition,
} from "../providers/positions";
import {
  knownServiceTypeIds,
  lockProvider,
  presentProfile,
  readProfile,
} from "../providers/profiles";
import { replaceDroppedJob } from "./end-booking";
import type { Runtime } from "./runtime";

async function changeProvider(
  tx: Tx,
  providerId: string,
  changes: Partial<ProviderRow>,
): Promise<ProviderRow> {
  const profile = await lockProvider(tx, providerId, changes);
  if (profile.online && profile.approved)
    await nudge(tx, { providerIds: [providerId] });
  else await withdrawUntenableOffers(tx, providerId);
  return profile;
}

export async function goOffline(tx: Tx, providerId: string): Promise<void> {
  await changeProvider(tx, providerId, { online: false });
  await retirePosition(tx, providerId);
}

export function reportPresence(
  { transact }: Runtime,
  { id }: Person,
  presence: ParsedInput<"PUT /provider/presence">["body"],
): Promise<RouteReply<"PUT /provider/presence">> {
  return transact(async (tx) => {
    // So that a report that races the account's deletion leaves no position behind.
    await lockUser(tx, id);
    if (!presence.online) {
      await goOffline(tx, id);
      return { online: false, offers: [] };
    }
    // The report of each minute leaves the profile unlocked, so no offer waits for it.
    if (!(await readProfile(tx.db, id)).online) {
      // A routine report that arrives late must not undo going offline.
      if (presence.renew) return { online: false, offers: [] };
      await changeProvider(tx, id, { online: true });
    }
    const { lat, lng } = presence;
    const position = { providerId: id, lat, lng, reportedAt: tx.now() };
    await nudgeAfterReport(tx, position, await storePosition(tx, position));
    return { online: true, offers: await openJobCards(tx.db, id, tx.now()) };
  });
}

export function editProviderProfile(
  { transact }: Runtime,
  { id }: Person,
  changes: ParsedInput<"PATCH /provider/profile">["body"],
): Promise<ProviderProfile> {
  return transact(async (tx) => {
    const serviceTypeIds =
      changes.serviceTypeIds &&
      (await knownServiceTypeIds(tx.db, changes.serviceTypeIds));
    await lockUser(tx, id);
    const profile = await changeProvider(tx, id, {
      ...changes,
      serviceTypeIds,
    });
    await refreshSpots(tx, id);
    return presentProfile(profile);
  });
}

export async function changeProviderPhoto(
  { transact }: Runtime,
  { id }: Person,
  upload: Buffer,
): Promise<ProviderProfile> {
  const jpeg = await reencodePhoto(upload);
  return transact(async (tx) => {
    await lockUser(tx, id);
    return presentProfile(await replacePhoto(tx, id, jpeg));
  });
}

export function setApproval(
  { transact }: Runtime,
  operator: Person,
  providerId: string,
  approved: boolean,
): Promise<ProviderProfile> {
  return transact(async (tx) => {
    // Once to keep the lock order, and again below for a job accepted in between.
    if (!approved) await lockJobsOfProvider(tx, providerId);
    const profile = await changeProvider(tx, providerId, { approved });
    for (const job of approved
      ? []
      : await lockJobsOfProvider(tx, providerId)) {
      if (isBeforeArrival(job.status))
        await replaceDroppedJob(tx, job, operator);
    }
    tx.announce(providerId, { type: "refetch" });
    return presentProfile(profile);
  });
}
