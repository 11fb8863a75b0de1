import fs from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test, vi } from "vitest";
import packageJson from "@/package.json" with { type: "json" };
import {
  claimDataFolder,
  FOLDER_FORMAT,
} from "@/server/db/embedded/data-folder";
import { startPglite } from "@/server/db/embedded/pglite";
import { UPKEEP_INTERVAL } from "@/server/db/embedded/upkeep";
import { openDatabase } from "@/server/db/open";
import { temporaryFolder } from "../support/temporary-folder";
import { createEmbeddedDatabase } from "../support/test-database";

async function openFresh() {
  const database = await createEmbeddedDatabase();
  const connection = await database.open();
  onTestFinished(() => connection.close().then(database.drop));
  return { ...database, ...connection, dataDir: database.env.DATA_DIR };
}

test("a commit syncs the write-ahead log, and a checkpoint the table", async () => {
  const { env, drop } = await createEmbeddedDatabase();
  const path = join(env.DATA_DIR, "database");
  // In this thread, where the spy can see it.
  const pglite = await startPglite({ path, isNew: false });
  onTestFinished(() => pglite.close().then(drop));
  const synced = new Set();
  const spy = vi
    .spyOn(fs, "fsyncSync")
    .mockImplementation((fd) => void synced.add(fs.fstatSync(fd).ino));
  onTestFinished(() => spy.mockRestore());
  const wasSynced = async (pathQuery) => {
    const { rows } = await pglite.query(`select ${pathQuery} as path`);
    return synced.has(fs.statSync(join(path, rows[0].path)).ino);
  };

  await pglite.query("update settings set referral_reward_minor = 5");
  expect(
    await wasSynced("'pg_wal/' || pg_walfile_name(pg_current_wal_lsn())"),
  ).toBe(true);
  await pglite.query("checkpoint");
  expect(await wasSynced("pg_relation_filepath('settings')")).toBe(true);
});

test("a table that is rewritten over and over stops growing", async () => {
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
  onTestFinished(() => void vi.useRealTimers());
  const { pool } = await openFresh();
  const number = async (query) =>
    Number((await pool.query(`select (${query}) as n`)).rows[0].n);
  await pool.query(
    "create table churn as select n from generate_series(1, 20000) n",
  );
  const startSize = await number("pg_relation_size('churn')");

  for (let round = 1; round <= 6; round++) {
    await pool.query("update churn set n = n + 1");
    vi.advanceTimersByTime(UPKEEP_INTERVAL);
    await expect
      .poll(() =>
        number(
          "select vacuum_count from pg_stat_user_tables where relname = 'churn'",
        ),
      )
      .toBe(round);
  }
  expect(await number("pg_relation_size('churn')")).toBeLessThan(3 * startSize);
});

test("the folder takes one user at a time, and keeps its rows for the next", async () => {
  const first = await openFresh();
  await first.pool.query("update settings set referral_reward_minor = 7");
  await expect(first.open()).rejects.toThrow(/in use by another/);
  await first.close();

  const second = await first.open();
  const { rows } = await second.pool.query(
    "select referral_reward_minor from settings",
  );
  await second.close();
  expect(rows).toEqual([{ referral_reward_minor: "7" }]);
});

test("a first start that died half-way is begun again, in a private folder", async () => {
  const dataDir = join(temporaryFolder(), "not", "there");
  const interrupted = claimDataFolder(dataDir);
  fs.writeFileSync(join(interrupted.paths.database, "PG_VERSION"), "");
  interrupted.unlock();

  const { pool, close } = await openDatabase({ dataDir });
  expect((await pool.query("select from settings")).rowCount).toBe(1);
  await close();
  expect(fs.statSync(dataDir).mode & 0o077).toBe(0);
});

test("a folder in another format, or somebody else's, is refused and left alone", async () => {
  const dataDir = temporaryFolder();
  fs.mkdirSync(join(dataDir, "database"));
  fs.writeFileSync(join(dataDir, "database", "theirs"), "");
  await expect(openDatabase({ dataDir })).rejects.toThrow(
    /not a home-services data folder/,
  );
  fs.writeFileSync(join(dataDir, "format"), "pglite-0.1\n");
  await expect(openDatabase({ dataDir })).rejects.toThrow(
    /pglite-0\.1.*Make a backup/,
  );
  expect(fs.readdirSync(join(dataDir, "database"))).toEqual(["theirs"]);
});

test("a long read sees one moment, and holds up no write", async () => {
  const { pool, readAtLength, dataDir } = await openFresh();
  await pool.query(
    "create table ledger as select n, 0 as amount from generate_series(1, 20000) n",
  );
  let reading = true;
  let transfers = 0;
  const writing = (async () => {
    for (; reading; transfers++)
      await pool.query(
        "update ledger set amount = amount + sign(n - 10000.5) where n in ($1, 20001 - $1)",
        [1 + ((transfers * 97) % 10000)],
      );
  })();
  await expect.poll(() => transfers).toBeGreaterThan(3);

  const [copied] = await readAtLength(async (copy) => {
    const before = transfers;
    await expect.poll(() => transfers).toBeGreaterThan(before + 3);
    return (
      await copy.query(
        "select sum(amount)::int as balance, sum(abs(amount))::int as moved from ledger",
      )
    ).rows;
  });
  reading = false;
  await writing;
  expect(copied.balance).toBe(0);
  expect(copied.moved).toBeGreaterThan(6);
  expect(fs.existsSync(join(dataDir, "scratch"))).toBe(false);
});

test("a long read that is called off waits for no copy, and leaves none", async () => {
  const { readAtLength, dataDir } = await openFresh();
  const read = vi.fn();
  await expect(readAtLength(read, AbortSignal.abort())).rejects.toThrow(
    /abort/,
  );
  expect(read).not.toHaveBeenCalled();
  expect(fs.existsSync(join(dataDir, "scratch"))).toBe(false);
});

test("the recorded format follows the pinned PGlite", () => {
  const pinned = packageJson.dependencies["@electric-sql/pglite"];
  expect(FOLDER_FORMAT).toBe(`pglite-${pinned.replace(/\.\d+$/, "")}`);
});
