import { pipeline } from "node:stream/promises";
import { stringify } from "csv-stringify";
import type { Response } from "express";

export type CsvFile = {
  name: string;
  rows: AsyncIterable<unknown[]>;
  delimiter?: string;
};

/** Asks for rows only as fast as the client reads. A fault on the way breaks the connection, so a part never passes for the whole. */
export async function sendCsv(
  response: Response,
  { name, rows, delimiter }: CsvFile,
): Promise<void> {
  // Without the byte order mark, a spreadsheet reads UTF-8 as a Western code page.
  const format = stringify({
    delimiter,
    bom: true,
    escape_formulas: true,
    quoted_match: /[\r\n\t,;]/,
    record_delimiter: "windows",
  });
  await pipeline(rows, format, response.attachment(name)).catch(
    (error: NodeJS.ErrnoException) => {
      const clientLeft = error.code === "ERR_STREAM_PREMATURE_CLOSE";
      if (!clientLeft) throw error;
    },
  );
}
