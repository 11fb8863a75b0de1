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

export async function changePassword(
  { db, limits, transact }: Runtime,
  { id }: Caller,
  currentPassword: string,
  newPassword: string,
): Promise<SignedIn> {
  const { phone, passwordHash } = found(await findUser(db, "id", id));
  if (
    !(await limits.guardPassword(phone ?? id, () =>
      passwordMatches(passwordHash, currentPassword),
    ))
  )
    throw new Failure("wrong_password");
  const newHash = await hashPassword(newPassword);
  return transact(async (tx) => {
    // A change or reset since the check has revoked the caller's token, and must stand.
    if ((await lockUser(tx, id)).passwordHash !== passwordHash)
      throw new Failure("unauthenticated");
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
  if (user.phone) await limits.forgetFailedPasswords(user.phone);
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
