/** Nothing here calls `settle`: the worker's own loop must notice. How soon it does is for the benchmark. */
import { afterEach, beforeEach, expect, test } from "vitest";
import { EXPIRIES_AT_ONCE } from "@/server/dispatch/due-work";
import { DAY, HOUR, MINUTE, toIso } from "@/shared/durations";
import { kmNorth, LONDON, setUpFirm } from "../support/people";
import { startTestServer, TEST_START } from "../support/test-server";
import { openTestSocket } from "../support/test-socket";

let server, firm, customer;
beforeEach(async () => {
  server = await startTestServer({ worker: true, promptSearch: false });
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

test("it renews a hold, opens offers 29 days on, passes a lapsed offer along, and says when a job is late", async () => {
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
  await customer.book({ paymentMethod: "card" });
  const { id } = await customer.book({
    scheduledFor: toIso(TEST_START + DAY + 5 * MINUTE),
  });
  const original = await customer.book();
  await server.query(
    `insert into bookings select copy.* from bookings original, generate_series(1, $2::int) n,
       jsonb_populate_record(original, jsonb_build_object('id', md5(n::text)::uuid, 'reference', n)) copy
     where original.id = $1`,
    [original.id, EXPIRIES_AT_ONCE],
  );
  await server.stop();
  server.clock.advance(11 * MINUTE);
  await server.start();

  const provider = await firm.addProvider();
  await expect
    .poll(() =>
      server.query("select id from bookings where status = 'expired'"),
    )
    .toHaveLength(EXPIRIES_AT_ONCE + 2);
  await expect.poll(holdStates).toEqual(["released"]);
  await expect.poll(provider.offers).toMatchObject([{ bookingId: id }]);
  expect(await server.query("select booking_id from offers")).toEqual([
    { booking_id: id },
  ]);
});

const untilIdle = () =>
  expect
    .poll(() =>
      server.query(
        "select id from rechecks union all select 0 from bookings where due_at <= $1",
        [server.clock.now()],
      ),
    )
    .toEqual([]);

test("a provider who became free without a word to the worker is found by the sweep a minute later", async () => {
  const provider = await firm.addProvider({ at: kmNorth(15) });
  const { id } = await customer.book();
  await untilIdle();
  await server.query("update provider_profiles set radius_km = 20");
  server.clock.advance(MINUTE);
  await expect.poll(provider.offers).toMatchObject([{ bookingId: id }]);
});

test("it notices a clock that is set back, and asks the next provider within a minute", async () => {
  const near = await firm.addProvider();
  const far = await firm.addProvider({ at: kmNorth(2) });
  const { id } = await customer.book();
  await untilIdle();
  server.clock.advance(-HOUR);
  await expect
    .poll(near.offers)
    .toMatchObject([{ expiresAt: toIso(server.clock.now() + MINUTE) }]);
  server.clock.advance(MINUTE);
  await expect.poll(far.offers).toMatchObject([{ bookingId: id }]);
});

test("a booking whose search fails holds up no other of its batch", async () => {
  server.runtime.logger.level = "silent";
  const provider = await firm.addProvider();
  const [broken, sound] = [
    await customer.book({
      scheduledFor: toIso(TEST_START + DAY + MINUTE),
      address: { ...LONDON, ...kmNorth(30) },
    }),
    await customer.book({ scheduledFor: toIso(TEST_START + DAY + MINUTE) }),
  ];
  await firm.addProvider({ at: kmNorth(30) });
  await untilIdle();
  await server.query(
    "update bookings set time_zone = 'Nowhere' where id = $1",
    [broken.id],
  );
  server.clock.advance(MINUTE);
  await expect.poll(provider.offers).toMatchObject([{ bookingId: sound.id }]);
});
