import { randomInt } from "node:crypto";

/** Without 0, O, 1, I and L, which people mistake for one another. */
const ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

export const randomCode = (length: number): string =>
  Array.from({ length }, () => ALPHABET[randomInt(ALPHABET.length)]).join("");
