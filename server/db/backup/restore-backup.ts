import { escapeIdentifier, type ClientBase, type Pool } from "pg";
import { requireUtf8 } from "../encoding";
import { inLongTransaction } from "../long-transaction";
import {
  appliedMigrations,
  applyMigrations,
  lockMigrations,
  readMigrations,
  type Migration,
} from "../migrate";
import { SetupError } from "../setup-error";
import { schemaTableNames, type Batch } from "./format";
import { newerBackupError, openBackup } from "./read-backup";
import { storedTables } from "./stored-tables";

/** Migrations fill the first two, and a visitor's failed sign-in the last. Nobody's work is in them until there is a user. */
const FILLED_BEFORE_USE = ["settings", "emergency_contacts", "rate_limits"];

/**
 * In one transaction: builds the schema as it was at the backup, loads the rows, and migrates on.
 * Gives the number of rows.
 */
export async function restoreBackup(
  pool: Pool,
  file: string,
  migrations: readonly Migration[] = readMigrations(),
): Promise<number> {
  await requireUtf8(pool);
  const backup = await openBackup(file);
  try {
    const reached = migrations.findIndex(({ id }) => id === backup.migration);
    if (reached < 0) throw newerBackupError(file);
    return await inLongTransaction(pool, async (client) => {
      await lockMigrations(client);
      if ((await appliedMigrations(client)).length > 0) {
        await applyMigrations(client, migrations);
        await dropUnusedSchema(client);
      }
      const others = await listTables(client);
      await applyMigrations(client, migrations.slice(0, reached + 1));
      const ours = (await listTables(client)).filter(
        (table) => !others.includes(table),
      );
      const totalRows = await load(client, ours, backup.batches);
      await applyMigrations(client, migrations);
      await client.query("analyze");
      return totalRows;
    });
  } finally {
    await backup.close();
  }
}

/** A database that `serve` has opened but nobody has used counts as empty. */
async function dropUnusedSchema(client: ClientBase): Promise<void> {
  const tables = schemaTableNames();
  const refuseIfUsed = async (): Promise<void> => {
    for (const table of tables.filter(
      (name) => !FILLED_BEFORE_USE.includes(name),
    )) {
      const { rowCount } = await client.query(
        `select from ${escapeIdentifier(table)} limit 1`,
      );
      if (rowCount) {
        throw new SetupError(
          "The database already holds data, which restore never overwrites. Point DATA_DIR at a new folder, or DATABASE_URL at a new database.",
        );
      }
    }
  };
  // Once without the lock, which would stall a live database, and again with it.
  await refuseIfUsed();
  await client.query(`lock table ${list(tables)}`);
  await refuseIfUsed();
  await client.query(
    `drop table ${list(tables)}, drizzle.__drizzle_migrations`,
  );
}

async function load(
  client: ClientBase,
  tables: string[],
  batches: AsyncIterable<Batch>,
): Promise<number> {
  // Foreign keys are taken off and checked at the end, so that the order of rows does not matter.
  const { rows: keys } = await client.query<{ drop: string; add: string }>(
    `select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
            format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
     from pg_constraint where contype = 'f' and conrelid = any ($1::regclass[])`,
    [tables.map(escapeIdentifier)],
  );
  for (const { drop } of keys) await client.query(drop);
  await client.query(`truncate ${list(tables)}`);

  let totalRows = 0;
  for await (const { table, columns, rows } of batches) {
    if (!tables.includes(table)) {
      throw new SetupError(
        `The backup has a table that no release has: ${JSON.stringify(table)}.`,
      );
    }
    let parameter = 0;
    const values = rows.map(
      (row) => `(${row.map(() => `$${++parameter}`).join()})`,
    );
    await client.query(
      `insert into ${escapeIdentifier(table)} (${list(columns)}) overriding system value values ${values.join()}`,
      rows.flat(),
    );
    totalRows += rows.length;
  }

  for (const { add } of keys) await client.query(add);
  await continueSequences(client, tables);
  return totalRows;
}

async function continueSequences(
  client: ClientBase,
  tables: string[],
): Promise<void> {
  const { rows } = await client.query<{ statement: string }>(
    `select format('select setval(%L, max(%I)) from %s', sequence, attname, attrelid::regclass) as statement
     from (select attrelid, attname from pg_attribute
           where attrelid = any ($1::regclass[]) and not attisdropped) columns,
          pg_get_serial_sequence(attrelid::regclass::text, attname) sequence
     where sequence is not null`,
    [tables.map(escapeIdentifier)],
  );
  for (const { statement } of rows) await client.query(statement);
}

const listTables = async (client: ClientBase): Promise<string[]> =>
  (await storedTables(client)).map(({ table }) => table);

const list = (names: string[]): string =>
  names.map(escapeIdentifier).join(", ");
