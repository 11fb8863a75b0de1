import { api } from "@/lib/api";
import type { AnyCall, ApiClient } from "@/lib/api/client";
import {
  ApiFailure,
  EarlierTryLanded,
  gotNoReply,
  UnansweredWrite,
  wasRefused,
} from "@/lib/api/failure";
import { randomKey } from "@/lib/device/random-key";
import { refreshResources } from "@/lib/query/client";
import { useConnectionStore } from "@/lib/stores/connection";
import { useSessionStore } from "@/lib/stores/session";
import type { Resource } from "@/shared/resources";

type WriteSpec<Input, Result> = {
  /** Make the requests with the client given here, which adds the idempotency key. */
  send: (input: Input, client: ApiClient) => Promise<Result>;
  /** Refetched after it is done, and after a refusal. */
  changes: readonly Resource[];
  /**
   * For a write whose repeat would be refused, such as Cancel. Asks the server whether a try that
   * got no reply took effect: gives what its reply would have been, or false.
   */
  landed?: (input: Input) => Promise<NoInfer<Result> | false>;
  /** Takes in the result, also when `landed` found it. */
  onDone?: (result: Result, input: Input) => unknown;
};

/** A try whose outcome is unknown. Trying again with its key cannot do the thing twice. */
type OpenTry = { key: string; fingerprint: string };

export type FormTries = {
  /** Kept by the form, so that the key outlasts edits to it. */
  open?: OpenTry;
  /** The refetch that followed its last refusal. */
  refreshed?: Promise<void>;
};

export type Write<Input, Result> = {
  (input: Input): Promise<Result>;
  fromForm: (input: Input, tries: FormTries) => Promise<Result>;
  /** False too where the write has no way to tell. */
  hasLanded: (input: Input) => Promise<boolean>;
};

/** Each request of a write has its own key, so that a write of several steps repeats as a whole. */
function keyedClient(key: string, onReplay: () => void): ApiClient {
  let step = 0;
  const call: AnyCall = (route, request) =>
    (api as AnyCall)(
      route,
      route.startsWith("GET")
        ? request
        : {
            ...request,
            headers: {
              "idempotency-key": `${key}.${step++}`,
              ...request?.headers,
            },
            onReplay: () => {
              request?.onReplay?.();
              // A step without a body carried no edits, and one with its own key words them itself.
              if (request?.body && !request.headers) onReplay();
            },
          },
    );
  return call as ApiClient;
}

/** The one way to change anything on the server. Call the result, or give it to `useWrite`. */
export function defineWrite<Input = void, Result = void>(
  spec: WriteSpec<Input, Result>,
): Write<Input, Result> {
  const openTries = new Map<string, OpenTry>();

  const find = async (input: Input): Promise<Result | false> =>
    spec.landed ? spec.landed(input).catch(() => false) : false;

  async function sendOrFind(input: Input, client: ApiClient, repeat: boolean) {
    try {
      return await spec.send(input, client);
    } catch (error) {
      if (wasRefused(error) && !repeat) throw error;
      const found = await find(input);
      if (found === false) throw error;
      return found;
    }
  }

  async function attempt(input: Input, tries: FormTries): Promise<Result> {
    const fingerprint = JSON.stringify([
      useSessionStore.getState().user?.id,
      input,
    ]);
    const earlier = openTries.get(fingerprint) ?? tries.open;
    const thisTry = earlier ?? { key: randomKey(), fingerprint };
    const mayLeave = useConnectionStore.getState().networkUp;
    let replayed = false;
    const client = keyedClient(thisTry.key, () => (replayed = true));

    function closeTry(): void {
      openTries.delete(thisTry.fingerprint);
      tries.open = undefined;
    }
    openTries.set(thisTry.fingerprint, thisTry);
    tries.open = thisTry;

    try {
      const result = await sendOrFind(input, client, earlier !== undefined);
      closeTry();
      if (replayed && thisTry.fingerprint !== fingerprint)
        throw new EarlierTryLanded();
      await spec.onDone?.(result, input);
      void refreshResources(spec.changes);
      return result;
    } catch (error) {
      if (error instanceof ApiFailure && gotNoReply(error)) {
        const inDoubt = spec.changes.length > 0 && (mayLeave || earlier);
        throw inDoubt ? new UnansweredWrite(error.code) : error;
      }
      // A refusal settles this request, and says nothing of an earlier one.
      if (wasRefused(error) && !earlier) closeTry();
      tries.refreshed = refreshResources(spec.changes);
      throw error;
    }
  }

  return Object.assign((input: Input) => attempt(input, {}), {
    fromForm: attempt,
    hasLanded: async (input: Input) => (await find(input)) !== false,
  });
}
