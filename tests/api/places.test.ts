import { describe, expect, test } from "vitest";
import { MINUTE } from "@/shared/durations";
import { DELHI, LONDON, refusalOf } from "../support/people";
import { sendRaw } from "../support/raw-http";
import { firm, server, shareFirm } from "../support/shared-server";
import { openTrade } from "../support/trade";

shareFirm();

const signedOut = async (path) => (await sendRaw(server, `GET ${path}`)).body;

describe("addresses", () => {
  test("a point is named after its town, or by its coordinates at sea", async () => {
    expect(await signedOut("/geo/reverse?lat=28.6139&lng=77.209")).toEqual({
      label: expect.stringContaining("Delhi"),
      countryCode: "IN",
      timeZone: "Asia/Kolkata",
    });
    expect((await signedOut("/geo/reverse?lat=-40&lng=-120")).label).toMatch(
      /40\D.*120/,
    );
  });

  test.each([
    ["lat=&lng=0", "lat"],
    ["lat=91&lng=0", "lat"],
    ["lat=51,5&lng=0", "lat"],
    ["lat=0&lng=Infinity", "lng"],
    ["lat=0", "lng"],
  ])("%s is no point", async (query, field) => {
    expect(await signedOut(`/geo/reverse?${query}`)).toMatchObject({
      code: "invalid_request",
      field,
    });
  });

  test("a town found without its case or accents can be booked, in its own time zone", async () => {
    const customer = await firm.addCustomer();
    const [town] = (
      await customer.call("GET /geo/towns", { query: { q: " SAO paulo" } })
    ).items;
    expect(town).toMatchObject({
      label: expect.stringContaining("São Paulo"),
      countryCode: "BR",
    });
    expect(await customer.book({ address: town })).toMatchObject({
      address: town,
      timeZone: "America/Sao_Paulo",
    });
  });

  test("a whole address gives the town nearest the searcher, and its street", async () => {
    const { items } = await firm.operator.call("GET /geo/towns", {
      query: {
        q: "12 Elm St, Richmond",
        country: "US",
        lat: 37.8,
        lng: -122.3,
      },
    });
    expect(items[0]).toMatchObject({
      label: "Richmond, California, United States",
      street: "12 Elm St",
      wholeAddress: true,
    });
  });

  test("earlier ones are offered once each, newest first, to their owner alone", async () => {
    const customer = await firm.addCustomer();
    for (const address of [LONDON, DELHI, LONDON]) {
      await customer.book({ address });
      await server.advance(MINUTE);
    }
    expect((await customer.call("GET /me/addresses")).items).toEqual([
      LONDON,
      DELHI,
    ]);
    expect(
      (await (await firm.addCustomer()).call("GET /me/addresses")).items,
    ).toEqual([]);
  });

  test.each([
    [
      { lat: 0, lng: 0 },
      { lat: 5e-324, lng: -1e-200 },
    ],
    [
      { lat: 1e-170, lng: 5e-324 },
      { lat: 0, lng: 0 },
    ],
    [
      { lat: 90, lng: 0 },
      { lat: 90, lng: 180 },
    ],
    [
      { lat: -16, lng: 180 },
      { lat: -16, lng: -180 },
    ],
  ])("a provider at %j is next to a job at %j", async (position, pin) => {
    const { service, customer, provider, book } = await openTrade(firm);
    const address = { ...LONDON, ...pin };
    await provider.report(position);
    expect(
      await customer.call("POST /bookings/quote", {
        body: { serviceTypeId: service.id, address },
      }),
    ).toMatchObject({ coverage: "free" });
    await book({ address });
    await server.settle();
    expect(await provider.offers()).toMatchObject([{ distanceKm: 0 }]);
  });
});

describe("emergency numbers", () => {
  const replace = (country, contacts) =>
    firm.operator.call("PUT /operator/emergency/:country", {
      params: { country },
      body: { contacts },
    });
  const numbersOf = async (country) =>
    (await signedOut(`/emergency?country=${country}`)).items.map(
      ({ number }) => number,
    );

  test("are there signed out from the first start, for one country or for all", async () => {
    expect(await numbersOf("gb")).toContain("999");
    expect(await numbersOf("ZZ")).toEqual([]);
    const { items, nextCursor } = await signedOut("/emergency");
    expect(nextCursor).toBeUndefined();
    expect(items).toHaveLength(
      (await server.query("select * from emergency_contacts")).length,
    );
    expect(items).toContainEqual(
      expect.objectContaining({ countryCode: "US", number: "911" }),
    );
  });

  test("an operator replaces one country's list, in order and as a whole", async () => {
    const elsewhere = await numbersOf("FR");
    const contacts = [
      { label: "Water", number: " +34 900 123 456" },
      { label: "Police", number: "\u200f٠٩١" },
    ];
    await Promise.all([replace("es", contacts), replace("ES", contacts)]);
    expect((await signedOut("/emergency?country=ES")).items).toEqual([
      {
        countryCode: "ES",
        label: "Water",
        number: "+34 900 123 456",
        order: 0,
      },
      { countryCode: "ES", label: "Police", number: "091", order: 1 },
    ]);

    for (const number of ["call us", "112;ext=1", "*#06#", ""])
      expect(
        await refusalOf(replace("ES", [contacts[0], { label: "Bad", number }])),
      ).toMatchObject({ status: 400, field: "contacts.1.number" });
    expect(await numbersOf("ES")).toHaveLength(2);

    await replace("ES", []);
    await server.stop();
    await server.start();
    expect([await numbersOf("ES"), await numbersOf("FR")]).toEqual([
      [],
      elsewhere,
    ]);
  });
});
