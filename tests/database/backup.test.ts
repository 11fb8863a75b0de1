import fs from "node:fs";
import { join } from "node:path";
import { gunzipSync, gzipSync } from "node:zlib";
import { expect, onTestFinished, test } from "vitest";
import { restoreBackup } from "@/server/db/backup/restore-backup";
import { writeBackup } from "@/server/db/backup/write-backup";
import { readMigrations } from "@/server/db/migrate";
import { registerPerson, signIn } from "../support/people";
import {
  fillEveryTable,
  SAMPLE_CUSTOMER_PHONE,
  SAMPLE_NOTE,
} from "../support/sample-firm";
import { temporaryFolder } from "../support/temporary-folder";
import { startTestServer } from "../support/test-server";
import { readEveryTable } from "../support/whole-database";

const RELEASED = join(import.meta.dirname, "../fixtures/backups");
const FIRST_RELEASE = join(RELEASED, "0.1.0.backup");

async function emptyServer() {
  const server = await startTestServer();
  onTestFinished(server.close);
  return { server, pool: server.runtime.db.$client };
}

test("every table comes back exactly", async () => {
  const source = await emptyServer();
  const tables = await fillEveryTable(source.server);
  const file = join(temporaryFolder(), "firm.backup");
  const written = await writeBackup(source.pool, file);

  const { pool } = await emptyServer();
  expect(await restoreBackup(pool, file)).toBe(written);
  expect(await readEveryTable(pool)).toEqual(tables);
  expect(fs.statSync(file).mode & 0o077).toBe(0);
  await expect(pool.query("delete from users")).rejects.toMatchObject({
    code: "23503",
  });
});

test.each(fs.readdirSync(RELEASED))(
  "%s restores, and work carries on from it",
  async (name) => {
    const { server, pool } = await emptyServer();
    await restoreBackup(pool, join(RELEASED, name));

    const { call } = await signIn(server, { phone: SAMPLE_CUSTOMER_PHONE });
    const { items } = await call("GET /bookings");
    expect(items.map(({ status }) => status).sort()).toEqual([
      "completed",
      "en_route",
      "requested",
    ]);
    const find = (status) => items.find((booking) => booking.status === status);
    expect(find("completed")).toMatchObject({
      note: SAMPLE_NOTE,
      totalMinor: 4000,
    });

    // A new row in a table with a counter, and a deadline that was set before the backup.
    await call("POST /bookings/:id/cancel", { params: find("en_route") });
    await server.travelTo(find("requested").expiresAt);
    expect(
      await call("GET /bookings/:id", { params: find("requested") }),
    ).toMatchObject({ status: "expired" });
  },
);

test("a later release loads the rows first, and then runs its own migrations on them", async () => {
  const { pool } = await emptyServer();
  const later = {
    id: 9_999_999_999_999,
    hash: "",
    statements: [
      "alter table bookings rename note to problem",
      "update bookings set problem = 'migrated'",
    ],
  };
  // As new: this release's idea of an unused database does not hold for an invented one.
  await pool.query("drop schema public, drizzle cascade; create schema public");
  await restoreBackup(pool, FIRST_RELEASE, [...readMigrations(), later]);
  expect(
    (await pool.query("select distinct problem from bookings")).rows,
  ).toEqual([{ problem: "migrated" }]);
});

test("a database with data in it is never overwritten", async () => {
  const { server, pool } = await emptyServer();
  await registerPerson(server, "customer");
  const before = await readEveryTable(pool);
  await expect(restoreBackup(pool, FIRST_RELEASE)).rejects.toThrow(
    /already holds data/,
  );
  expect(await readEveryTable(pool)).toEqual(before);
});

test("a file that is not whole, or is too new, restores nothing", async () => {
  const { pool } = await emptyServer();
  const before = await readEveryTable(pool);
  const good = fs.readFileSync(FIRST_RELEASE);
  const lines = gunzipSync(good).toString().trimEnd().split("\n");
  const flipped = (at) =>
    Buffer.from(good).fill(
      good.at(at) ^ 1,
      good.length + at,
      good.length + at + 1,
    );
  const withHeader = (changes) =>
    gzipSync(
      lines
        .with(0, JSON.stringify({ ...JSON.parse(lines[0]), ...changes }))
        .join("\n"),
    );

  const file = join(temporaryFolder(), "bad.backup");
  for (const [bytes, reason] of [
    [Buffer.alloc(0), /damaged/],
    [Buffer.from("name,phone\n"), /damaged/],
    [good.subarray(0, good.length / 2), /damaged/],
    [good.subarray(0, -1), /damaged/],
    [flipped(-6), /damaged/],
    [gzipSync(lines.slice(0, -1).join("\n")), /damaged/],
    [gzipSync(lines.toSpliced(-2, 1).join("\n")), /damaged/],
    [withHeader({ version: 2 }), /newer release/],
    [withHeader({ migration: 9_999_999_999_999 }), /newer release/],
  ]) {
    fs.writeFileSync(file, bytes);
    await expect(restoreBackup(pool, file)).rejects.toThrow(reason);
    expect(await readEveryTable(pool)).toEqual(before);
  }
});

test("a backup replaces no file, and leaves none behind when it fails", async () => {
  const { pool } = await emptyServer();
  const folder = temporaryFolder();
  fs.writeFileSync(join(folder, "taken"), "precious");
  await expect(writeBackup(pool, join(folder, "taken"))).rejects.toThrow(
    /already exists/,
  );

  await pool.query("drop table provider_photos");
  await expect(writeBackup(pool, join(folder, "new"))).rejects.toThrow(
    /provider_photos/,
  );
  expect(fs.readdirSync(folder)).toEqual(["taken"]);
  expect(fs.readFileSync(join(folder, "taken"), "utf8")).toBe("precious");
});
