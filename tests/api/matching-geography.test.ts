import { describe, expect, test } from "vitest";
import { greatCircleKm } from "@/shared/distance";
import { kmAway, LONDON } from "../support/people";
import {
  askedFor,
  offeredTo,
  customer,
  firm,
  shareServer,
} from "../support/shared-server";

shareServer();

const PLACES = {
  London: LONDON,
  "the equator at Greenwich": { lat: 0, lng: 0 },
  "just west of the 180th meridian": { lat: -16.8, lng: 179.999 },
  "on the 180th meridian": { lat: 65, lng: -180 },
  "the far north": { lat: 89.5, lng: 30 },
  "beside the North Pole": { lat: 89.999, lng: 100 },
  "the South Pole": { lat: -90, lng: 0 },
};

/** Pairs around the edge of each search box: one just inside its corner, and a nearer one just past its side. */
const PLACINGS = [
  [0.26, 90],
  [0.34, 45],
  [1.01, 180],
  [1.4, 225],
  [4.01, 270],
  [5.6, 315],
  [16.01, 0],
  [22.5, 135],
  [49.98, 88],
  [49.99, 272],
  [50.01, 0],
  [70, 45],
];

describe.each(Object.entries(PLACES))("%s", (_name, { lat, lng }) => {
  const address = { ...LONDON, lat, lng };

  test("providers are asked strictly by distance, out to 50 km and no farther", async () => {
    const providers = await Promise.all(
      PLACINGS.map(([km, bearing]) =>
        firm.addProvider({ at: kmAway(km, bearing, address), radiusKm: 50 }),
      ),
    );
    const { id } = await customer.book({ address });
    for (const [index, provider] of providers.slice(0, -2).entries()) {
      expect(await provider.offers()).toMatchObject([
        { distanceKm: Math.round(PLACINGS[index][0] * 10) / 10 },
      ]);
      await provider.decline(id);
    }
    expect(await askedFor(id)).toHaveLength(PLACINGS.length - 2);
  });

  test("a waiting booking finds a provider who turns up at the edge of their radius, on any side", async () => {
    const provider = await firm.addProvider({ radiusKm: 50, online: false });
    for (const bearing of [0, 90, 180, 270]) {
      await provider.report(kmAway(50.01, bearing, address));
      const { id } = await customer.book({ address });
      expect(await offeredTo(provider)).toEqual([]);
      await provider.report(kmAway(49.99, bearing, address));
      expect(await offeredTo(provider)).toEqual([id]);
      await customer.cancel(id);
    }
  });
});

test("bookings along one street, searched together, each go to the nearest provider left", async () => {
  const providers = [];
  for (let index = 0; index < 30; index++) {
    const at = kmAway(0.1 + index * 0.07, index * 137);
    providers.push({ at, ...(await firm.addProvider({ at, online: false })) });
  }
  const bookings = [];
  for (const km of [0, 0.9, 0.85, 0.1, 0.95]) {
    const address = { ...LONDON, ...kmAway(km, 90) };
    bookings.push(await (await firm.addCustomer()).book({ address }));
  }
  for (const provider of providers) await provider.report();

  for (const { id, address } of bookings) {
    providers.sort(
      (a, b) => greatCircleKm(a.at, address) - greatCircleKm(b.at, address),
    );
    expect(await askedFor(id)).toEqual([providers.shift().id]);
  }
});

test("a provider at the very address is found", async () => {
  const provider = await firm.addProvider({ at: LONDON, radiusKm: 1 });
  await customer.book();
  expect(await provider.offers()).toMatchObject([{ distanceKm: 0 }]);
});
