/** Not `crypto.randomUUID`, which a page served over plain HTTP lacks. */
export const randomKey = (): string =>
  Array.from(crypto.getRandomValues(new Uint32Array(4)), (part) =>
    part.toString(36),
  ).join("-");
