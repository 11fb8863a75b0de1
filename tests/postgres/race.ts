/** Requests sent together land on different servers. Either may win, so each test allows both orders and nothing else. */
import { setTimeout as sleep } from "node:timers/promises";
import { expect } from "vitest";
import { outcomeOf } from "../support/people";

export const ROUNDS = Number(process.env.RACE_ROUNDS ?? 6);

/** The rounds give each side in turn a slight head start. */
export const race = (round: number, ...requests: (() => Promise<unknown>)[]) =>
  Promise.all(
    requests.map(async (request, index) => {
      if ((round + index) % 3 === 0) await sleep(round % 7);
      return outcomeOf(request());
    }),
  );

export const offeredIds = async (provider) =>
  (await provider.offers()).map(({ bookingId }) => bookingId).sort();

export async function offered(provider, booking) {
  await expect.poll(() => offeredIds(provider)).toContain(booking.id);
  return booking;
}
