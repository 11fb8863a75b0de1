import type { Pool } from "pg";
import { SetupError } from "./setup-error";

/** Any other encoding fails on some of what customers type, such as a curly apostrophe. */
export async function requireUtf8(pool: Pool): Promise<void> {
  const { rows } = await pool.query<{ server_encoding: string }>(
    "show server_encoding",
  );
  const encoding = rows[0]?.server_encoding;
  if (encoding !== "UTF8") {
    throw new SetupError(
      `The database's encoding is ${encoding}, and must be UTF8. Make another with "createdb --encoding=UTF8 --locale=C --template=template0 NAME", and move any data there with backup and restore.`,
    );
  }
}
