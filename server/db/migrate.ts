import { readMigrationFiles } from "drizzle-orm/migrator";
import type { ClientBase } from "pg";
import { MIGRATIONS_FOLDER } from "@/server/package-root";
import { SetupError } from "./setup-error";

/** `id` is the migration's timestamp in drizzle-kit's journal. */
export type Migration = { id: number; hash: string; statements: string[] };

const MIGRATION_LOCK = 4_663_001;

export function readMigrations(folder = MIGRATIONS_FOLDER): Migration[] {
  return readMigrationFiles({ migrationsFolder: folder }).map((file) => ({
    id: file.folderMillis,
    hash: file.hash,
    statements: file.sql,
  }));
}

/** Held until the transaction ends. Two servers starting together would otherwise collide. */
export async function lockMigrations(client: ClientBase): Promise<void> {
  await client.query("select pg_advisory_xact_lock($1)", [MIGRATION_LOCK]);
}

/** The ids of the migrations that this database has had, oldest first. */
export async function appliedMigrations(client: ClientBase): Promise<number[]> {
  const ledger = await client.query(
    "select 1 where to_regclass('drizzle.__drizzle_migrations') is not null",
  );
  if (!ledger.rowCount) return [];
  const { rows } = await client.query<{ created_at: string }>(
    "select created_at from drizzle.__drizzle_migrations order by created_at",
  );
  return rows.map((row) => Number(row.created_at));
}

/**
 * Applies those not yet applied, inside the caller's transaction, and records them as drizzle-kit
 * would. Drizzle's own migrator can neither stop at a given migration nor join a transaction.
 */
export async function applyMigrations(
  client: ClientBase,
  migrations: readonly Migration[],
): Promise<void> {
  await lockMigrations(client);
  const applied = await appliedMigrations(client);
  if (applied.some((id) => !migrations.some((known) => known.id === id))) {
    throw new SetupError(
      "This database was upgraded by a newer release of home-services. Run that release, or restore a backup into an empty database.",
    );
  }
  if (applied.length === 0) {
    await client.query(`
      create schema if not exists drizzle;
      create table if not exists drizzle.__drizzle_migrations
        (id serial primary key, hash text not null, created_at bigint)`);
  }
  for (const { id, hash, statements } of migrations) {
    if (applied.includes(id)) continue;
    for (const statement of statements) await client.query(statement);
    await client.query(
      "insert into drizzle.__drizzle_migrations (hash, created_at) values ($1, $2)",
      [hash, id],
    );
  }
}
