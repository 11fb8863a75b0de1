import fs from "node:fs";
import { dirname } from "node:path";
import { pipeline } from "node:stream/promises";
import { createGzip } from "node:zlib";
import { getTableConfig, type PgTable } from "drizzle-orm/pg-core";
import { escapeIdentifier, type ClientBase, type Pool } from "pg";
import { inLongTransaction } from "../long-transaction";
import { appliedMigrations, readMigrations } from "../migrate";
import { SetupError } from "../setup-error";
import { syncPath } from "../sync-path";
import {
  FORMAT,
  FORMAT_VERSION,
  schemaTables,
  type BackupLine,
  type Batch,
} from "./format";

/** Small, because a row may hold a photo. */
const BATCH_ROWS = 100;

/** Writes one consistent snapshot to a new file, which appears only once whole. Gives the number of rows. */
export async function writeBackup(pool: Pool, file: string): Promise<number> {
  refuseExisting(file);
  const partial = `${file}.${process.pid}.partial`;
  const discard = (): void => fs.rmSync(partial, { force: true });
  const fd = fs.openSync(partial, "wx", 0o600);
  const output = fs.createWriteStream(partial, { fd });
  process.on("exit", discard);
  try {
    const totalRows = await inLongTransaction(
      pool,
      (client) => writeSnapshot(client, output),
      "isolation level repeatable read read only",
    );
    syncPath(partial);
    refuseExisting(file);
    fs.renameSync(partial, file);
    syncPath(dirname(file));
    return totalRows;
  } finally {
    output.destroy();
    process.off("exit", discard);
    discard();
  }
}

function refuseExisting(file: string): void {
  if (fs.existsSync(file)) {
    throw new SetupError(
      `${file} already exists, and a backup never replaces a file.`,
    );
  }
}

async function writeSnapshot(
  client: ClientBase,
  output: fs.WriteStream,
): Promise<number> {
  const migration = (await appliedMigrations(client)).at(-1);
  if (migration === undefined) {
    throw new SetupError("This database has no home-services data to back up.");
  }
  if (migration !== readMigrations().at(-1)?.id) {
    throw new SetupError(
      "Another release of home-services last ran on this database. Make the backup with that release.",
    );
  }
  // Whatever the server's own setting, coordinates keep every digit.
  await client.query("set local extra_float_digits = 3");

  let totalRows = 0;
  const line = (value: BackupLine): string => `${JSON.stringify(value)}\n`;
  await pipeline(
    async function* () {
      yield line({ format: FORMAT, version: FORMAT_VERSION, migration });
      for (const table of schemaTables()) {
        for await (const batch of readBatches(client, table)) {
          totalRows += batch.rows.length;
          yield line(batch);
        }
      }
      yield line({ totalRows });
    },
    createGzip(),
    output,
  );
  return totalRows;
}

async function* readBatches(
  client: ClientBase,
  source: PgTable,
): AsyncGenerator<Batch> {
  const { name: table, columns: definitions } = getTableConfig(source);
  const columns = definitions.map(({ name }) => name);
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
