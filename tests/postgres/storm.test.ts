/** Everybody acts at once on two servers while time races on. No order is expected, only sound books at the end. */
import fc from "fast-check";
import { expect, test } from "vitest";
import { DAY, MINUTE, SECOND, toIso } from "@/shared/durations";
import { nextStep } from "@/shared/statuses";
import { kmNorth, LONDON } from "../support/people";
import { addCoupon } from "../support/trade";
import { neglectedBookings } from "./neglected-bookings";
import { startTwoServers, times } from "./two-servers";

const TURNS = Number(process.env.STORM_TURNS ?? 60);
const CREDIT_MINOR = 12_000;
const COUPON_USES = 10;

test(
  "a storm of requests gives no 500, neglects no booking, and leaves the money balanced",
  { timeout: TURNS * 5 * SECOND },
  async () => {
    const servers = await startTwoServers();
    const { firm, query, now, advance } = servers;
    const customers = await times(4, () => firm.addCustomer());
    const providers = await times(5, (index) =>
      firm.addProvider({ at: kmNorth(index + 1) }),
    );
    await Promise.all(customers.map((customer) => customer.addCard()));
    await query(
      "update users set reward_balance_minor = $1 where role = 'customer'",
      [CREDIT_MINOR],
    );
    const couponCode = await addCoupon({ clock: { now } }, firm, {
      maxUses: COUPON_USES,
      validTo: toIso(now() + 365 * DAY),
    });

    const timeFor = (pick) =>
      pick % 2 ? null : toIso(now() + (65 + (pick % 120)) * MINUTE);
    const withOne = (list, act) => async (person, pick) => {
      const items = await list(person);
      if (items.length > 0) await act(person, items[pick % items.length], pick);
    };
    const upcoming = async ({ call }) =>
      (await call("GET /bookings", { query: { scope: "upcoming" } })).items;
    const offers = (provider) => provider.offers();

    const book = (customer, pick) =>
      customer.book({
        scheduledFor: timeFor(pick),
        paymentMethod: pick % 3 ? "card" : "cash",
        couponCode: pick % 5 ? null : couponCode,
      });
    const accept = withOne(offers, (provider, { bookingId }) =>
      provider.accept(bookingId),
    );
    const progress = withOne(upcoming, (provider, { id, status }) =>
      provider.progress(id, nextStep(status)),
    );
    const cancel = withOne(upcoming, (person, { id }) => person.cancel(id));
    const reschedule = withOne(upcoming, (customer, { id }, pick) =>
      customer.reschedule(id, timeFor(pick)),
    );
    const decline = withOne(offers, (provider, { bookingId }) =>
      provider.decline(bookingId),
    );
    const move = (provider, pick) => provider.report(kmNorth(pick % 12));
    const pause = (provider) =>
      provider.goOffline().then(() => provider.report());
    const suspend = (provider) =>
      provider.setApproval(false).then(() => provider.setApproval(true));
    const passTime = (_provider, pick) => advance((pick % 100) * SECOND);

    const claim = withOne(
      (provider) => provider.missed(),
      (provider, { bookingId }) => provider.claim(bookingId),
    );
    const movePin = withOne(upcoming, (customer, { id }, pick) =>
      customer.call("PATCH /bookings/:id", {
        params: { id },
        body: { address: { ...LONDON, ...kmNorth(pick / 500) } },
      }),
    );
    const dismiss = async ({ call }) => {
      const ids = (await call("GET /me/notices")).items.map(({ id }) => id);
      await call("POST /me/notices/seen", { body: { ids } });
    };
    const open = async ({ call }) =>
      (await call("GET /operator/bookings")).items;
    const assign = withOne(open, ({ call }, { id }, pick) =>
      call("POST /operator/bookings/:id/assign", {
        params: { id },
        body: { providerId: providers[pick % 5].id },
      }).catch(
        // The provider may just have lost approval.
        (error) => error.body?.field === "providerId" || Promise.reject(error),
      ),
    );
    const dealWith = withOne(open, ({ call }, { id }) =>
      call("POST /operator/attention/:id/dealt-with", { params: { id } }),
    );

    const parts = [
      ...customers.map((person) => ({
        person,
        acts: [book, book, book, cancel, reschedule, movePin, dismiss],
      })),
      // Two hands for each provider, so that their own requests race too.
      ...providers.map((person) => ({
        person,
        acts: [accept, accept, progress, progress, progress, move],
      })),
      ...providers.map((person) => ({
        person,
        acts: [
          accept,
          progress,
          progress,
          decline,
          claim,
          cancel,
          move,
          pause,
          suspend,
        ],
      })),
      { person: providers[0], acts: [passTime, move] },
      { person: firm.operator, acts: [assign, dealWith, dismiss] },
    ];
    const faults = [];
    await Promise.all(
      parts.map(async ({ person, acts }, seed) => {
        for (const [act, pick] of fc.sample(
          fc.noBias(fc.tuple(fc.constantFrom(...acts), fc.nat(999))),
          { seed, numRuns: TURNS },
        ))
          await act(person, pick).catch(
            (error) =>
              [409, 422].includes(error.status) || faults.push(error.message),
          );
      }),
    );
    expect(faults).toEqual([]);
    await expect.poll(() => neglectedBookings(servers)).toEqual([]);

    const counts = "status not in ('cancelled', 'expired')";
    await expect
      .poll(() =>
        query(`
        select 'credit' as fault, id from users where role = 'customer' and ${CREDIT_MINOR} <> reward_balance_minor +
          (select coalesce(sum(credit_used_minor), 0) from bookings where customer_id = users.id and ${counts})
        union all
        select 'coupon', null from coupons
        where used_count <> (select count(*) from bookings where coupon_code = code and status = 'completed')
          or ${COUPON_USES} < (select count(*) from bookings where coupon_code = code and ${counts})
        union all
        select 'hold', key from local_gateway_holds left join bookings on hold_id = key and ${counts}
        where state <> case when status is null then 'released' when status = 'completed' then 'captured' else 'held' end`),
      )
      .toEqual([]);
    const statuses = (
      await query("select distinct status from booking_events")
    ).map(({ status }) => status);
    expect(statuses).toEqual(
      expect.arrayContaining(["accepted", "en_route", "cancelled"]),
    );
    servers.expectNoErrorsLogged();
  },
);
