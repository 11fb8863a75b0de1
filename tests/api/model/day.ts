import { pino } from "pino";
import { createManualClock } from "@/server/clock";
import { timeZoneAt } from "@/server/geo/zones";
import { DAY, toIso } from "@/shared/durations";
import { kmAway, outcomeOf, setUpFirm, setUpTrade } from "../../support/people";
import { startTestServer, TEST_START } from "../../support/test-server";
import { createBank } from "./bank";
import { JOURNAL_SQL } from "./journal";
import { Oracle } from "./oracle";

const REWARD_MINOR = 2500;
const COUPONS = [
  { code: "FEW", percentOff: 29, maxUses: 3, perUserLimit: 3 },
  { code: "ONCE-EACH", amountOffMinor: 4000, maxUses: 100, perUserLimit: 1 },
];

/** Someone who books by phone, and does everything through the operator. */
const callerVia = ({ call }) => ({
  call,
  read: (id: string) => call("GET /bookings/:id", { params: { id } }),
  book: (form, key: string) =>
    call("POST /operator/bookings", {
      headers: { "idempotency-key": key },
      body: { ...form, caller: { name: "A caller", phone: "+442079460958" } },
    }),
});

export type Day = Awaited<ReturnType<typeof beginDay>>;

/** A fresh server with a plan's people in it, and an oracle that knows the same. */
export async function beginDay(plan, reach: (state: string) => void) {
  const clock = createManualClock(TEST_START);
  const bank = createBank(clock);
  const server = await startTestServer({
    clock,
    promptSearch: false,
    cardGateway: bank.gateway,
    logger: pino({ level: "silent" }),
  });
  for (const statement of JOURNAL_SQL) await server.query(statement);
  const oracle = new Oracle(TEST_START, REWARD_MINOR);
  const firm = await setUpFirm(server);
  const { operator } = firm;
  const second = await setUpTrade(server, operator, {
    basePriceMinor: 2999,
    durationMinutes: 30,
  });
  const services = [firm.service, second.service].map(
    ({ id, basePriceMinor, durationMinutes }) => ({
      id,
      priceMinor: basePriceMinor,
      durationMinutes,
    }),
  );
  const locate = ({ north, east }) =>
    kmAway(
      Math.hypot(north, east) / 1000,
      (Math.atan2(east, north) * 180) / Math.PI,
      plan.centre,
    );

  await operator.call("PATCH /operator/settings", {
    body: { referralRewardMinor: REWARD_MINOR },
  });
  for (const coupon of COUPONS) {
    const terms = {
      validFrom: toIso(TEST_START),
      validTo: toIso(TEST_START + 3650 * DAY),
      minOrderMinor: 0,
    };
    await operator.call("POST /operator/coupons", {
      body: { ...coupon, ...terms },
    });
    oracle.coupons.push(coupon);
  }
  for (const openingCredit of plan.credits) {
    const referrer = oracle.customers.at(-1);
    const api = await firm.addCustomer({
      referralCode: referrer?.api.referralCode,
    });
    await api.addCard();
    await server.query(
      "update users set reward_balance_minor = $1 where id = $2",
      [openingCredit, api.id],
    );
    oracle.customers.push({ api, referrer, openingCredit });
  }
  for (const { place, radiusKm, hours, services: chosen } of plan.providers) {
    const [at, offered] = [
      locate(place),
      chosen.map((index) => services[index]),
    ];
    const api = await firm.addProvider({
      at,
      radiusKm,
      serviceTypeIds: offered.map(({ id }) => id),
    });
    await api.edit({ workingHours: hours });
    oracle.providers.push({
      api,
      at,
      base: at,
      calendar: { hours, dates: [] },
      activeAt: TEST_START,
      radiusKm,
      services: offered,
      approved: true,
      online: true,
      reportedAt: TEST_START,
    });
  }

  /** What the work gives, or "crashed" after a restart if the server died in it. */
  async function survive<Result>(work: () => Promise<Result>) {
    const outcome = await Promise.race([bank.untilCrash(), work()]);
    if (outcome === "crashed") {
      await server.restartAbruptly();
      bank.revive();
    }
    return outcome;
  }

  return {
    server,
    bank,
    oracle,
    operator,
    services,
    caller: { api: callerVia(operator), openingCredit: 0 },
    timeZone: timeZoneAt(plan.centre),
    locate,
    addressAt: (at) => ({ at, timeZone: timeZoneAt(at) }),
    reach,
    /** The last Confirm that got no answer, which the customer's app would send again. */
    unanswered: undefined,
    send: (request: () => Promise<unknown>) =>
      survive(() => outcomeOf(request())),
    /** Like the worker, it tries again after a fault of the bank's. */
    async sweep() {
      for (let before = -1; before !== bank.strikes.length;) {
        before = bank.strikes.length;
        await survive(() =>
          server.settle().catch((error) => {
            if (bank.strikes.length === before) throw error;
          }),
        );
      }
    },
  };
}
