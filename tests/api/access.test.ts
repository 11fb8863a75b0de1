import { expect, test } from "vitest";
import { routes } from "@/shared/contract";
import { demoRoutes } from "@/shared/contract/demo";
import { clientEventSchema } from "@/shared/contract/socket";
import { toIso } from "@/shared/durations";
import { setScene } from "../support/every-route";
import { kmNorth } from "../support/people";
import { sendToRoute } from "../support/raw-http";
import { firm, server, shareFirm } from "../support/shared-server";
import { openTestSocket } from "../support/test-socket";
import { readEveryTable } from "../support/whole-database";

const OPERATOR_ONLY = [
  "GET /operator/settings",
  "PATCH /operator/settings",
  "POST /operator/temporary-password",
  "GET /operator/service-types",
  "POST /operator/service-types",
  "PATCH /operator/service-types/:id",
  "GET /operator/bookings",
  "GET /operator/providers",
  "POST /operator/providers/:userId/approval",
  "GET /operator/unpaid",
  "POST /operator/unpaid/:id/settle",
  "GET /operator/coupons",
  "POST /operator/coupons",
  "PATCH /operator/coupons/:code",
  "PUT /operator/emergency/:country",
  "GET /operator/staffing",
  "GET /operator/providers/:userId",
  "PATCH /operator/providers/:userId",
  "POST /operator/providers/:userId/off-today",
  "POST /operator/bookings",
  "GET /operator/bookings/:id/providers",
  "POST /operator/bookings/:id/assign",
  "POST /operator/bookings/:id/find-someone-else",
  "GET /operator/callers",
  "DELETE /operator/callers/:id",
  "GET /operator/diary",
  "GET /operator/diary/days",
  "GET /operator/attention",
  "POST /operator/attention/:id/dealt-with",
  "GET /operator/takings",
  "GET /operator/takings.csv",
  "GET /operator/accounts",
  "GET /operator/accounts/:id",
  "POST /operator/accounts/:id/block",
  "POST /operator/accounts/:id/make-operator",
  "DELETE /operator/accounts/:id",
  "GET /operator/account-actions",
];

/**
 * Who gets what. The request is always about the last two columns' booking, card or account, or
 * else about the caller. 200 stands for any success, and 409 here is only the last operator.
 */
// prettier-ignore
const ACCESS = {
  //                                           stranger  other     other     unapproved operator  own       own
  //                                                     customer  provider  provider             customer  provider
  "GET /health":                               [200,     200,      200,      200,       200,      200,      200],
  "GET /installation":                         [200,     200,      200,      200,       200,      200,      200],
  "GET /emergency":                            [200,     200,      200,      200,       200,      200,      200],
  "GET /geo/reverse":                          [200,     200,      200,      200,       200,      200,      200],
  "GET /photos/:id":                           [200,     200,      200,      200,       200,      200,      200],
  "POST /auth/register":                       [200,     200,      200,      200,       200,      200,      200],
  "POST /auth/sign-in":                        [200,     200,      200,      200,       200,      200,      200],

  "POST /auth/sign-out":                       [401,     200,      200,      200,       200,      200,      200],
  "GET /me":                                   [401,     200,      200,      200,       200,      200,      200],
  "PATCH /me":                                 [401,     200,      200,      200,       200,      200,      200],
  "DELETE /me":                                [401,     200,      200,      200,       409,      200,      200],
  "POST /me/password":                         [401,     200,      200,      200,       200,      200,      200],
  "GET /me/rewards":                           [401,     200,      200,      200,       200,      200,      200],
  "GET /me/notices":                           [401,     200,      200,      200,       200,      200,      200],
  "POST /me/notices/seen":                     [401,     200,      200,      200,       200,      200,      200],
  "GET /service-types":                        [401,     200,      200,      200,       200,      200,      200],
  "GET /geo/towns":                            [401,     200,      200,      200,       200,      200,      200],
  "GET /geo/nearby":                           [401,     200,      200,      200,       200,      200,      200],
  "GET /schedule":                             [401,     200,      200,      200,       200,      200,      200],
  "GET /bookings":                             [401,     200,      200,      200,       200,      200,      200],
  "heartbeat":                                 [401,     200,      200,      200,       200,      200,      200],

  "GET /bookings/:id":                         [401,     404,      404,      404,       200,      200,      200],
  "GET /bookings/:id/history":                 [401,     404,      404,      404,       200,      200,      200],
  "GET /bookings/:id/messages":                [401,     404,      404,      404,       200,      200,      200],
  "POST /bookings/:id/cancel":                 [401,     404,      404,      404,       200,      200,      200],
  "chat.send":                                 [401,     404,      404,      404,       403,      200,      200],
  "POST /bookings/:id/messages/read":          [401,     404,      404,      404,       403,      200,      200],

  "POST /bookings/quote":                      [401,     200,      403,      403,       200,      200,      403],
  "POST /coupons/check":                       [401,     200,      403,      403,       200,      200,      403],
  "GET /slots":                                [401,     200,      403,      403,       200,      200,      403],
  "POST /bookings/:id/reschedule":             [401,     404,      403,      403,       200,      200,      403],
  "PATCH /bookings/:id":                       [401,     404,      403,      403,       200,      200,      403],
  "GET /confirmations/:key":                   [401,     404,      403,      403,       404,      200,      403],

  "GET /me/addresses":                         [401,     200,      403,      403,       403,      200,      403],
  "POST /bookings":                            [401,     200,      403,      403,       403,      200,      403],
  "POST /payments/setup":                      [401,     200,      403,      403,       403,      200,      403],
  "GET /payments/methods":                     [401,     200,      403,      403,       403,      200,      403],
  "POST /payments/setup/:id":                  [401,     404,      403,      403,       403,      200,      403],
  "DELETE /payments/methods/:id":              [401,     404,      403,      403,       403,      200,      403],
  "POST /bookings/:id/rating":                 [401,     404,      403,      403,       403,      200,      403],

  "GET /provider/profile":                     [401,     403,      200,      200,       403,      403,      200],
  "PATCH /provider/profile":                   [401,     403,      200,      200,       403,      403,      200],
  "PUT /provider/photo":                       [401,     403,      200,      200,       403,      403,      200],
  "PUT /provider/presence":                    [401,     403,      200,      200,       403,      403,      200],
  "GET /provider/offers":                      [401,     403,      200,      200,       403,      403,      200],
  "GET /provider/missed":                      [401,     403,      200,      200,       403,      403,      200],
  "GET /provider/reservations":                [401,     403,      200,      200,       403,      403,      200],
  "GET /provider/takings":                     [401,     403,      200,      200,       403,      403,      200],
  "POST /hours/preview":                       [401,     403,      200,      200,       200,      403,      200],
  "POST /bookings/:id/claim":                  [401,     403,      404,      404,       403,      403,      200],
  "POST /bookings/:id/running-late":           [401,     403,      404,      404,       403,      403,      200],
  "POST /bookings/:id/accept":                 [401,     403,      404,      404,       403,      403,      200],
  "POST /bookings/:id/decline":                [401,     403,      404,      404,       403,      403,      200],
  "POST /bookings/:id/progress":               [401,     403,      404,      404,       403,      403,      200],
  "POST /bookings/:id/location":               [401,     403,      404,      404,       403,      403,      200],
  "location.ping":                             [401,     403,      404,      404,       403,      403,      200],

  ...Object.fromEntries(OPERATOR_ONLY.map((name) =>
    [name,                                     [401,     403,      403,      403,       200,      403,      403]])),
};
const CODES = {
  401: "unauthenticated",
  403: "forbidden",
  404: "not_found",
  409: "last_operator",
};
const EVENTS = clientEventSchema.options.map(({ shape }) => shape.type.value);

shareFirm();

/** Gives the failure's code, and checks a success against the contract, extra fields included. */
async function callRoute(name, request, { token }) {
  const { status, headers, body } = await sendToRoute(server, name, {
    ...request,
    token,
  });
  expect(headers["x-server-time"]).toBe(toIso(server.clock.now()));
  if (status >= 400) {
    expect(body).toEqual({ code: CODES[status], message: expect.any(String) });
    return { code: body.code, seen: body };
  }
  const { reply, image } = routes[name];
  expect(status).toBe(reply || image ? 200 : 204);
  expect(reply?.parse(body)).toEqual(body);
  return { seen: body };
}

async function sendEvent(_name, event, caller) {
  const socket = await openTestSocket(server, caller).catch((error) => error);
  if (socket instanceof Error)
    return { code: CODES[socket.message.slice(-3)] ?? socket.message };
  socket.send(event);
  const seen = await socket.heardSoFar();
  socket.socket.close();
  return { code: seen.find(({ type }) => type === "error")?.code, seen };
}

test("the table has every route and socket event", () => {
  expect(Object.keys(ACCESS).sort()).toEqual(
    [...Object.keys(routes), ...EVENTS].sort(),
  );
});

test.each(Object.entries(ACCESS))("%s", async (name, statuses) => {
  const { customer, provider, operator, service, validRequest } =
    await setScene(server, firm);
  const serviceTypeIds = [service.id];
  const outsiders = [
    {},
    await firm.addCustomer(),
    await firm.addProvider({ serviceTypeIds, at: kmNorth(5) }),
    await firm.addProvider({ serviceTypeIds, at: kmNorth(0), approved: false }),
  ];
  const call = EVENTS.includes(name) ? sendEvent : callRoute;
  let request = await validRequest(name);
  const ownIds = await server.query(
    "select id from bookings where customer_id = $1 union select id from cards where user_id = $1",
    [customer.id],
  );
  const secrets = [
    customer.phone,
    provider.phone,
    ...ownIds.map(({ id }) => id),
  ].filter((secret) => !JSON.stringify(request).includes(secret));

  for (const [column, caller] of [
    ...outsiders,
    operator,
    customer,
    provider,
  ].entries()) {
    if (name === "POST /auth/register") request = await validRequest(name);
    const refused = statuses[column] !== 200;
    const before = refused && (await readEveryTable(server));
    const { code, seen } = await call(name, request, caller);

    expect(code, `column ${column + 1}`).toBe(CODES[statuses[column]]);
    if (refused) expect(await readEveryTable(server)).toEqual(before);
    if (outsiders.includes(caller))
      for (const secret of secrets)
        expect(JSON.stringify(seen ?? "")).not.toContain(secret);
  }
});

test.each(Object.keys(demoRoutes))(
  "%s does not exist outside the demo",
  async (name) => {
    const { operator } = await setScene(server, firm);
    const body = { role: "operator", when: "now", minutes: 1 };
    for (const token of [undefined, operator.token])
      expect(await sendToRoute(server, name, { token, body })).toMatchObject({
        status: 404,
        body: { code: "not_found" },
      });
  },
);
