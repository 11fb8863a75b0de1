import { expect, test } from "vitest";
import { MINUTE } from "@/shared/durations";
import {
  addProviders,
  customer,
  firm,
  server,
  shareServer,
  today,
} from "../support/shared-server";
import { openTestSocket } from "../support/test-socket";

shareServer();

const noticesOf = async ({ call }) => (await call("GET /me/notices")).items;
const kindsOf = async (person) =>
  (await noticesOf(person)).map(({ kind }) => kind);
const operatorDoes = (route, id, body = {}) =>
  firm.operator.call(route, { params: { id }, body });
const block = ({ id }) =>
  operatorDoes("POST /operator/accounts/:id/block", id, { blocked: true });

test.each([
  ["nothing more happens", () => {}, ["accepted"], []],
  [
    "the trip starts",
    ({ id, provider }) => provider.progress(id, "en_route"),
    [],
    [],
  ],
  [
    "the customer cancels",
    ({ id }) => customer.cancel(id),
    [],
    ["job_cancelled"],
  ],
  [
    "the customer moves it",
    ({ id }) => customer.reschedule(id, today("18:00")),
    [],
    ["job_moved"],
  ],
  [
    "the customer is blocked",
    () => block(customer),
    undefined,
    ["job_cancelled"],
  ],
  [
    "the operator cancels",
    ({ id }) =>
      operatorDoes("POST /bookings/:id/cancel", id, { reason: "Storm" }),
    ["cancelled"],
    ["job_cancelled"],
  ],
  [
    "the operator moves it",
    ({ id }) =>
      operatorDoes("POST /bookings/:id/reschedule", id, {
        scheduledFor: today("18:00"),
      }),
    ["moved"],
    ["job_moved"],
  ],
  [
    "the provider is withdrawn",
    ({ provider }) => provider.setApproval(false),
    ["provider_dropped"],
    ["approval_withdrawn", "job_taken_back"],
  ],
  [
    "the provider is blocked",
    ({ provider }) => block(provider),
    ["provider_dropped"],
    undefined,
  ],
  [
    "the provider drops out",
    ({ id, provider }) => provider.cancel(id),
    ["provider_dropped"],
    [],
  ],
  [
    "the provider drops out and another accepts",
    async ({ id, provider, colleague }) => {
      await provider.cancel(id);
      await colleague.takeTo((await customer.read(id)).liveId, "en_route");
    },
    ["provider_changed"],
    [],
  ],
  [
    "the provider is late",
    () => server.advance(15 * MINUTE),
    ["accepted", "late"],
    [],
  ],
  [
    "a late provider arrives",
    async ({ id, provider }) => {
      await server.advance(30 * MINUTE);
      await provider.takeTo(id, "arrived");
    },
    [],
    [],
  ],
  [
    "the job is done",
    ({ id, provider }) => provider.takeTo(id, "completed"),
    ["completed"],
    [],
  ],
  [
    "the job is done and rated",
    async ({ id, provider }) => {
      await provider.takeTo(id, "completed");
      await customer.call("POST /bookings/:id/rating", {
        params: { id },
        body: { stars: 5 },
      });
    },
    [],
    [],
  ],
])(
  "after acceptance, if %s, the news that still matters waits",
  async (_what, happen, forCustomer, forProvider) => {
    const [provider, colleague] = await addProviders(1, 2);
    await provider.call("POST /me/notices/seen", {
      body: { ids: (await noticesOf(provider)).map(({ id }) => id) },
    });
    const { id } = await customer.book();
    await provider.accept(id);
    await happen({ id, provider, colleague });
    await server.settle();

    // Whoever is blocked cannot ask.
    if (forCustomer)
      expect((await kindsOf(customer)).sort()).toEqual(forCustomer);
    if (forProvider)
      expect((await kindsOf(provider)).sort()).toEqual(forProvider);
  },
);

test("a notice outlasts a restart, and only its reader can dismiss it", async () => {
  const { id, reference } = await customer.book();
  const socket = await openTestSocket(server, customer);
  await server.advance(11 * MINUTE);
  expect(await socket.changedSoFar()).toEqual(["notices"]);
  await server.stop();
  await server.start();

  const notices = await noticesOf(customer);
  expect(notices).toMatchObject([
    {
      kind: "expired",
      bookingId: id,
      at: today("12:11"),
      booking: { reference },
    },
  ]);
  const seen = { body: { ids: [notices[0].id] } };
  await (await firm.addCustomer()).call("POST /me/notices/seen", seen);
  expect(await noticesOf(customer)).toEqual(notices);
  await customer.call("POST /me/notices/seen", seen);
  await customer.call("POST /me/notices/seen", seen);
  expect(await noticesOf(customer)).toEqual([]);
});

test("a notice overtakes the last one on its subject", async () => {
  const [provider] = await addProviders(1);
  await customer.book({ scheduledFor: "2027-01-14T10:00:00Z" });
  const news = async (approved) => {
    await provider.setApproval(approved);
    await server.settle();
    return [...(await kindsOf(provider)), ...(await kindsOf(customer))];
  };
  expect(await news(false)).toEqual(["approval_withdrawn", "reservation_lost"]);
  expect(await news(true)).toEqual(["approved", "reserved"]);
});

test("operators hear of every booking as it changes", async () => {
  const socket = await openTestSocket(server, firm.operator);
  const { id } = await customer.book();
  await customer.cancel(id);
  expect(await socket.newsSoFar()).toMatchObject(
    ["requested", "cancelled"].map((status) => ({ bookingId: id, status })),
  );
  expect(await socket.changedSoFar()).toEqual(
    expect.arrayContaining(["bookings", "diary"]),
  );
});
