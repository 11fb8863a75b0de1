import { forgetOldNumbers } from "../accounts/former-numbers";
import { forgetOldKeys } from "../accounts/idempotency-keys";
import { dateOlderSessions } from "../accounts/sessions";
import type { Runtime } from "./runtime";

/** The worker's chore for what accounts keep only for a time. It never leaves work for a second round. */
export async function forgetExpired({ db, clock }: Runtime): Promise<boolean> {
  await forgetOldKeys(db, clock.now());
  await forgetOldNumbers(db, clock.now());
  await dateOlderSessions(db, clock.now());
  return false;
}
