import { api } from "@/lib/api";
import type { AnyCall, AnyRequest, ApiRequest } from "@/lib/api/client";
import { wasRefused } from "@/lib/api/failure";
import { signedOutTokenStore } from "@/lib/device/token-store";
import { oneAtATime } from "@/lib/one-at-a-time";
import { refreshResources } from "@/lib/query/client";
import { createPersonalStore } from "@/lib/session/personal-store";
import { useConnectionStore } from "@/lib/stores/connection";
import { sessionToken } from "@/lib/stores/session";
import type { RouteName } from "@/shared/contract";
import { SECOND } from "@/shared/durations";
import type { Resource } from "@/shared/resources";

/** For a server that answers with faults. One that is out of reach is tried as soon as it is back. */
const RETRY_INTERVAL = 30 * SECOND;

type WaitingWrite = {
  route: RouteName;
  request: AnyRequest;
  changes: readonly Resource[];
};

/** Writes that need no answer and are harmless to repeat, by subject. They wait for a signal, over restarts too. */
export const useOutbox = createPersonalStore<Record<string, WaitingWrite>>(
  "outbox",
  {},
);

const inTurn = oneAtATime();
const editTokensInTurn = oneAtATime();

const signedOutTokens = async (): Promise<string[]> =>
  (await signedOutTokenStore.read())?.split(" ") ?? [];

const editSignedOutTokens = (edit: (tokens: string[]) => string[]) =>
  editTokensInTurn(async () => {
    const tokens = edit(await signedOutTokens());
    if (tokens.length > 0) await signedOutTokenStore.write(tokens.join(" "));
    else await signedOutTokenStore.erase();
  });

/** Rejects if it is worth trying again. */
async function deliver(route: RouteName, request: AnyRequest): Promise<void> {
  await (api as AnyCall)(route, request).catch((error) => {
    if (!wasRefused(error)) throw error;
  });
}

function dropFromOutbox(subject: string): void {
  const { [subject]: dropped, ...others } = useOutbox.getState();
  if (dropped) useOutbox.setState(others, true);
}

/** Never rejects: what could not be sent stays. Sign-outs go first, so that they cannot undo what a later session does. */
export const sendOutbox = (): Promise<void> =>
  inTurn(async () => {
    for (const token of await signedOutTokens()) {
      await deliver("POST /auth/sign-out", { token });
      await editSignedOutTokens((all) => all.filter((one) => one !== token));
    }
    for (const subject of Object.keys(useOutbox.getState())) {
      const write = useOutbox.getState()[subject];
      if (!write) continue;
      await deliver(write.route, write.request);
      await refreshResources(write.changes);
      if (useOutbox.getState()[subject] === write) dropFromOutbox(subject);
    }
  }).catch(() => undefined);

/** Sends now, or when the signal returns. A later write on the same subject takes its place. */
export function sendWhenConnected<Name extends RouteName>(
  subject: string,
  route: Name,
  request: ApiRequest<Name>,
  changes: readonly Resource[] = [],
): void {
  useOutbox.setState({
    [subject]: { route, request: request as AnyRequest, changes },
  });
  void sendOutbox();
}

/** Call it just before ending the session. The token is kept only until the server has revoked it. */
export async function signOutWhenConnected(): Promise<void> {
  const token = await sessionToken();
  if (!token) return;
  await editSignedOutTokens((tokens) => [...tokens, token]);
  const sending = sendOutbox();
  if (useConnectionStore.getState().reachable) await sending;
}

export function keepSendingOutbox(): () => void {
  const sendIfReachable = () => {
    if (useConnectionStore.getState().reachable) void sendOutbox();
  };
  sendIfReachable();
  const timer = setInterval(sendIfReachable, RETRY_INTERVAL);
  const stopListening = useConnectionStore.subscribe(sendIfReachable);
  return () => {
    clearInterval(timer);
    stopListening();
  };
}
