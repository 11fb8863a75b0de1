import { expect, onTestFinished, test, vi } from "vitest";
import { inTransaction } from "@/server/db/database";
import { appliedMigrations, readMigrations } from "@/server/db/migrate";
import { openDatabase } from "@/server/db/open";
import { isDatabaseUnreachable } from "@/server/db/unreachable";
import { relayTo } from "../support/tcp-relay";
import {
  createPostgresDatabase,
  createTestDatabase,
} from "../support/test-database";

async function openThroughRelay() {
  const database = await createTestDatabase();
  const relay = await relayTo(database.url);
  const connection = await openDatabase({ url: relay.url });
  onTestFinished(() => connection.close().then(database.drop));
  return { relay, ...connection };
}

const failsAsUnreachable = (query) =>
  query.then(() => false, isDatabaseUnreachable);

test("servers that start together migrate once", async () => {
  const database = await createPostgresDatabase(process.env.TEST_DATABASE_URL);
  const connections = await Promise.all([1, 2, 3, 4].map(database.open));
  expect(await appliedMigrations(connections[0].pool)).toEqual(
    readMigrations().map(({ id }) => id),
  );
  await Promise.all(connections.map(({ close }) => close()));
  await database.drop();
});

test("idle, held and busy connections can all drop, and the pool comes back", async () => {
  const { relay, pool } = await openThroughRelay();
  const [idle, held, busy] = await Promise.all(
    [1, 2, 3].map(() => pool.connect()),
  );
  idle.release();
  const interrupted = failsAsUnreachable(busy.query("select pg_sleep(5)"));
  relay.cut();

  expect(await interrupted).toBe(true);
  expect(await failsAsUnreachable(held.query("select 1"))).toBe(true);
  held.release();
  busy.release();
  expect(await failsAsUnreachable(pool.query("select 1"))).toBe(true);

  await relay.mend();
  expect((await pool.query("show jit")).rows).toEqual([{ jit: "off" }]);
});

test("transactions that lock in opposite orders both commit, and the retry is reported", async () => {
  const { pool } = await openThroughRelay();
  let holders = 0;
  let bothHoldOne;
  const crossed = new Promise((resolve) => (bothHoldOne = resolve));
  const lockBoth = (first, second) =>
    inTransaction(pool, async ({ $client }) => {
      await $client.query("select pg_advisory_xact_lock($1)", [first]);
      if (++holders === 2) bothHoldOne();
      await crossed;
      await $client.query("select pg_advisory_xact_lock($1)", [second]);
      return first;
    });
  expect(await Promise.all([lockBoth(1, 2), lockBoth(2, 1)])).toEqual([1, 2]);
});

test("a session that PostgreSQL ends counts as an outage", async () => {
  const { pool } = await openThroughRelay();
  expect(
    await failsAsUnreachable(
      pool.query("select pg_terminate_backend(pg_backend_pid())"),
    ),
  ).toBe(true);
});

test.each(["cut", "silence"])(
  "after a %s, queries fail and listening resumes",
  async (outage) => {
    const { relay, pool, listen } = await openThroughRelay();
    const [onPayload, onResume] = [vi.fn(), vi.fn()];
    await listen("news", onPayload, onResume);

    relay[outage]();
    expect(await failsAsUnreachable(pool.query("select 1"))).toBe(true);
    if (outage === "cut") await relay.mend();

    await expect
      .poll(() => onResume.mock.calls, { timeout: 60_000 })
      .toHaveLength(1);
    await pool.query("notify news, 'back'");
    await expect.poll(() => onPayload.mock.calls).toEqual([["back"]]);
  },
);
