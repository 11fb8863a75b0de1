import { getTableName, is } from "drizzle-orm";
import { PgTable } from "drizzle-orm/pg-core";
import * as z from "zod";
import * as schema from "@/drizzle/schema";

/**
 * A backup is gzipped JSON, one object a line: a header, batches of rows, and a trailer. Values
 * are in PostgreSQL's text form, so the file depends on neither database's storage.
 */
export const FORMAT = "home-services backup";
export const FORMAT_VERSION = 1;

export const headerSchema = z.object({
  format: z.literal(FORMAT),
  version: z.int(),
  /** The last migration that the database had had. */
  migration: z.int(),
});

const batchSchema = z.object({
  table: z.string(),
  columns: z.array(z.string()).nonempty(),
  rows: z.array(z.array(z.string().nullable())).nonempty(),
});
export type Batch = z.infer<typeof batchSchema>;

export const entrySchema = z.union([
  batchSchema,
  z.object({ totalRows: z.int() }),
]);

export type BackupLine = z.infer<typeof headerSchema | typeof entrySchema>;

export const schemaTables = (): PgTable[] =>
  Object.values<unknown>(schema).filter((value) => is(value, PgTable));

export const schemaTableNames = (): string[] =>
  schemaTables().map(getTableName);
