/** The zeros of Arabic-Indic, Persian, Devanagari and full-width digits. */
const ZEROS = [0x0660, 0x06f0, 0x0966, 0xff10];

export function toLatinDigits(text: string): string {
  return Array.from(text, (character) => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find((start) => code >= start && code <= start + 9);
    return zero === undefined ? character : String(code - zero);
  }).join("");
}

/** Soft hyphens, zero-width characters and direction marks, which come along with copied text. */
const INVISIBLE =
  /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** A number or code as it looks: Latin digits, ordinary spaces, no full-width forms, nothing unseen. */
export function toPlainText(typed: string): string {
  return toLatinDigits(typed.replace(INVISIBLE, "").normalize("NFKC"))
    .replace(/\s/g, " ")
    .trim();
}
