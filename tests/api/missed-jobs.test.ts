import { expect, test } from "vitest";
import { greatCircleKm } from "@/shared/distance";
import { HOUR, MINUTE } from "@/shared/durations";
import { at } from "../support/diary";
import { kmAway, kmNorth, LONDON, outcomeOf } from "../support/people";
import {
  addProviders,
  askedFor,
  customer,
  firm,
  offeredTo,
  server,
  shareServer,
  travelWith,
} from "../support/shared-server";

shareServer();

test("a missed job is listed like an offer, and can be claimed once no colleague holds its offer", async () => {
  const [first, second, stranger] = await addProviders(1, 2, 30);
  const { id, expiresAt } = await customer.book({ note: "A leak" });
  expect(await first.missed()).toEqual([]);
  await server.advance(MINUTE);
  expect(await first.missed()).toMatchObject([
    { bookingId: id, note: "A leak", expiresAt },
  ]);
  expect(await outcomeOf(first.claim(id))).toBe("offer_gone");

  await second.decline(id);
  expect([
    await second.missed(),
    await outcomeOf(second.claim(id)),
    await outcomeOf(stranger.claim(id)),
  ]).toEqual([[], "offer_gone", "not_found"]);
  const claimed = await first.claim(id);
  expect(claimed).toMatchObject({ status: "accepted", providerId: first.id });
  expect(await first.claim(id)).toEqual(claimed);
  expect(await first.missed()).toEqual([]);
});

test.each([
  ["it is cancelled", (_provider, id) => customer.cancel(id)],
  [
    "its time is up, though the worker has not come",
    (provider) => (server.clock.advance(9 * MINUTE), provider.report()),
  ],
  ["they go offline", (provider) => provider.goOffline()],
  ["they drive out of range", (provider) => provider.report(kmNorth(12))],
  ["they are withdrawn", (provider) => provider.setApproval(false)],
  [
    "they take another job",
    async (provider) => provider.accept((await customer.book()).id),
  ],
])(
  "a job is no longer a provider's to claim when %s",
  async (_name, change) => {
    const provider = await firm.addProvider();
    const { id } = await customer.book();
    await server.advance(MINUTE);
    await change(provider, id);
    expect([
      await provider.missed(),
      await outcomeOf(provider.claim(id)),
    ]).toEqual([[], "offer_gone"]);
  },
);

test("after a provider's first offer, distances are to the rounded pin, so three positions do not give the door", async () => {
  const address = { ...LONDON, lat: 51.5041, lng: -0.1259 };
  const toRounded = (from) =>
    Number(greatCircleKm(from, { lat: 51.5, lng: -0.13 }).toFixed(1));
  const provider = await firm.addProvider({ at: kmNorth(2, address) });
  await customer.book({ address });
  expect(await provider.offers()).toMatchObject([{ distanceKm: 2 }]);
  for (const bearing of [0, 70, 200]) {
    const position = kmAway(2, bearing, address);
    await server.advance(MINUTE);
    await provider.report(position);
    expect(await provider.missed()).toMatchObject([
      { distanceKm: toRounded(position) },
    ]);
    await server.advance(2 * MINUTE);
    expect(await provider.offers()).toMatchObject([
      { distanceKm: toRounded(position) },
    ]);
  }
});

test("rounding the pin does not put a provider who was asked out of range", async () => {
  const address = { ...LONDON, lat: 51.5049 };
  const provider = await firm.addProvider({ at: kmNorth(9.9, address) });
  const { id } = await customer.book({ address });
  await server.advance(3 * MINUTE);
  expect(await askedFor(id)).toEqual([provider.id, provider.id]);
});

test("an offer names the neighbourhood of the pin, and nothing that was typed", async () => {
  const provider = await firm.addProvider({ at: { lat: 53.8, lng: -1.55 } });
  await customer.book({
    address: {
      ...LONDON,
      lat: 53.797,
      lng: -1.548,
      label: "9 Secret Lane, Atlantis",
    },
  });
  const [offer] = await provider.offers();
  expect(offer.neighbourhood).toBe("Leeds");
  expect(JSON.stringify(offer)).not.toMatch(/Secret|Atlantis/);
});

test("a provider on site, who sends no positions, is offered scheduled jobs from that address", async () => {
  const provider = await firm.addProvider();
  const site = await customer.book({ address: { ...LONDON, ...kmNorth(9) } });
  await provider.takeTo(site.id, "in_progress");
  await server.advance(HOUR);
  const address = { ...LONDON, ...kmNorth(15) };
  await customer.book({ address });
  const { id } = await customer.book({
    address,
    scheduledFor: at("Sun", "18:00"),
  });
  expect(await provider.offers()).toMatchObject([
    { bookingId: id, distanceKm: 6 },
  ]);
});

test("an ignored booking rings its provider every two hours at most, and never at night", async () => {
  const provider = await firm.addProvider();
  await provider.edit({
    workingHours: [7, 1].map((day) => ({ day, from: "08:00", to: "18:00" })),
  });
  const { id } = await customer.book({ scheduledFor: at("Mon", "12:00") });
  const rings = [
    at("Sun", "14:01"),
    at("Sun", "16:02"),
    at("Mon", "08:00"),
    at("Mon", "10:00:30"),
  ];
  for (const [earlier, time] of rings.entries()) {
    await travelWith(Date.parse(time) - 1, provider);
    expect(await askedFor(id)).toHaveLength(earlier + 1);
    await server.advance(1);
    expect(await offeredTo(provider)).toEqual([id]);
  }
});

test("withdrawn is its own state, to the provider and the operator, until approval is given again", async () => {
  const provider = await firm.addProvider({ approved: false });
  const states = async () => [
    (await provider.call("GET /provider/profile")).approval,
    (
      await firm.operator.call("GET /operator/providers/:userId", {
        params: { userId: provider.id },
      })
    ).approval,
  ];
  expect(await states()).toEqual(["pending", "pending"]);
  for (const state of ["approved", "withdrawn", "approved"]) {
    await provider.setApproval(state === "approved");
    expect(await states()).toEqual([state, state]);
  }
});
