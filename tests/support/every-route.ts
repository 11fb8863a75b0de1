import sharp from "sharp";
import { apiCaller } from "@/server/demo/api-client";
import { DAY, HOUR, MINUTE, toIso } from "@/shared/durations";
import { kmNorth, LONDON, PASSWORD, PLUMBER, type TestFirm } from "./people";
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
  const today = toIso(server.clock.now()).slice(0, 10);
  const span = { from: toIso(server.clock.now() - DAY), to: tomorrow };
  const hours = [{ day: 1, from: "08:00", to: "18:00" }];
  const dates = ["2027-02-01"];
  serial++;
  const phoneCall = {
    ...order,
    caller: {
      name: "Caller",
      phone: `+4420794${String(serial).padStart(5, "0")}`,
    },
  };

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
  async function missedJob() {
    // Beyond the reach of any provider further north.
    const { id } = await book({ address: { ...LONDON, ...kmNorth(-7) } });
    await server.settle();
    await server.advance(MINUTE);
    return { id };
  }
  async function earlierCaller() {
    const params = await operator.call("POST /operator/bookings", {
      body: phoneCall,
    });
    await operator.call("POST /bookings/:id/cancel", {
      params,
      body: { reason: "Mended" },
    });
    return { id: params.customerId };
  }
  const afterJob = (query) => () => job("completed").then(() => ({ query }));
  const bystander = async () => ({ id: (await firm.addCustomer()).id });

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
      body: { paidBy: "cash" },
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
    "GET /me/notices": () => job("accepted").then(() => ({})),
    "POST /me/notices/seen": async () => {
      await job("accepted");
      const { items } = await customer.call("GET /me/notices");
      return { body: { ids: items.map(({ id }) => id) } };
    },
    "POST /bookings/:id/messages/read": onJob("accepted", {
      body: { upToId: service.id },
    }),
    "PATCH /bookings/:id": onJob("accepted", {
      body: { address: LONDON, note: "Ring twice" },
    }),
    "POST /bookings/:id/running-late": onJob("accepted", {
      body: { expectedAt: toIso(server.clock.now() + HOUR) },
    }),
    "GET /slots": { query: { ...POINT, serviceTypeId: service.id } },
    "POST /hours/preview": { body: { hours, dates } },
    "GET /provider/reservations": () =>
      book({ scheduledFor: tomorrow }).then(() => ({})),
    "GET /provider/missed": () => missedJob().then(() => ({})),
    "POST /bookings/:id/claim": async () => ({ params: await missedJob() }),
    "GET /provider/takings": afterJob(span),
    "GET /operator/takings": afterJob(span),
    "GET /operator/takings.csv": afterJob(span),
    "GET /operator/staffing": {},
    "GET /operator/providers/:userId": { params: { userId: provider.id } },
    "PATCH /operator/providers/:userId": {
      params: { userId: provider.id },
      body: { workingHours: hours, daysOff: dates, base: POINT },
    },
    "POST /operator/providers/:userId/off-today": () =>
      job("accepted").then(() => ({ params: { userId: provider.id } })),
    "POST /operator/bookings": {
      headers: { "idempotency-key": `call ${serial}` },
      body: phoneCall,
    },
    "GET /operator/bookings/:id/providers": onJob("offered"),
    "POST /operator/bookings/:id/assign": onJob("offered", {
      body: { providerId: provider.id },
    }),
    "POST /operator/bookings/:id/find-someone-else": onJob("accepted"),
    "GET /operator/callers": () =>
      earlierCaller().then(() => ({
        query: { phone: phoneCall.caller.phone },
      })),
    "DELETE /operator/callers/:id": async () => ({
      params: await earlierCaller(),
    }),
    "GET /operator/diary": afterJob({ date: today, timeZone: "Europe/London" }),
    "GET /operator/diary/days": afterJob({ from: today, days: 7 }),
    "GET /operator/attention": () => unpaidJob().then(() => ({ query: page })),
    "POST /operator/attention/:id/dealt-with": async () => ({
      params: { id: await unpaidJob() },
      body: { concerns: ["unpaid"] },
    }),
    "GET /operator/accounts": {
      query: { ...page, q: "test", role: "customer" },
    },
    "GET /operator/accounts/:id": { params: { id: customer.id } },
    "POST /operator/accounts/:id/block": async () => ({
      params: await bystander(),
      body: { blocked: true },
    }),
    "POST /operator/accounts/:id/make-operator": async () => ({
      params: await bystander(),
    }),
    "DELETE /operator/accounts/:id": async () => {
      const params = await bystander();
      await operator.call("POST /operator/accounts/:id/block", {
        params,
        body: { blocked: true },
      });
      return { params };
    },
    "GET /operator/account-actions": { query: page },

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
