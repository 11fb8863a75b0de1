import { text } from "node:stream/consumers";
import { toE164 } from "@/shared/phone";
import { findUser } from "../accounts/users";
import { systemClock } from "../clock";
import { openDatabase } from "../db/open";
import { SetupError } from "../db/setup-error";
import { grantOperatorRole } from "../workflows/account-life";
import { resetPassword } from "../workflows/new-password";
import { createRuntime, type Runtime } from "../workflows/runtime";
import { createLogger } from "./logger";
import type { Settings } from "./settings";
import { withDatabase } from "./with-database";

type AccountChange = { phone: string; operator: boolean };

/** Resets the account's password or, with `operator`, changes its role and leaves the password. Gives the line to print. */
export async function changeAccount(
  runtime: Runtime,
  { phone, operator }: AccountChange,
): Promise<string> {
  const user = await findUser(runtime.db, "phone", phone);
  if (!user) throw new SetupError(`No account has the number ${phone}.`);
  if (!operator)
    return `New password for ${phone}: ${await resetPassword(runtime, user)}`;
  await grantOperatorRole(runtime, user.id);
  return `${phone} is now an operator, and must sign in again.`;
}

export async function account(
  settings: Settings,
  typedPhone: string,
  operator: boolean,
): Promise<void> {
  const phone = toE164(typedPhone);
  if (!phone) {
    throw new SetupError(
      "PHONE must be a number with its country code, such as +442079460958.",
    );
  }
  const change = { phone, operator };
  const logger = createLogger(settings.LOG_LEVEL);
  const line = await withDatabase(settings, {
    open: (target) => openDatabase(target, logger),
    async directly(connection) {
      const runtime = await createRuntime({
        connection,
        logger,
        clock: systemClock,
      });
      // Running servers then close the account's sockets.
      return changeAccount(runtime, change).finally(runtime.events.flushed);
    },
    throughServer: async (ask) => text(await ask("account", change)),
  });
  console.log(line);
}
