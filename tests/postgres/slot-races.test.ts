import { expect, test } from "vitest";
import { DAY, MINUTE, toIso } from "@/shared/durations";
import { kmNorth, LONDON, outcomeOf } from "../support/people";
import { startTwoServers, times } from "./two-servers";

test("on two servers, each race for the last slot has one winner", async () => {
  const { firm, now, query, expectNoErrorsLogged } = await startTwoServers();
  const provider = await firm.addProvider({ radiusKm: 50 });
  const customers = await times(6, () => firm.addCustomer());
  const start = now();
  const race = async (formOf: (index: number) => object) =>
    (
      await times(6, (index) =>
        outcomeOf(
          customers[index].book({ onlyIfFree: true, ...formOf(index) }),
        ),
      )
    ).sort();
  const ONE_WINNER = ["ok", ...Array(5).fill("slot_taken")];

  for (const day of [2, 3, 4])
    expect(
      await race(() => ({ scheduledFor: toIso(start + day * DAY) })),
    ).toEqual(ONE_WINNER);

  // These keep the 30 minutes that the constraint holds, and clash only by the journey.
  for (const day of [5, 6, 7])
    expect(
      await race((index) => ({
        scheduledFor: toIso(start + day * DAY + (index % 2) * 100 * MINUTE),
        address: { ...LONDON, ...kmNorth((index % 2) * 40) },
      })),
    ).toEqual(ONE_WINNER);

  // Whichever comes first, no reservation is left on a day off.
  const daysOff = [];
  for (const day of [10, 11, 12]) {
    const scheduledFor = toIso(start + day * DAY);
    daysOff.push(scheduledFor.slice(0, 10));
    await Promise.all([
      race(() => ({ scheduledFor: `${daysOff.at(-1)}T12:00:00Z` })),
      provider.edit({ daysOff }),
    ]);
  }
  expect(await query("select booking_id from reservations")).toHaveLength(6);
  expectNoErrorsLogged();
});
