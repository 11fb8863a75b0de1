import { describe, expect, test, vi } from "vitest";
import { DAY, MINUTE, SECOND } from "@/shared/durations";
import { PASSWORD, refusalOf } from "../support/people";
import { sendRaw } from "../support/raw-http";
import {
  firm,
  freezeRateLimitClock,
  server,
  shareFirm,
} from "../support/shared-server";
import { openTestSocket } from "../support/test-socket";

freezeRateLimitClock();
shareFirm();

const limitedFor = (seconds) => ({
  status: 429,
  body: { code: "rate_limited" },
  headers: { "retry-after": String(seconds) },
});
const from = (host) => ({ "x-forwarded-for": `192.0.2.${host}` });
const signIn = (phone, password, host = 1) =>
  sendRaw(server, "POST /auth/sign-in", {
    headers: from(host),
    body: { phone, password },
  });

async function guessTenTimes(phone, host?) {
  for (let guess = 0; guess < 10; guess++)
    expect((await signIn(phone, "wrong", host)).status).toBe(401);
}

test("10 failed sign-ins stop a network trying a phone, in any spelling and across a restart, for the rest of 15 minutes", async () => {
  const [{ phone }, other] = [
    await firm.addCustomer(),
    await firm.addCustomer(),
  ];
  for (let guess = 1; guess <= 10; guess++)
    expect(
      (await signIn(`${phone.slice(0, guess)} ${phone.slice(guess)}`, "wrong"))
        .status,
    ).toBe(401);
  expect((await signIn(other.phone, PASSWORD)).status).toBe(200);
  await server.stop();
  await server.start();

  vi.advanceTimersByTime(15 * MINUTE - SECOND);
  expect(await signIn(phone, PASSWORD)).toMatchObject(limitedFor(1));
  vi.advanceTimersByTime(SECOND);
  expect((await signIn(phone, PASSWORD)).status).toBe(200);
});

test("a phone with no account is counted alike", async () => {
  await guessTenTimes("+442079460005");
  expect(await signIn("+442079460005", "wrong")).toMatchObject(limitedFor(900));
});

test("guesses from one network lock out no other, up to 100 in all, and never someone signed in", async () => {
  const { phone, call } = await firm.addCustomer();
  await guessTenTimes(phone, 10);
  for (let guess = 0; guess < 100; guess++)
    expect((await signIn(phone, "wrong", 10)).status).toBe(429);
  expect((await signIn(phone, PASSWORD)).status).toBe(200);
  expect((await signIn(phone, PASSWORD, 10)).status).toBe(429);

  for (let host = 11; host <= 20; host++) await guessTenTimes(phone, host);
  expect(await signIn(phone, PASSWORD)).toMatchObject(limitedFor(900));
  expect(
    await call("POST /me/password", {
      body: { currentPassword: PASSWORD, newPassword: "a new password" },
    }),
  ).toHaveProperty("token");
});

test("a network gets 300 requests a minute without a token, which holds up no signed-in neighbour, photo or health check", async () => {
  const { token } = await firm.addCustomer();
  const get = (path, parts = {}) =>
    sendRaw(server, `GET ${path}`, { headers: from(30), ...parts });
  const burst = await Promise.all(
    Array.from({ length: 310 }, (_, at) =>
      get(at % 2 ? "/geo/reverse?lat=0&lng=0" : "/installation"),
    ),
  );
  expect(burst.filter(({ status }) => status === 200)).toHaveLength(300);
  for (const parts of [{}, { token: "made-up" }])
    expect(await get("/emergency", parts)).toMatchObject(limitedFor(60));

  expect((await get("/emergency", { token })).status).toBe(200);
  expect((await get("/emergency", { headers: from(31) })).status).toBe(200);
  expect((await get("/health")).status).toBe(200);
  expect((await get(`/photos/${crypto.randomUUID()}`)).status).toBe(404);
  vi.advanceTimersByTime(MINUTE);
  expect((await get("/emergency")).status).toBe(200);
});

test("a network gets 300 bad tokens a minute, and a good one from it still gets in", async () => {
  const { token } = await firm.addCustomer();
  const me = (token) =>
    sendRaw(server, "GET /me", { token, headers: from(35) });
  for (let at = 0; at < 300; at++)
    expect((await me(`made-up-${at}`)).status).toBe(401);
  expect(await me("one-more")).toMatchObject(limitedFor(60));
  expect((await me(token)).status).toBe(200);
});

test("no limit outlasts its length when the clock is set back, stored or in memory", async () => {
  const { phone } = await firm.addCustomer();
  await guessTenTimes(phone, 40);
  await Promise.all(
    Array.from({ length: 290 }, () =>
      sendRaw(server, "GET /installation", { headers: from(40) }),
    ),
  );
  expect(await signIn(phone, PASSWORD, 40)).toMatchObject(limitedFor(60));

  vi.setSystemTime(Date.now() - DAY);
  await guessTenTimes(phone, 40);
  expect(await signIn(phone, PASSWORD, 40)).toMatchObject(limitedFor(900));
});

test("a token does not allow more guesses at the password", async () => {
  const { call } = await firm.addCustomer();
  const guess = () =>
    refusalOf(
      call("POST /me/password", {
        body: { currentPassword: "wrong", newPassword: PASSWORD },
      }),
    );
  for (let guesses = 0; guesses < 10; guesses++)
    expect(await guess()).toMatchObject({ code: "wrong_password" });
  expect(await guess()).toMatchObject({ code: "rate_limited" });
});

describe("60 registrations a minute", () => {
  let serial = 0;
  const registerFrom = (forwardedFor) =>
    sendRaw(server, "POST /auth/register", {
      headers: { "x-forwarded-for": forwardedFor },
      body: {
        role: "customer",
        name: "Newcomer",
        phone: `+4479${String(++serial).padStart(8, "0")}`,
        password: PASSWORD,
      },
    });

  test.each([
    [
      "an IPv4 address",
      (at) =>
        [
          `198.51.100.${at}, 203.0.113.7`,
          "::ffff:203.0.113.7",
          `203.0.113.7:${4000 + at}`,
        ][at % 3],
      "203.0.113.8",
    ],
    [
      "an IPv6 /64",
      (at) => [`2001:db8:f:1::${at}`, `[2001:0DB8:F:1:${at}::]:443`][at % 2],
      "2001:db8:f:2::1",
    ],
  ])(
    "are counted for %s as the proxy saw it",
    async (_kind, addressOf, neighbour) => {
      const replies = await Promise.all(
        Array.from({ length: 60 }, (_, at) => registerFrom(addressOf(at))),
      );
      expect(replies.map(({ status }) => status)).toEqual(Array(60).fill(200));
      expect(await registerFrom(addressOf(60))).toMatchObject(limitedFor(60));
      expect((await registerFrom(neighbour)).status).toBe(200);
      vi.advanceTimersByTime(MINUTE);
      expect((await registerFrom(addressOf(61))).status).toBe(200);
    },
  );
});

test("1,200 requests a minute are shared by an account's calls, handshakes and socket messages", async () => {
  const customer = await firm.addCustomer();
  const me = () => sendRaw(server, "GET /me", { token: customer.token });
  const { send, next } = await openTestSocket(server, customer);
  for (let sent = 0; sent < 1198; sent++) send({ type: "heartbeat" });
  for (let heard = 0; heard < 1198; heard++) await next("heartbeat");
  expect((await me()).status).toBe(200);
  expect(await me()).toMatchObject(limitedFor(60));
  await expect(openTestSocket(server, customer)).rejects.toThrow("429");
  vi.advanceTimersByTime(MINUTE);
  expect((await me()).status).toBe(200);
});
