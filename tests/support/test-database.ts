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
export async function createTestDatabase(): Promise<TestDatabase> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  return serverUrl
    ? createPostgresDatabase(serverUrl, await migratedPostgres(serverUrl))
    : createEmbeddedDatabase();
}

/** Blank, unless it is given a template. */
export async function createPostgresDatabase(
  serverUrl: string,
  template = "template1",
): Promise<TestDatabase & { url: string }> {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await runOnce(serverUrl, `create database ${name} template ${template}`);
  const { href: url } = Object.assign(new URL(serverUrl), { pathname: name });
  return {
    url,
    env: { DATABASE_URL: url },
    open: () => openDatabase({ url }),
    drop: async () =>
      void (await runOnce(
        serverUrl,
        `drop database if exists ${name} with (force)`,
      )),
  };
}

export async function createEmbeddedDatabase(): Promise<TestDatabase> {
  const dataDir = fs.mkdtempSync(join(tmpdir(), "home-services-test-"));
  fs.cpSync(await migratedFolder(), dataDir, { recursive: true });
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
  return client.query(statement).finally(() => client.end());
}

/** Making a database takes far longer than copying one, so one is kept for each set of migrations. */
const TEMPLATE_KEY = createHash("sha256")
  .update(JSON.stringify([FOLDER_FORMAT, readMigrations()]))
  .digest("hex")
  .slice(0, 16);

async function migratedPostgres(serverUrl: string) {
  const template = `test_template_${TEMPLATE_KEY}`;
  const exists = async () =>
    (
      await runOnce(
        serverUrl,
        `select from pg_database where datname = '${template}'`,
      )
    ).rowCount;
  if (await exists()) return template;

  const { url, open, drop } = await createPostgresDatabase(serverUrl);
  await (await open()).close();
  try {
    await runOnce(
      serverUrl,
      `alter database ${new URL(url).pathname.slice(1)} rename to ${template}`,
    );
  } catch (error) {
    // Another test process may have got there first.
    await drop();
    if (!(await exists())) throw error;
  }
  return template;
}

async function migratedFolder() {
  const cache = join(PACKAGE_ROOT, "node_modules", ".cache", "test-databases");
  const template = join(cache, TEMPLATE_KEY);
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
