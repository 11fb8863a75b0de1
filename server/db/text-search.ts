import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { toPlainText } from "@/shared/digits";

/* A hand-written migration adds `fold_name`, and trigram indexes on users' names and on all numbers. */

const FEWEST_DIGITS = 3;
/** What comes before these differs between a number's national and international forms. */
const TELLING_DIGITS = 9;

/** In any case or accent. Wildcards are escaped after folding, which turns a full-width "％" into one. */
export const nameContains = (name: SQLWrapper, typed: string): SQL =>
  sql`fold_name(${name}) like '%' || regexp_replace(fold_name(${toPlainText(typed)}), '[\\\\%_]', '\\\\\\&', 'g') || '%'`;

/** The digits of text that is a number or part of one, however it is punctuated. */
export function typedDigits(typed: string): string | undefined {
  const digits = toPlainText(typed).replace(/[\s+#()./\p{Pd}]/gu, "");
  return /^\d+$/.test(digits) ? digits : undefined;
}

export function phoneContains(phone: SQLWrapper, typed: string): SQL {
  const digits =
    typedDigits(typed)?.replace(/^0+/, "").slice(-TELLING_DIGITS) ?? "";
  return digits.length < FEWEST_DIGITS
    ? sql`false`
    : sql`${phone} like ${`%${digits}%`}`;
}
