import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import type { Logger } from "pino";
import type { Connection } from "../db/connection";
import type { Signal } from "./signal";

const CHANNEL = "home_services";
/** Milliseconds after one batch before the next may leave. A lone event leaves at once. */
const GATHER_FOR = 15;

/** NOTIFY takes less than this. */
const PAYLOAD_BYTES = 8000;

/** As few payloads as will hold the lines, each headed by its sender. */
function pack(origin: string, lines: string[]): string[] {
  const payloads: string[] = [];
  let bytes = Infinity;
  for (const line of lines) {
    const added = 1 + Buffer.byteLength(line);
    if (bytes + added >= PAYLOAD_BYTES) {
      payloads.push(origin);
      bytes = origin.length;
    }
    payloads[payloads.length - 1] += `\n${line}`;
    bytes += added;
  }
  return payloads;
}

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

  let outbox: string[] = [];
  let sending = Promise.resolve();

  async function sendOutbox() {
    const payloads = pack(origin, outbox);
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
    outbox.push(...signals.map((signal) => JSON.stringify(signal)));
  }

  await connection.listen(
    CHANNEL,
    (payload) => {
      if (payload.startsWith(origin)) return;
      for (const line of payload.split("\n").slice(1))
        deliver(JSON.parse(line));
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
