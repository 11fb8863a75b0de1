import { sql, type SQL } from "drizzle-orm";
import { bigint } from "drizzle-orm/pg-core";

/** Milliseconds since the epoch, always from the injected clock and never from SQL's now(). */
export const instant = (name: string) => bigint(name, { mode: "number" });

export const minorUnits = (name: string) => bigint(name, { mode: "number" });

/** Orders rows that were written in the same millisecond. */
export const sequence = (name: string) =>
  bigint(name, { mode: "number" }).generatedByDefaultAsIdentity();

/** A list of our own constants. Written out, not bound, so that the planner can match it to a partial index. */
export const literals = (values: readonly string[]): SQL =>
  sql.raw(`(${values.map((value) => `'${value}'`).join(", ")})`);
