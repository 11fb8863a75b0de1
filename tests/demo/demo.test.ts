import { pino } from "pino";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createSkippableClock } from "@/server/clock";
import { apiCaller } from "@/server/demo/api-client";
import { startDemo } from "@/server/demo/start-demo";
import { DAY, SECOND, toIso } from "@/shared/durations";
import { DELHI, LONDON, NEW_YORK, refusalOf } from "../support/people";

// It is 03:00 on the 11th in Delhi.
const clock = createSkippableClock(Date.parse("2027-01-10T21:30:00Z"));
const options = {
  host: "127.0.0.1",
  port: 0,
  setupCode: "code",
  logger: pino({ level: "warn" }),
};
const patiently = { timeout: 120_000, interval: 200 };
let demo;

beforeAll(async () => {
  demo = await startDemo({ ...options, clock, empty: false });
});
afterAll(() => demo.close());

async function signInAs(role) {
  const { token } = await apiCaller(() => demo.url)("POST /demo/sign-in", {
    body: { role },
  });
  return apiCaller(() => demo.url, token);
}

async function order(call, address) {
  const { items } = await call("GET /service-types");
  return { serviceTypeId: items[0].id, address, paymentMethod: "card" };
}

/** Hurries the simulated providers along while it waits. */
function statusOf(call, id) {
  return async () => {
    clock.advance(2 * SECOND);
    return (await call("GET /bookings/:id", { params: { id } })).status;
  };
}

test("it opens on a lived-in week, with a job to rescue", async () => {
  const call = await signInAs("operator");
  const { items: days } = await call("GET /operator/diary/days", {
    query: { days: 4 },
  });
  expect(Math.min(...days.map(({ jobs }) => jobs))).toBeGreaterThanOrEqual(5);

  const { items } = await call("GET /operator/attention");
  expect(items.flatMap(({ concerns }) => concerns)).toEqual(
    expect.arrayContaining(["dropped", "expired", "unpaid"]),
  );
  const params = items.find(({ concerns }) =>
    concerns.includes("dropped"),
  ).booking;
  const [best] = (
    await call("GET /operator/bookings/:id/providers", { params })
  ).items;
  expect(
    await call("POST /operator/bookings/:id/assign", { params, body: best }),
  ).toMatchObject({ status: "accepted" });
});

test("wherever the visitor is, some times are free and some are full", async () => {
  const call = await signInAs("customer");
  const { serviceTypeId } = await order(call, DELHI);
  const { items } = await call("GET /slots", {
    query: { serviceTypeId, lat: DELHI.lat, lng: DELHI.lng },
  });
  const dayAfterTomorrow = items.filter(({ at }) =>
    at.startsWith("2027-01-13"),
  );
  expect(new Set(dayAfterTomorrow.map(({ free }) => free))).toEqual(
    new Set([true, false]),
  );
});

test("in the small hours, simulated providers appear near the customer and finish a booking", async () => {
  const call = await signInAs("customer");
  const body = { ...(await order(call, DELHI)), couponCode: "welcome20" };
  expect(await call("POST /bookings/quote", { body })).toMatchObject({
    coverage: "free",
    totalMinor: 4800,
  });

  const { id } = await call("POST /bookings", { body });
  await expect.poll(statusOf(call, id), patiently).toBe("completed");
});

test("skipping ahead opens a scheduled booking's offers", async () => {
  const call = await signInAs("customer");
  const { id } = await call("POST /bookings", {
    body: {
      ...(await order(call, NEW_YORK)),
      scheduledFor: toIso(clock.now() + 3 * DAY),
    },
  });
  const { items } = await call("GET /bookings/:id/history", { params: { id } });
  expect(items.map(({ kind }) => kind)).toEqual(["status", "payment"]);

  await call("POST /demo/skip", { body: { minutes: 48 * 60 } });
  await expect.poll(statusOf(call, id), patiently).toBe("accepted");
});

test("the sample provider can ask for a job of each kind once online", async () => {
  const call = await signInAs("provider");
  expect(
    await refusalOf(call("POST /demo/sample-job", { body: { when: "now" } })),
  ).toMatchObject({ code: "invalid_transition" });

  await call("PUT /provider/presence", {
    body: { online: true, lat: LONDON.lat, lng: LONDON.lng },
  });
  for (const when of ["now", "scheduled"])
    await call("POST /demo/sample-job", { body: { when } });
  await expect
    .poll(async () => (await call("GET /provider/offers")).items)
    .toMatchObject([
      { scheduledFor: null },
      { scheduledFor: expect.any(String) },
    ]);
});

test("a deleted sample account comes back new", async () => {
  await (
    await signInAs("provider")
  )("DELETE /me");
  expect(
    await (
      await signInAs("provider")
    )("GET /provider/profile"),
  ).toMatchObject({ approved: true });
});

test("an empty demo has no data and no demo routes", async () => {
  const empty = await startDemo({ ...options, empty: true });
  const call = apiCaller(() => empty.url);
  try {
    expect(await call("GET /installation")).toEqual({
      currency: null,
      cardPayments: "test",
      demo: false,
      firm: {},
      hoursAnswered: false,
    });
    expect(
      await refusalOf(
        call("POST /demo/sign-in", { body: { role: "operator" } }),
      ),
    ).toMatchObject({ status: 404 });
  } finally {
    await empty.close();
  }
});
