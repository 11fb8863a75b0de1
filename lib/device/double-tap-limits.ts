/** A tap this soon after another, and this near to it, is the same gesture. */
export const DOUBLE_TAP = { ms: 400, radius: 28 } as const;
