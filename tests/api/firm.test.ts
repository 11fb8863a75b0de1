import { describe, expect, onTestFinished, test } from "vitest";
import { DAY, MINUTE, toIso } from "@/shared/durations";
import { outcomeOf, PLUMBER, refusalOf } from "../support/people";
import { firm, server, shareFirm } from "../support/shared-server";
import { openTestSocket } from "../support/test-socket";

shareFirm();

const call = (route, request?) => firm.operator.call(route, request);
const editSettings = (body) => call("PATCH /operator/settings", { body });
const editService = ({ id }, body) =>
  call("PATCH /operator/service-types/:id", { params: { id }, body });
const editCoupon = ({ code }, body) =>
  call("PATCH /operator/coupons/:code", { params: { code }, body });
const addService = (terms = {}, headers = {}) =>
  call("POST /operator/service-types", {
    headers,
    body: { ...PLUMBER, ...terms },
  });
const addCoupon = (code: string, terms = {}, headers = {}) =>
  call("POST /operator/coupons", {
    headers,
    body: {
      code,
      percentOff: 10,
      maxUses: 2,
      perUserLimit: 1,
      minOrderMinor: 0,
      validFrom: "2027-01-01T00:00:00Z",
      validTo: "2028-01-01T00:00:00Z",
      ...terms,
    },
  });
const couponOf = async (code: string) =>
  (await call("GET /operator/coupons")).items.find(
    (each) => each.code === code,
  );

// These come before the file's first booking, which fixes the currency.
describe("a change of currency", () => {
  async function amounts() {
    const { items } = await call("GET /operator/service-types");
    const { amountOffMinor, minOrderMinor } = await couponOf("OFF");
    return {
      currencies: [
        ...new Set(
          [...items, await call("GET /installation")].map(
            (each) => each.currency,
          ),
        ),
      ],
      prices: items.map(({ basePriceMinor }) => basePriceMinor),
      coupon: [amountOffMinor, minOrderMinor],
      reward: (await call("GET /operator/settings")).referralRewardMinor,
    };
  }

  test("keeps every stored amount's face value", async () => {
    const other = await addService({
      basePriceMinor: 8000,
      currency: undefined,
    });
    expect(other.currency).toBe("USD");
    await addCoupon("OFF", {
      percentOff: null,
      amountOffMinor: 40,
      minOrderMinor: 1999,
    });
    await addCoupon("PERCENT");
    await editSettings({ referralRewardMinor: 1000 });

    await editService(firm.service, {
      currency: "KWD",
      basePriceMinor: 15_000,
    });
    expect(await amounts()).toEqual({
      currencies: ["KWD"],
      prices: [15_000, 80_000],
      coupon: [400, 19_990],
      reward: 10_000,
    });

    await editSettings({ currency: "jpy" });
    expect(await amounts()).toEqual({
      currencies: ["JPY"],
      prices: [15, 80],
      coupon: [1, 20],
      reward: 10,
    });
    expect(await couponOf("PERCENT")).toMatchObject({
      percentOff: 10,
      amountOffMinor: null,
      minOrderMinor: 0,
    });
  });

  test("is refused whole for an unknown code, or an amount that would not fit", async () => {
    await editService(firm.service, { basePriceMinor: 2_000_000 });
    const before = await amounts();
    for (const change of [
      () => editSettings({ currency: "UDS" }),
      () => editService(firm.service, { currency: "UDS" }),
      () => editSettings({ currency: "KWD" }),
    ])
      expect(await refusalOf(change())).toMatchObject({
        status: 400,
        field: "currency",
      });
    expect(await amounts()).toEqual(before);
    await editService(firm.service, { currency: "USD", basePriceMinor: 5000 });
  });
});

test("anyone can read the firm's name and phone, and whether it has given its hours", async () => {
  expect(await call("GET /installation")).toMatchObject({
    firm: {},
    hoursAnswered: false,
  });
  expect(await outcomeOf(editSettings({ phone: "+44740012345" }))).toBe(
    "phone_doubtful",
  );
  expect(
    await editSettings({
      name: " Sample Repairs ",
      phone: "+44 20 7946 0958",
      closedDates: ["2027-12-26", "2027-12-25", "2027-12-26"],
    }),
  ).toMatchObject({
    closedDates: ["2027-12-25", "2027-12-26"],
    openingHours: null,
    hoursAnswered: false,
  });
  await editSettings({ openingHours: null });
  expect(
    await (await fetch(`${server.url}/installation`)).json(),
  ).toMatchObject({
    firm: { name: "Sample Repairs", phone: "+442079460958" },
    hoursAnswered: true,
  });
});

describe("an edit from a stale screen", () => {
  test.each([
    [
      "a service",
      addService,
      editService,
      "basePriceMinor",
      { durationMinutes: 90 },
    ],
    [
      "a coupon",
      () => addCoupon("STALE"),
      editCoupon,
      "maxUses",
      { percentOff: 30 },
    ],
    [
      "the settings",
      () => editSettings({}),
      (_, body) => editSettings(body),
      "referralRewardMinor",
      { name: "Renamed" },
    ],
  ])(
    "of %s keeps another device's change, or is refused",
    async (_, open, edit, field, otherField) => {
      const previous = await open();
      await edit(previous, { [field]: 700, previous });

      expect(await edit(previous, { ...otherField, previous })).toMatchObject({
        ...otherField,
        [field]: 700,
      });
      expect(
        await refusalOf(edit(previous, { [field]: 900, previous })),
      ).toMatchObject({ status: 409, code: "edit_conflict" });
      // The first edit again, as after a lost reply.
      expect(await edit(previous, { [field]: 700, previous })).toMatchObject({
        [field]: 700,
      });
    },
  );

  test("of a country's contacts is refused", async () => {
    const save = (...numbers: string[]) =>
      call("PUT /operator/emergency/:country", {
        params: { country: "AQ" },
        body: {
          contacts: numbers.map((number) => ({ label: "Desk", number })),
          previous: [],
        },
      });
    const asTyped = ["(800) 555-0133", "1.800.555.0133", "*77"];
    await save(...asTyped);
    expect(await outcomeOf(save("112"))).toBe("edit_conflict");
    expect((await save(...asTyped)).items.map(({ number }) => number)).toEqual(
      asTyped,
    );
  });
});

test("adding a service or a coupon again with the same key adds one", async () => {
  const key = { "idempotency-key": "same" };
  expect(await addService({ icon: "broom" }, key)).toEqual(
    await addService({ icon: "broom" }, key),
  );
  const { items } = await call("GET /operator/service-types");
  expect(items.filter(({ icon }) => icon === "broom")).toHaveLength(1);
  expect(await addCoupon("ONCE", {}, key)).toEqual(
    await addCoupon("ONCE", {}, key),
  );
});

test("open apps hear of a new service", async () => {
  for (const person of [
    await firm.addCustomer(),
    await firm.addProvider({ approved: false, online: false }),
  ]) {
    const { next, socket } = await openTestSocket(server, person);
    onTestFinished(() => socket.close());
    await addService();
    expect((await next("changed")).resources).toContain("service-types");
  }
});

test("a service is staffed only by an approved provider who offers it", async () => {
  const staffing = () => call("GET /operator/staffing");
  await firm.addProvider({ serviceTypeIds: [], online: false });
  const pending = await firm.addProvider({ approved: false, online: false });
  expect(await staffing()).toEqual({
    approvedProviders: 1,
    serviceTypeIds: [],
  });
  await pending.setApproval(true);
  expect(await staffing()).toEqual({
    approvedProviders: 2,
    serviceTypeIds: [firm.service.id],
  });
});

test("a coupon counts the uses that open bookings hold", async () => {
  await addCoupon("HELD");
  await addCoupon("SPARE");
  await (await firm.addCustomer()).book({ couponCode: "HELD" });
  await (
    await firm.addCustomer()
  ).book({ couponCode: "HELD", scheduledFor: toIso(server.clock.now() + DAY) });
  expect(await couponOf("HELD")).toMatchObject({ usedCount: 0, heldCount: 2 });
  expect(await couponOf("SPARE")).toMatchObject({ heldCount: 0 });
  await server.advance(11 * MINUTE);
  expect(await couponOf("HELD")).toMatchObject({ usedCount: 0, heldCount: 1 });
});
