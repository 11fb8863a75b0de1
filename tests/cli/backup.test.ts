import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { writeBackup } from "@/server/db/backup/write-backup";
import { openDatabase } from "@/server/db/open";
import { runCommand } from "../support/command";
import { fillEveryTable } from "../support/sample-firm";
import { temporaryFolder } from "../support/temporary-folder";
import { createTestDatabase } from "../support/test-database";
import { startTestServer } from "../support/test-server";
import { readEveryTable } from "../support/whole-database";

// The test database is PostgreSQL under `npm run test:postgres`, so data then crosses both ways.
test("a firm moves into a new embedded folder, and from there into the test database", async () => {
  const source = await startTestServer();
  const tables = await fillEveryTable(source);
  const folder = temporaryFolder();
  const [first, second] = [join(folder, "1.backup"), join(folder, "2.backup")];
  await writeBackup(source.runtime.db.$client, first);
  await source.close();

  const embedded = { DATA_DIR: join(folder, "data") };
  const succeeded = { code: 0, stderr: "" };
  expect(await runCommand(["restore", first], embedded)).toMatchObject(
    succeeded,
  );
  expect(await runCommand(["backup", second], embedded)).toMatchObject(
    succeeded,
  );

  const target = await createTestDatabase();
  onTestFinished(target.drop);
  expect(await runCommand(["restore", second], target.env)).toMatchObject(
    succeeded,
  );
  expect(await runCommand(["restore", second], target.env)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining("never overwrites"),
  });

  for (const open of [
    () => openDatabase({ dataDir: embedded.DATA_DIR }),
    target.open,
  ]) {
    const { pool, close } = await open();
    expect(await readEveryTable(pool).finally(close)).toEqual(tables);
  }
});
