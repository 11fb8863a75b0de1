import type { UserRow } from "@/drizzle/schema";
import type { ListedAccount } from "@/shared/contract";
import { recordAccountAction } from "../accounts/account-actions";
import { presentListedAccount } from "../accounts/account-list";
import { unlinkFormerNumbers } from "../accounts/former-numbers";
import { eraseReplies } from "../accounts/idempotency-keys";
import { forgetFailedSignIns } from "../accounts/rate-limits";
import { revokeSessions, type Person } from "../accounts/sessions";
import {
  countOperators,
  eraseUser,
  lockAccount,
  requireAdmitted,
  updateUser,
} from "../accounts/users";
import { announcePerson } from "../bookings/announce";
import { eraseFromBookings } from "../bookings/erasure";
import { SYSTEM, type Actor } from "../bookings/history";
import { hasOpenBooking, lockBookingsOf } from "../bookings/rows";
import type { Tx } from "../db/tx";
import { Failure } from "../failure";
import { eraseCards } from "../payments/cards";
import { eraseProvider } from "../providers/profiles";
import { lockInstallation } from "../settings/settings";
import { cancelBookingsOfBlocked, expireOverdueOf } from "./leave-bookings";
import { giveUpNumber } from "./once-a-number";
import { goOffline, retireProvider } from "./provider-state";
import type { Runtime } from "./runtime";

type LockedAccount = UserRow & { phone: string };

/**
 * The installation's lock lines these changes up, so that two operators cannot remove each other.
 * The account's keeps a new booking from slipping in.
 */
async function lockForChange(
  tx: Tx,
  userId: string,
  by: Person | undefined,
): Promise<LockedAccount> {
  await lockInstallation(tx);
  if (by) await requireAdmitted(tx.db, by.id);
  await lockBookingsOf(tx, userId);
  const { phone, ...user } = await lockAccount(tx, userId);
  // Someone who only ever booked by phone has no account.
  if (!phone) throw new Failure("not_found");
  return { ...user, phone };
}

/** With none left, nobody could run the firm and the set-up code would work again. */
async function keepLastOperator(tx: Tx, leaving: UserRow): Promise<void> {
  if (leaving.role !== "operator" || leaving.blockedAt !== null) return;
  if ((await countOperators(tx.db)) === 1) throw new Failure("last_operator");
}

/** Ends the user's part as customer or provider, unless they have an open booking. */
async function leaveRole(
  tx: Tx,
  { id, role }: UserRow,
  by: Actor,
): Promise<void> {
  await expireOverdueOf(tx, id);
  // Going offline takes the provider's lock, so no accept slips in after the check.
  if (role === "provider") await goOffline(tx, id);
  if (await hasOpenBooking(tx.db, id, tx.now()))
    throw new Failure("active_bookings");
  if (role === "provider") await retireProvider(tx, id, by);
  await revokeSessions(tx, id);
}

async function eraseAccount(
  tx: Tx,
  user: LockedAccount,
  by: Person,
): Promise<void> {
  await keepLastOperator(tx, user);
  await leaveRole(tx, user, by);
  await giveUpNumber(tx, user);
  await unlinkFormerNumbers(tx, user.id);
  await eraseProvider(tx, user.id);
  await eraseFromBookings(tx, user.id);
  await eraseCards(tx, user.id);
  await eraseReplies(tx, user.id);
  // These counts are kept under the number's plain hash, which is little work to reverse.
  await forgetFailedSignIns(tx, user.phone);
  await eraseUser(tx, user.id);
  tx.announceChange("operators", "people", "providers", "takings");
}

export function deleteAccount(
  { transact }: Runtime,
  owner: Person,
): Promise<void> {
  return transact(async (tx) =>
    eraseAccount(tx, await lockForChange(tx, owner.id, owner), owner),
  );
}

export function eraseBlockedAccount(
  { transact }: Runtime,
  operator: Person,
  userId: string,
): Promise<void> {
  return transact(async (tx) => {
    const user = await lockForChange(tx, userId, operator);
    if (user.blockedAt === null) throw new Failure("not_blocked");
    await eraseAccount(tx, user, operator);
    await recordAccountAction(tx, userId, "erased", operator);
  });
}

async function shutOut(
  tx: Tx,
  { id, role }: UserRow,
  operator: Person,
): Promise<void> {
  await cancelBookingsOfBlocked(tx, id, operator);
  if (role === "provider") await retireProvider(tx, id, operator);
  await revokeSessions(tx, id);
}

export function setBlocked(
  { transact }: Runtime,
  operator: Person,
  userId: string,
  blocked: boolean,
): Promise<ListedAccount> {
  return transact(async (tx) => {
    const user = await lockForChange(tx, userId, operator);
    if (blocked === (user.blockedAt !== null))
      return presentListedAccount(user);
    if (blocked) {
      await keepLastOperator(tx, user);
      await shutOut(tx, user, operator);
    } else await announcePerson(tx, userId);
    await recordAccountAction(
      tx,
      userId,
      blocked ? "blocked" : "unblocked",
      operator,
    );
    tx.announceChange("operators", "providers");
    const blockedAt = blocked ? tx.now() : null;
    return presentListedAccount(await updateUser(tx.db, userId, { blockedAt }));
  });
}

/** Without an operator it is the command line's, which also lifts a block: the owner's way back in. */
export function grantOperatorRole(
  { transact }: Runtime,
  userId: string,
  operator?: Person,
): Promise<ListedAccount> {
  return transact(async (tx) => {
    const user = await lockForChange(tx, userId, operator);
    if (user.blockedAt !== null) {
      if (operator) throw new Failure("account_blocked");
      await recordAccountAction(tx, userId, "unblocked", operator);
    }
    if (user.role !== "operator") {
      await leaveRole(tx, user, operator ?? SYSTEM);
      await recordAccountAction(tx, userId, "made_operator", operator);
    }
    return presentListedAccount(
      await updateUser(tx.db, userId, { role: "operator", blockedAt: null }),
    );
  });
}
