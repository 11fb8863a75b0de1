import type { Writable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { createGzip } from "node:zlib";
import { escapeIdentifier, type ClientBase, type Pool } from "pg";
import { inLongTransaction } from "../long-transaction";
import { appliedMigrations, readMigrations } from "../migrate";
import { SetupError } from "../setup-error";
import { createBackupFile } from "./backup-file";
import {
  FORMAT,
  FORMAT_VERSION,
  schemaTableNames,
  type BackupLine,
  type Batch,
} from "./format";
import { storedTables, type StoredTable } from "./stored-tables";

/** Small, because a row may hold a photo. */
const BATCH_ROWS = 100;

/** Gives the number of rows. */
export const writeBackup = (
  pool: Pool,
  file: string,
  signal?: AbortSignal,
): Promise<number> =>
  createBackupFile(file, (output) => streamBackup(pool, output, signal));

/** Writes one consistent snapshot, of this release's tables or an earlier one's. Gives the number of rows. */
export function streamBackup(
  pool: Pool,
  output: Writable,
  signal?: AbortSignal,
): Promise<number> {
  const line = (value: BackupLine): string => `${JSON.stringify(value)}\n`;
  return inLongTransaction(
    pool,
    async (client) => {
      const migration = (await appliedMigrations(client)).at(-1);
      if (migration === undefined) {
        throw new SetupError(
          "This database has no home-services data to back up.",
        );
      }
      const tables = await ourTables(client, migration);
      // Whatever the server's own setting, coordinates keep every digit.
      await client.query("set local extra_float_digits = 3");

      let totalRows = 0;
      await pipeline(
        async function* () {
          yield line({ format: FORMAT, version: FORMAT_VERSION, migration });
          for (const table of tables) {
            for await (const batch of readBatches(client, table)) {
              totalRows += batch.rows.length;
              yield line(batch);
            }
          }
          yield line({ totalRows });
        },
        createGzip(),
        output,
        { signal },
      );
      return totalRows;
    },
    "isolation level repeatable read read only",
  );
}

/** Those that a migration names. Anything else in the database is somebody else's. */
async function ourTables(
  client: ClientBase,
  migration: number,
): Promise<StoredTable[]> {
  const known = readMigrations();
  const reached = known.findIndex(({ id }) => id === migration) + 1;
  if (reached === 0) {
    throw new SetupError(
      "A newer release of home-services last ran on this database. Make the backup with that release.",
    );
  }
  const applied = known.slice(0, reached).flatMap((m) => m.statements);
  const tables = (await storedTables(client)).filter(({ table }) =>
    applied.some((statement) => statement.includes(escapeIdentifier(table))),
  );
  const missing = (reached === known.length ? schemaTableNames() : []).find(
    (name) => !tables.some(({ table }) => table === name),
  );
  if (missing) throw new SetupError(`The table ${missing} is missing.`);
  return tables;
}

async function* readBatches(
  client: ClientBase,
  { table, columns }: StoredTable,
): AsyncGenerator<Batch> {
  const asText = columns.map((name) => `${escapeIdentifier(name)}::text`);
  await client.query(
    `declare backup no scroll cursor for select ${asText.join(", ")} from ${escapeIdentifier(table)}`,
  );
  for (;;) {
    const { rows } = await client.query<(string | null)[]>({
      text: `fetch ${BATCH_ROWS} from backup`,
      rowMode: "array",
    });
    if (rows.length === 0) break;
    yield { table, columns, rows };
  }
  await client.query("close backup");
}
