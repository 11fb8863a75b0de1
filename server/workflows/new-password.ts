import type { UserRow } from "@/drizzle/schema";
import type { SignedIn } from "@/shared/contract";
import { recordAccountAction } from "../accounts/account-actions";
import {
  hashPassword,
  passwordMatches,
  temporaryPassword,
} from "../accounts/passwords";
import { forgetFailedSignIns } from "../accounts/rate-limits";
import {
  revokeSessions,
  type Requester,
  type Person,
} from "../accounts/sessions";
import { findUser, lockAccount, lockUser, updateUser } from "../accounts/users";
import type { Tx } from "../db/tx";
import { Failure, found } from "../failure";
import { goOffline } from "./provider-state";
import type { Runtime } from "./runtime";
import { signedIn } from "./sign-in";

async function setPassword(
  tx: Tx,
  userId: string,
  passwordHash: string,
): Promise<UserRow> {
  const user = await updateUser(tx.db, userId, { passwordHash });
  await revokeSessions(tx, userId);
  return user;
}

/**
 * Checks a signed-in person's password, which is too slow to do under a lock. Gives the way to lock
 * their account for the change, which refuses if the password has been changed or reset in between.
 */
export async function provePassword(
  { db, limits }: Runtime,
  { id, tokenHash }: Requester,
  password: string,
): Promise<(tx: Tx) => Promise<UserRow>> {
  const { passwordHash } = found(await findUser(db, "id", id));
  const matches = await limits.guardOwnPassword(tokenHash, () =>
    passwordMatches(passwordHash, password),
  );
  if (!matches) throw new Failure("wrong_password");
  return async (tx) => {
    const user = await lockUser(tx, id);
    if (user.passwordHash !== passwordHash)
      throw new Failure("unauthenticated");
    return user;
  };
}

export async function changePassword(
  runtime: Runtime,
  requester: Requester,
  currentPassword: string,
  newPassword: string,
): Promise<SignedIn> {
  const lockProven = await provePassword(runtime, requester, currentPassword);
  const newHash = await hashPassword(newPassword);
  return runtime.transact(async (tx) => {
    const { id } = await lockProven(tx);
    return signedIn(tx, await setPassword(tx, id, newHash));
  });
}

/** Signs the user out everywhere, forgets their failed sign-ins, and gives the new password. Only the command line, with no operator, may reset an operator's. */
export async function resetPassword(
  { transact }: Runtime,
  { id }: UserRow,
  operator?: Person,
): Promise<string> {
  const password = temporaryPassword();
  const passwordHash = await hashPassword(password);
  await transact(async (tx) => {
    const { role, phone } = await lockAccount(tx, id);
    if (operator && role === "operator")
      throw new Failure(
        "forbidden",
        "An operator's password is reset on the server.",
      );
    if (role === "provider") await goOffline(tx, id);
    await setPassword(tx, id, passwordHash);
    if (phone) await forgetFailedSignIns(tx, phone);
    await recordAccountAction(tx, id, "temporary_password", operator);
  });
  return password;
}

export async function issueTemporaryPassword(
  runtime: Runtime,
  operator: Person,
  phone: string,
): Promise<{ name: string; password: string }> {
  const user = found(await findUser(runtime.db, "phone", phone));
  return {
    name: user.name,
    password: await resetPassword(runtime, user, operator),
  };
}
