import { describe, expect, onTestFinished, test } from "vitest";
import { HOUR, toIso } from "@/shared/durations";
import { LONDON, PLUMBER, refusalOf, registerPerson } from "../support/people";
import { firm, server, shareFirm } from "../support/shared-server";
import { startTestServer } from "../support/test-server";
import { openTrade } from "../support/trade";

shareFirm();

const editService = ({ id }, body, { operator } = firm) =>
  operator.call("PATCH /operator/service-types/:id", { params: { id }, body });

describe("the price", () => {
  test("is the server's, whatever the request says", async () => {
    const trade = await openTrade(firm);
    expect(
      await trade.book({
        priceMinor: 1,
        totalMinor: 1,
        discountMinor: 4999,
        creditUsedMinor: 4999,
        status: "completed",
        paymentStatus: "paid",
      }),
    ).toMatchObject({
      priceMinor: 5000,
      totalMinor: 5000,
      discountMinor: 0,
      status: "requested",
      paymentStatus: "pending",
    });
  });

  test("must be the one the customer saw, higher or lower", async () => {
    const trade = await openTrade(firm);
    await editService(trade.service, { basePriceMinor: 6000 });
    for (const expectedTotalMinor of [0, 5000, 6001])
      expect(await refusalOf(trade.book({ expectedTotalMinor }))).toMatchObject(
        { status: 409, code: "price_changed" },
      );
    expect((await trade.customer.call("GET /bookings")).items).toEqual([]);
    expect(await trade.book({ expectedTotalMinor: 6000 })).toMatchObject({
      totalMinor: 6000,
    });
  });

  test("stays, and the job goes on, when the service is repriced and deactivated", async () => {
    const { service, customer, provider, book } = await openTrade(firm);
    const { id } = await book({
      scheduledFor: toIso(server.clock.now() + 2 * HOUR),
    });
    await editService(service, { basePriceMinor: 9000, active: false });

    expect(await refusalOf(book())).toMatchObject({
      status: 422,
      code: "service_unavailable",
    });
    const { items } = await customer.call("GET /service-types");
    expect(items.map(({ id }) => id)).not.toContain(service.id);
    const moved = await customer.reschedule(id, null);
    expect(await provider.takeTo(moved.id, "completed")).toMatchObject({
      status: "completed",
      priceMinor: 5000,
      totalMinor: 5000,
    });
  });
});

test("the one currency is the first service type's, and is fixed by the first booking", async () => {
  const empty = await startTestServer();
  onTestFinished(() => empty.close());
  const operator = await registerPerson(empty, "operator");
  const customer = await registerPerson(empty, "customer");
  const add = (currency) =>
    operator.call("POST /operator/service-types", {
      body: { ...PLUMBER, currency },
    });
  const currencies = async () =>
    (await customer.call("GET /service-types")).items.map(
      ({ currency }) => currency,
    );
  const wrongCurrency = { status: 400, field: "currency" };

  expect(await currencies()).toEqual([]);
  expect(await customer.call("GET /installation")).toMatchObject({
    currency: null,
  });
  await Promise.allSettled([add("usd"), add("EUR"), add("GBP")]);
  const [first, ...others] = await currencies();
  expect(others).toEqual([]);
  expect(await refusalOf(add("JPY"))).toMatchObject(wrongCurrency);

  const second = await add(first);
  await editService(second, { currency: "KWD" }, { operator });
  expect(await currencies()).toEqual(["KWD", "KWD"]);

  expect(
    await customer.call("POST /bookings", {
      body: {
        serviceTypeId: second.id,
        address: LONDON,
        paymentMethod: "cash",
      },
    }),
  ).toMatchObject({ currency: "KWD", totalMinor: 50_000 });
  expect(
    await refusalOf(editService(second, { currency: "USD" }, { operator })),
  ).toMatchObject(wrongCurrency);
  expect(await operator.call("GET /operator/settings")).toMatchObject({
    currencyFixed: true,
  });
});
