import { once } from "node:events";
import { gzipSync } from "node:zlib";
import { pino } from "pino";
import { beforeAll, describe, expect, test } from "vitest";
import { WebSocket } from "ws";
import { toIso } from "@/shared/durations";
import { LONDON, PASSWORD, refusalOf } from "../support/people";
import { sendRaw } from "../support/raw-http";
import { firm, server, shareFirm } from "../support/shared-server";
import { SETUP_CODE } from "../support/test-server";
import { openTestSocket } from "../support/test-socket";
import { openTrade } from "../support/trade";

const log: string[] = [];
shareFirm({
  logger: pino({ level: "trace" }, { write: (line) => log.push(line) }),
});
let customer;
beforeAll(async () => {
  customer = await firm.addCustomer();
  server.clock.advance(123);
});

const SERVER_TIME = "2027-01-10T12:00:00.123Z";
const HANDSHAKE = { connection: "upgrade", upgrade: "websocket" };
const send = (line, parts = {}) =>
  sendRaw(server, line, { token: customer.token, ...parts });

test.each([
  ["GET /no/such/route", {}, 404, "not_found"],
  ["PUT /me", {}, 404, "not_found"],
  ["GET /bookings/not-an-id", {}, 404, "not_found"],
  ["GET /bookings/%E0%A4%A", {}, 400, "invalid_request"],
  ["PATCH /me", { body: "{" }, 400, "invalid_request"],
  ["GET /me", { token: "wrong" }, 401, "unauthenticated"],
  [
    "GET /me",
    { headers: { "content-length": "none" } },
    400,
    "invalid_request",
  ],
  ["GET /me", { headers: { cookie: "x".repeat(20_000) } }, 413, "too_large"],
  ["GET /ws", { headers: HANDSHAKE, token: undefined }, 401, "unauthenticated"],
  ["GET /ws", { headers: HANDSHAKE }, 400, "invalid_request"],
  ["GET /elsewhere", { headers: HANDSHAKE }, 404, "not_found"],
])(
  "refusal %#, of %s, has a code, a message and the server's time",
  async (line, parts, status, code) => {
    expect(await send(line, parts)).toMatchObject({
      status,
      body: { code, message: expect.stringMatching(/\w/) },
      headers: { "x-server-time": SERVER_TIME, "cache-control": "no-store" },
    });
  },
);

test("replies cannot be cached, framed, sniffed or read by another site", async () => {
  const { headers } = await send("GET /me", {
    headers: { origin: "https://other.example" },
  });
  expect(headers).toMatchObject({
    "cache-control": "no-store",
    "content-security-policy": "default-src 'none';frame-ancestors 'none'",
    "x-content-type-options": "nosniff",
    "referrer-policy": "no-referrer",
    "strict-transport-security": expect.stringContaining("max-age"),
  });
  for (const name of [
    "access-control-allow-origin",
    "x-powered-by",
    "set-cookie",
    "etag",
  ])
    expect(headers).not.toHaveProperty(name);
});

test.each([
  [
    "curl's default type",
    { "content-type": "application/x-www-form-urlencoded" },
    (json) => json,
  ],
  ["gzip", { "content-encoding": "gzip" }, gzipSync],
  [
    "an offer of HTTP/2",
    {
      connection: "Upgrade, HTTP2-Settings",
      upgrade: "h2c",
      "http2-settings": "",
    },
    (json) => json,
  ],
])("a body sent with %s is read as usual", async (name, headers, encode) => {
  const body = encode(
    JSON.stringify({ name: `é ${name}`, padding: " ".repeat(60_000) }),
  );
  expect(await send("PATCH /me", { headers, body })).toMatchObject({
    status: 200,
    body: { name: `é ${name}` },
  });
  expect((await send("GET /me")).status).toBe(200);
});

test("a long reply is compressed for a client that asks", async () => {
  const read = async (encoding: string) => {
    const reply = await fetch(`${server.url}/emergency`, {
      headers: { "accept-encoding": encoding },
    });
    return [reply.headers.get("content-encoding"), await reply.json()];
  };
  const [encoding, numbers] = await read("identity");
  expect(encoding).toBeNull();
  expect(await read("gzip")).toEqual(["gzip", numbers]);
});

test("instants are taken with any offset and given in UTC", async () => {
  for (const scheduledFor of [
    "2027-01-12T10:00:00+05:30",
    "2027-01-12T10:00+05:30",
    "2027-01-11T23:30:00.000-05:00",
  ])
    expect(await customer.book({ scheduledFor })).toMatchObject({
      scheduledFor: "2027-01-12T04:30:00.000Z",
    });
});

describe("a browser's socket", () => {
  const open = (path, protocols?) =>
    new WebSocket(server.url.replace("http", "ws") + path, protocols);

  test("offers its token as a subprotocol, which is not sent back", async () => {
    const socket = open("/ws", ["bearer", customer.token]);
    const [[{ headers }]] = await Promise.all([
      once(socket, "upgrade"),
      once(socket, "open"),
    ]);
    expect(headers).toMatchObject({
      "sec-websocket-protocol": "bearer",
      "x-server-time": SERVER_TIME,
    });
    socket.send('{"type":"heartbeat"}');
    expect(JSON.parse((await once(socket, "message"))[0])).toEqual({
      type: "heartbeat",
      now: toIso(server.clock.now()),
    });
  });

  test("is refused with a wrong token, or one in the URL", async () => {
    await expect(
      once(open("/ws", ["bearer", "wrong"]), "open"),
    ).rejects.toThrow("401");
    await expect(
      once(open(`/ws?token=${customer.token}`), "open"),
    ).rejects.toThrow("401");
  });
});

test("the log holds no personal data or secret, even when a query fails", async () => {
  const trade = await openTrade(firm);
  const id = await trade.job("accepted");
  await trade.customer.addCard();
  const socket = await openTestSocket(server, trade.provider);
  await send("POST /auth/sign-in", { body: `{"password":"${PASSWORD}"` });
  for (const table of ["users", "bookings", "messages"])
    await server.query(
      `alter table ${table} add constraint broken check (false) not valid`,
    );

  const fault = {
    status: 500,
    code: "internal",
    message: "Something went wrong on the server.",
  };
  expect(
    await refusalOf(
      firm.addCustomer({ name: "Private name", phone: "+442079460958" }),
    ),
  ).toEqual(fault);
  expect(await refusalOf(trade.book({ note: "Private note" }))).toEqual(fault);
  socket.send({ type: "chat.send", bookingId: id, text: "Private message" });
  expect(await socket.next("error")).toMatchObject({ code: "internal" });
  for (const table of ["users", "bookings", "messages"])
    await server.query(`alter table ${table} drop constraint broken`);

  expect(log.filter((line) => line.includes("broken"))).toHaveLength(3);
  const people = [trade.customer, trade.provider].flatMap(
    ({ name, phone, token }) => [name, phone, token],
  );
  for (const secret of [
    "Private",
    "2079460958",
    "argon2",
    "4242424242424242",
    LONDON.label,
    String(LONDON.lat),
    PASSWORD,
    SETUP_CODE,
    ...people,
  ])
    expect(log.join("")).not.toContain(secret);
});
