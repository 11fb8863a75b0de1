import { createHash, randomUUID } from "node:crypto";
import fs from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";
import type { Connection } from "@/server/db/connection";
import { FOLDER_FORMAT } from "@/server/db/embedded/data-folder";
import { readMigrations } from "@/server/db/migrate";
import { openDatabase } from "@/server/db/open";
import { PACKAGE_ROOT } from "@/server/package-root";

export type TestDatabase = {
  /** Migrated and ready. The data outlives `close()`, so a server can be restarted on it. */
  open(): Promise<Connection>;
  url?: string;
  /** What makes the `home-services` command use this database. */
  env: { DATABASE_URL: string } | { DATA_DIR: string };
  drop(): Promise<void>;
};

/** On PostgreSQL when TEST_DATABASE_URL is set, and embedded otherwise. */
export function createTestDatabase(): Promise<TestDatabase> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  return serverUrl
    ? createPostgresDatabase(serverUrl)
    : createEmbeddedDatabase();
}

export async function createPostgresDatabase(
  serverUrl: string,
): Promise<TestDatabase & { url: string }> {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await runOnce(serverUrl, `create database ${name}`);
  const { href: url } = Object.assign(new URL(serverUrl), { pathname: name });
  return {
    url,
    env: { DATABASE_URL: url },
    open: () => openDatabase({ url }),
    drop: () =>
      runOnce(serverUrl, `drop database if exists ${name} with (force)`),
  };
}

export async function createEmbeddedDatabase(): Promise<TestDatabase> {
  const dataDir = fs.mkdtempSync(join(tmpdir(), "home-services-test-"));
  fs.cpSync(await migratedTemplate(), dataDir, { recursive: true });
  return {
    env: { DATA_DIR: dataDir },
    open: () => openDatabase({ dataDir }),
    drop: () => fs.promises.rm(dataDir, { recursive: true, force: true }),
  };
}

/** Runs a statement on the PostgreSQL server, outside any test's database. */
export const administer = (statement: string) =>
  runOnce(process.env.TEST_DATABASE_URL, statement);

async function runOnce(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Making a database takes seconds and copying one does not, so one is kept for each set of migrations. */
async function migratedTemplate() {
  const key = createHash("sha256")
    .update(JSON.stringify([FOLDER_FORMAT, readMigrations()]))
    .digest("hex");
  const cache = join(PACKAGE_ROOT, "node_modules", ".cache", "test-databases");
  const template = join(cache, key.slice(0, 16));
  if (fs.existsSync(template)) return template;

  const dataDir = join(cache, randomUUID());
  await (await openDatabase({ dataDir })).close();
  try {
    fs.renameSync(dataDir, template);
  } catch (error) {
    // Another test process may have got there first.
    fs.rmSync(dataDir, { recursive: true });
    if (!fs.existsSync(template)) throw error;
  }
  return template;
}
