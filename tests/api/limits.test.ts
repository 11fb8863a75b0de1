import { brotliCompressSync, constants, gzipSync } from "node:zlib";
import fc from "fast-check";
import sharp from "sharp";
import { afterAll, afterEach, beforeAll, describe, expect, test } from "vitest";
import { DAY, toIso } from "@/shared/durations";
import { startCappedServer } from "../support/capped-server";
import { PASSWORD, refusalOf, setUpFirm } from "../support/people";
import { beginRequest, sendRaw } from "../support/raw-http";
import { openTestSocket } from "../support/test-socket";

const KB = 1024;
const MB = 1024 * KB;
/** Twice the usual peak, much of which the allocator keeps for each thread. */
const GROWTH_MB = 700;
const TOO_LARGE = { status: 413, body: { code: "too_large" } };

const image = (width, height) =>
  sharp({
    create: { width, height, channels: 3, background: "blue" },
    limitInputPixels: false,
  });

let server, firm, customer, provider, smallPhoto;
const upload = (body, headers?) =>
  sendRaw(server, "PUT /provider/photo", {
    token: provider.token,
    body,
    headers,
  });
const statusesOf = async (count, send) =>
  (await Promise.all(Array.from({ length: count }, (_, at) => send(at))))
    .map(({ status }) => status)
    .sort();
const times = (count, status) => Array(count).fill(status);

beforeAll(async () => {
  server = await startCappedServer();
  firm = await setUpFirm(server);
  [customer, provider] = [await firm.addCustomer(), await firm.addProvider()];
  smallPhoto = await image(8, 8).jpeg().toBuffer();
  // What loads on first use is not growth.
  await Promise.all([upload(smallPhoto), customer.book()]);
  server.capGrowth(GROWTH_MB);
});
afterEach(async () =>
  expect((await sendRaw(server, "GET /health")).status).toBe(200),
);
afterAll(() => server.close());

describe("a request", () => {
  const edit = (body, headers?) =>
    sendRaw(server, "PATCH /me", { token: customer.token, body, headers });

  test("can have 64 kB and no more", async () => {
    expect((await edit("{}".padEnd(64 * KB))).status).toBe(200);
    expect(await edit("{}".padEnd(64 * KB + 1))).toMatchObject(TOO_LARGE);
  });

  test("is measured after it is unpacked", async () => {
    const spaces = Buffer.alloc(512 * MB, " ");
    const packed = brotliCompressSync(spaces, {
      params: {
        [constants.BROTLI_PARAM_QUALITY]: 2,
        [constants.BROTLI_PARAM_LGWIN]: 24,
      },
    });
    const zipped = gzipSync(spaces.subarray(0, 32 * MB));
    for (const send of [edit, upload]) {
      expect(await send(packed, { "content-encoding": "br" })).toMatchObject(
        TOO_LARGE,
      );
      expect(await send(zipped, { "content-encoding": "gzip" })).toMatchObject(
        TOO_LARGE,
      );
    }
  });

  test.each([
    ["POST /auth/sign-in", { "content-length": 5000 * MB }, 1],
    ["POST /auth/sign-in", {}, 64 * KB + 1],
    ["PUT /provider/photo", { "content-length": 10 * MB + 1 }, 1],
    ["PUT /provider/photo", {}, 10 * MB + 1],
  ])(
    "to %s with %j is refused before it has all been sent",
    async (line, headers, bytes) => {
      const { outgoing, reply } = beginRequest(server, line, {
        token: provider.token,
        headers,
      });
      outgoing.write(Buffer.alloc(bytes, " "));
      expect(await reply).toMatchObject(TOO_LARGE);
      outgoing.destroy();
    },
  );
});

describe("a socket message", () => {
  const heartbeat = (bytes) => '{"type":"heartbeat"}'.padEnd(bytes);

  test("can have 64 kB, and one more byte is answered with an error", async () => {
    const { socket, next } = await openTestSocket(server, customer);
    socket.send(heartbeat(64 * KB + 1));
    expect(await next("error")).toMatchObject({ code: "too_large" });
    socket.send(heartbeat(64 * KB));
    await next("heartbeat");
    expect(socket.extensions).toBe("");
  });

  test("far past that closes the socket before its last fragment", async () => {
    const { socket, closed } = await openTestSocket(server, customer);
    socket.send(heartbeat(MB), { fin: false });
    expect(await closed).toBe(1009);
  });
});

test("an account's 21st socket closes its oldest, and no other", async () => {
  const person = await firm.addCustomer();
  const sockets = [await openTestSocket(server, customer)];
  while (sockets.length <= 21)
    sockets.push(await openTestSocket(server, person));
  const [oldest] = sockets.splice(1, 1);
  expect(await oldest.closed).toBe(1008);
  for (const { heardSoFar } of sockets) await heardSoFar();
});

describe("a photo", () => {
  const padded = (bytes) => Buffer.concat([smallPhoto], bytes);

  test("can have 10 MB and no more", async () => {
    expect((await upload(padded(10 * MB))).status).toBe(200);
    expect(await upload(padded(10 * MB + 1))).toMatchObject(TOO_LARGE);
  });

  test("gets through however many others have stalled, and the oldest of those are told to try again", async () => {
    const almostAll = padded(10 * MB - 1);
    const stalled = [];
    for (let count = 0; count < 100; count++) {
      const request = beginRequest(server, "PUT /provider/photo", {
        token: provider.token,
        headers: { "content-length": 10 * MB },
      });
      request.reply.catch(() => {});
      await new Promise((sent) => request.outgoing.write(almostAll, sent));
      stalled.push(request);
    }
    expect(await stalled[0].reply).toMatchObject({
      status: 429,
      body: { code: "rate_limited" },
    });
    expect(await statusesOf(4, () => upload(almostAll))).toEqual(times(4, 200));
    for (const { outgoing } of stalled) outgoing.destroy();
  });

  test.each([
    [
      "a 64-megapixel JPEG",
      () =>
        image(8000, 8000)
          .jpeg({ optimiseCoding: false })
          .withMetadata({ orientation: 6 }),
    ],
    [
      "a 24-megapixel PNG",
      () => image(6000, 4000).png({ compressionLevel: 1 }),
    ],
    [
      "a 12-megapixel interlaced PNG",
      () =>
        image(4032, 3024)
          .ensureAlpha()
          .toColourspace("rgb16")
          .png({ progressive: true, compressionLevel: 1 }),
    ],
    ["a line", () => image(16_384, 1).png()],
    ["a column", () => image(1, 16_384).png()],
  ])("that is %s fits in memory, four at once", async (_kind, make) => {
    const file = await make().toBuffer();
    expect(await statusesOf(4, () => upload(file))).toEqual(times(4, 200));
  });

  test("of any shape and rotation fits in memory, and comes back square", async () => {
    const side = (longest) =>
      fc.oneof(
        fc.constantFrom(1, 2, longest),
        fc.integer({ min: 1, max: longest }),
      );
    const photos = fc.record({
      long: side(16_384),
      short: side(600),
      upright: fc.boolean(),
      orientation: fc.integer({ min: 1, max: 8 }),
      format: fc.constantFrom("jpeg", "png"),
    });
    await fc.assert(
      fc.asyncProperty(
        photos,
        async ({ long, short, upright, orientation, format }) => {
          const picture = upright ? image(short, long) : image(long, short);
          const { status, body } = await upload(
            await picture
              .toFormat(format, { compressionLevel: 1 })
              .withMetadata({ orientation })
              .toBuffer(),
          );
          expect(status).toBe(200);
          const { bytes } = await sendRaw(server, `GET ${body.photoUrl}`);
          expect(await sharp(bytes).metadata()).toMatchObject({
            width: 512,
            height: 512,
          });
        },
      ),
      {
        seed: 1,
        numRuns: 30,
        endOnFailure: true,
        examples: [
          [
            {
              long: 16_384,
              short: 1,
              upright: true,
              orientation: 6,
              format: "jpeg",
            },
          ],
        ],
      },
    );
  });

  test.each([
    [
      "a 65-megapixel JPEG",
      () => image(8100, 8000).jpeg({ optimiseCoding: false }),
    ],
    [
      "a 16-megapixel progressive JPEG",
      () => image(4000, 4000).jpeg({ progressive: true }),
    ],
    [
      "a 16-megapixel interlaced PNG",
      () => image(4000, 4000).png({ progressive: true, compressionLevel: 1 }),
    ],
    ["a line of a million pixels", () => image(1_000_000, 1).png()],
  ])("that is %s is refused, though its file is small", async (_kind, make) => {
    expect(await upload(await make().toBuffer())).toMatchObject({
      status: 413,
      body: {
        code: "too_large",
        field: "photo",
        message: expect.stringContaining("megapixels"),
      },
    });
  });
});

test("a customer can have 20 open bookings, however fast they come", async () => {
  const busy = await firm.addCustomer();
  const later = (days) => toIso(Date.now() + days * DAY);
  const outcomes = await Promise.allSettled(
    Array.from({ length: 25 }, (_, at) =>
      busy.book({ scheduledFor: later(3) }, `key ${at}`),
    ),
  );
  const booked = outcomes.flatMap(({ value }, at) =>
    value ? [{ id: value.id, key: `key ${at}` }] : [],
  );
  expect(booked).toHaveLength(20);
  expect(await refusalOf(busy.book())).toMatchObject({
    status: 422,
    code: "too_many_bookings",
  });

  const [{ id, key }] = booked;
  expect(await busy.book({}, key)).toMatchObject({ id });
  await busy.reschedule(id, later(4));
  await busy.cancel(id);
  expect(await busy.book()).toMatchObject({ status: "requested" });
});

test("a phone gets 10 failed sign-ins, however fast they come", async () => {
  const { phone } = await firm.addCustomer();
  const signIn = (password) =>
    sendRaw(server, "POST /auth/sign-in", { body: { phone, password } });
  expect(await statusesOf(15, () => signIn(PASSWORD))).toEqual(times(15, 200));
  expect(await statusesOf(100, (at) => signIn(`guess ${at}`))).toEqual([
    ...times(10, 401),
    ...times(90, 429),
  ]);
  expect(await signIn(PASSWORD)).toMatchObject({
    status: 429,
    body: { code: "rate_limited" },
  });
});

test("an account gets 1,200 requests a minute, and the others are not held up", async () => {
  const eager = await firm.addCustomer();
  const { send, next } = await openTestSocket(server, eager);
  for (let sent = 0; sent < 1200; sent++) send({ type: "heartbeat" });
  expect(await next("error")).toMatchObject({ code: "rate_limited" });
  expect(await refusalOf(eager.call("GET /me"))).toMatchObject({
    status: 429,
    code: "rate_limited",
  });
  expect(await customer.call("GET /me")).toMatchObject({ id: customer.id });
});

test("an address that keeps registering is stopped, whatever it says it is forwarded for", async () => {
  const statuses = await statusesOf(130, (at) =>
    sendRaw(server, "POST /auth/register", {
      headers: { "x-forwarded-for": `203.0.113.${at}` },
      body: {
        role: "customer",
        name: "Eager",
        phone: `+4479${String(at).padStart(8, "0")}`,
        password: PASSWORD,
      },
    }),
  );
  expect(new Set(statuses)).toEqual(new Set([200, 429]));
});
