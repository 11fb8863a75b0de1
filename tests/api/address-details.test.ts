import { describe, expect, test } from "vitest";
import { DAY, MINUTE } from "@/shared/durations";
import { kmNorth, LONDON, outcomeOf, refusalOf } from "../support/people";
import {
  addProviders,
  customer,
  firm,
  historyOf,
  server,
  shareServer,
  today,
} from "../support/shared-server";

shareServer();

const AT_THE_DOOR = {
  directions: "Gate code 7351",
  personOnSite: { name: "Tenant", phone: "+442079460123" },
};
const SECRETS = /Gate code|Tenant|2079460123/;
const address = { ...LONDON, ...AT_THE_DOOR };

const correct = (id, body, by = customer) =>
  by.call("PATCH /bookings/:id", { params: { id }, body });
const noticesOf = async ({ call }) =>
  (await call("GET /me/notices")).items.map(({ kind }) => kind);

test("directions and the person on site follow the address through offers, replacement, contact and erasure", async () => {
  const [first, second] = await addProviders(1, 2);
  const rough = { ...address, approximate: true };
  const { id } = await customer.book({ address: rough });
  await server.settle();
  const offers = await first.offers();
  expect(offers).toHaveLength(1);
  expect(JSON.stringify(offers)).not.toMatch(SECRETS);
  expect((await first.accept(id)).address).toEqual(rough);
  expect(JSON.stringify(await first.cancel(id))).not.toMatch(SECRETS);

  const { liveId } = await customer.read(id);
  expect((await second.takeTo(liveId, "completed")).address).toEqual(rough);
  await server.advance(DAY);
  expect(JSON.stringify(await second.read(liveId))).not.toMatch(SECRETS);
  expect((await customer.call("GET /me/addresses")).items).toEqual([rough]);

  await customer.call("DELETE /me");
  const stored = await server.query(
    "select * from bookings where customer_id = $1",
    [customer.id],
  );
  expect(stored).toHaveLength(2);
  expect(JSON.stringify(stored)).not.toMatch(SECRETS);
  expect(
    await server.query("select from notices where user_id = $1", [customer.id]),
  ).toEqual([]);
});

describe("a correction", () => {
  test("reaches the provider once, until they arrive", async () => {
    const [provider] = await addProviders(1);
    const { id } = await customer.book();
    await provider.takeTo(id, "en_route");
    await correct(id, { address });
    await correct(id, { address });
    await correct(id, { note: "Bring a ladder" }, firm.operator);

    expect(await provider.read(id)).toMatchObject({
      address,
      note: "Bring a ladder",
    });
    expect([await noticesOf(provider), await noticesOf(customer)]).toEqual([
      ["job_corrected", "approved"],
      ["corrected"],
    ]);
    expect(
      (await historyOf(id)).filter(({ kind }) => kind === "corrected"),
    ).toMatchObject([{ by: "customer" }, { by: "operator" }]);
    expect((await correct(id, { address: LONDON })).address).toEqual(LONDON);

    await provider.progress(id, "arrived");
    expect(await outcomeOf(correct(id, { note: "" }))).toBe(
      "invalid_transition",
    );
  });

  test("from a stale screen overwrites nothing", async () => {
    const { id } = await customer.book();
    const previous = { address: LONDON };
    await correct(id, { address, previous });
    const stale = {
      address: { ...LONDON, label: "14 Example Street" },
      previous,
    };
    expect(await outcomeOf(correct(id, stale, firm.operator))).toBe(
      "edit_conflict",
    );
    expect((await customer.read(id)).address).toEqual(address);
  });

  test("keeps the pin within 2 km of the first exact one, however many moves it takes", async () => {
    const { id } = await customer.book({
      address: { ...LONDON, approximate: true },
    });
    const moveTo = (km, more = {}) =>
      correct(id, { address: { ...LONDON, ...kmNorth(km), ...more } });
    expect(await refusalOf(moveTo(31))).toMatchObject({
      status: 400,
      field: "address",
    });
    await moveTo(8);
    await moveTo(9.5);
    expect(await outcomeOf(moveTo(11))).toBe("invalid_request");
    expect(await outcomeOf(moveTo(9.5, { approximate: true }))).toBe(
      "invalid_request",
    );
    expect((await customer.read(id)).address).toMatchObject(kmNorth(9.5));
  });

  test("that moves the pin gives a provider on the way time to get there", async () => {
    const [provider] = await addProviders(1);
    const { id } = await customer.book({
      address: { ...LONDON, approximate: true },
    });
    await provider.takeTo(id, "en_route");
    await correct(id, { address: { ...LONDON, ...kmNorth(-20) } });
    await server.advance(50 * MINUTE);
    expect((await customer.read(id)).late).toBe(false);
    await server.advance(10 * MINUTE);
    expect((await customer.read(id)).late).toBe(true);
  });

  test("that puts a job out of reach of the one before hands it back to the search", async () => {
    const provider = await firm.addProvider({ radiusKm: 50 });
    const jobs = [];
    for (const time of ["14:00", "15:30"]) {
      const { id } = await customer.book({
        address: { ...LONDON, approximate: true },
        scheduledFor: today(time),
      });
      jobs.push(await provider.takeTo(id, "accepted"));
    }
    const door = { ...LONDON, ...kmNorth(25) };
    expect(await correct(jobs[1].id, { address: door })).toMatchObject({
      status: "requested",
      replacesId: jobs[1].id,
      address: door,
      reserved: false,
    });
    expect((await provider.read(jobs[0].id)).status).toBe("accepted");
  });

  test("that places the pin finds the provider who covers the door", async () => {
    const provider = await firm.addProvider({ at: kmNorth(4), radiusKm: 3 });
    const { id, reserved } = await customer.book({
      address: { ...LONDON, approximate: true },
      scheduledFor: today("16:00"),
    });
    await server.settle();
    expect([reserved, await provider.offers()]).toEqual([false, []]);

    await correct(id, { address: { ...LONDON, ...kmNorth(4) } });
    await server.settle();
    expect((await customer.read(id)).reserved).toBe(true);
    expect(await provider.offers()).toMatchObject([{ bookingId: id }]);
  });
});
