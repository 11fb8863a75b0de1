import AsyncStorage from "@react-native-async-storage/async-storage";
import { wasRefused } from "@/lib/api/failure";
import { whileReplacingToken } from "@/lib/stores/session";
import { markFailureShown } from "@/lib/writes/unshown-failures";
import { onSessionEnd } from "./personal-data";

/*
 * A new password and a deletion both revoke this device's token. If the reply is lost, the app
 * learns only that it is signed out, perhaps after a restart. This note then tells Sign-in why.
 */

export type AccountChange = "password" | "deletion";

/** Not among the personal data, which is cleared just when this is needed. */
const STORAGE_KEY = "unanswered-account-change";

let changing = false;

export const readUnansweredChange = async (): Promise<AccountChange | null> =>
  (await AsyncStorage.getItem(STORAGE_KEY)) as AccountChange | null;

const note = (change: AccountChange | null): Promise<void> =>
  change
    ? AsyncStorage.setItem(STORAGE_KEY, change)
    : AsyncStorage.removeItem(STORAGE_KEY);

/** Call it when a token has just been accepted, which shows that nothing revoked it. */
export async function forgetUnansweredChange(): Promise<void> {
  if (!changing) await note(null);
}

/** Once the session ends, Sign-in says what happened, and the failure would only contradict it. */
function leaveToSignIn(failure: unknown): void {
  const stop = onSessionEnd(() => {
    markFailureShown(failure);
    stop();
  });
}

export const whileRevokingToken = (
  change: AccountChange,
  send: () => Promise<unknown>,
): Promise<void> =>
  whileReplacingToken(async () => {
    const earlier = await readUnansweredChange();
    changing = true;
    try {
      await note(change);
      await send();
      if (change === "password") await note(null);
    } catch (error) {
      if (wasRefused(error)) await note(earlier);
      leaveToSignIn(error);
      throw error;
    } finally {
      changing = false;
    }
  });
