import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { restoreBackup } from "@/server/db/backup/restore-backup";
import { writeBackup } from "@/server/db/backup/write-backup";
import { MINUTE } from "@/shared/durations";
import { runCommand, startCommand } from "../support/command";
import { LONDON, outcomeOf, refusalOf, setUpFirm } from "../support/people";
import { secureRelayTo } from "../support/secure-relay";
import { relayTo } from "../support/tcp-relay";
import { temporaryFolder } from "../support/temporary-folder";
import { administer, createTestDatabase } from "../support/test-database";
import { SETUP_CODE, startTestServer } from "../support/test-server";
import { openTestSocket } from "../support/test-socket";

async function freshDatabase() {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  return database;
}

test("with the database down callers get 503, and the server recovers by itself", async () => {
  const relay = await relayTo((await freshDatabase()).url);
  const server = await startCommand(["serve"], {
    DATABASE_URL: relay.url,
    SETUP_CODE,
  });
  const customer = await (await setUpFirm(server)).addCustomer();
  const booking = await customer.book();
  const socket = await openTestSocket(server, customer);
  const health = async () => (await fetch(`${server.url}/health`)).status;

  relay.cut();
  expect(await health()).toBe(503);
  expect(await refusalOf(customer.book())).toMatchObject({
    status: 503,
    code: "unavailable",
  });
  await server.advance(11 * MINUTE);

  await relay.mend();
  await expect.poll(health).toBe(200);
  expect(await socket.next("booking.status")).toMatchObject({
    bookingId: booking.id,
    status: "expired",
  });
  expect(await customer.book()).toMatchObject({ status: "requested" });

  const { code, stderr } = await server.stop();
  expect(code).toBe(0);
  for (const secret of [customer.token, customer.phone, LONDON.label])
    expect(stderr).not.toContain(secret);
});

test("a database that does not exist is reported in one line", async () => {
  const { code, stderr } = await runCommand(["serve"], {
    DATABASE_URL: `${(await freshDatabase()).url}_typo`,
  });
  expect(code).toBe(1);
  expect(stderr).toMatch(
    /^home-services: The database refused: .*does not exist\.\n$/,
  );
});

test("a read-only database gives 503, to the health check too, until it takes writes again", async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const customer = await (await setUpFirm(server)).addCustomer();
  const health = async () => (await fetch(`${server.url}/health`)).status;
  const name = new URL(server.database.url).pathname.slice(1);

  await administer(
    `alter database ${name} set default_transaction_read_only = on`,
  );
  await administer(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
  );
  await expect.poll(() => outcomeOf(customer.call("GET /me"))).toBe("ok");
  expect(await health()).toBe(503);
  expect(await refusalOf(customer.book())).toMatchObject({
    status: 503,
    code: "unavailable",
  });

  await administer(`alter database ${name} reset all`);
  await expect.poll(() => outcomeOf(customer.book())).toBe("ok");
  await expect.poll(health).toBe(200);
});

test("a LATIN1 database is refused at start, with the cure", async () => {
  const { url } = await freshDatabase();
  const name = new URL(url).pathname.slice(1);
  await administer(`drop database ${name}`);
  await administer(
    `create database ${name} encoding 'LATIN1' locale 'C' template template0`,
  );
  const { code, stderr } = await runCommand(["serve"], { DATABASE_URL: url });
  expect(code).toBe(1);
  expect(stderr).toMatch(
    /^home-services: The database's encoding is LATIN1.*--encoding=UTF8.*\n$/,
  );
});

test("a certificate from a private authority is refused at start, with a cure that works", async () => {
  const { url, certificateFile } = await secureRelayTo(
    (await freshDatabase()).url,
  );
  const DATABASE_URL = `${url}?sslmode=require`;
  const { code, stderr } = await runCommand(["serve"], { DATABASE_URL });
  expect(code).toBe(1);
  expect(stderr).toMatch(
    /^home-services: .*authority that this machine does not know.*sslrootcert=.*\n$/,
  );

  const server = await startCommand(["serve"], {
    DATABASE_URL: `${DATABASE_URL}&sslrootcert=${certificateFile}`,
  });
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
});

test("account works beside a running server, which then drops the account's socket", async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { operator } = await setUpFirm(server);
  const { closed } = await openTestSocket(server, operator);
  expect(
    await runCommand(["account", operator.phone], server.database.env),
  ).toMatchObject({ code: 0 });
  await closed;
  expect(await refusalOf(operator.call("GET /me"))).toMatchObject({
    status: 401,
  });
});

test("a backup shows one moment, whatever is committed while it runs", async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const pool = server.runtime.db.$client;
  const file = join(temporaryFolder(), "firm.backup");

  const writer = await pool.connect();
  await writer.query("begin; lock table settings");
  const backingUp = writeBackup(pool, file);
  await expect
    .poll(() =>
      server.query(
        "select from pg_locks where relation = 'settings'::regclass and not granted",
      ),
    )
    .not.toEqual([]);
  await writer.query("update settings set referral_reward_minor = 9; commit");
  writer.release();
  await backingUp;

  const copy = await (await freshDatabase()).open();
  await restoreBackup(copy.pool, file);
  const { rows } = await copy.pool.query(
    "select referral_reward_minor from settings",
  );
  await copy.close();
  expect(rows).toEqual([{ referral_reward_minor: "0" }]);
});
