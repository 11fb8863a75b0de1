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
  { userId, route, key }: { userId: string; route: string; key: string },
  create: (runtime: Runtime) => unknown,
): Promise<{ reply: unknown; replayed: boolean }> {
  const request = { userId, keyHash: digest(`${route} ${key}`) };
  let used = await findUsedKey(runtime.db, request);
  if (!used) {
    try {
      const transact = storingReply(runtime.transact, request);
      return { reply: await create({ ...runtime, transact }), replayed: false };
    } catch (error) {
      // A copy of this request may have just committed, and caused the refusal.
      if (error instanceof Failure)
        used = await findUsedKey(runtime.db, request);
      if (!used) throw error;
    }
  }
  return { reply: used.reply, replayed: true };
}
