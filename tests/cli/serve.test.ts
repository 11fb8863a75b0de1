import { once } from "node:events";
import { expect, onTestFinished, test } from "vitest";
import { MINUTE } from "@/shared/durations";
import { runCommand, startCommand } from "../support/command";
import {
  outcomeOf,
  PASSWORD,
  refusalOf,
  registerPerson,
  setUpFirm,
  signIn,
} from "../support/people";
import { beginRequest } from "../support/raw-http";
import { createTestDatabase } from "../support/test-database";
import { SETUP_CODE } from "../support/test-server";
import { openTestSocket } from "../support/test-socket";

/** A server that can be restarted under the people who use it. */
async function installation(settings = {}) {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const env = { ...database.env, SETUP_CODE, ...settings };
  const server = {
    env,
    start: async (more = {}) =>
      Object.assign(server, await startCommand(["serve"], { ...env, ...more })),
  };
  return server.start();
}

test("the printed link registers the first operator, and is not printed again", async () => {
  const server = await installation({ SETUP_CODE: "" });
  const [, setupCode] = server.output.stdout.match(
    /\/app\/\?setup=(\w{20,})\n/,
  );
  expect(await registerPerson(server, "operator", { setupCode })).toMatchObject(
    { role: "operator" },
  );
  await server.stop();

  await server.start();
  expect(server.output.stdout).not.toContain("setup");
});

test.each(["SIGTERM", "SIGINT"])(
  "%s closes the sockets and exits cleanly, with nothing personal in the log",
  async (signal) => {
    const server = await installation({ LOG_LEVEL: "debug" });
    const customer = await (await setUpFirm(server)).addCustomer();
    const { address } = await customer.book();
    const { closed } = await openTestSocket(server, customer);

    // One that never answers the close must not hold up the exit.
    (await openTestSocket(server, customer)).socket.pause();

    const { code, stdout, stderr } = await server.stop(signal);
    expect(code).toBe(0);
    expect(await closed).toBe(1001);
    for (const secret of [
      customer.token,
      customer.phone,
      customer.name,
      PASSWORD,
      address.label,
    ]) {
      expect(stdout + stderr).not.toContain(secret);
    }
  },
);

test("a request under way at SIGTERM is answered before the exit", async () => {
  const server = await installation();
  const customer = await registerPerson(server, "customer");
  const { closed } = await openTestSocket(server, customer);
  const { outgoing, reply } = beginRequest(server, "PATCH /me", {
    token: customer.token,
    headers: { expect: "100-continue" },
  });
  await once(outgoing, "continue");

  const stopped = server.stop();
  await closed;
  outgoing.end(JSON.stringify({ name: "Just in time" }));
  expect(await reply).toMatchObject({
    status: 200,
    body: { name: "Just in time" },
  });
  expect(await stopped).toMatchObject({ code: 0 });
});

test("a booking survives kill -9, and expires on time with nobody asking", async () => {
  const server = await installation({ CARD_GATEWAY: "local" });
  const customer = await (await setUpFirm(server)).addCustomer();
  await customer.addCard();
  const booking = await customer.book({ paymentMethod: "card" });
  await server.stop("SIGKILL");

  await server.start({ TEST_CLOCK_AHEAD: String(5 * MINUTE) });
  expect(await customer.read(booking.id)).toMatchObject({
    status: "requested",
    expiresAt: booking.expiresAt,
  });
  const socket = await openTestSocket(server, customer);
  await server.advance(5 * MINUTE);
  expect(await socket.next("booking.status")).toMatchObject({
    bookingId: booking.id,
    status: "expired",
  });
  await expect
    .poll(() => customer.read(booking.id))
    .toMatchObject({ paymentStatus: "released" });
});

test.each([
  ["1", 61],
  ["", 60],
])(
  "with TRUST_PROXY=%j, of 61 registrations from forwarded addresses of their own, %i get in",
  async (TRUST_PROXY, admitted) => {
    const server = await installation({ TRUST_PROXY });
    // All at once: they are counted on arrival, so a slow machine cannot spread them over two minutes.
    const outcomes = await Promise.all(
      Array.from({ length: 61 }, () =>
        outcomeOf(registerPerson(server, "customer")),
      ),
    );
    expect(outcomes.filter((code) => code !== "rate_limited")).toEqual(
      Array(admitted).fill("ok"),
    );
  },
);

test("account rescues a locked-out operator, and makes another", async () => {
  const server = await installation();
  const operator = await registerPerson(server, "operator");
  const customer = await registerPerson(server, "customer", {
    phone: "+442079460958",
  });
  for (let i = 0; i < 10; i++)
    await refusalOf(signIn(server, operator, "forgotten"));
  await server.stop();

  const { stdout } = await runCommand(["account", operator.phone], server.env);
  const password = stdout.trim().split(" ").at(-1);
  expect(
    await runCommand(
      ["account", "+44", "20", "7946", "0958", "--operator"],
      server.env,
    ),
  ).toMatchObject({ code: 0 });
  expect(
    await runCommand(["account", "+442079460000"], server.env),
  ).toMatchObject({
    code: 1,
    stderr: "home-services: No account has the number +442079460000.\n",
  });

  await server.start();
  expect((await signIn(server, operator, password)).user.id).toBe(operator.id);
  expect(await refusalOf(operator.call("GET /me"))).toMatchObject({
    status: 401,
  });
  expect((await signIn(server, customer, PASSWORD)).user.role).toBe("operator");
});
