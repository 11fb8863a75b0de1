import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import type { Logger } from "pino";
import type { Connection } from "../db/connection";
import type { Signal } from "./signal";

const CHANNEL = "home_services";
/** Milliseconds after one batch before the next may leave. A lone event leaves at once. */
const GATHER_FOR = 15;

export type EventBus = {
  publish(signals: Signal[]): void;
  subscribe(listener: (signal: Signal) => void): void;
  /** Resolves once everything published so far has been handed to the other servers. */
  flushed(): Promise<void>;
};

/**
 * Signals reach this server's listeners at once, and other servers' through NOTIFY. That is sent
 * after the commit and in batches: inside a transaction it takes a lock that lines up all commits.
 */
export async function createEventBus(
  connection: Connection,
  logger: Logger,
): Promise<EventBus> {
  const origin = randomUUID();
  const listeners: ((signal: Signal) => void)[] = [];
  const deliver = (signal: Signal) =>
    listeners.forEach((listener) => listener(signal));
  const encode = (signal: Signal) => origin + JSON.stringify(signal);

  let outbox: string[] = [];
  let sending = Promise.resolve();

  async function sendOutbox() {
    const payloads = outbox;
    outbox = [];
    try {
      await connection.pool.query({
        name: "notify",
        text: `select pg_notify('${CHANNEL}', payload) from unnest($1::text[]) payload`,
        values: [payloads],
      });
    } catch (error) {
      logger.warn({ err: error }, "Events did not reach the other servers");
      setTimeout(
        () => connection.pool.ending || enqueue([{ kind: "resync" }]),
        1000,
      ).unref();
    }
    await sleep(GATHER_FOR);
  }

  function enqueue(signals: Signal[]) {
    if (outbox.length === 0) sending = sending.then(sendOutbox);
    outbox.push(...signals.map(encode));
  }

  await connection.listen(
    CHANNEL,
    (payload) => {
      if (!payload.startsWith(origin))
        deliver(JSON.parse(payload.slice(origin.length)));
    },
    () => deliver({ kind: "resync" }),
  );

  return {
    publish(signals) {
      signals.forEach(deliver);
      const forOthers = signals.filter(({ kind }) => kind !== "work_due");
      if (connection.shared && forOthers.length > 0) enqueue(forOthers);
    },
    subscribe: (listener) => void listeners.push(listener),
    flushed: () => sending,
  };
}
