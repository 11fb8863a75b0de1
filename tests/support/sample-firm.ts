import sharp from "sharp";
import { DAY, toIso } from "@/shared/durations";
import { DELHI, kmNorth, setUpFirm } from "./people";
import type { TestServer } from "./test-server";
import { openTestSocket } from "./test-socket";
import { readEveryTable } from "./whole-database";

export const SAMPLE_CUSTOMER_PHONE = "+442079460958";
/** Text that a careless format would mangle. */
export const SAMPLE_NOTE = 'Tap 🚰 "drips"\n\tNULL \\N \u2028 مرحبا \'); --';

/** Through the API, leaves at least one row in every table. */
export async function fillEveryTable(server: TestServer) {
  const firm = await setUpFirm(server);
  const now = server.clock.now();
  await firm.operator.call("PATCH /operator/settings", {
    body: { referralRewardMinor: 700 },
  });
  await firm.operator.call("PUT /operator/emergency/:country", {
    params: { country: "GB" },
    body: { contacts: [{ label: "Night desk", number: "020 7946 0000" }] },
  });
  await firm.operator.call("POST /operator/coupons", {
    headers: { "idempotency-key": "coupon" },
    body: {
      code: "WELCOME",
      percentOff: 20,
      maxUses: 9,
      perUserLimit: 1,
      validFrom: toIso(now),
      validTo: toIso(now + DAY),
      minOrderMinor: 0,
    },
  });

  const provider = await firm.addProvider();
  const photo = sharp({
    create: { width: 8, height: 8, channels: 3, background: "green" },
  });
  await provider.call("PUT /provider/photo", {
    body: await photo.png().toBuffer(),
  });
  const referrer = await firm.addCustomer();
  const customer = await firm.addCustomer({
    phone: SAMPLE_CUSTOMER_PHONE,
    referralCode: referrer.referralCode,
  });
  await customer.addCard();
  await customer.call("POST /payments/setup");

  const done = await customer.book({
    paymentMethod: "card",
    couponCode: "WELCOME",
    note: SAMPLE_NOTE,
  });
  await provider.takeTo(done.id, "completed");
  await customer.call("POST /bookings/:id/rating", {
    params: done,
    body: { stars: 5, comment: SAMPLE_NOTE },
  });
  await server.settle();

  const underWay = await customer.book();
  await provider.takeTo(underWay.id, "en_route");
  await provider.call("POST /bookings/:id/location", {
    params: underWay,
    body: kmNorth(1 / 3),
  });
  const chat = await openTestSocket(server, customer);
  chat.send({ type: "chat.send", bookingId: underWay.id, text: SAMPLE_NOTE });
  await chat.next("chat.message");
  chat.socket.close();

  await customer.book({
    paymentMethod: "card",
    scheduledFor: toIso(now + 10 * DAY),
  });

  const leaver = await firm.addCustomer({
    referralCode: referrer.referralCode,
  });
  const colleague = await firm.addProvider();
  await colleague.takeTo((await leaver.book()).id, "completed");
  await firm.operator.call("POST /operator/accounts/:id/block", {
    params: leaver,
    body: { blocked: true },
  });
  await firm.operator.call("DELETE /operator/accounts/:id", { params: leaver });
  // Nobody covers it, so it needs attention.
  await firm.operator.call("POST /operator/bookings", {
    body: {
      serviceTypeId: firm.service.id,
      address: { ...DELHI, directions: SAMPLE_NOTE },
      scheduledFor: toIso(now + 3 * DAY),
      caller: { name: "Caller", phone: "+442079460959" },
    },
  });
  await server.settle();
  // Leaves work for the worker.
  await colleague.edit({ radiusKm: 12 });

  const tables = await readEveryTable(server);
  const empty = Object.keys(tables).filter((name) => tables[name].length === 0);
  if (empty.length > 0)
    throw new Error(`The sample firm has no rows in: ${empty.join(", ")}`);
  return tables;
}
