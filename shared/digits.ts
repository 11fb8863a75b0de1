/** The zeros of Arabic-Indic, Persian, Devanagari and full-width digits. */
const ZEROS = [0x0660, 0x06f0, 0x0966, 0xff10];

export function toLatinDigits(text: string): string {
  return Array.from(text, (character) => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find((start) => code >= start && code <= start + 9);
    return zero === undefined ? character : String(code - zero);
  }).join("");
}

/**
 * Direction marks, joiners, variation selectors, the blank Braille cell and their like, which come
 * along with copied text. Not the selector that makes a symbol an emoji: coupon codes may hold it.
 */
const INVISIBLE =
  /(?!(?<=\p{So})\ufe0f)[\p{Default_Ignorable_Code_Point}\u2800\ufff9-\ufffc]/gu;

/** Whether a text would show nothing. */
export const isBlank = (text: string): boolean =>
  text.replace(INVISIBLE, "").trim() === "";

/** A number or code as it looks: Latin digits, ordinary spaces, no full-width forms, nothing unseen. */
export function toPlainText(typed: string): string {
  const visible = typed.normalize("NFKC").replace(INVISIBLE, "");
  return toLatinDigits(visible.normalize()).replace(/\s/g, " ").trim();
}
