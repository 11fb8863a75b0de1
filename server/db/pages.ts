import * as z from "zod";
import { invalidField } from "../failure";

export type PageRequest = { cursor?: string; limit?: number };
export type Page<Item> = { items: Item[]; nextCursor?: string };

const DEFAULT_PAGE_SIZE = 50;

export const cursorParts = { number: z.int(), id: z.guid(), flag: z.boolean() };

/** `fetch` gets the sort key of the previous page's last row, and how many rows to ask for. */
export async function readPage<Row, Key>(
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageRequest,
  keySchema: z.ZodType<Key>,
  fetch: (after: Key | undefined, limit: number) => Promise<Row[]>,
  keyOf: (row: Row) => NoInfer<Key>,
): Promise<Page<Row>> {
  const rows = await fetch(
    cursor ? decodeCursor(cursor, keySchema) : undefined,
    limit + 1,
  );
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return {
    items,
    nextCursor:
      last && Buffer.from(JSON.stringify(keyOf(last))).toString("base64url"),
  };
}

export const mapPage = <Row, Item>(
  page: Page<Row>,
  present: (row: Row) => Item,
): Page<Item> => ({ ...page, items: page.items.map(present) });

function decodeCursor<Key>(cursor: string, keySchema: z.ZodType<Key>): Key {
  try {
    return keySchema.parse(
      JSON.parse(Buffer.from(cursor, "base64url").toString()),
    );
  } catch {
    throw invalidField("cursor", "is not one that this list gave");
  }
}
