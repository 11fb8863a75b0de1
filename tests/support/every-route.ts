import sharp from "sharp";
import { apiCaller } from "@/server/demo/api-client";
import { DAY, toIso } from "@/shared/durations";
import { LONDON, PASSWORD, PLUMBER, type TestFirm } from "./people";
import type { TestServer } from "./test-server";
import { addCoupon, openTrade } from "./trade";

const POINT = { lat: LONDON.lat, lng: LONDON.lng };
const PHOTO = await sharp({
  create: { width: 8, height: 8, channels: 3, background: "teal" },
})
  .png()
  .toBuffer();

let serial = 0;

/**
 * New people, and for each route and socket event a valid request that the right one of them may
 * make. Building a request also sets up what it needs, such as a job at the right stage.
 */
export async function setScene(server: TestServer, firm: TestFirm) {
  const operator = await signInOperator(server, firm);
  const { service, customer, provider, book, job } = await openTrade(firm);
  const tomorrow = toIso(server.clock.now() + DAY);
  const terms = {
    percentOff: 10,
    maxUses: 5,
    perUserLimit: 1,
    validFrom: toIso(0),
    validTo: tomorrow,
    minOrderMinor: 0,
  };
  const order = { serviceTypeId: service.id, address: LONDON };
  const contacts = [{ label: "Police", number: "999" }];
  const page = { limit: 5 };
  serial++;

  const onJob =
    (stage, parts = {}) =>
    async () => ({
      params: {
        id: stage === "offered" ? (await book()).id : await job(stage),
      },
      ...parts,
    });
  async function unpaidJob() {
    await customer.addCard();
    const id = await job("in_progress", { paymentMethod: "card" });
    await server.query("update local_gateway_holds set lapses_at = 0");
    await provider.progress(id, "completed");
    return id;
  }

  const requests = {
    "GET /health": {},
    "GET /installation": {},
    "GET /operator/settings": {},
    "PATCH /operator/settings": { body: { referralRewardMinor: 500 } },
    "POST /operator/temporary-password": async () => ({
      body: { phone: (await firm.addCustomer()).phone },
    }),
    "POST /auth/register": () => ({
      body: {
        role: "customer",
        name: "Newcomer",
        phone: `+4478${String(++serial).padStart(8, "0")}`,
        phoneConfirmed: true,
        password: PASSWORD,
        language: "fr",
        referralCode: customer.referralCode,
      },
    }),
    "POST /auth/sign-in": {
      body: { phone: customer.phone, password: PASSWORD },
    },
    "POST /auth/sign-out": {},
    "GET /me": {},
    "PATCH /me": { body: { name: "Renamed", language: "es" } },
    "DELETE /me": {},
    "POST /me/password": {
      body: { currentPassword: PASSWORD, newPassword: PASSWORD },
    },
    "GET /me/rewards": {},
    "GET /me/addresses": () => book().then(() => ({})),
    "GET /service-types": {},
    "GET /operator/service-types": {},
    "POST /operator/service-types": {
      body: { ...PLUMBER, active: true, durationMinutes: 45 },
    },
    "PATCH /operator/service-types/:id": {
      params: { id: service.id },
      body: { ...PLUMBER, active: true, durationMinutes: 45 },
    },
    "GET /geo/reverse": { query: POINT },
    "GET /geo/towns": { query: { q: "lond", country: "GB" } },
    "GET /geo/nearby": { query: POINT },
    "GET /schedule": { query: POINT },
    "POST /bookings/quote": async () => ({
      body: { ...order, couponCode: await addCoupon(server, firm) },
    }),
    "POST /bookings": {
      headers: { "idempotency-key": "key" },
      body: {
        ...order,
        paymentMethod: "cash",
        note: "Tap",
        scheduledFor: tomorrow,
      },
    },
    "GET /confirmations/:key": () =>
      book({}, customer, "key").then(() => ({ params: { key: "key" } })),
    "GET /bookings": () =>
      job("completed").then(() => ({ query: { ...page, scope: "past" } })),
    "GET /bookings/:id": onJob("en_route"),
    "GET /bookings/:id/history": onJob("completed"),
    "POST /bookings/:id/cancel": onJob("accepted", {
      body: { reason: "Plans changed" },
    }),
    "POST /bookings/:id/reschedule": onJob("accepted", {
      body: { scheduledFor: tomorrow },
    }),
    "POST /bookings/:id/rating": onJob("completed", {
      body: { stars: 5, comment: "Good" },
    }),
    "GET /operator/bookings": () => book().then(() => ({ query: page })),
    "GET /provider/profile": {},
    "PATCH /provider/profile": {
      body: { radiusKm: 5, serviceTypeIds: [service.id] },
    },
    "PUT /provider/photo": { body: PHOTO },
    "GET /photos/:id": async () => {
      const { photoUrl } = await provider.call("PUT /provider/photo", {
        body: PHOTO,
      } as never);
      return { params: { id: photoUrl.split("/").at(-1) } };
    },
    "PUT /provider/presence": () =>
      book().then(() => ({ body: { online: true, ...POINT } })),
    "GET /provider/offers": () => book().then(() => ({})),
    "POST /bookings/:id/accept": onJob("offered"),
    "POST /bookings/:id/decline": onJob("offered"),
    "POST /bookings/:id/progress": onJob("accepted", {
      body: { status: "en_route", cashReceived: false },
    }),
    "POST /bookings/:id/location": onJob("en_route", {
      body: { ...POINT, ageMs: 100 },
    }),
    "GET /operator/providers": { query: page },
    "POST /operator/providers/:userId/approval": {
      params: { userId: provider.id },
      body: { approved: true },
    },
    "GET /bookings/:id/messages": onJob("accepted", { query: page }),
    "POST /payments/setup": {},
    "POST /payments/setup/:id": async () => ({
      params: await customer.call("POST /payments/setup"),
      body: {
        number: "4242424242424242",
        expMonth: 1,
        expYear: 99,
        cvc: "123",
      },
    }),
    "GET /payments/methods": () => customer.addCard().then(() => ({})),
    "DELETE /payments/methods/:id": async () => ({
      params: { id: (await customer.addCard()).id },
    }),
    "GET /operator/unpaid": () => unpaidJob().then(() => ({ query: page })),
    "POST /operator/unpaid/:id/settle": async () => ({
      params: { id: await unpaidJob() },
    }),
    "POST /coupons/check": async () => ({
      body: { serviceTypeId: service.id, code: await addCoupon(server, firm) },
    }),
    "GET /operator/coupons": { query: page },
    "POST /operator/coupons": { body: { code: `NEW${serial}`, ...terms } },
    "PATCH /operator/coupons/:code": async () => ({
      params: { code: await addCoupon(server, firm) },
      body: terms,
    }),
    "GET /emergency": { query: { country: "GB" } },
    "PUT /operator/emergency/:country": {
      params: { country: "GB" },
      body: { contacts },
    },

    heartbeat: { type: "heartbeat" },
    "location.ping": async () => ({
      type: "location.ping",
      bookingId: await job("en_route"),
      ...POINT,
      ageMs: 100,
    }),
    "chat.send": async () => ({
      type: "chat.send",
      bookingId: await job("accepted"),
      text: "Hello",
      clientId: "one",
    }),
  };

  return {
    customer,
    provider,
    operator,
    service,
    async validRequest(name: string) {
      const request = requests[name];
      if (!request) throw new Error(`No sample request for ${name}`);
      return typeof request === "function" ? request() : request;
    },
  };
}

/** An earlier scene may have signed the operator out. */
async function signInOperator(server: TestServer, firm: TestFirm) {
  const { token } = await apiCaller(() => server.url)("POST /auth/sign-in", {
    body: { phone: firm.operator.phone, password: PASSWORD },
  });
  return Object.assign(firm.operator, {
    token,
    call: apiCaller(() => server.url, token),
  });
}
