import { fillPlaceholders, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { PgDialect, type PgColumn, type PgTable } from "drizzle-orm/pg-core";
import type { QueryResultRow } from "pg";
import type { Db } from "./database";

type Values = Record<string, unknown>;
type Statement<Result> = (db: Db, values?: Values) => Promise<Result>;
type Preparable<Result> = {
  prepare(name: string): { execute(values?: Values): Promise<Result> };
};

let statementCount = 0;

export const arg = sql.placeholder;

/** Matches any element of the array bound to `name`, so that one statement serves lists of every length. */
export const isAnyOf = (column: SQLWrapper, name: string): SQL =>
  sql`${column} = any(${arg(name)})`;

/** For the busy paths, where building and planning a query each time would cost more than running it. */
export function prepared<Result>(
  build: (db: Db) => Preparable<Result>,
): Statement<Result> {
  const name = `statement_${++statementCount}`;
  const perDb = new WeakMap<Db, ReturnType<Preparable<Result>["prepare"]>>();
  return (db, values) => {
    let query = perDb.get(db);
    if (!query) perDb.set(db, (query = build(db).prepare(name)));
    return query.execute(values);
  };
}

/** The same for SQL that the query builder cannot express. `pg` gives bigint as text, so cast those to float8. */
export function preparedSql<Row extends QueryResultRow>(
  query: SQL,
): Statement<Row[]> {
  const name = `statement_${++statementCount}`;
  const { sql: text, params } = new PgDialect().sqlToQuery(query);
  return async (db, values = {}) =>
    (
      await db.$client.query<Row>({
        name,
        text,
        values: fillPlaceholders(params, values),
      })
    ).rows;
}

/** A placeholder for each field, named after it. */
export function argsFor<Field extends string>(
  fields: readonly Field[],
): Record<Field, SQL> {
  return Object.fromEntries(
    fields.map((field) => [field, sql`${arg(field)}`]),
  ) as Record<Field, SQL>;
}

/** Updates rows by id, with one prepared statement for each set of fields. */
export function updateByIds(
  table: PgTable & { id: PgColumn },
): (db: Db, ids: string[], changes: Values) => Promise<void> {
  const statements = new Map<string, Statement<unknown>>();
  return async (db, ids, changes) => {
    const fields = Object.keys(changes);
    const update =
      statements.get(fields.join()) ??
      prepared((on) =>
        on.update(table).set(argsFor(fields)).where(isAnyOf(table.id, "ids")),
      );
    statements.set(fields.join(), update);
    await update(db, { ...changes, ids });
  };
}

export const constant = (value: number): SQL => sql.raw(String(value));
