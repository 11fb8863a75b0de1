/**
 * Writes this version's backup under tests/fixtures/backups, which every later release must restore.
 * Run it before a release. Never change the file of a version that has shipped.
 */
import { rmSync } from "node:fs";
import type { Pool } from "pg";
import packageJson from "@/package.json" with { type: "json" };
import { writeBackup } from "@/server/db/backup/write-backup";
import { fillEveryTable } from "./sample-firm";
import { startTestServer } from "./test-server";

const file = `tests/fixtures/backups/${packageJson.version}.backup`;
const server = await startTestServer();
try {
  await fillEveryTable(server);
  rmSync(file, { force: true });
  const rows = await writeBackup(server.runtime.db.$client as Pool, file);
  console.log(`Wrote ${rows} rows to ${file}.`);
} finally {
  await server.close();
}
