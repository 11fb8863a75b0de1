import { describe, expect, onTestFinished, test } from "vitest";
import { DAY } from "@/shared/durations";
import { CLOSE_TOKEN_REVOKED } from "@/shared/socket-codes";
import { PASSWORD, refusalOf, registerPerson, signIn } from "../support/people";
import { sendRaw } from "../support/raw-http";
import { firm, server, shareFirm } from "../support/shared-server";
import { SETUP_CODE, startTestServer } from "../support/test-server";
import { openTestSocket } from "../support/test-socket";
import { openTrade } from "../support/trade";
import { findInDatabase } from "../support/whole-database";

shareFirm();

const UNAUTHENTICATED = { status: 401, code: "unauthenticated" };
const FORBIDDEN = { status: 403, code: "forbidden" };

const statusWith = async ({ token }) =>
  (await sendRaw(server, "GET /me", { token })).status;
const changePassword = (person, newPassword, currentPassword = PASSWORD) =>
  person.call("POST /me/password", { body: { currentPassword, newPassword } });
const resetPassword = ({ phone }) =>
  firm.operator.call("POST /operator/temporary-password", { body: { phone } });

describe("passwords", () => {
  test.each(["12345678", "😀".repeat(128), " spaces count "])(
    "%j is allowed, and must be typed exactly",
    async (password) => {
      const customer = await firm.addCustomer({ password });
      expect((await signIn(server, customer, password)).user).toEqual(
        customer.user,
      );
      expect(
        await refusalOf(
          signIn(server, customer, [...password].slice(0, -1).join("")),
        ),
      ).toMatchObject(UNAUTHENTICATED);
    },
  );

  test.each(["1234567", "😀".repeat(7), "x".repeat(129)])(
    "%j is refused",
    async (password) => {
      expect(await refusalOf(firm.addCustomer({ password }))).toMatchObject({
        status: 400,
        field: "password",
      });
    },
  );

  test("an accent matches however the keyboard composed it", async () => {
    const customer = await firm.addCustomer({ password: "contrase\u00f1a" });
    expect((await signIn(server, customer, "contrasen\u0303a")).user.id).toBe(
      customer.id,
    );
  });

  test("a wrong one and an unknown phone get the same answer", async () => {
    const wrong = await refusalOf(
      signIn(server, await firm.addCustomer(), "wrong"),
    );
    expect(wrong).toMatchObject(UNAUTHENTICATED);
    expect(await refusalOf(signIn(server, { phone: "+442079460001" }))).toEqual(
      wrong,
    );
  });

  test("neither they nor tokens are stored", async () => {
    const customer = await firm.addCustomer();
    const { token } = await signIn(server, customer);
    expect(token).not.toBe(customer.token);
    expect(Buffer.from(token, "base64url")).toHaveLength(32);
    expect(
      await findInDatabase(server, [
        PASSWORD,
        token,
        customer.token,
        SETUP_CODE,
      ]),
    ).toEqual([]);
    const [{ token_hash }] = await server.query(
      "select token_hash from sessions limit 1",
    );
    expect(await statusWith({ token: token_hash })).toBe(401);
  });

  test("of two changes at once, one stands and the other is refused", async () => {
    const customer = await firm.addCustomer();
    const passwords = ["first choice", "second choice"];
    const outcomes = await Promise.allSettled(
      passwords.map((password) => changePassword(customer, password)),
    );
    const stood = passwords.filter(
      (_, at) => outcomes[at].status === "fulfilled",
    );
    expect(stood).toHaveLength(1);
    await signIn(server, customer, stood[0]);
  });

  test("a change needs the current one, and a slip signs nobody out", async () => {
    const customer = await firm.addCustomer();
    expect(
      await refusalOf(changePassword(customer, "new password", "wrong")),
    ).toMatchObject({ status: 422, code: "wrong_password" });
    expect(await statusWith(customer)).toBe(200);
  });
});

describe("revocation", () => {
  test("signing out ends that token and its socket, and no other", async () => {
    const phone = await firm.addCustomer();
    const tablet = await signIn(server, phone);
    const [leaving, staying] = [
      await openTestSocket(server, phone),
      await openTestSocket(server, tablet),
    ];
    await phone.call("POST /auth/sign-out");
    expect(await leaving.closed).toBe(CLOSE_TOKEN_REVOKED);
    expect([await statusWith(phone), await statusWith(tablet)]).toEqual([
      401, 200,
    ]);
    expect(await staying.heardSoFar()).toEqual([]);
    await expect(openTestSocket(server, phone)).rejects.toThrow("401");
  });

  test.each([
    ["a password change", (person) => changePassword(person, "new password")],
    ["a temporary password", resetPassword],
    ["deletion", (person) => person.call("DELETE /me")],
  ])(
    "%s ends every token, socket and the old password",
    async (_name, revoke) => {
      const person = await firm.addCustomer();
      const devices = [person, await signIn(server, person)];
      const sockets = await Promise.all(
        devices.map((device) => openTestSocket(server, device)),
      );
      await revoke(person);
      for (const { closed } of sockets)
        expect(await closed).toBe(CLOSE_TOKEN_REVOKED);
      expect(await Promise.all(devices.map(statusWith))).toEqual([401, 401]);
      expect(await refusalOf(signIn(server, person))).toMatchObject(
        UNAUTHENTICATED,
      );
    },
  );

  test("a socket that ignores being closed can no longer send", async () => {
    const { customer, provider, job } = await openTrade(firm);
    const id = await job("accepted");
    const { socket, send, closed } = await openTestSocket(server, customer);
    socket.pause();
    await customer.call("POST /auth/sign-out");
    send({ type: "chat.send", bookingId: id, text: "Too late" });
    socket.resume();
    await closed;
    expect(
      (await provider.call("GET /bookings/:id/messages", { params: { id } }))
        .items,
    ).toEqual([]);
  });

  test("a provider who signs out is offered nothing more", async () => {
    const { provider, book } = await openTrade(firm);
    await provider.call("POST /auth/sign-out");
    await book();
    const { call } = await signIn(server, provider);
    expect([
      (await call("GET /provider/profile")).online,
      (await call("GET /provider/offers")).items,
    ]).toEqual([false, []]);
  });
});

describe("a temporary password", () => {
  test.each(["customer", "provider"])(
    "lets in a %s who had locked themselves out",
    async (role) => {
      const person = await registerPerson(server, role);
      for (let guess = 0; guess < 10; guess++)
        await refusalOf(signIn(server, person, "forgotten"));
      const { name, password } = await resetPassword(person);
      expect(name).toBe(person.name);
      const { call } = await signIn(server, person, password);
      expect(
        await statusWith(
          await changePassword({ call }, "my own again", password),
        ),
      ).toBe(200);
    },
  );

  test("is not given for an operator or an unknown phone", async () => {
    expect(await refusalOf(resetPassword(firm.operator))).toMatchObject(
      FORBIDDEN,
    );
    expect(
      await refusalOf(resetPassword({ phone: "+442079460002" })),
    ).toMatchObject({ status: 404 });
  });
});

test("a phone has one account, however it is written and however fast", async () => {
  const spellings = [
    "+442079460003",
    "+44 20 7946 0003",
    "+44 (0)20 7946-0003",
  ];
  const outcomes = await Promise.all(
    spellings.map((phone) =>
      firm.addCustomer({ phone }).then(
        () => "made",
        ({ body }) => body.code,
      ),
    ),
  );
  expect(outcomes.sort()).toEqual(["made", "phone_taken", "phone_taken"]);

  const other = await firm.addCustomer();
  expect(
    await refusalOf(
      other.call("PATCH /me", {
        body: { phone: spellings[1], password: PASSWORD },
      }),
    ),
  ).toMatchObject({ status: 409, code: "phone_taken" });
  await other.call("PATCH /me", {
    body: { phone: "+44 20 7946 0004", password: PASSWORD },
  });
  expect((await signIn(server, { phone: "+442079460004" })).user.id).toBe(
    other.id,
  );
  expect(await refusalOf(signIn(server, other))).toMatchObject(UNAUTHENTICATED);
});

test("another phone number needs the password, and nothing else of the edit is saved without it", async () => {
  const customer = await firm.addCustomer();
  const edit = (password?) =>
    customer.call("PATCH /me", {
      body: { name: "Borrower", phone: "+442079460006", password },
    });
  expect(await refusalOf(edit())).toMatchObject({
    status: 400,
    field: "password",
  });
  expect(await refusalOf(edit("a guess"))).toMatchObject({
    code: "wrong_password",
  });
  expect(await customer.call("GET /me")).toEqual(customer.user);
});

test("an operator's or provider's token lapses after 90 days unused, and a customer's does not", async () => {
  const [customer, provider] = [
    await firm.addCustomer(),
    await firm.addProvider(),
  ];
  const inDrawer = await signIn(server, firm.operator);
  await server.advance(89 * DAY);
  expect(await statusWith(firm.operator)).toBe(200);
  await server.advance(DAY);
  expect(
    await Promise.all(
      [firm.operator, customer, provider, inDrawer].map(statusWith),
    ),
  ).toEqual([200, 200, 401, 401]);
  await expect(openTestSocket(server, provider)).rejects.toThrow("401");
  expect(await statusWith(await signIn(server, provider))).toBe(200);
});

test("nobody can make themselves operator, approved or richer", async () => {
  const wishes = {
    approved: true,
    rewardBalanceMinor: 9000,
    ratingAvg: 5,
    ratingCount: 9,
    starsTotal: 45,
    referredBy: firm.operator.id,
  };
  const provider = await firm.addProvider({ approved: false, form: wishes });
  await provider.call("PATCH /me", {
    body: {
      ...wishes,
      role: "operator",
      id: firm.operator.id,
      referralCode: "MYOWNONE",
    },
  });
  await provider.call("PATCH /provider/profile", { body: wishes });
  expect(await provider.call("GET /me")).toEqual(provider.user);
  expect([provider.rewardBalanceMinor, provider.referredBy]).toEqual([
    0,
    undefined,
  ]);
  expect(await provider.call("GET /provider/profile")).toMatchObject({
    approved: false,
    ratingAvg: 0,
    ratingCount: 0,
  });
});

test("the set-up code makes one operator, and then stays dead", async () => {
  const fresh = await startTestServer();
  onTestFinished(() => fresh.close());
  const register = (form = {}) => registerPerson(fresh, "operator", form);
  for (const setupCode of [undefined, "", "wrong", SETUP_CODE.slice(0, -1)])
    expect(await refusalOf(register({ setupCode }))).toMatchObject(FORBIDDEN);

  const made = (
    await Promise.allSettled([register(), register(), register()])
  ).filter(({ status }) => status === "fulfilled");
  expect(made).toHaveLength(1);
  expect(await refusalOf(made[0].value.call("DELETE /me"))).toMatchObject({
    code: "last_operator",
  });
  await fresh.stop();
  await fresh.start();
  expect(await refusalOf(register())).toMatchObject(FORBIDDEN);
});
