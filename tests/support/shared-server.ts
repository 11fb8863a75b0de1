import { afterAll, beforeAll, beforeEach, vi } from "vitest";
import { toIso } from "@/shared/durations";
import {
  kmNorth,
  setUpFirm,
  setUpTrade,
  type TestCustomer,
  type TestFirm,
  type TestPerson,
  type TestProvider,
} from "./people";
import { startTestServer, TEST_START, type TestServer } from "./test-server";

/* Set by `shareFirm` or `shareServer`, for whichever test is running. */
export let server: TestServer;
export let firm: TestFirm;
export let customer: TestCustomer;

/** One server and one firm for a file. The clock stays where each test leaves it. */
export function shareFirm(options?: Parameters<typeof startTestServer>[0]) {
  beforeAll(async () => {
    server = await startTestServer(options);
    firm = await setUpFirm(server);
  });
  afterAll(() => server.close());
}

/** The same, but each test gets a service and a customer of its own, with the clock back at TEST_START. */
export function shareServer() {
  shareFirm();
  beforeEach(async () => {
    await server.travelTo(TEST_START);
    firm = await setUpTrade(server, firm.operator);
    customer = await firm.addCustomer();
  });
}

/** Rate limits go by the machine's clock, which then moves only with `vi.advanceTimersByTime`. */
export function freezeRateLimitClock() {
  beforeAll(() => void vi.useFakeTimers({ toFake: ["Date"] }));
  afterAll(() => void vi.useRealTimers());
}

/** A time of day, in UTC, on the day when the tests begin at noon. */
export const today = (time: string) => toIso(Date.parse(`2027-01-10T${time}Z`));

/** One provider at each of these distances north of the usual address. */
export async function addProviders(...kms: number[]) {
  const providers: TestProvider[] = [];
  for (const km of kms)
    providers.push(await firm.addProvider({ at: kmNorth(km) }));
  return providers;
}

/** Jumps, has these providers report their positions, and only then lets the worker run. */
export async function travelWith(
  instant: number | string,
  ...providers: TestProvider[]
) {
  server.clock.set(new Date(instant).getTime());
  for (const provider of providers) await provider.report();
  await server.settle();
}

/** The ids of the bookings whose offers the provider holds, once the worker has caught up. */
export async function offeredTo(provider: TestProvider) {
  await server.settle();
  return (await provider.offers()).map(({ bookingId }) => bookingId);
}

export async function historyOf(
  id: string,
  viewer: Pick<TestPerson, "call"> = firm.operator,
) {
  return (await viewer.call("GET /bookings/:id/history", { params: { id } }))
    .items;
}

/** The ids of the providers who have been offered the booking, in order. */
export async function askedFor(id: string) {
  await server.settle();
  const offers = await server.query(
    "select provider_id from offers where booking_id = $1 order by id",
    [id],
  );
  return offers.map((offer) => offer.provider_id);
}

/** As stored. The API calls a booking expired from its deadline on, so it cannot show that the worker came. */
export const storedStatus = async (id: string) =>
  (await server.query("select status from bookings where id = $1", [id]))[0]
    .status;

export const holdState = async (booking: { cardPaymentId?: string }) =>
  (
    await server.query("select state from local_gateway_holds where key = $1", [
      booking.cardPaymentId,
    ])
  )[0].state;

export const holdCount = async () =>
  (await server.query("select key from local_gateway_holds")).length;

export const ownBookings = async () =>
  (await customer.call("GET /bookings")).items;
