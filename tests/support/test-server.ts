import { pino } from "pino";
import { createManualClock, type MovableClock } from "@/server/clock";
import type { Connection } from "@/server/db/connection";
import {
  startServer,
  type RunningServer,
  type ServerOptions,
} from "@/server/start-server";
import { searchBeforeReplying } from "./prompt-search";
import { createTestDatabase } from "./test-database";

export const TEST_START = Date.parse("2027-01-10T12:00:00Z");
export const SETUP_CODE = "test-setup-code";

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/**
 * The real server on a fresh database. By default its clock stands still at TEST_START and its
 * worker is off, so that no deadline is acted on until the test calls `settle`, `advance` or `travelTo`.
 * Browser tests pass `{ worker: true, clock: createSkippableClock(…), webRoot }`.
 */
export async function startTestServer({
  promptSearch = true,
  ...options
}: Partial<ServerOptions> & {
  clock?: MovableClock;
  promptSearch?: boolean;
} = {}) {
  const clock = options.clock ?? createManualClock(TEST_START);
  const database = await createTestDatabase();
  let connection: Connection;
  let running: RunningServer;
  let port = 0;

  async function start() {
    connection = await database.open();
    running = await startServer({
      connection,
      host: "127.0.0.1",
      port,
      setupCode: SETUP_CODE,
      cardGateway: "local",
      // Lets each test account register from an address of its own.
      trustProxy: "loopback",
      worker: false,
      logger: pino({ level: "error" }),
      ...options,
      clock,
    });
    if (promptSearch) searchBeforeReplying(running.runtime);
    port = Number(new URL(running.url).port);
  }

  async function stop() {
    await running.close();
    if (!connection.pool.ending) await connection.close();
  }

  async function travelTo(instant: number | string) {
    clock.set(new Date(instant).getTime());
    await running.settle();
  }

  await start();
  return {
    clock,
    database,
    url: `http://127.0.0.1:${port}`,
    get runtime() {
      return running.runtime;
    },
    settle: () => running.settle(),
    travelTo,
    advance: (duration: number) => travelTo(clock.now() + duration),
    /** `start` after `stop` is a restart, on the same data and port. */
    stop,
    start,
    /** A restart that waits for no request under way. */
    async restartAbruptly() {
      void running.close();
      await connection.close();
      await start();
    },
    query: async (text: string, values?: unknown[]) =>
      (await connection.pool.query(text, values)).rows,
    async close() {
      await stop();
      await database.drop();
    },
  };
}
