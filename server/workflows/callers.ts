import type { UserRow } from "@/drizzle/schema";
import type { EarlierCaller, ParsedInput } from "@/shared/contract";
import { requireLikelyPhone } from "../accounts/phones";
import { eraseUser, updateUser } from "../accounts/users";
import {
  callerNumber,
  findCaller,
  forgetCallerNumber,
  insertCaller,
  lockCallerNumber,
} from "../bookings/callers";
import { eraseFromBookings } from "../bookings/erasure";
import { recentAddresses } from "../bookings/lists";
import { hasOpenBooking, lockBookingsOf } from "../bookings/rows";
import type { Db } from "../db/database";
import type { Tx } from "../db/tx";
import { Failure, found } from "../failure";
import { expireOverdueOf } from "./leave-bookings";
import type { Runtime } from "./runtime";

export type CallerFields = Pick<
  ParsedInput<"POST /operator/bookings">["body"],
  "caller" | "phoneConfirmed"
>;

/** Gives the caller with this number, locked and under the name now given, or a new one. */
export async function enrolCaller(
  tx: Tx,
  { name, phone }: CallerFields["caller"],
  phoneConfirmed: boolean | undefined,
): Promise<UserRow> {
  await lockCallerNumber(tx, phone);
  const earlier = await findCaller(tx.db, phone);
  if (!earlier) requireLikelyPhone(phone, phoneConfirmed);
  return updateUser(
    tx.db,
    earlier?.id ?? (await insertCaller(tx, name, phone)),
    { name },
  );
}

export async function recallCaller(
  db: Db,
  phone: string,
): Promise<EarlierCaller[]> {
  const caller = await findCaller(db, phone);
  if (!caller) return [];
  const [address] = await recentAddresses(db, caller.id);
  return [{ ...caller, address }];
}

export function eraseCaller({ transact }: Runtime, id: string): Promise<void> {
  return transact(async (tx) => {
    const phone = found(await callerNumber(tx.db, id));
    if (phone === null) return;
    await lockBookingsOf(tx, id);
    await lockCallerNumber(tx, phone);
    if ((await callerNumber(tx.db, id)) === null) return;
    if (await hasOpenBooking(tx.db, id, tx.now()))
      throw new Failure("active_bookings");
    await eraseUser(tx, id);
    await expireOverdueOf(tx, id);
    await forgetCallerNumber(tx, id);
    await eraseFromBookings(tx, id);
  });
}
