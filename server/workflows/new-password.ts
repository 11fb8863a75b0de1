import type { UserRow } from "@/drizzle/schema";
import type { SignedIn } from "@/shared/contract";
import {
  hashPassword,
  passwordMatches,
  temporaryPassword,
} from "../accounts/passwords";
import { revokeSessions, type Caller } from "../accounts/sessions";
import { findUser, lockUser, updateUser } from "../accounts/users";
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
  { id, tokenHash }: Caller,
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
  caller: Caller,
  currentPassword: string,
  newPassword: string,
): Promise<SignedIn> {
  const lockProven = await provePassword(runtime, caller, currentPassword);
  const newHash = await hashPassword(newPassword);
  return runtime.transact(async (tx) => {
    const { id } = await lockProven(tx);
    return signedIn(tx, await setPassword(tx, id, newHash));
  });
}

/** Signs the user out everywhere, lifts any sign-in block, and gives the new password. */
export async function resetPassword(
  { limits, transact }: Runtime,
  user: UserRow,
): Promise<string> {
  const password = temporaryPassword();
  const passwordHash = await hashPassword(password);
  await transact(async (tx) => {
    await setPassword(tx, user.id, passwordHash);
    if (user.role === "provider") await goOffline(tx, user.id);
  });
  if (user.phone) await limits.forgetFailedSignIns(user.phone);
  return password;
}

export async function issueTemporaryPassword(
  runtime: Runtime,
  phone: string,
): Promise<{ name: string; password: string }> {
  const user = found(await findUser(runtime.db, "phone", phone));
  if (user.role === "operator")
    throw new Failure(
      "forbidden",
      "An operator's password is reset on the server.",
    );
  return { name: user.name, password: await resetPassword(runtime, user) };
}
