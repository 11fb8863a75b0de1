import { expect, test } from "vitest";
import { apiCaller } from "@/server/demo/api-client";
import { MINUTE } from "@/shared/durations";
import { CLOSE_TOKEN_REVOKED } from "@/shared/socket-codes";
import { kmNorth, outcomeOf } from "../support/people";
import { openTestSocket } from "../support/test-socket";
import { offered } from "./race";
import { startTwoServers } from "./two-servers";

const healthOf = (server) =>
  outcomeOf(apiCaller(() => server.url)("GET /health"));

test("two servers that start together share events, revocations and deadlines, and one outlives the other", async () => {
  const {
    first,
    second,
    balancer,
    firm,
    advance,
    holds,
    expectNoErrorsLogged,
  } = await startTwoServers();
  const [customer, leaver, near, far] = [
    await firm.addCustomer(),
    await firm.addCustomer(),
    await firm.addProvider(),
    await firm.addProvider({ at: kmNorth(2) }),
  ];
  await customer.addCard();
  const [toCustomer, toLeaver, toNear, toFar] = await Promise.all(
    [customer, leaver, near, far].map((person) =>
      openTestSocket(second, person),
    ),
  );

  balancer.servers = [first];
  const { id } = await customer.book({ note: "🚰".repeat(500) });
  expect(await toNear.next("offer.made")).toMatchObject({
    bookingId: id,
    note: "🚰".repeat(500),
  });
  await near.takeTo(id, "en_route");
  const fromNear = await openTestSocket(first, near);
  fromNear.send({ type: "location.ping", bookingId: id, ...kmNorth(0.5) });
  // The longest payload there is: NOTIFY takes 8,000 bytes, and JSON spends six on each of these.
  fromNear.send({
    type: "chat.send",
    bookingId: id,
    text: "\u0001".repeat(1000),
  });
  expect(await toCustomer.next("location.ping")).toMatchObject(kmNorth(0.5));
  expect((await toCustomer.next("chat.message")).text).toHaveLength(1000);
  expect(
    (await toCustomer.heardSoFar()).flatMap(({ status }) => status ?? []),
  ).toEqual(["requested", "accepted", "en_route"]);

  await leaver.call("POST /auth/sign-out");
  expect(await toLeaver.closed).toBe(CLOSE_TOKEN_REVOKED);

  await customer.cancel(id);
  const orphan = await customer.book({ paymentMethod: "card" });
  await offered(near, orphan);
  await first.stop("SIGKILL");
  balancer.servers = [second];
  await advance(MINUTE);
  expect(await toFar.next("offer.made")).toMatchObject({
    bookingId: orphan.id,
  });
  await far.takeTo(orphan.id, "completed");
  expect(await holds()).toEqual({ captured: 1 });
  expectNoErrorsLogged();
});

test("a server that loses the database refuses cleanly, then heals, and its sockets are told to catch up", async () => {
  const { first, second, balancer, firm, relay, query } =
    await startTwoServers();
  const [customer, provider, leaver] = [
    await firm.addCustomer(),
    await firm.addProvider(),
    await firm.addCustomer(),
  ];
  const [toCustomer, toLeaver] = [
    await openTestSocket(second, customer),
    await openTestSocket(second, leaver),
  ];

  relay.cut();
  balancer.servers = [second];
  expect(await healthOf(second)).toBe("unavailable");
  expect(await outcomeOf(customer.book({}, "draft"))).toBe("unavailable");
  balancer.servers = [first];
  const { id } = await customer.book({}, "draft");
  await leaver.call("POST /auth/sign-out");

  await relay.mend();
  await toCustomer.next("refetch");
  expect(await toLeaver.closed).toBe(CLOSE_TOKEN_REVOKED);
  await provider.accept(id);
  expect(await toCustomer.next("booking.status")).toMatchObject({
    bookingId: id,
    status: "accepted",
  });

  const toProvider = await openTestSocket(first, provider);
  await query(
    "select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()",
  );
  await Promise.all([toCustomer.next("refetch"), toProvider.next("refetch")]);
  await expect
    .poll(() => Promise.all([first, second].map(healthOf)))
    .toEqual(["ok", "ok"]);
  balancer.servers = [second];
  await customer.cancel(id);
  expect(await toProvider.next("booking.status")).toMatchObject({
    bookingId: id,
    status: "cancelled",
  });
});
