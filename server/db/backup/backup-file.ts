import fs from "node:fs";
import { dirname } from "node:path";
import type { Writable } from "node:stream";
import { SetupError } from "../setup-error";
import { syncPath } from "../sync-path";

/** Has `fill` write and end a new private file, which appears only once whole. */
export async function createBackupFile<Result>(
  file: string,
  fill: (output: Writable) => Promise<Result>,
): Promise<Result> {
  refuseExisting(file);
  const partial = `${file}.${process.pid}.partial`;
  const discard = (): void => fs.rmSync(partial, { force: true });
  const fd = fs.openSync(partial, "wx", 0o600);
  const output = fs.createWriteStream(partial, { fd });
  process.on("exit", discard);
  try {
    const result = await fill(output);
    syncPath(partial);
    refuseExisting(file);
    fs.renameSync(partial, file);
    syncPath(dirname(file));
    return result;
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
