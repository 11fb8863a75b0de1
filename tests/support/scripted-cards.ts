import { pino } from "pino";
import { afterEach, beforeEach } from "vitest";
import { createManualClock } from "@/server/clock";
import { settleDueHolds } from "@/server/workflows/settle-holds";
import { DAY, MINUTE, toIso } from "@/shared/durations";
import { createScriptedGateway } from "./scripted-gateway";
import { firm, server, shareFirm } from "./shared-server";
import { TEST_START } from "./test-server";
import { openTrade } from "./trade";

export const BY_CARD = { paymentMethod: "card" };
const clock = createManualClock(TEST_START);
export const bank = createScriptedGateway(clock);
export const log: string[] = [];

/* Set anew by `shareBank`, for whichever test is running. */
export let customer, provider, book, job, service;

/** One server for a file, on the scripted gateway. Each test gets a customer with a card, and empty books. */
export function shareBank() {
  shareFirm({
    clock,
    cardGateway: bank.gateway,
    logger: pino({ level: "trace" }, { write: (line) => log.push(line) }),
  });
  beforeEach(async () => {
    ({ customer, provider, book, job, service } = await openTrade(firm));
    await customer.addCard();
  });
  afterEach(async () => {
    bank.reset();
    await server.advance(31 * DAY);
    bank.reset();
  });
}

export const bookAhead = (lead: number) =>
  book({ ...BY_CARD, scheduledFor: toIso(clock.now() + lead) });

export const ownBookings = async () =>
  (await customer.call("GET /bookings")).items;

/** The worker's sweep of abandoned intents, landing while a retry is on its way to the gateway. */
export function releaseIntentsInNextAuthorization() {
  bank.during.authorize = () => {
    delete bank.during.authorize;
    clock.advance(2 * MINUTE);
    return settleDueHolds(server.runtime);
  };
}
