import { toPlainText } from "@/shared/digits";

/** Luhn's test, which catches any one wrong digit of a card's number. */
export function hasRightCheckDigit(typed: string): boolean {
  const sum = Array.from(toPlainText(typed).replace(/\D/g, ""), Number)
    .reverse()
    .map((digit, place) => digit * (1 + (place % 2)))
    .reduce((total, part) => total + (part > 9 ? part - 9 : part), 0);
  return sum % 10 === 0;
}
