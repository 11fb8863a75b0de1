import { createReadStream } from "node:fs";
import { pipeline } from "node:stream";
import { createGunzip } from "node:zlib";
import split from "split2";
import { SetupError } from "../setup-error";
import {
  entrySchema,
  FORMAT_VERSION,
  headerSchema,
  type Batch,
} from "./format";

const MAX_LINE_LENGTH = 200_000_000;

export const newerBackupError = (file: string): SetupError =>
  new SetupError(
    `${file} was made by a newer release of home-services. Restore it with that release.`,
  );

const damagedError = (file: string): SetupError =>
  new SetupError(
    `${file} is damaged, cut short or not a home-services backup. Nothing was restored.`,
  );

/** Throws, at the latest after the last batch, unless the file is whole. */
export async function openBackup(file: string): Promise<{
  migration: number;
  batches: AsyncIterable<Batch>;
  close(): Promise<unknown>;
}> {
  const lines = readLines(file);
  const close = (): Promise<unknown> => lines.return(undefined);
  const header = headerSchema.safeParse((await lines.next()).value).data;
  if (header?.version !== FORMAT_VERSION) {
    await close();
    throw header ? newerBackupError(file) : damagedError(file);
  }

  async function* batches(): AsyncGenerator<Batch> {
    let rowsRead = 0;
    let isWhole = false;
    // Read to the very end, where gzip keeps its checksum.
    for await (const line of lines) {
      const entry = entrySchema.safeParse(line).data;
      if (!entry) throw damagedError(file);
      isWhole = "totalRows" in entry && entry.totalRows === rowsRead;
      if ("rows" in entry) {
        rowsRead += entry.rows.length;
        yield entry;
      }
    }
    if (!isWhole) throw damagedError(file);
  }
  return { migration: header.migration, batches: batches(), close };
}

async function* readLines(file: string): AsyncGenerator<unknown> {
  try {
    yield* pipeline(
      createReadStream(file),
      createGunzip(),
      split((line) => JSON.parse(line), { maxLength: MAX_LINE_LENGTH }),
      // An error also ends the last stream, and is caught below.
      () => {},
    );
  } catch (error) {
    const isFileError = (error as NodeJS.ErrnoException).syscall !== undefined;
    throw isFileError ? error : damagedError(file);
  }
}

/** Reads the whole file, so that damage is named as such before any database is touched. Gives the number of rows. */
export async function verifyBackup(file: string): Promise<number> {
  const { batches } = await openBackup(file);
  let totalRows = 0;
  for await (const { rows } of batches) totalRows += rows.length;
  return totalRows;
}
