import { execFileSync } from "node:child_process";
import fs from "node:fs";
import { join } from "node:path";
import { brotliDecompressSync } from "node:zlib";
import { pino } from "pino";
import { describe, expect, onTestFinished, test } from "vitest";
import { createManualClock } from "@/server/clock";
import { keptBackups } from "@/server/db/backup/kept-backups";
import { verifyBackup } from "@/server/db/backup/read-backup";
import { restoreBackup } from "@/server/db/backup/restore-backup";
import { openDatabase } from "@/server/db/open";
import { apiCaller } from "@/server/demo/api-client";
import { startServer } from "@/server/start-server";
import { HOUR } from "@/shared/durations";
import { BOOKING_STATUSES, nextStep } from "@/shared/statuses";
import { offsetAt } from "@/shared/wall-clock";
import { kmNorth } from "../support/people";
import { temporaryFolder } from "../support/temporary-folder";
import {
  createPostgresDatabase,
  createTestDatabase,
} from "../support/test-database";

/* Each release wrote these with `npm run release-samples`. */
const RELEASES = join(import.meta.dirname, "../fixtures/releases");
const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

async function newDatabase() {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  return database;
}

/** Whatever else has been added around them. */
function expectInOrder(entries, earlierEntries) {
  let rest = entries;
  for (const earlier of earlierEntries) {
    const wanted = expect.objectContaining(earlier);
    expect(rest).toContainEqual(wanted);
    rest = rest.slice(rest.findIndex((one) => wanted.asymmetricMatch(one)) + 1);
  }
}

async function expectFirmToCarryOn(
  connection,
  { now, operatorToken, cases, bookings },
) {
  const clock = createManualClock(now);
  const server = await startServer({
    connection,
    clock,
    host: "127.0.0.1",
    port: 0,
    cardGateway: "local",
    worker: false,
    logger: pino({ level: "error" }),
  });
  onTestFinished(() => server.close().then(connection.close));
  const as = (token) => apiCaller(() => server.url, token);
  const operator = as(operatorToken);
  const read = (id) => operator("GET /bookings/:id", { params: { id } });

  expect(new Set(bookings.map(({ booking }) => booking.status))).toEqual(
    new Set(BOOKING_STATUSES),
  );
  for (const { booking, history, messages } of bookings) {
    const params = { id: booking.id };
    const { offsets, ...stored } = booking;
    const upgraded = await read(booking.id);
    expect(upgraded).toMatchObject(stored);
    expect(offsetAt(upgraded.offsets, now)).toBe(offsetAt(offsets, now));
    expectInOrder(
      (await operator("GET /bookings/:id/history", { params })).items,
      history,
    );
    expect(
      (await operator("GET /bookings/:id/messages", { params })).items,
    ).toMatchObject(messages);
  }
  expect(await operator("GET /installation")).toMatchObject({
    currency: "USD",
  });

  await server.settle();
  const open = [];
  const references = new Set();
  for (const [name, { id, providerToken }] of Object.entries(cases)) {
    const first = await read(id);
    const live = await read(first.replacedById ?? id);
    expect(live.reference).toBe(first.reference);
    references.add(live.reference);
    if (["next week", "moved"].includes(name))
      expect(live.reserved, name).toBe(true);
    if (!live.endedAt)
      open.push({ ...live, name, provider: as(providerToken) });
  }
  expect(references.size).toBe(Object.keys(cases).length);
  expect(open).toHaveLength(8);

  const setOffAt = ({ scheduledFor }) =>
    scheduledFor ? Date.parse(scheduledFor) - HOUR : now;
  for (const job of open.sort((a, b) => setOffAt(a) - setOffAt(b))) {
    const { provider, id, name } = job;
    const params = { id };
    clock.set(setOffAt(job));
    await provider("PUT /provider/presence", {
      body: { online: true, ...kmNorth(1) },
    });
    await server.settle();
    let { status } =
      job.status === "requested"
        ? await provider("POST /bookings/:id/accept", { params })
        : job;
    while ((status = nextStep(status)))
      await provider("POST /bookings/:id/progress", {
        params,
        body: { status, cashReceived: true },
      });
    expect(await read(id), name).toMatchObject({
      status: "completed",
      paymentStatus: "paid",
    });
  }
}

describe.each(fs.readdirSync(RELEASES))(
  "what %s stored opens whole, and its open jobs finish",
  (release) => {
    const pathOf = (name) => join(RELEASES, release, name);
    const unpacked = (name) =>
      brotliDecompressSync(fs.readFileSync(pathOf(`${name}.br`)));
    const said = (database) => JSON.parse(unpacked(`${database}.json`));

    test.skipIf(onPostgres)(
      "a data folder, which is backed up first",
      async () => {
        const dataDir = temporaryFolder();
        execFileSync("tar", ["-x", "-C", dataDir], {
          input: unpacked("embedded.tar"),
        });
        await expectFirmToCarryOn(
          await openDatabase({ dataDir }),
          said("embedded"),
        );

        const backups = keptBackups(join(dataDir, "backups"));
        expect(backups).toEqual([expect.stringContaining("before-upgrade")]);
        const { pool, close } = await (await newDatabase()).open();
        expect(await restoreBackup(pool, backups[0]).finally(close)).toBe(
          await verifyBackup(pathOf("embedded.backup")),
        );
      },
    );

    test.runIf(onPostgres)("a PostgreSQL database", async () => {
      const { url, open, drop } = await createPostgresDatabase(
        process.env.TEST_DATABASE_URL,
      );
      onTestFinished(drop);
      execFileSync("psql", ["--no-psqlrc", "--set=ON_ERROR_STOP=1", url], {
        input: unpacked("postgres.sql"),
      });
      await expectFirmToCarryOn(await open(), said("postgres"));
    });

    test("a backup", async () => {
      const connection = await (await newDatabase()).open();
      await restoreBackup(connection.pool, pathOf("embedded.backup"));
      await expectFirmToCarryOn(connection, said("embedded"));
    });
  },
);
