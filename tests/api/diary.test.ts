import { describe, expect, test } from "vitest";
import { MINUTE } from "@/shared/durations";
import { allPages } from "../support/all-pages";
import { kmNorth, NEW_YORK, outcomeOf, refusalOf } from "../support/people";
import { firm, server, shareFirm, travelWith } from "../support/shared-server";

shareFirm();

const address = NEW_YORK;
const local = (time: string) =>
  new Date(`2027-01-${time}:00-05:00`).toISOString();
const diaryOf = (query = {}) =>
  firm.operator.call("GET /operator/diary", { query });
const idsOf = (items) => items.map(({ id }) => id);

const bookFor = (caller, form = {}, key?) =>
  firm.operator.call("POST /operator/bookings", {
    headers: key ? { "idempotency-key": key } : {},
    body: {
      serviceTypeId: firm.service.id,
      address,
      scheduledFor: local("25T10:00"),
      caller,
      ...form,
    },
  });
const search = async (query) =>
  idsOf(
    await allPages(firm.operator, "GET /operator/bookings", {
      query: { scope: "all", limit: 2, ...query },
    }),
  );

test("the diary shows a day on the firm's own clock, with each provider's state, hours and work", async () => {
  expect(await diaryOf({ timeZone: "Pacific/Auckland" })).toMatchObject({
    date: "2027-01-11",
    providers: [],
    entries: [],
  });
  await firm.operator.call("PATCH /operator/settings", {
    body: {
      openingHours: [1, 2, 3, 4, 5].map((day) => ({
        day,
        from: "08:00",
        to: "18:00",
      })),
    },
  });
  await server.travelTo(local("11T09:00"));
  const providers = [];
  for (const km of [1, 2, 3, 4, 5])
    providers.push(await firm.addProvider({ at: kmNorth(km, NEW_YORK) }));
  const [onJob, travelling, free, silent, off] = providers;
  await off.goOffline();
  await off.call("PATCH /provider/profile", {
    body: { daysOff: ["2027-01-11"] },
  });

  const customer = await firm.addCustomer();
  const book = (time?) =>
    customer.book({ address, scheduledFor: time && local(time) });
  const overrun = await onJob.takeTo((await book()).id, "in_progress");
  const trip = await travelling.takeTo((await book("11T10:30")).id, "en_route");
  const [afterHours, reserved] = [
    await book("11T22:00"),
    await book("13T10:00"),
  ];
  await customer.cancel((await book("11T15:00")).id);
  await travelWith(local("11T11:20"), free);

  const working = [{ from: local("11T08:00"), to: local("11T18:00") }];
  expect(await diaryOf({ timeZone: "Pacific/Auckland" })).toMatchObject({
    date: "2027-01-11",
    timeZone: "America/New_York",
    from: local("11T00:00"),
    to: local("12T00:00"),
    providers: [
      { id: onJob.id, state: "on_job", working },
      { id: travelling.id, state: "travelling" },
      { id: free.id, state: "free" },
      { id: silent.id, state: "silent" },
      { id: off.id, state: "off", working: [], dayOff: true },
    ],
    entries: [
      {
        id: overrun.id,
        providerId: onJob.id,
        customerName: customer.name,
        from: local("11T09:00"),
        to: local("11T11:20"),
      },
      {
        id: trip.id,
        late: true,
        from: local("11T10:30"),
        to: local("11T11:30"),
      },
      { id: afterHours.id, status: "requested", reserved: false },
    ],
  });
  expect((await diaryOf({ date: "2027-01-13" })).entries).toMatchObject([
    { id: reserved.id, reserved: true, providerId: expect.any(String) },
  ]);
  expect(await diaryOf({ date: "2027-03-14" })).toMatchObject({
    from: "2027-03-14T05:00:00.000Z",
    to: "2027-03-15T04:00:00.000Z",
  });

  const { items } = await firm.operator.call("GET /operator/diary/days", {
    query: { from: "2027-01-10", days: 4 },
  });
  expect(items).toEqual([
    {
      date: "2027-01-10",
      jobs: 0,
      withNobody: 0,
      bookedMinutes: 0,
      workingMinutes: 0,
    },
    {
      date: "2027-01-11",
      jobs: 3,
      withNobody: 1,
      bookedMinutes: 270,
      workingMinutes: 2400,
    },
    {
      date: "2027-01-12",
      jobs: 0,
      withNobody: 0,
      bookedMinutes: 0,
      workingMinutes: 3000,
    },
    {
      date: "2027-01-13",
      jobs: 1,
      withNobody: 0,
      bookedMinutes: 90,
      workingMinutes: 3000,
    },
  ]);

  expect(await search({ providerId: travelling.id })).toEqual([trip.id]);
  expect(await search({ status: "requested" })).toEqual([
    reserved.id,
    afterHours.id,
  ]);
  expect(
    await search({ from: local("11T10:30"), to: local("11T15:00") }),
  ).toEqual([trip.id]);
  await server.travelTo(local("12T09:00"));
  expect(await search({ status: "expired" })).toEqual([afterHours.id]);
  expect(idsOf((await diaryOf()).entries)).toEqual([overrun.id, trip.id]);
});

describe("a caller", () => {
  test("is booked once, by the customer's rules, and is remembered by number", async () => {
    const caller = { name: "Caller one", phone: "+12125550142" };
    const recall = async () =>
      (
        await firm.operator.call("GET /operator/callers", {
          query: { phone: caller.phone },
        })
      ).items;
    expect(
      await outcomeOf(
        bookFor(caller, {
          scheduledFor: new Date(server.clock.now() + 59 * MINUTE),
        }),
      ),
    ).toBe("schedule_too_soon");
    expect(
      await refusalOf(bookFor(caller, { paymentMethod: "card" })),
    ).toMatchObject({ field: "paymentMethod" });
    expect(await outcomeOf(bookFor({ ...caller, phone: "+19876543210" }))).toBe(
      "phone_doubtful",
    );
    expect(await recall()).toEqual([]);

    const copies = await Promise.all(
      [1, 2, 3].map(() => bookFor(caller, {}, "call")),
    );
    const [{ id, customerId }] = copies;
    copies.push(
      await bookFor({ ...caller, phone: "+12125550143" }, {}, "call"),
      await firm.operator.call("GET /confirmations/:key", {
        params: { key: "call" },
      }),
    );
    expect(copies).toMatchObject(
      Array(5).fill({
        id,
        byPhone: true,
        customer: caller,
        paymentMethod: "cash",
      }),
    );
    expect(await recall()).toEqual([
      { id: customerId, name: caller.name, address },
    ]);
  });

  test("shares nothing with an account that has their number, and is erased on request", async () => {
    const caller = { name: "Landlord", phone: "+12125550177" };
    const provider = await firm.addProvider({ at: NEW_YORK });
    const { id, customerId } = await bookFor(caller, {
      scheduledFor: null,
      note: "Landlord has the key",
    });
    const account = await firm.addCustomer({ phone: caller.phone });
    expect(await provider.accept(id)).toMatchObject({
      customer: caller,
      chatOpen: false,
    });
    for (const route of [
      "GET /bookings",
      "GET /me/notices",
      "GET /me/addresses",
    ])
      expect((await account.call(route)).items).toEqual([]);
    expect(await outcomeOf(account.read(id))).toBe("not_found");

    const erase = (id) =>
      outcomeOf(
        firm.operator.call("DELETE /operator/callers/:id", { params: { id } }),
      );
    expect([await erase(account.id), await erase(customerId)]).toEqual([
      "not_found",
      "active_bookings",
    ]);
    await provider.takeTo(id, "completed");
    expect([await erase(customerId), await erase(customerId)]).toEqual([
      "ok",
      "ok",
    ]);
    const stored = await server.query(
      "select bookings::text, users::text, callers::text from bookings, users, callers where customer_id = $1 and users.id = $1 and user_id = $1",
      [customerId],
    );
    expect(stored).toHaveLength(1);
    expect(JSON.stringify(stored)).not.toMatch(/Landlord|2125550177|40\.7128/);
  });
});

test("a search finds a booking by its reference, part of a name in any case or accent, or a number as typed", async () => {
  const typings = {
    "Café Piñata-Élan": ["cafe", "PINATA", "ñata elan", "Cafe\u0301"],
    "Smørrebrød Straße": ["SMORREBROD", "strasse"],
    "Five O’Clock": ["o'clock", "FÍVE"],
    "Зелёная Ёлка": ["зеленая", "ЕЛКА"],
    Φούρνος: ["ΦΟΥΡΝΟΣ"],
    أَثَاث: ["اثاث"],
    "परीक्षण ग्राहक": ["ग्राहक"],
    "100% Pipes_": ["%", "％", "_"],
  };
  for (const [name, typed] of Object.entries(typings)) {
    const { id } = await (await firm.addCustomer({ name })).book();
    for (const q of typed) expect(await search({ q }), q).toEqual([id]);
  }

  const first = await bookFor({ name: "Tenant one", phone: "+442079460777" });
  const moved = await firm.operator.call("POST /bookings/:id/reschedule", {
    params: first,
    body: { scheduledFor: local("26T10:00") },
  });
  for (const q of [
    first.reference,
    `#${first.reference}`,
    "020 7946 0777",
    "+44 20 7946-0777",
    "٠٢٠٧٩٤٦٠٧٧٧",
    "0777",
  ])
    expect(await search({ q }), q).toEqual([moved.id]);
  for (const q of ["\\", "nobody", "99999999999"])
    expect(await search({ q }), q).toEqual([]);
  expect(await refusalOf(search({ scope: "open", q: "Tenant" }))).toMatchObject(
    {
      field: "scope",
    },
  );

  await server.query(`insert into users (id, role, name, phone, language, created_at)
    select gen_random_uuid(), 'customer', 'Tenant ' || n, '+4420794' || n, 'en', 0 from generate_series(10000, 11100) n`);
  for (const q of ["tenant ", "020 794"])
    expect(await search({ q }), `${q}, which many match`).toEqual([moved.id]);
});
