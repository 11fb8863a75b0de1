import { expect, onTestFinished, test } from "vitest";
import { absentGateway } from "@/server/payments/gateway";
import {
  createLocalGateway,
  DECLINING_TEST_CARD,
} from "@/server/payments/local-gateway";
import { DAY, HOUR, toIso } from "@/shared/durations";
import { describeCardGateway } from "../support/card-gateway-contract";
import { refusalOf, setUpFirm } from "../support/people";
import { firm, server, shareFirm } from "../support/shared-server";
import { startTestServer } from "../support/test-server";
import { openTrade } from "../support/trade";
import { findInDatabase, readEveryTable } from "../support/whole-database";

shareFirm();

const BY_CARD = { paymentMethod: "card" };
const DECLINING = "4000 0000 0000 0002";
const MASTERCARD = "5555555555554444";
const ENTRY = {
  number: "4242424242424242",
  expMonth: 12,
  expYear: 2099,
  cvc: "123",
};

const savedCardsOf = async (customer) =>
  (await customer.call("GET /payments/methods")).items;
const removeCard = (customer, { id }) =>
  customer.call("DELETE /payments/methods/:id", { params: { id } });
const fillSheet = (customer, params, changes = {}) =>
  customer.call("POST /payments/setup/:id", {
    params,
    body: { ...ENTRY, ...changes },
  });

test("the local gateway is labelled as test payments", async () => {
  expect(await firm.operator.call("GET /installation")).toMatchObject({
    cardPayments: "test",
  });
});

test.each([
  ["4111 1111 1111 1111", "Visa", "1111"],
  ["5555-5555-5555-4444", "Mastercard", "4444"],
  ["\u200f٣٧٨٢٨٢٢٤٦٣١٠٠٠٥", "American Express", "0005"],
  ["4000000000000003", "Visa", "0003"],
  ["5000000000000002", "Card", "0002"],
])(
  "%s is kept as %s %s, never in full, and pays",
  async (number, brand, last4) => {
    const { customer, job } = await openTrade(firm);
    const card = await customer.addCard(number);
    expect(await savedCardsOf(customer)).toEqual([
      { id: card.id, brand, last4 },
    ]);
    expect(await customer.read(await job("completed", BY_CARD))).toMatchObject({
      paymentStatus: "paid",
      cardId: card.id,
    });
    expect(
      await findInDatabase(server, [
        number,
        number.replace(/[ -]/g, ""),
        "378282246310005",
      ]),
    ).toEqual([]);
  },
);

test("the declining card gives 402 at Confirm and leaves nothing, and the same key then books with another", async () => {
  const { customer, book } = await openTrade(firm);
  const good = await customer.addCard();
  await customer.addCard(DECLINING);
  const before = await readEveryTable(server);
  expect(await refusalOf(book(BY_CARD, customer, "key"))).toEqual({
    status: 402,
    code: "card_declined",
    message: "The card was declined.",
  });
  expect(await readEveryTable(server)).toEqual(before);
  expect(
    await book({ ...BY_CARD, cardId: good.id }, customer, "key"),
  ).toMatchObject({ paymentStatus: "authorized" });
});

test("a card booking needs a card of one's own", async () => {
  const { book } = await openTrade(firm);
  const { id: cardId } = await (await firm.addCustomer()).addCard();
  expect(await refusalOf(book(BY_CARD))).toMatchObject({
    status: 400,
    field: "cardId",
  });
  expect(await refusalOf(book({ ...BY_CARD, cardId }))).toMatchObject({
    status: 404,
    code: "not_found",
  });
});

test("a sheet survives a mistake, saves one card, and lasts an hour", async () => {
  const customer = await firm.addCustomer();
  const sheet = await customer.call("POST /payments/setup");
  for (const [changes, field] of [
    [{ number: "4242" }, "number"],
    [{ expMonth: 13 }, "expMonth"],
    [{ expMonth: 12, expYear: 26 }, "expYear"],
    [{ cvc: "12" }, "cvc"],
  ])
    expect(await refusalOf(fillSheet(customer, sheet, changes))).toMatchObject({
      status: 400,
      field,
    });

  await Promise.allSettled(
    [1, 2, 3].map(() =>
      fillSheet(customer, sheet, { expMonth: 1, expYear: 27 }),
    ),
  );
  expect(await savedCardsOf(customer)).toHaveLength(1);

  const stale = await customer.call("POST /payments/setup");
  await server.advance(HOUR);
  expect(await refusalOf(fillSheet(customer, stale))).toMatchObject({
    status: 404,
  });
});

test("the same card twice is one card, also one saved before cards had fingerprints", async () => {
  const customer = await firm.addCustomer();
  const [first, second] = await Promise.all([
    customer.addCard(),
    customer.addCard(),
  ]);
  expect(second).toEqual(first);
  await server.query("update cards set fingerprint = null where id = $1", [
    first.id,
  ]);
  expect(await customer.addCard()).toEqual(first);
  const sameEnding = await customer.addCard("4000000000004242");
  expect(await savedCardsOf(customer)).toEqual([sameEnding, first]);
});

test("a card cannot be deleted while it pays for an open booking or its replacement", async () => {
  const { customer, book } = await openTrade(firm);
  const [spare, card] = [
    await customer.addCard(MASTERCARD),
    await customer.addCard(),
  ];
  const { id } = await book(BY_CARD);
  await removeCard(customer, spare);
  await customer.reschedule(id, toIso(server.clock.now() + 2 * HOUR));
  expect(await refusalOf(removeCard(customer, card))).toMatchObject({
    status: 409,
    code: "active_bookings",
  });
  await customer.cancel(id);
  await removeCard(customer, card);
  expect(await savedCardsOf(customer)).toEqual([]);
});

test("a local hold lapses after 7 days, which leaves a job that dragged on unpaid", async () => {
  const { customer, provider, job } = await openTrade(firm);
  await customer.addCard();
  const id = await job("in_progress", BY_CARD);
  await server.advance(7 * DAY);
  expect(await provider.progress(id, "completed")).toMatchObject({
    status: "completed",
    paymentStatus: "unpaid",
  });
});

describeCardGateway("the local gateway", {
  connect: () => createLocalGateway(server.runtime.db, server.clock),
  now: () => server.clock.now(),
  travelTo: (instant) => server.clock.set(instant),
  numbers: {
    approving: ENTRY.number,
    alsoApproving: MASTERCARD,
    declining: DECLINING_TEST_CARD,
  },
});

test.each(["authorize", "capture", "release"])(
  "with no gateway, %s gets no answer rather than a refusal",
  async (call) => {
    await expect(absentGateway[call]()).rejects.toMatchObject({
      code: "cards_unavailable",
    });
  },
);

test("without a gateway there is cash alone", async () => {
  const cashOnly = await startTestServer({ cardGateway: undefined });
  onTestFinished(() => cashOnly.close());
  const customer = await (await setUpFirm(cashOnly)).addCustomer();
  const unavailable = { status: 422, code: "cards_unavailable" };
  expect(await customer.call("GET /installation")).toMatchObject({
    cardPayments: "off",
  });
  expect(await refusalOf(customer.addCard())).toMatchObject(unavailable);
  expect(await refusalOf(customer.book(BY_CARD))).toMatchObject(unavailable);
  expect(await customer.book()).toMatchObject({ paymentMethod: "cash" });
});
