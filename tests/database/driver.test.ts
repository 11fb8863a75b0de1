import { randomBytes } from "node:crypto";
import { afterAll, beforeAll, expect, test } from "vitest";
import { allInOrder, inTransaction } from "@/server/db/database";
import { inLongTransaction } from "@/server/db/long-transaction";
import { isDatabaseUnreachable } from "@/server/db/unreachable";
import { createTestDatabase } from "../support/test-database";

// Run on both databases, so each test shows that they behave alike.
let database, connection, pool;
beforeAll(async () => {
  database = await createTestDatabase();
  connection = await database.open();
  pool = connection.pool;
  await pool.query("create table notes (id int primary key, body bytea)");
});
afterAll(async () => {
  await connection.close();
  await database.drop();
});

const hasNote = async (id) =>
  (await pool.query("select from notes where id = $1", [id])).rowCount === 1;

test("values come back as they went in", async () => {
  const bytes = randomBytes(3_000_000);
  const { rows } = await pool.query(
    "select $1::bytea as bytes, $2::text as text, $3::int8 as big, $4::float8 as lat, $5::text[] as list, $6::jsonb as names",
    [
      bytes,
      "مرحبا 🔧 '; --",
      "9007199254740993",
      0.1 + 0.2,
      ["a,b", null],
      { hi: "प्लंबर" },
    ],
  );
  const { bytes: returned, ...rest } = rows[0];
  expect(bytes.equals(returned)).toBe(true);
  expect(rest).toEqual({
    text: "مرحبا 🔧 '; --",
    big: "9007199254740993",
    lat: 0.1 + 0.2,
    list: ["a,b", null],
    names: { hi: "प्लंबर" },
  });
});

test("a large result arrives whole and in order", async () => {
  const { rows } = await pool.query(
    "select n, repeat('x', 100) from generate_series(1, 100000) n",
  );
  expect(rows).toHaveLength(100_000);
  expect(rows.every(({ n }, at) => n === at + 1)).toBe(true);
});

test("an error names its constraint, and prepared statements work after it", async () => {
  const insert = (id) =>
    pool.query({
      name: "insert",
      text: "insert into notes values ($1)",
      values: [id],
    });
  await insert(1);
  const error = await insert(1).catch((thrown) => thrown);
  expect(error).toMatchObject({ code: "23505", constraint: "notes_pkey" });
  expect(isDatabaseUnreachable(error)).toBe(false);
  await insert(2);
  expect(await hasNote(2)).toBe(true);
});

test("an error aborts a transaction, back to its savepoint", async () => {
  await inLongTransaction(pool, async (client) => {
    await client.query("insert into notes values (10); savepoint here");
    await expect(client.query("select 1 / $1::int", [0])).rejects.toMatchObject(
      { code: "22012" },
    );
    await expect(client.query("select $1::int", [1])).rejects.toMatchObject({
      code: "25P02",
    });
    await client.query("rollback to here");
  });
  expect(await hasNote(10)).toBe(true);
});

test("several statements give a result each, and fail together", async () => {
  const results = await pool.query("select 1 as n; select 2 as n");
  expect(results.map(({ rows }) => rows)).toEqual([[{ n: 1 }], [{ n: 2 }]]);
  await expect(
    pool.query("insert into notes values (20); select 1 / 0"),
  ).rejects.toMatchObject({ code: "22012" });
  expect(await hasNote(20)).toBe(false);
});

test("pipelined queries run in order, and fail with the first error, leaving nothing", async () => {
  const send = (...texts) =>
    inTransaction(pool, (db) =>
      allInOrder(texts.map((text) => db.$client.query(text, [40]))),
    );
  const [insert, select] = [
    "insert into notes values ($1)",
    "select id from notes where id = $1",
  ];
  await expect(send(insert, insert, select)).rejects.toMatchObject({
    code: "23505",
  });
  expect(await hasNote(40)).toBe(false);
  expect((await send(select, insert, select)).map(({ rows }) => rows)).toEqual([
    [],
    [],
    [{ id: 40 }],
  ]);
});

test("a transaction that clashes over a lock runs again, and that is logged", async () => {
  const warnings = [];
  let runs = 0;
  await inTransaction(
    pool,
    async ({ $client }) => {
      await $client.query("insert into notes values (50)");
      if (++runs === 1)
        await $client.query("do $$ begin raise lock_not_available; end $$");
    },
    { warn: (details) => warnings.push(details) },
  );
  expect([runs, await hasNote(50)]).toEqual([2, true]);
  expect(warnings).toMatchObject([{ attempt: 1, err: { code: "55P03" } }]);
});

test("a discarded session takes its transaction with it", async () => {
  const client = await pool.connect();
  await client.query("begin; insert into notes values (30)");
  client.release(true);
  expect(await hasNote(30)).toBe(false);
});

test("thousands of errors do not wear the session out", async () => {
  const client = await pool.connect();
  for (let i = 0; i < 5000; i++) {
    await client.query("select 1 / $1::int", [0]).catch(() => {});
  }
  expect((await client.query("select 1 as n")).rows).toEqual([{ n: 1 }]);
  client.release();
});

test("queries run back to back let timers fire", async () => {
  let ticks = 0;
  const timer = setInterval(() => ticks++, 1);
  for (let i = 0; i < 100_000 && ticks < 5; i++) await pool.query("select 1");
  clearInterval(timer);
  expect(ticks).toBeGreaterThanOrEqual(5);
});
