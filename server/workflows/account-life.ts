import type { UserRow } from "@/drizzle/schema";
import { revokeSessions } from "../accounts/sessions";
import {
  countOperators,
  eraseUser,
  lockUser,
  updateUser,
} from "../accounts/users";
import { eraseFromBookings } from "../bookings/erasure";
import { hasOpenBooking, lockOverdueOfCustomer } from "../bookings/rows";
import type { Tx } from "../db/tx";
import { Failure } from "../failure";
import { eraseCards } from "../payments/cards";
import { eraseProvider } from "../providers/profiles";
import { lockInstallation } from "../settings/settings";
import { expireBookings } from "./end-booking";
import { goOffline } from "./provider-state";
import type { Runtime } from "./runtime";

/** Ends the user's part as customer or provider. The locks keep a booking or an accept from slipping in. */
async function leaveRole(tx: Tx, userId: string): Promise<UserRow> {
  const user = await lockUser(tx, userId);
  if (user.role === "provider") await goOffline(tx, userId);
  await expireBookings(tx, await lockOverdueOfCustomer(tx, userId));
  if (await hasOpenBooking(tx.db, userId, tx.now()))
    throw new Failure("active_bookings");
  await revokeSessions(tx, userId);
  return user;
}

export async function deleteAccount(
  { limits, transact }: Runtime,
  userId: string,
): Promise<void> {
  const phone = await transact(async (tx) => {
    const { role, phone } = await leaveRole(tx, userId);
    if (role === "operator") {
      await lockInstallation(tx);
      // With none left, the set-up code would work again.
      if ((await countOperators(tx.db)) === 1)
        throw new Failure("last_operator");
    }
    await eraseProvider(tx, userId);
    await eraseFromBookings(tx, userId);
    await eraseCards(tx, userId);
    await eraseUser(tx, userId);
    return phone;
  });
  // The count is kept under the phone's hash, which is little work to reverse.
  if (phone) await limits.forgetFailedSignIns(phone);
}

export function grantOperatorRole(
  { transact }: Runtime,
  userId: string,
): Promise<void> {
  return transact(async (tx) => {
    await leaveRole(tx, userId);
    await updateUser(tx.db, userId, { role: "operator" });
  });
}
