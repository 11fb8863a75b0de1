import type { PositionRow, ProviderRow } from "@/drizzle/schema";
import type {
  ParsedInput,
  ProviderProfile,
  RouteReply,
} from "@/shared/contract";
import { PRESENCE_STALE_AFTER } from "@/shared/distance";
import type { Person } from "../accounts/sessions";
import { lockAccount } from "../accounts/users";
import { announcePerson } from "../bookings/announce";
import type { Actor } from "../bookings/history";
import { lockJobsOfProvider } from "../bookings/rows";
import type { Tx } from "../db/tx";
import { lockDispatch } from "../dispatch/lock";
import { withdrawUnfitOffers } from "../dispatch/offer-endings";
import { listOpenOffers } from "../dispatch/offers";
import { recheck, recheckAfterMove } from "../dispatch/rechecks";
import { Failure } from "../failure";
import { refreshServicePoints, storePosition } from "../providers/positions";
import {
  baseOf,
  lockProfile,
  presentProfile,
  readProfile,
  updateProfile,
} from "../providers/profiles";
import { announceProfile, changeProvider } from "./change-provider";
import type { Runtime } from "./runtime";

/* Whether a provider is online, and whether they are approved. */

/** After a gap this short, no search on any server can have passed the provider over as silent. */
const UNBROKEN_PRESENCE = PRESENCE_STALE_AFTER / 2;

export const offlineFrom = (
  { online }: ProviderRow,
  now: number,
): Partial<ProviderRow> => (online ? { online: false, activeAt: now } : {});

export async function goOffline(tx: Tx, providerId: string): Promise<void> {
  await lockDispatch(tx);
  const profile = await lockProfile(tx, providerId);
  if (!profile?.online) return;
  await updateProfile(tx, providerId, offlineFrom(profile, tx.now()));
  await refreshServicePoints(tx, providerId);
  await withdrawUnfitOffers(tx, providerId);
  announceProfile(tx, providerId);
}

async function recheckAfterReport(
  tx: Tx,
  position: PositionRow,
  previous: PositionRow | undefined,
): Promise<void> {
  const { providerId, lat, lng, reportedAt } = position;
  const gap = reportedAt - (previous?.reportedAt ?? -Infinity);
  if (!previous || gap < 0 || gap >= UNBROKEN_PRESENCE) {
    tx.announceChange("operators", "diary");
    await recheck(tx, { providerIds: [providerId] });
  } else if (lat !== previous.lat || lng !== previous.lng)
    await recheckAfterMove(tx, providerId, previous);
}

export function reportPresence(
  { transact }: Runtime,
  { id }: Person,
  presence: ParsedInput<"PUT /provider/presence">["body"],
): Promise<RouteReply<"PUT /provider/presence">> {
  return transact(async (tx) => {
    if (!presence.online) {
      await goOffline(tx, id);
      return { online: false, offers: [] };
    }
    const profile = await lockProfile(tx, id);
    // The report has lost a race with the account's deletion.
    if (!profile) throw new Failure("unauthenticated");
    // A routine report that arrives late must not undo going offline.
    if (presence.renew && !profile.online) return { online: false, offers: [] };

    const { lat, lng } = presence;
    if (!profile.online) {
      const base = baseOf(profile) ?? presence;
      await updateProfile(tx, id, {
        online: true,
        baseLat: base.lat,
        baseLng: base.lng,
      });
      announceProfile(tx, id);
    }
    const position = { providerId: id, lat, lng, reportedAt: tx.now() };
    const previous = await storePosition(tx, position);
    await recheckAfterReport(
      tx,
      position,
      profile.online ? previous : undefined,
    );
    return { online: true, offers: await listOpenOffers(tx.db, id, tx.now()) };
  });
}

const withdraw = (tx: Tx, providerId: string, by: Actor) =>
  changeProvider(tx, providerId, by, () => ({
    fields: { approved: false, withdrawn: true },
    handBack: { cause: "provider_withdrawn", which: () => true },
  }));

/** For an account that is blocked, deleted or made an operator. Their jobs must have been locked before their account. */
export async function retireProvider(
  tx: Tx,
  providerId: string,
  by: Actor,
): Promise<void> {
  await goOffline(tx, providerId);
  await withdraw(tx, providerId, by);
}

export function setApproval(
  { transact }: Runtime,
  operator: Person,
  providerId: string,
  approved: boolean,
): Promise<ProviderProfile> {
  return transact(async (tx) => {
    await lockJobsOfProvider(tx, providerId);
    const { role, blockedAt } = await lockAccount(tx, providerId);
    if (role !== "provider") throw new Failure("not_found");
    if (approved && blockedAt !== null) throw new Failure("account_blocked");

    const before = await readProfile(tx.db, providerId);
    if (approved ? before.approved : before.withdrawn)
      return presentProfile(before);
    const { profile } = await (approved
      ? changeProvider(tx, providerId, operator, () => ({
          fields: { approved, withdrawn: false, activeAt: tx.now() },
        }))
      : withdraw(tx, providerId, operator));
    tx.notify({
      userId: providerId,
      kind: approved ? "approved" : "approval_withdrawn",
    });
    await announcePerson(tx, providerId);
    return presentProfile(profile);
  });
}
