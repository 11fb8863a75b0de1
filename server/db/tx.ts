import type { Pool } from "pg";
import type { ServerEvent } from "@/shared/contract";
import type { Clock } from "../clock";
import type { EventBus } from "../events/bus";
import type { Signal } from "../events/signal";
import { inTransaction, type Db } from "./database";

/** A transaction. What it announces goes out only if it commits. */
export type Tx = {
  db: Db;
  /** Read it after taking locks, since waiting for one may cross a deadline. */
  now(): number;
  announce(userId: string, event: ServerEvent): void;
  announceRevocation(userId: string): void;
};

export type Transact = <Result>(
  work: (tx: Tx) => Promise<Result>,
) => Promise<Result>;

export function createTransact(
  pool: Pool,
  clock: Clock,
  events: Pick<EventBus, "publish">,
): Transact {
  return async (work) => {
    let signals: Signal[] = [];
    const result = await inTransaction(pool, (db) => {
      signals = [];
      return work({
        db,
        now: clock.now,
        announce: (userId, event) =>
          void signals.push({ kind: "event", userId, event }),
        announceRevocation: (userId) =>
          void signals.push({ kind: "tokens_revoked", userId }),
      });
    });
    events.publish(signals);
    return result;
  };
}
