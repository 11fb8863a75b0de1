/** Letters that have no accent to take off, and the short forms that people type. */
const PLAIN: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ħ: "h",
  ı: "i",
  ə: "e",
  ة: "ه",
  ى: "ي",
};
const SHORT: Record<string, string> = {
  st: "saint",
  ste: "sainte",
  ft: "fort",
  mt: "mount",
};

/** A place name without case, accents, punctuation or the Arabic article: "St. John's" is "saint johns". */
export function foldName(name: string): string {
  return name
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{M}'`‘’ʻʼʿ]/gu, "")
    .replace(/[ßæœøłđðþħıəةى]/g, (letter) => PLAIN[letter]!)
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .replace(/\b(st|ste|ft|mt)(?= )/g, (word) => SHORT[word]!)
    .replace(/(?<=^| )ال(?=\S{2})/g, "")
    .trim();
}
