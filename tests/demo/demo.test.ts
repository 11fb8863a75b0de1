import { pino } from "pino";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createSkippableClock } from "@/server/clock";
import { apiCaller } from "@/server/demo/api-client";
import { startDemo } from "@/server/demo/start-demo";
import { DAY, SECOND, toIso } from "@/shared/durations";
import { DELHI, LONDON, NEW_YORK, refusalOf } from "../support/people";

const clock = createSkippableClock();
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

test("simulated providers appear near the customer and finish a booking", async () => {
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
  expect(
    (await call("GET /bookings/:id/history", { params: { id } })).items,
  ).toHaveLength(1);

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
  expect((await call("GET /provider/offers")).items).toMatchObject([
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
