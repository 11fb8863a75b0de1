import { api } from "@/lib/api";
import type { ApiRequest } from "@/lib/api/client";
import { queryClient } from "@/lib/query/client";
import { queryKeys } from "@/lib/query/keys";
import { setLanguage, useLanguageStore } from "@/lib/stores/language";
import {
  beginSession,
  endSession,
  rememberUser,
  useSessionStore,
  whileReplacingToken,
} from "@/lib/stores/session";
import type { Account, SignedIn } from "@/shared/contract";
import type { Language } from "@/shared/vocabulary";

export async function storeAccount(account: Account): Promise<void> {
  queryClient.setQueryData(queryKeys.me, account);
  await rememberUser(account);
}

/** The phone shows its own choice either way, so a failure here is not worth a message. */
function saveLanguageToAccount(language: Language): void {
  api("PATCH /me", { body: { language } }).catch(() => undefined);
}

export async function pickLanguage(language: Language): Promise<void> {
  await setLanguage(language);
  const signedIn = useSessionStore.getState().user !== null;
  useLanguageStore.setState({ picked: !signedIn });
  if (signedIn) saveLanguageToAccount(language);
}

/** The account brings its own language, unless one was just picked on Sign-in or the account is a shared sample. */
export async function enterAccount(
  signedIn: SignedIn,
  { keepLanguage = false } = {},
): Promise<void> {
  const { language, picked } = useLanguageStore.getState();
  if (!picked && !keepLanguage)
    await setLanguage(signedIn.user.language).catch(console.warn);
  await beginSession(signedIn);
  useLanguageStore.setState({ picked: false });
  if (picked && language !== signedIn.user.language)
    saveLanguageToAccount(language);
}

export const changePassword = (
  body: ApiRequest<"POST /me/password">["body"],
): Promise<void> =>
  whileReplacingToken(async () =>
    beginSession(await api("POST /me/password", { body })),
  );

/** Works offline too: the device forgets the token even if the server could not be told. */
export const leaveAccount = (): Promise<void> =>
  whileReplacingToken(async () => {
    await api("POST /auth/sign-out").catch(() => undefined);
    await endSession();
  });

export const eraseAccount = (): Promise<void> =>
  whileReplacingToken(async () => {
    await api("DELETE /me");
    await endSession();
  });
