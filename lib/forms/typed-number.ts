import type { Translate } from "@/lib/i18n";
import { toPlainText } from "@/shared/digits";
import { parseAmount } from "@/shared/money";

/** NaN, which every schema refuses, for anything but digits. */
export function wholeNumberOf(typed: string): number {
  const text = toPlainText(typed);
  return /^\d+$/.test(text) ? Number(text) : NaN;
}

/** NaN where `amountError` has something to say. */
export function minorOf(typed: string, currency: string): number {
  const amount = parseAmount(typed, currency);
  return "minor" in amount ? amount.minor : NaN;
}

export function amountError(
  typed: string,
  currency: string,
  t: Translate,
): string | undefined {
  const amount = parseAmount(typed, currency);
  return "fault" in amount ? t(`errors.amount.${amount.fault}`) : undefined;
}
