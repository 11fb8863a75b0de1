import { readFileSync } from "node:fs";
import { join } from "node:path";
import { PACKAGE_ROOT } from "../package-root";

/** Written by scripts/generate-place-tables.ts. tables/README.md credits their sources. */
export type TableName =
  "populations.tsv" | "other-names.tsv" | "region-codes.tsv" | "us-states.tsv";

export const tablePath = (name: TableName): string =>
  join(PACKAGE_ROOT, "server/geo/tables", name);

export function* tableRows(name: TableName): Generator<string[]> {
  for (const line of readFileSync(tablePath(name), "utf8").split(/\r?\n/))
    if (line) yield line.split("\t");
}
