import type { ClientBase } from "pg";

export type StoredTable = { table: string; columns: string[] };

/** The tables that the database has, whichever release made them. Generated columns hold nothing of their own. */
export async function storedTables(client: ClientBase): Promise<StoredTable[]> {
  const { rows } = await client.query<StoredTable>(
    `select tablename::text as table, array(
       select attname::text from pg_attribute
       where attrelid = format('%I', tablename)::regclass and attnum > 0 and not attisdropped and attgenerated = ''
       order by attnum
     ) as columns
     from pg_tables where schemaname = current_schema() order by tablename`,
  );
  return rows;
}
