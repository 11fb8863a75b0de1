import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import { SECOND } from "@/shared/durations";

const RETRY_AFTER = SECOND / 2;
const HEARTBEAT_EVERY = 10 * SECOND;

type Handlers = {
  onPayload(payload: string): void;
  onResume(): void;
  onLoss(error: Error): void;
};

/** Listens on a connection of its own, reopening it whenever it is lost. Resolves to its stop function. */
export async function listenForever(
  config: pg.ClientConfig,
  channel: string,
  { onPayload, onResume, onLoss }: Handlers,
): Promise<() => Promise<void>> {
  const stopping = new AbortController();
  const { signal } = stopping;
  let client: pg.Client;

  async function open(): Promise<void> {
    client = new pg.Client({ ...config, query_timeout: HEARTBEAT_EVERY });
    client.on("error", onLoss);
    client.on("notification", ({ payload }) => onPayload(payload ?? ""));
    try {
      await client.connect();
      await client.query(`listen ${pg.escapeIdentifier(channel)}`);
    } catch (error) {
      client.connection.stream.destroy();
      throw error;
    }
  }

  /** The heartbeat finds a connection that died without a word, as behind a firewall. */
  function untilLost(): Promise<void> {
    const { stream } = client.connection;
    const heartbeat = setInterval(
      () => client.query("select 1").catch(() => stream.destroy()),
      HEARTBEAT_EVERY,
    );
    return new Promise<void>((resolve) => {
      if (stream.destroyed) resolve();
      else stream.once("close", resolve);
    }).finally(() => clearInterval(heartbeat));
  }

  async function keepOpen(): Promise<void> {
    while (!signal.aborted) {
      await untilLost();
      try {
        await sleep(RETRY_AFTER, undefined, { signal });
        await open();
      } catch {
        continue;
      }
      onResume();
    }
  }

  await open();
  const running = keepOpen();
  return async () => {
    stopping.abort();
    void client.end();
    client.connection.stream.destroy();
    await running;
  };
}
