import { expect, onTestFinished, test } from "vitest";
import { schemaTables } from "@/server/db/backup/format";
import { getTableConfig } from "drizzle-orm/pg-core";
import { emergencyContactSchema } from "@/shared/contract/emergency";
import { createTestDatabase } from "../support/test-database";

async function openFresh() {
  const database = await createTestDatabase();
  const connection = await database.open();
  onTestFinished(() => connection.close().then(database.drop));
  return { database, connection, pool: connection.pool };
}

test("the migrations make exactly the schema's columns, so a backup misses none", async () => {
  const { pool } = await openFresh();
  const { rows } = await pool.query(
    "select table_name || '.' || column_name as name from information_schema.columns where table_schema = 'public'",
  );
  const declared = schemaTables()
    .map(getTableConfig)
    .flatMap(({ name, columns }) => columns.map((c) => `${name}.${c.name}`));
  expect(rows.map(({ name }) => name).sort()).toEqual(declared.sort());
});

test("a database that a newer release has migrated is refused", async () => {
  const { database, connection, pool } = await openFresh();
  await pool.query(
    "insert into drizzle.__drizzle_migrations (hash, created_at) values ('', 9999999999999)",
  );
  await connection.close();
  await expect(database.open()).rejects.toThrow(/newer release/);
});

test("a new database has emergency numbers that an operator could have entered", async () => {
  const { pool } = await openFresh();
  const { rows } = await pool.query(
    `select country_code as "countryCode", position as "order", label, number from emergency_contacts`,
  );
  for (const row of rows)
    expect(emergencyContactSchema.parse(row)).toEqual(row);
  const first = rows.filter(({ order }) => order === 0);
  expect(
    Object.fromEntries(first.map((row) => [row.countryCode, row.number])),
  ).toMatchObject({
    US: "911",
    CA: "911",
    MX: "911",
    GB: "999",
    FR: "112",
    ES: "112",
    IN: "112",
    AE: "999",
    SA: "999",
    EG: "122",
  });
});
