import { toPlainText } from "@/shared/digits";

/** Reads "04/29", "4-29", "04 / 2029", "0429" or "٠٤/٢٩". */
export function parseExpiry(
  typed: string,
): { expMonth: number; expYear: number } | undefined {
  const [, month, year] =
    /^(0?[1-9]|1[0-2])[ /.-]*(?:20)?(\d\d)$/.exec(toPlainText(typed)) ?? [];
  return year
    ? { expMonth: Number(month), expYear: 2000 + Number(year) }
    : undefined;
}
