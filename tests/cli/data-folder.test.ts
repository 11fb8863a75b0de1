import { createHash } from "node:crypto";
import fs from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { openDatabase } from "@/server/db/open";
import { DAY, toIso } from "@/shared/durations";
import { runCommand, startCommand } from "../support/command";
import { refusalOf, setUpFirm, signIn } from "../support/people";
import { temporaryFolder } from "../support/temporary-folder";
import { createEmbeddedDatabase } from "../support/test-database";
import { SETUP_CODE, TEST_START } from "../support/test-server";
import { openTestSocket } from "../support/test-socket";

async function dataFolder() {
  const { env, drop } = await createEmbeddedDatabase();
  onTestFinished(drop);
  return env.DATA_DIR;
}

async function runningFirm(settings = {}) {
  const DATA_DIR = await dataFolder();
  const server = await startCommand(["serve"], {
    DATA_DIR,
    SETUP_CODE,
    ...settings,
  });
  const firm = await setUpFirm(server);
  return { DATA_DIR, server, firm, customer: await firm.addCustomer() };
}

const contentsOf = (folder) =>
  fs
    .readdirSync(folder, { recursive: true })
    .sort()
    .map((name) =>
      fs.statSync(join(folder, name)).isFile()
        ? `${name} ${createHash("sha1")
            .update(fs.readFileSync(join(folder, name)))
            .digest("hex")}`
        : name,
    );

async function bookingIdsIn(dataDir) {
  const { pool, close } = await openDatabase({ dataDir });
  const { rows } = await pool
    .query("select id from bookings order by id")
    .finally(close);
  return rows.map(({ id }) => id);
}

async function restored(file) {
  const DATA_DIR = temporaryFolder();
  expect(await runCommand(["restore", file], { DATA_DIR })).toMatchObject({
    code: 0,
  });
  return DATA_DIR;
}

test.each([
  [
    "PG_VERSION is missing",
    (database) => fs.rmSync(join(database, "PG_VERSION")),
  ],
  [
    "PG_VERSION is missing",
    (database) => fs.rmSync(database, { recursive: true }),
  ],
  [
    "could not locate a valid checkpoint",
    (database) => {
      const log = join(database, "pg_wal");
      for (const name of fs.readdirSync(log).filter((name) => /^0/.test(name)))
        fs.writeFileSync(join(log, name), Buffer.alloc(16 * 2 ** 20, 7));
    },
  ],
  [
    "copied without its empty folders",
    (database) => {
      for (const name of fs.readdirSync(database, { recursive: true })) {
        const path = join(database, name);
        if (
          fs.statSync(path).isDirectory() &&
          fs.readdirSync(path).length === 0
        )
          fs.rmdirSync(path);
      }
    },
  ],
])(
  "a damaged folder is refused in one line, untouched: %s",
  async (cause, damage) => {
    const DATA_DIR = await dataFolder();
    const backup = join(DATA_DIR, "backups", "2027-01-09.daily.backup");
    fs.mkdirSync(join(DATA_DIR, "backups"));
    fs.writeFileSync(backup, "");
    damage(join(DATA_DIR, "database"));
    const before = contentsOf(DATA_DIR);

    const { code, stderr } = await runCommand(["serve"], { DATA_DIR });
    expect(stderr.split("\n")).toEqual([expect.stringContaining(cause), ""]);
    expect(stderr).toContain(`home-services restore ${backup}`);
    expect(code).toBe(1);
    expect(contentsOf(DATA_DIR)).toEqual(before);
  },
);

test("a disk that is full or unwritable gives 503, loses nothing, and is got over without a restart", async () => {
  const TEST_DISK_FAULT = join(temporaryFolder(), "fault");
  const { DATA_DIR, server, customer } = await runningFirm({ TEST_DISK_FAULT });
  const health = async () => (await fetch(`${server.url}/health`)).status;
  async function breakDisk(code) {
    fs.writeFileSync(`${TEST_DISK_FAULT}.next`, code);
    fs.renameSync(`${TEST_DISK_FAULT}.next`, TEST_DISK_FAULT);
    expect(await refusalOf(customer.book({}, code))).toMatchObject({
      status: 503,
      code: "unavailable",
    });
    expect(await health()).toBe(503);
  }

  const ids = [(await customer.book()).id];
  for (const code of ["ENOSPC", "EACCES"]) {
    await breakDisk(code);
    fs.rmSync(TEST_DISK_FAULT);
    await expect.poll(health, { timeout: 200_000 }).toBe(200);
    ids.push((await customer.book({}, code)).id);
  }

  await customer.cancel(ids[0]);
  await breakDisk("EIO");
  expect(await server.stop()).toMatchObject({ code: 0 });
  expect(await bookingIdsIn(DATA_DIR)).toEqual(ids);
});

test("serve writes a backup each day, and keeps a week of them", async () => {
  const TEST_CLOCK_AHEAD = String(TEST_START - Date.now());
  const { DATA_DIR, server, customer } = await runningFirm({
    TEST_CLOCK_AHEAD,
  });
  const folder = join(DATA_DIR, "backups");
  const nameOf = (day) =>
    `${toIso(TEST_START + day * DAY).slice(0, 10)}.daily.backup`;
  const kept = () =>
    expect.poll(() => fs.readdirSync(folder).sort(), { timeout: 200_000 });
  await kept().toEqual([nameOf(0)]);

  for (const name of [
    ...[-40, -6, -5, -4, -3, -2, -1].map(nameOf),
    "mine.backup",
  ])
    fs.writeFileSync(join(folder, name), "");
  const { id } = await customer.book();
  await server.advance(DAY);
  await kept().toEqual([
    ...[-5, -4, -3, -2, -1, 0, 1].map(nameOf),
    "mine.backup",
  ]);
  expect(await bookingIdsIn(await restored(join(folder, nameOf(1))))).toEqual([
    id,
  ]);
});

test("backup and account work while the server runs, for whoever can read its folder", async () => {
  const { DATA_DIR, server, firm, customer } = await runningFirm();
  const { id } = await customer.book();
  const file = join(temporaryFolder(), "firm.backup");
  expect(await runCommand(["backup", file], { DATA_DIR })).toMatchObject({
    code: 0,
    stderr: "",
  });
  expect(await bookingIdsIn(await restored(file))).toEqual([id]);

  const { closed } = await openTestSocket(server, firm.operator);
  const { stdout } = await runCommand(["account", firm.operator.phone], {
    DATA_DIR,
  });
  await closed;
  const { user } = await signIn(
    server,
    firm.operator,
    stdout.trim().split(" ").at(-1),
  );
  expect(user.id).toBe(firm.operator.id);
  expect(
    await runCommand(["account", "+442079460000"], { DATA_DIR }),
  ).toMatchObject({
    code: 1,
    stderr: "home-services: No account has the number +442079460000.\n",
  });

  const control = join(DATA_DIR, "control");
  expect(fs.statSync(control).mode & 0o077).toBe(0);
  const { port } = JSON.parse(fs.readFileSync(control, "utf8"));
  expect(
    (await fetch(`http://127.0.0.1:${port}/backup`, { method: "POST" })).status,
  ).toBe(403);
});
