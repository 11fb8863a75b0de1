import { toE164 } from "@/shared/phone";
import { findUser } from "../accounts/users";
import { systemClock } from "../clock";
import { openDatabase } from "../db/open";
import { SetupError } from "../db/setup-error";
import { grantOperatorRole } from "../workflows/account-life";
import { resetPassword } from "../workflows/new-password";
import { createRuntime } from "../workflows/runtime";
import { existingDatabase } from "./existing-database";
import { createLogger } from "./logger";
import type { Settings } from "./settings";

/** Resets the account's password or, with `operator`, changes its role and leaves the password. */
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
  const logger = createLogger(settings.LOG_LEVEL);
  const connection = await openDatabase(existingDatabase(settings), logger);
  try {
    const runtime = await createRuntime({
      connection,
      logger,
      clock: systemClock,
    });
    const user = await findUser(runtime.db, "phone", phone);
    if (!user) throw new SetupError(`No account has the number ${phone}.`);
    if (operator) {
      await grantOperatorRole(runtime, user.id);
      console.log(`${phone} is now an operator, and must sign in again.`);
    } else {
      console.log(
        `New password for ${phone}: ${await resetPassword(runtime, user)}`,
      );
    }
    // Running servers then close the account's sockets.
    await runtime.events.flushed();
  } finally {
    await connection.close();
  }
}
