import { once } from "node:events";
import fc from "fast-check";
import { beforeEach, describe, expect, test, vi } from "vitest";
import { routes } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";
import { setScene } from "../support/every-route";
import { sendToRoute } from "../support/raw-http";
import {
  firm,
  freezeRateLimitClock,
  server,
  shareFirm,
} from "../support/shared-server";
import { damaged, extreme, malformedRequests } from "../support/spoiled-input";
import { openTestSocket } from "../support/test-socket";
import { readEveryTable } from "../support/whole-database";

const RUNS = {
  seed: 20270110,
  numRuns: Number(process.env.BAD_INPUT_RUNS ?? 40),
  endOnFailure: true,
};
const FAILURE = {
  code: expect.stringMatching(/^[a-z_]+$/),
  message: expect.stringMatching(/\w/),
};

// Or the rate limits would answer in place of the routes.
freezeRateLimitClock();
shareFirm();
beforeEach(() => void vi.advanceTimersByTime(15 * MINUTE));

async function unchangedBy(work) {
  const before = await readEveryTable(server);
  await work();
  expect(await readEveryTable(server)).toEqual(before);
}

const forAll = (inputs, check) =>
  fc.assert(
    fc.asyncProperty(inputs, async (input) => {
      vi.advanceTimersByTime(MINUTE);
      await check(input);
    }),
    RUNS,
  );

test.each(Object.entries(routes))("%s", async (name, spec) => {
  const scene = await setScene(server, firm);
  const valid = await scene.validRequest(name);
  const { token } =
    scene[spec.access === "anyone" ? "customer" : spec.access[0]];
  const send = (request) => sendToRoute(server, name, { token, ...request });

  await unchangedBy(() =>
    forAll(malformedRequests(valid, spec), async (request) => {
      const { status, body, headers } = await send(request);
      expect([400, 401, 404, 413]).toContain(status);
      expect(body).toMatchObject(FAILURE);
      if (status === 400) expect(body.field).toMatch(/./);
      expect(headers["x-server-time"]).toBeDefined();
    }),
  );

  if (Object.keys(valid).length === 0 || spec.image) return;
  await forAll(extreme(valid), async (request) => {
    // So that the key does not answer for every later request.
    const { status, body } = await send({ ...request, headers: undefined });
    expect(status).toBeLessThan(500);
    if (status >= 400) expect(body).toMatchObject(FAILURE);
    else if (spec.reply) expect(spec.reply.parse(body)).toEqual(body);
    if (name === "POST /bookings" && status === 200)
      await scene.customer.cancel(body.id);
  });
  await server.settle();
});

describe.each(["location.ping", "chat.send"])("%s", (type) => {
  async function connect() {
    const { provider, validRequest } = await setScene(server, firm);
    const valid = await validRequest(type);
    return { valid, ...(await openTestSocket(server, provider)) };
  }

  test("is answered with an error when malformed, and the socket stays open", async () => {
    const { valid, socket } = await connect();
    const messages = fc.oneof(
      damaged(valid).map((message) => JSON.stringify(message)),
      fc.json(),
      fc.string({ unit: "binary" }),
      fc.uint8Array(),
    );
    await unchangedBy(() =>
      forAll(messages, async (message) => {
        socket.send(message);
        const [answer] = await once(socket, "message");
        expect(JSON.parse(answer)).toMatchObject({
          type: "error",
          code: "invalid_request",
          message: FAILURE.message,
        });
      }),
    );
  });

  test("meets no fault with extreme values", async () => {
    const { valid, send, heardSoFar } = await connect();
    await forAll(extreme(valid), send);
    expect(await heardSoFar()).not.toContainEqual(
      expect.objectContaining({ code: "internal" }),
    );
  });
});
