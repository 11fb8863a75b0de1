/** The zeros of Arabic-Indic, Persian, Devanagari and full-width digits. */
const ZEROS = [0x0660, 0x06f0, 0x0966, 0xff10];

export function toLatinDigits(text: string): string {
  return Array.from(text, (character) => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find((start) => code >= start && code <= start + 9);
    return zero === undefined ? character : String(code - zero);
  }).join("");
}
