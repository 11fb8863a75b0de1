import { describe, expect, test } from "vitest";
import { grantOperatorRole } from "@/server/workflows/account-life";
import { DAY, toIso } from "@/shared/durations";
import { CLOSE_TOKEN_REVOKED } from "@/shared/socket-codes";
import { allPages } from "../support/all-pages";
import { LONDON, outcomeOf, signIn } from "../support/people";
import { firm, server, shareFirm } from "../support/shared-server";
import { openTestSocket } from "../support/test-socket";
import { openTrade } from "../support/trade";
import { findInDatabase } from "../support/whole-database";

shareFirm();

const block = ({ id }, blocked = true, by = firm.operator) =>
  by.call("POST /operator/accounts/:id/block", {
    params: { id },
    body: { blocked },
  });
const erase = ({ id }) =>
  firm.operator.call("DELETE /operator/accounts/:id", { params: { id } });
const makeOperator = ({ id }) =>
  firm.operator.call("POST /operator/accounts/:id/make-operator", {
    params: { id },
  });
const listed = async (query) =>
  (await allPages(firm.operator, "GET /operator/accounts", { query })).map(
    ({ id }) => id,
  );
const recordOf = async ({ id: accountId }) =>
  (
    await allPages(firm.operator, "GET /operator/account-actions", {
      query: { accountId, limit: 2 },
    })
  ).map(({ kind, by }) => [kind, by?.id]);
const read = (id) =>
  firm.operator.call("GET /bookings/:id", { params: { id } });

async function addOperator() {
  const person = await firm.addCustomer();
  await makeOperator(person);
  return { ...person, ...(await signIn(server, person)) };
}

test("people are found by part of a name in any case or accent, or by a number as typed", async () => {
  const cafe = await firm.addCustomer({
    name: "Café Élan",
    phone: "+442079460958",
  });
  const odd = await firm.addProvider({ form: { name: "100% _Plumbing_" } });
  for (const q of ["cafe", "ÉLA", "020 7946 0958", "+44 20 7946", "٠٩٥٨"])
    expect(await listed({ q }), q).toEqual([cafe.id]);
  for (const q of ["%", "_"]) expect(await listed({ q }), q).toEqual([odd.id]);
  expect(await listed({ q: "cafe", role: "provider" })).toEqual([]);

  await block(odd);
  expect(await listed({ blocked: "true" })).toEqual([odd.id]);
  await firm.operator.call("POST /operator/bookings", {
    body: {
      serviceTypeId: firm.service.id,
      address: LONDON,
      caller: { name: "Caller one", phone: "+442079460959" },
    },
  });
  expect((await listed({ limit: 2 })).sort()).toEqual(
    [firm.operator.id, cafe.id, odd.id].sort(),
  );
});

describe("blocking", () => {
  test("signs a customer out, and cancels their bookings until the provider has arrived", async () => {
    const { customer, provider, book, job } = await openTrade(firm);
    const started = await job("arrived");
    const waiting = await book({
      scheduledFor: toIso(server.clock.now() + 3 * DAY),
    });
    const { closed } = await openTestSocket(server, customer);

    expect(await block(customer)).toMatchObject({ blocked: true });
    expect(await closed).toBe(CLOSE_TOKEN_REVOKED);
    expect(await outcomeOf(book())).toBe("unauthenticated");
    expect(await outcomeOf(signIn(server, customer))).toBe("account_blocked");
    expect(await outcomeOf(signIn(server, customer, "a guess"))).toBe(
      "unauthenticated",
    );
    expect(await outcomeOf(firm.addCustomer({ phone: customer.phone }))).toBe(
      "phone_taken",
    );
    expect(await read(waiting.id)).toMatchObject({ status: "cancelled" });

    expect(await outcomeOf(erase(customer))).toBe("active_bookings");
    await provider.progress(started, "in_progress");
    expect(await provider.progress(started, "completed")).toMatchObject({
      status: "completed",
    });

    await block(customer, false);
    expect(await outcomeOf(customer.call("GET /me"))).toBe("unauthenticated");
    expect(await outcomeOf(signIn(server, customer))).toBe("ok");
  });

  test("hands a provider's job to a colleague, and unblocking does not approve them again", async () => {
    const { service, provider, job } = await openTrade(firm);
    const id = await job("en_route");
    const colleague = await firm.addProvider({ serviceTypeIds: [service.id] });
    await block(provider);
    await server.settle();
    expect(await colleague.offers()).toMatchObject([
      { bookingId: (await read(id)).replacedById },
    ]);

    await block(provider, false);
    const { call } = await signIn(server, provider);
    expect(await call("GET /provider/profile")).toMatchObject({
      approved: false,
      online: false,
    });
  });

  test("leaves no open booking behind a Confirm that raced it", async () => {
    for (let round = 0; round < 5; round++) {
      const customer = await firm.addCustomer();
      const [, blocked] = await Promise.all(
        [customer.book(), block(customer), customer.book()].map(outcomeOf),
      );
      expect(blocked).toBe("ok");
      expect(
        await server.query(
          "select id from bookings where customer_id = $1 and ended_at is null",
          [customer.id],
        ),
      ).toEqual([]);
    }
  });
});

test("only a blocked account is erased, and the record says who did each thing, once", async () => {
  const person = await firm.addProvider({
    approved: false,
    form: { name: "Unwanted applicant" },
  });
  const second = await addOperator();
  expect(await outcomeOf(erase(person))).toBe("not_blocked");
  await second.call("POST /operator/temporary-password", {
    body: { phone: person.phone },
  });
  await block(person);
  await block(person, false, second);
  await Promise.all([block(person), block(person)]);
  await erase(person);

  expect(await findInDatabase(server, [person.name, person.phone])).toEqual([]);
  expect(await outcomeOf(block(person, false))).toBe("not_found");
  expect(await recordOf(person)).toEqual([
    ["erased", firm.operator.id],
    ["blocked", firm.operator.id],
    ["unblocked", second.id],
    ["blocked", firm.operator.id],
    ["temporary_password", second.id],
  ]);

  await block(second);
  expect(await outcomeOf(second.call("GET /operator/accounts"))).toBe(
    "unauthenticated",
  );
  expect(await recordOf(second)).toEqual([
    ["blocked", firm.operator.id],
    ["made_operator", firm.operator.id],
  ]);
});

test("nobody is made an operator with an open job or while blocked, and a provider who is leaves the search", async () => {
  const { customer, provider, book, job } = await openTrade(firm);
  const id = await job("accepted");
  for (const person of [customer, provider])
    expect(await outcomeOf(makeOperator(person))).toBe("active_bookings");
  await customer.cancel(id);

  const reserved = await book({
    scheduledFor: toIso(server.clock.now() + 3 * DAY),
  });
  expect(reserved.reserved).toBe(true);
  expect(await makeOperator(provider)).toMatchObject({ role: "operator" });
  await server.settle();
  expect((await read(reserved.id)).reserved).toBe(false);

  await block(provider);
  expect(await outcomeOf(makeOperator(provider))).toBe("account_blocked");
});

test("the last operator stays, also when two block each other at once, and the command line lets the other back in", async () => {
  expect(await outcomeOf(block(firm.operator))).toBe("last_operator");
  expect(await outcomeOf(firm.operator.call("DELETE /me"))).toBe(
    "last_operator",
  );

  const pair = [firm.operator, await addOperator()];
  const outcomes = await Promise.all(
    pair.map((one, at) => outcomeOf(block(one, true, pair[1 - at]))),
  );
  expect(outcomes.toSorted()).toEqual(["ok", "unauthenticated"]);

  const blocked = pair[outcomes.indexOf("ok")];
  await grantOperatorRole(server.runtime, blocked.id);
  const { call } = await signIn(server, blocked);
  const [latest] = (await call("GET /operator/account-actions")).items;
  expect([latest.kind, latest.account.id, latest.by]).toEqual([
    "unblocked",
    blocked.id,
    undefined,
  ]);
});
