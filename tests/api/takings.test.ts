import { once } from "node:events";
import { get } from "node:http";
import { text } from "node:stream/consumers";
import { beforeEach, expect, test } from "vitest";
import { DAY, HOUR, toIso } from "@/shared/durations";
import { NO_TAKINGS } from "@/shared/takings";
import { DELHI, refusalOf } from "../support/people";
import { sendToRoute } from "../support/raw-http";
import { firm, server, shareFirm } from "../support/shared-server";
import { addCoupon, openTrade } from "../support/trade";

shareFirm();

/** Each test has three days to itself, from noon UTC. */
let start, query;
beforeEach(async () => {
  await server.travelTo((start = (start ?? server.clock.now()) + 3 * DAY));
  query = { from: toIso(start), to: toIso(start + 3 * DAY) };
});

const takings = (more = {}) =>
  firm.operator.call("GET /operator/takings", { query: { ...query, ...more } });
const exported = (more = {}) =>
  sendToRoute(server, "GET /operator/takings.csv", {
    token: firm.operator.token,
    query: { ...query, ...more },
  });
const linesOf = (file) => String(file).split("\r\n").slice(1, -1);

async function unpaidJob({ job, provider }) {
  const id = await job("in_progress");
  await provider.call("POST /bookings/:id/progress", {
    params: { id },
    body: { status: "completed", unpaid: true },
  });
  return id;
}

test("each completed job counts once, for its provider and its day, as it was paid", async () => {
  const [first, second] = [
    await openTrade(firm),
    await openTrade(firm, { priceMinor: 700 }),
  ];
  await first.customer.addCard();
  await first.job("completed", { couponCode: await addCoupon(server, firm) });
  await first.job("completed", { paymentMethod: "card" });
  await first.customer.cancel(await first.job("en_route"));
  await server.advance(2 * DAY);
  await unpaidJob(first);
  for (const paidBy of ["cash", "transfer"])
    await firm.operator.call("POST /operator/unpaid/:id/settle", {
      params: { id: await unpaidJob(second) },
      body: { paidBy },
    });
  await second.job("in_progress");

  const ofFirst = {
    jobs: 3,
    cashMinor: 4000,
    cardMinor: 5000,
    unpaidMinor: 5000,
  };
  const ofSecond = { ...NO_TAKINGS, jobs: 2, cashMinor: 700, cardMinor: 700 };
  const days = [0, 1, 2].map((day) => toIso(start + day * DAY));
  expect(await takings({ dayStarts: days.join() })).toEqual({
    items: [
      { providerId: first.provider.id, name: first.provider.name, ...ofFirst },
      {
        providerId: second.provider.id,
        name: second.provider.name,
        ...ofSecond,
      },
    ],
    days: [
      { from: days[0], ...ofFirst, jobs: 2, unpaidMinor: 0 },
      { from: days[1], ...NO_TAKINGS },
      { from: days[2], ...ofSecond, jobs: 3, unpaidMinor: 5000 },
    ],
  });
  expect(
    await second.provider.call("GET /provider/takings", { query }),
  ).toEqual(ofSecond);
  expect(await takings({ to: days[2] })).toMatchObject({
    items: [{ jobs: 2 }],
    days: [],
  });
  expect(await takings({ to: days[0] })).toEqual({ items: [], days: [] });

  await first.provider.call("DELETE /me");
  expect((await takings()).items[0]).toMatchObject({ name: "", ...ofFirst });
});

test.each([
  [{ to: "2020-01-01T00:00:00Z" }, "to"],
  [{ from: "2027-01-10" }, "from"],
  [{ dayStarts: "Monday" }, "dayStarts.0"],
])("%j is refused", async (more, field) => {
  expect(await refusalOf(takings(more))).toMatchObject({ status: 400, field });
});

test("the export has the date at the address, opens as UTF-8, and keeps users' text as text", async () => {
  const { customer, provider, job } = await openTrade(firm, {
    priceMinor: 1999,
    customerForm: { name: '=SUM(1,2)\n"x"' },
    providerForm: { name: "سبّاك تجريبي" },
  });
  await server.advance(7 * HOUR);
  await provider.report(DELHI);
  const { reference } = await customer.read(
    await job("completed", { address: DELHI }),
  );
  const nextDate = toIso(start + DAY).slice(0, 10);

  const { bytes, headers } = await exported();
  expect(headers).toMatchObject({
    "content-type": "text/csv; charset=utf-8",
    "content-disposition": "attachment; filename=takings.csv",
  });
  expect(String(bytes)).toBe(
    "\ufeffReference,Date,Time,Service,Customer,Provider,Currency,Price,Discount,Total,Cash,Card & other,Unpaid,Paid by\r\n" +
      `${reference},${nextDate},00:30,Plumber,"'=SUM(1,2)\n""x""",سبّاك تجريبي,USD,19.99,0.00,19.99,19.99,0.00,0.00,cash\r\n`,
  );
  expect(linesOf((await exported({ decimal: "comma" })).bytes)).toEqual([
    expect.stringContaining(';USD;"19,99";"0,00";'),
  ]);
});

test("a long export gives every job once, and a reader who has stopped holds nobody up", async () => {
  const copies = 20_000;
  const { customer, book, job } = await openTrade(firm, {
    customerForm: { name: "🚿".repeat(100) },
  });
  const id = await job("completed");
  // Many jobs to a millisecond, so that batches begin and end among equals. Ten megabytes outgrow the sockets' buffers.
  await server.query(
    `insert into bookings
     select copy.* from bookings, generate_series(1, ${copies}) n,
       jsonb_populate_record(bookings, jsonb_build_object(
         'id', gen_random_uuid(), 'reference', 500000 + n, 'ended_at', ended_at + n / 47)) copy
     where bookings.id = $1`,
    [id],
  );
  await server.query("analyze bookings");

  const [stalled] = await once(
    get(`${server.url}/operator/takings.csv?${new URLSearchParams(query)}`, {
      headers: { authorization: `Bearer ${firm.operator.token}` },
    }),
    "response",
  );
  expect(await customer.cancel((await book()).id)).toMatchObject({
    status: "cancelled",
  });

  const references = linesOf(await text(stalled)).map(
    (line) => line.split(",")[0],
  );
  expect([references.length, new Set(references).size]).toEqual([
    copies + 1,
    copies + 1,
  ]);
});
