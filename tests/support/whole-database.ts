import type { Pool } from "pg";
import type { TestServer } from "./test-server";

/** Every row of every table as JSON text, by table, found through the catalogue so that no new table is missed. */
export async function readEveryTable(source: TestServer | Pool) {
  const pool = "runtime" in source ? source.runtime.db.$client : source;
  const { rows: tables } = await pool.query(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const { rows } = await pool.query(
    tables
      .map(
        ({ tablename }) =>
          `select '${tablename}' as name, string_agg(to_json(t)::text, ' ' order by to_json(t)::text) as text from "${tablename}" t`,
      )
      .join(" union all "),
  );
  return Object.fromEntries<string>(
    rows.map(({ name, text }) => [name, text ?? ""]),
  );
}

/** Where each of the texts is stored, as "table: text". */
export async function findInDatabase(server: TestServer, texts: string[]) {
  return Object.entries(await readEveryTable(server)).flatMap(([name, rows]) =>
    texts
      .filter((text) => rows.includes(text))
      .map((text) => `${name}: ${text}`),
  );
}
