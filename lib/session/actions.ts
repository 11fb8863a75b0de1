import AsyncStorage from "@react-native-async-storage/async-storage";
import { useConnectionStore } from "@/lib/stores/connection";
import { setLanguage, useLanguageStore } from "@/lib/stores/language";
import {
  beginSession,
  endSession,
  useSessionStore,
  whileReplacingToken,
} from "@/lib/stores/session";
import {
  sendWhenConnected,
  signOutWhenConnected,
  useOutbox,
} from "@/lib/writes/outbox";
import type { SignedIn } from "@/shared/contract";
import type { Language } from "@/shared/vocabulary";
import { forgetUnansweredChange } from "./unanswered-change";

/** Holds the id of an account that signed out before its choice of language had been sent. */
const UNSENT_LANGUAGE_KEY = "language-unsent-for";

let stopAwaitingSignal: (() => void) | undefined;

const saveLanguageToAccount = (language: Language): void =>
  sendWhenConnected("language", "PATCH /me", { body: { language } }, ["me"]);

/** A browser must download a language. If it cannot, this rejects, and tries again when the signal returns. */
async function showLanguage(language: Language): Promise<void> {
  stopAwaitingSignal?.();
  const show = (): Promise<void> => setLanguage(language).then(stop);
  const stop = useConnectionStore.subscribe(({ reachable }) => {
    if (reachable) show().catch(() => undefined);
  });
  stopAwaitingSignal = stop;
  await show();
}

export async function pickLanguage(language: Language): Promise<void> {
  const signedIn = useSessionStore.getState().user !== null;
  useLanguageStore.setState({ picked: !signedIn });
  if (signedIn) saveLanguageToAccount(language);
  await showLanguage(language);
}

/** The account brings its own language, unless its owner has picked another on this device or the account is a shared sample. */
export async function enterAccount(
  signedIn: SignedIn,
  { keepLanguage = false } = {},
): Promise<void> {
  const { language, picked: onSignIn } = useLanguageStore.getState();
  const picked =
    onSignIn ||
    (await AsyncStorage.getItem(UNSENT_LANGUAGE_KEY)) === signedIn.user.id;
  await AsyncStorage.removeItem(UNSENT_LANGUAGE_KEY);
  if (!picked && !keepLanguage)
    await setLanguage(signedIn.user.language).catch(console.warn);
  await forgetUnansweredChange();
  await beginSession(signedIn);
  useLanguageStore.setState({ picked: false });
  if (picked && language !== signedIn.user.language)
    saveLanguageToAccount(language);
}

/** Works with no signal too: the server is told when it returns. */
export const leaveAccount = (): Promise<void> =>
  whileReplacingToken(async () => {
    const { user } = useSessionStore.getState();
    if (user && "language" in useOutbox.getState())
      await AsyncStorage.setItem(UNSENT_LANGUAGE_KEY, user.id);
    await signOutWhenConnected();
    await endSession();
  });
