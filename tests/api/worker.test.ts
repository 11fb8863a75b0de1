/** Nothing here calls `settle`: the worker's own loop must notice. How soon it does is for the benchmark. */
import { afterEach, beforeEach, expect, test } from "vitest";
import { DAY, MINUTE, toIso } from "@/shared/durations";
import { kmNorth, setUpFirm } from "../support/people";
import { startTestServer, TEST_START } from "../support/test-server";
import { openTestSocket } from "../support/test-socket";

let server, firm, customer;
beforeEach(async () => {
  server = await startTestServer({ worker: true });
  firm = await setUpFirm(server);
  customer = await firm.addCustomer();
  await customer.addCard();
});
afterEach(() => server.close());

const holdStates = async () =>
  (
    await server.query(
      "select state from local_gateway_holds order by lapses_at",
    )
  ).map(({ state }) => state);

test("it renews a hold, opens offers 29 days on, passes a lapsed card along, and says when a job is late", async () => {
  const [near, far] = [
    await firm.addProvider(),
    await firm.addProvider({ at: kmNorth(2) }),
  ];
  const [toCustomer, toNear, toFar] = await Promise.all(
    [customer, near, far].map((person) => openTestSocket(server, person)),
  );
  const { id } = await customer.book({
    scheduledFor: toIso(TEST_START + 30 * DAY),
    paymentMethod: "card",
  });

  server.clock.advance(29 * DAY - MINUTE);
  for (const provider of [near, far]) await provider.report();
  server.clock.advance(MINUTE);
  expect(await toNear.next("offer.made")).toMatchObject({
    offeredAt: toIso(TEST_START + 29 * DAY),
  });
  await expect.poll(holdStates).toEqual(["released", "held"]);

  server.clock.advance(MINUTE);
  expect(await toNear.next("offer.ended")).toMatchObject({ outcome: "lapsed" });
  await toFar.next("offer.made");
  await far.accept(id);

  server.clock.advance(DAY);
  await expect
    .poll(toCustomer.heardSoFar)
    .toContainEqual(expect.objectContaining({ late: true }));
});

test("after a restart it expires what is overdue, more than a batch of it, and offers what is left", async () => {
  for (let count = 0; count < 15; count++)
    await customer.book({ paymentMethod: "card" });
  const { id } = await customer.book({
    scheduledFor: toIso(TEST_START + DAY + 5 * MINUTE),
  });
  await server.stop();
  server.clock.advance(11 * MINUTE);
  await server.start();

  const provider = await firm.addProvider();
  await expect.poll(holdStates).toEqual(Array(15).fill("released"));
  await expect.poll(provider.offers).toMatchObject([{ bookingId: id }]);
  expect(await server.query("select booking_id from offers")).toEqual([
    { booking_id: id },
  ]);
});
