import type { UserRow } from "@/drizzle/schema";
import type { ParsedInput, SignedIn } from "@/shared/contract";
import { hashPassword, passwordMatches } from "../accounts/passwords";
import { requireLikelyPhone } from "../accounts/phones";
import {
  authenticate,
  digest,
  openSession,
  revokeSessions,
  type Requester,
} from "../accounts/sessions";
import {
  countOperators,
  findUser,
  insertUser,
  lockUser,
  presentAccount,
} from "../accounts/users";
import type { Tx } from "../db/tx";
import { Failure } from "../failure";
import { insertProfile } from "../providers/profiles";
import { recordReferral } from "../rewards/rewards";
import { lockInstallation } from "../settings/settings";
import { takeOverNumber } from "./once-a-number";
import { goOffline } from "./provider-state";
import type { Runtime } from "./runtime";

type Registration = ParsedInput<"POST /auth/register">["body"];

export const signedIn = async (tx: Tx, user: UserRow): Promise<SignedIn> => ({
  token: await openSession(tx, user.id),
  user: presentAccount(user),
});

/** Who a request or a socket comes from, counted against their limit. */
export async function admitToken(
  { db, clock, limits }: Runtime,
  token: string | undefined,
): Promise<Requester> {
  const requester = await authenticate(db, token, clock.now());
  await limits.countRequest(requester.id);
  return requester;
}

async function requireSetupCode(
  tx: Tx,
  expected: string | undefined,
  given: string | null | undefined,
): Promise<void> {
  await lockInstallation(tx);
  // Digests are compared, so the time taken says nothing about the code.
  if (
    !expected ||
    digest(given ?? "") !== digest(expected) ||
    (await countOperators(tx.db)) > 0
  ) {
    throw new Failure(
      "forbidden",
      "The set-up code is wrong, or has been used.",
    );
  }
}

export async function register(
  runtime: Runtime,
  form: Registration,
  network: string,
): Promise<SignedIn> {
  await runtime.limits.countRegistration(network);
  requireLikelyPhone(form.phone, form.phoneConfirmed);
  const passwordHash = await hashPassword(form.password);
  return runtime.transact(async (tx) => {
    const { role, name, phone, language = "en", referralCode } = form;
    if (role === "operator")
      await requireSetupCode(tx, runtime.setupCode, form.setupCode);
    const referrer = referralCode
      ? await findUser(tx.db, "referralCode", referralCode)
      : undefined;
    if (referralCode && !referrer) throw new Failure("referral_unknown");

    const user = await insertUser(tx, {
      role,
      name,
      phone,
      language,
      passwordHash,
      referredBy: referrer?.id ?? null,
    });
    if (referrer) await recordReferral(tx, referrer.id, user.id);
    await takeOverNumber(tx, user, phone);
    if (role === "provider") await insertProfile(tx, user.id);
    return signedIn(tx, user);
  });
}

export async function signIn(
  { db, limits, transact }: Runtime,
  { phone, password }: ParsedInput<"POST /auth/sign-in">["body"],
  network: string,
): Promise<SignedIn> {
  const refusal = new Failure(
    "unauthenticated",
    "The phone number or the password is wrong.",
  );
  const user = await findUser(db, "phone", phone);
  const matches = await limits.guardSignIn(phone, network, () =>
    passwordMatches(user?.passwordHash, password),
  );
  if (!user || !matches) throw refusal;
  if (user.blockedAt !== null) throw new Failure("account_blocked");
  return transact(async (tx) => {
    const locked = await lockUser(tx, user.id);
    // A password changed since the check must not let the old one in.
    if (locked.passwordHash !== user.passwordHash) throw refusal;
    return signedIn(tx, locked);
  });
}

export function signOut(
  { transact }: Runtime,
  requester: Requester,
): Promise<void> {
  return transact(async (tx) => {
    if (requester.role === "provider") await goOffline(tx, requester.id);
    await revokeSessions(tx, requester.id, requester.tokenHash);
  });
}
