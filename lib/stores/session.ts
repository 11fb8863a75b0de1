import { create } from "zustand";
import { tokenStore } from "@/lib/device/token-store";
import {
  clearPersonalData,
  personalStorage,
} from "@/lib/session/personal-data";
import type { Account, SignedIn } from "@/shared/contract";

const STORAGE_KEY = "user";

/** What is kept on the device, so that the app opens signed in while offline. */
export type SessionUser = Pick<Account, "id" | "role" | "name">;

type SessionState = {
  user: SessionUser | null;
  /** The server ended the last session, which Sign-in explains. */
  revoked: boolean;
};

export const useSessionStore = create<SessionState>(() => ({
  user: null,
  revoked: false,
}));

/** Undefined until it has been read from the device. */
let token: string | null | undefined;
let replacingToken: Promise<unknown> = Promise.resolve();
let clearing: Promise<unknown> = Promise.resolve();

/** A failed read rejects, and is tried again by the next request: it is not a sign-out. */
export async function sessionToken(): Promise<string | null> {
  if (token === undefined) {
    const stored = await tokenStore.read();
    if (token === undefined) token = stored;
  }
  return token;
}

export async function restoreSession(): Promise<void> {
  const stored = await personalStorage.getItem(STORAGE_KEY);
  if (stored) return useSessionStore.setState({ user: JSON.parse(stored) });
  // The iOS keychain outlives an uninstall.
  token = null;
  await tokenStore.erase();
}

export async function rememberUser({ id, role, name }: Account): Promise<void> {
  if (!token) return;
  const user = { id, role, name };
  const json = JSON.stringify(user);
  if (json === JSON.stringify(useSessionStore.getState().user)) return;
  useSessionStore.setState({ user, revoked: false });
  await personalStorage.setItem(STORAGE_KEY, json);
}

export async function beginSession(signedIn: SignedIn): Promise<void> {
  await clearing;
  await tokenStore.write(signedIn.token);
  token = signedIn.token;
  await rememberUser(signedIn.user);
}

export async function endSession({ revoked = false } = {}): Promise<void> {
  token = null;
  useSessionStore.setState({ user: null, revoked });
  clearing = Promise.all([tokenStore.erase(), clearPersonalData()]).catch(
    console.warn,
  );
  await clearing;
}

/** For a request that revokes the token in use: refusals wait until it has settled. */
export function whileReplacingToken(work: () => Promise<void>): Promise<void> {
  const done = work();
  replacingToken = done.catch(() => undefined);
  return done;
}

/** A refusal of an earlier token says nothing about this session. */
export function noteTokenRefused(refused: string | null): void {
  void replacingToken.then(async () => {
    const inSession = token !== null || useSessionStore.getState().user;
    if (refused === token && inSession) await endSession({ revoked: true });
  });
}
