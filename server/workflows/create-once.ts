import { createHmac } from "node:crypto";
import {
  findUsedKey,
  storeReply,
  takeKey,
  type KeyedRequest,
} from "../accounts/idempotency-keys";
import { digest } from "../accounts/sessions";
import type { Transact } from "../db/tx";
import { Failure } from "../failure";
import type { Runtime } from "./runtime";

type Attempt = { userId: string; route: string; key: string; input: unknown };

const keyedRequest = ({
  userId,
  route,
  key,
  input,
}: Attempt): KeyedRequest => ({
  userId,
  keyHash: digest(`${route} ${key}`),
  // The input may be a card's number. The key is not stored, so this hash gives nothing away.
  requestHash: createHmac("sha256", key)
    .update(JSON.stringify(input))
    .digest("base64url"),
});

const storingReply =
  (transact: Transact, request: KeyedRequest): Transact =>
  (work) =>
    transact(async (tx) => {
      if (!(await takeKey(tx, request))) throw new Failure("edit_conflict");
      const reply = await work(tx);
      await storeReply(tx, request, reply);
      return reply;
    });

/**
 * Runs `create` unless this key has been used, and then gives the first reply again. `create` must
 * reply with the result of its one transaction, so that the key commits or fails with what it made.
 */
export async function createOnce(
  runtime: Runtime,
  attempt: Attempt,
  create: (runtime: Runtime) => unknown,
): Promise<unknown> {
  const request = keyedRequest(attempt);
  let used = await findUsedKey(runtime.db, request);
  if (!used) {
    try {
      const transact = storingReply(runtime.transact, request);
      return await create({ ...runtime, transact });
    } catch (error) {
      // A copy of this request may have just committed, and caused the refusal.
      if (error instanceof Failure)
        used = await findUsedKey(runtime.db, request);
      if (!used) throw error;
    }
  }
  if (used.requestHash !== request.requestHash)
    throw new Failure("edit_conflict");
  return used.reply;
}
