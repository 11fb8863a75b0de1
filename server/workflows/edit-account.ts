import type { UserRow } from "@/drizzle/schema";
import type { Account, ParsedInput } from "@/shared/contract";
import { requireLikelyPhone } from "../accounts/phones";
import type { Requester } from "../accounts/sessions";
import { findUser, presentAccount, updateUser } from "../accounts/users";
import { announcePerson } from "../bookings/announce";
import type { Tx } from "../db/tx";
import { found, invalidField } from "../failure";
import { provePassword } from "./new-password";
import { giveUpNumber, takeOverNumber } from "./once-a-number";
import type { Runtime } from "./runtime";

type Edit = ParsedInput<"PATCH /me">["body"];

async function saveAccount(
  tx: Tx,
  userId: string,
  changes: Partial<UserRow>,
): Promise<Account> {
  const user = await updateUser(tx.db, userId, changes);
  tx.announceChange({ userId }, "me");
  if (changes.name ?? changes.phone) {
    tx.announceChange("operators", "people", "providers");
    await announcePerson(tx, userId);
  }
  return presentAccount(user);
}

/** The number is the sign-in, so a borrowed phone must not be enough to change it. */
async function changePhone(
  runtime: Runtime,
  requester: Requester,
  phone: string,
  { password, phoneConfirmed, name, language }: Edit,
): Promise<Account> {
  if (password === undefined)
    throw invalidField("password", "is needed to change the phone number");
  const lockProven = await provePassword(runtime, requester, password);
  requireLikelyPhone(phone, phoneConfirmed);
  return runtime.transact(async (tx) => {
    const user = await lockProven(tx);
    await giveUpNumber(tx, user);
    await takeOverNumber(tx, user, phone);
    return saveAccount(tx, user.id, { name, language, phone });
  });
}

export async function editAccount(
  runtime: Runtime,
  requester: Requester,
  edit: Edit,
): Promise<Account> {
  const { name, language, phone } = edit;
  const stored = found(await findUser(runtime.db, "id", requester.id));
  if (phone !== undefined && phone !== stored.phone)
    return changePhone(runtime, requester, phone, edit);
  return runtime.transact((tx) =>
    saveAccount(tx, requester.id, { name, language }),
  );
}
