import type { Takings } from "./contract";

/** Each completed job's total counts under exactly one of these. */
export const SHARES = ["cash", "card", "unpaid"] as const;
export type Share = (typeof SHARES)[number];

export const NO_TAKINGS: Takings = {
  jobs: 0,
  cashMinor: 0,
  cardMinor: 0,
  unpaidMinor: 0,
};

/** The sum of the receipts, paid or not. */
export const totalOf = (takings: Takings): number =>
  SHARES.reduce((total, share) => total + takings[`${share}Minor`], 0);

export function sumTakings(parts: Takings[]): Takings {
  const sum = { ...NO_TAKINGS };
  for (const part of parts) {
    sum.jobs += part.jobs;
    for (const share of SHARES) sum[`${share}Minor`] += part[`${share}Minor`];
  }
  return sum;
}
