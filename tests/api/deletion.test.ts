import { expect, test } from "vitest";
import sharp from "sharp";
import { digest } from "@/server/accounts/sessions";
import { routes } from "@/shared/contract";
import { DAY, MINUTE, toIso } from "@/shared/durations";
import { refusalOf } from "../support/people";
import { sendRaw } from "../support/raw-http";
import { firm, server, shareFirm } from "../support/shared-server";
import { openTestSocket } from "../support/test-socket";
import { addCoupon, openTrade } from "../support/trade";
import { findInDatabase } from "../support/whole-database";

shareFirm();

const amounts = () =>
  server.query(
    "select id, status, payment_status, currency, price_minor, discount_minor, total_minor from bookings order by id",
  );

/** Two people with a past of every kind, in words and numbers that occur nowhere else. `mark` is a digit. */
async function livedIn(mark) {
  const trade = await openTrade(firm, {
    customerForm: { name: `Customer name ${mark}` },
    providerForm: { name: `Provider name ${mark}` },
  });
  const { customer, provider, book, job } = trade;
  const address = {
    lat: Number(`51.51234${mark}`),
    lng: Number(`-0.13456${mark}`),
    label: `Private street ${mark}`,
    countryCode: "GB",
    directions: `Private gate ${mark}`,
    personOnSite: {
      name: `Private tenant ${mark}`,
      phone: `+44207946077${mark}`,
    },
  };
  const home = {
    lat: Number(`51.52345${mark}`),
    lng: Number(`-0.14567${mark}`),
  };
  const onTheWay = {
    lat: Number(`51.53456${mark}`),
    lng: Number(`-0.15678${mark}`),
  };
  const form = { address, note: `Private note ${mark}` };
  const words = (kind) => `Private ${kind} ${mark}`;

  await provider.report(home);
  const photo = await sharp({
    create: { width: 9, height: 9, channels: 3, background: "red" },
  })
    .png()
    .toBuffer();
  const { photoUrl } = await provider.call("PUT /provider/photo", {
    body: photo,
  });
  await customer.addCard("378282246310005");
  await customer.call("POST /payments/setup");

  const done = await job("en_route", {
    ...form,
    paymentMethod: "card",
    couponCode: await addCoupon(server, firm),
  });
  await provider.call("POST /bookings/:id/location", {
    params: { id: done },
    body: onTheWay,
  });
  for (const person of [customer, provider]) {
    const socket = await openTestSocket(server, person);
    socket.send({
      type: "chat.send",
      bookingId: done,
      text: `${words("message")} ${person.role}`,
    });
    await socket.next("chat.message");
  }
  for (const step of ["arrived", "in_progress", "completed"])
    await provider.progress(done, step);
  await customer.call("POST /bookings/:id/rating", {
    params: { id: done },
    body: { stars: 4, comment: words("comment") },
  });

  const dropped = await job("accepted", form);
  await provider.cancel(dropped, `${words("reason")} provider`);
  await customer.call("POST /bookings/:id/cancel", {
    params: { id: dropped },
    body: { reason: `${words("reason")} customer` },
  });
  await provider.decline((await book(form, customer, words("key"))).id);
  await server.advance(10 * MINUTE);
  for (const { phone } of [customer, provider])
    await sendRaw(server, "POST /auth/sign-in", {
      body: { phone, password: "wrong" },
    });

  const identity = ({ name, phone, referralCode, token }) => [
    name,
    phone,
    digest(phone),
    referralCode,
    digest(token),
  ];
  return {
    ...trade,
    done,
    photoUrl,
    onTheWay,
    ofCustomer: [
      ...identity(customer),
      ...[
        address.label,
        address.directions,
        ...Object.values(address.personOnSite),
        address.lat,
        address.lng,
        form.note,
        words("key"),
        words("comment"),
      ],
      ...[`${words("message")} customer`, `${words("reason")} customer`],
    ].map(String),
    ofProvider: [
      ...identity(provider),
      ...[home.lat, home.lng, photoUrl.split("/").at(-1)],
      ...[`${words("message")} provider`, `${words("reason")} provider`],
    ].map(String),
  };
}

async function expectErased(person, details) {
  for (const detail of details)
    expect(await findInDatabase(server, [detail]), detail).not.toEqual([]);
  const before = await amounts();
  await person.call("DELETE /me");
  expect(await findInDatabase(server, details)).toEqual([]);
  expect(await amounts()).toEqual(before);
}

/** Fetches what each of the person's booking screens shows, and checks it against the contract. */
async function expectScreensToLoad(person, { items }) {
  expect(items.length).toBeGreaterThan(1);
  for (const { id } of items)
    for (const name of [
      "GET /bookings/:id",
      "GET /bookings/:id/history",
      "GET /bookings/:id/messages",
    ])
      for (const viewer of [person, firm.operator])
        routes[name].reply.parse(await viewer.call(name, { params: { id } }));
}

test("nothing personal is left of a deleted customer, and the provider keeps the jobs", async () => {
  const { customer, provider, done, ofCustomer } = await livedIn(1);
  await expectErased(customer, ofCustomer);
  for (const table of ["cards", "card_setups"])
    expect(
      await server.query(`select * from ${table} where user_id = $1`, [
        customer.id,
      ]),
    ).toEqual([]);

  expect(
    await firm.operator.call("GET /bookings/:id", { params: { id: done } }),
  ).not.toHaveProperty("paymentCard");

  await expectScreensToLoad(provider, await provider.call("GET /bookings"));
  const job = await provider.read(done);
  expect(job).toMatchObject({ totalMinor: 4000, chatOpen: false, note: "" });
  expect([job.address, job.customer, job.rating]).toEqual([
    undefined,
    { name: "" },
    { stars: 4 },
  ]);

  const socket = await openTestSocket(server, provider);
  socket.send({ type: "chat.send", bookingId: done, text: customer.name });
  expect(await socket.next("error")).toMatchObject({
    code: "invalid_transition",
  });
});

test("nothing personal is left of a deleted provider, and the customer keeps the receipts and their own words", async () => {
  const { customer, provider, done, photoUrl, onTheWay, ofProvider, book } =
    await livedIn(2);
  await expectErased(provider, ofProvider);
  expect(
    await findInDatabase(server, Object.values(onTheWay).map(String)),
  ).toEqual([]);
  expect((await sendRaw(server, `GET ${photoUrl}`)).status).toBe(404);

  await expectScreensToLoad(customer, await customer.call("GET /bookings"));
  const receipt = await customer.read(done);
  expect(receipt).toMatchObject({
    totalMinor: 4000,
    chatOpen: false,
    address: { label: "Private street 2" },
    rating: { stars: 4, comment: "Private comment 2" },
  });
  expect(
    await customer.call("GET /bookings/:id/messages", { params: { id: done } }),
  ).toMatchObject({ items: [{ text: "Private message 2 customer" }] });
  expect(
    await findInDatabase(server, ["Private reason 2 customer"]),
  ).not.toEqual([]);
  expect(receipt.provider).toEqual({ name: "", ratingAvg: 0, ratingCount: 0 });
  expect(
    JSON.stringify(await firm.operator.call("GET /operator/providers")),
  ).not.toContain(provider.id);
  expect(
    await server.query("select * from offers where booking_id = $1", [
      (await book()).id,
    ]),
  ).toEqual([]);
});

test("deletion is refused, and changes nothing, while either side has an open booking", async () => {
  const { customer, provider, book, job } = await openTrade(firm);
  const refused = { status: 409, code: "active_bookings" };
  const id = await job("accepted");
  for (const person of [customer, provider])
    expect(await refusalOf(person.call("DELETE /me"))).toMatchObject(refused);
  expect(await provider.call("GET /provider/profile")).toMatchObject({
    online: true,
  });

  await customer.cancel(id);
  await book({ scheduledFor: toIso(server.clock.now() + 20 * DAY) });
  expect(await refusalOf(customer.call("DELETE /me"))).toMatchObject(refused);
  await provider.call("DELETE /me");
});

test("a booking past its deadline does not stand in the way, and the phone can register anew", async () => {
  const { customer, book } = await openTrade(firm);
  await book();
  server.clock.advance(10 * MINUTE);
  await customer.call("DELETE /me");
  const again = await firm.addCustomer({ phone: customer.phone });
  expect((await again.call("GET /bookings")).items).toEqual([]);
});

test("a leaving provider's offer goes to the next one", async () => {
  const { service, provider, book } = await openTrade(firm);
  const { id } = await book();
  const next = await firm.addProvider({ serviceTypeIds: [service.id] });
  await provider.call("DELETE /me");
  await server.settle();
  expect(await next.offers()).toMatchObject([{ bookingId: id }]);
});

test("requests that race a deletion leave nothing behind", async () => {
  for (let round = 0; round < 5; round++) {
    const { customer, job } = await openTrade(firm);
    const id = await job("completed");
    const params = await customer.call("POST /payments/setup");
    const text = `Raced ${round}`;
    await Promise.allSettled([
      customer.call("DELETE /me"),
      customer.call("POST /payments/setup/:id", {
        params,
        body: {
          number: "4242424242424242",
          expMonth: 1,
          expYear: 99,
          cvc: "123",
        },
      }),
      customer.call("POST /bookings/:id/rating", {
        params: { id },
        body: { stars: 3, comment: text },
      }),
      customer.call("PATCH /me", { body: { name: text } }),
    ]);
    expect(await findInDatabase(server, [text])).toEqual([]);
    expect(
      await server.query("select * from cards where user_id = $1", [
        customer.id,
      ]),
    ).toEqual([]);
  }
});

test.each(["customer", "provider"])(
  "a provider's messages that race the %s's deletion leave nothing behind",
  async (leaving) => {
    for (let round = 0; round < 3; round++) {
      const trade = await openTrade(firm);
      const bookingId = await trade.job("completed");
      const { send, next, heardSoFar, closed } = await openTestSocket(
        server,
        trade.provider,
      );
      const text = `Raced ${leaving} ${round}`;
      for (let count = 0; count < 50; count++)
        send({ type: "chat.send", bookingId, text });
      await next("chat.message");
      await trade[leaving].call("DELETE /me");
      await (leaving === "provider" ? closed : heardSoFar());
      expect(await findInDatabase(server, [text])).toEqual([]);
    }
  },
);
