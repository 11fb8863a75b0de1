import { describe, expect, test } from "vitest";
import { digest } from "@/server/accounts/sessions";
import { DAY, HOUR, MINUTE, toIso } from "@/shared/durations";
import { outcomeOf, PASSWORD, refusalOf } from "../support/people";
import { firm, server, shareFirm } from "../support/shared-server";
import { addCoupon, openTrade } from "../support/trade";
import { findInDatabase } from "../support/whole-database";

shareFirm();

const setReward = (referralRewardMinor) =>
  firm.operator.call("PATCH /operator/settings", {
    body: { referralRewardMinor },
  });
const rewardsOf = (person) => person.call("GET /me/rewards");
const balanceOf = async (person) =>
  (await person.call("GET /me")).rewardBalanceMinor;

/** A trade whose customer has earned credit in the only way there is. */
async function tradeWithCredit(creditMinor) {
  const trade = await openTrade(firm);
  await setReward(creditMinor);
  const friend = await firm.addCustomer({
    referralCode: trade.customer.referralCode,
  });
  await trade.job("completed", {}, friend);
  return trade;
}

describe("a referral", () => {
  test("pays once, at the first completed booking, what the operator has set by then", async () => {
    await setReward(100);
    const referrer = await firm.addCustomer();
    const trade = await openTrade(firm, {
      customerForm: {
        referralCode: ` ${referrer.referralCode.toLowerCase()} `,
      },
    });
    expect(trade.customer.referredBy).toBe(referrer.id);

    await trade.customer.cancel(await trade.job("en_route"));
    const id = await trade.job("in_progress");
    expect(await rewardsOf(referrer)).toMatchObject({
      successfulReferrals: 0,
      rewardBalanceMinor: 0,
      credits: [],
    });

    await setReward(700);
    await Promise.all(
      [1, 2, 3].map(() => trade.provider.progress(id, "completed")),
    );
    await setReward(900);
    await trade.job("completed");
    expect(await rewardsOf(referrer)).toEqual({
      referralCode: expect.stringMatching(/^[A-Z0-9]{8}$/),
      referralRewardMinor: 900,
      successfulReferrals: 1,
      rewardBalanceMinor: 700,
      credits: [{ rewardMinor: 700, earnedAt: toIso(server.clock.now()) }],
    });
    expect(await balanceOf(trade.customer)).toBe(0);
  });

  test("pays once when two of the friend's jobs end together", async () => {
    await setReward(500);
    const referrer = await firm.addCustomer();
    const friend = await firm.addCustomer({
      referralCode: referrer.referralCode,
    });
    const trades = [await openTrade(firm), await openTrade(firm)];
    const ids = await Promise.all(
      trades.map(({ job }) => job("in_progress", {}, friend)),
    );
    await Promise.all(
      trades.map(({ provider }, at) => provider.progress(ids[at], "completed")),
    );
    expect(await rewardsOf(referrer)).toMatchObject({
      successfulReferrals: 1,
      rewardBalanceMinor: 500,
    });
  });

  test("with an unknown or deleted person's code makes no account, and a blank one is none", async () => {
    const gone = await firm.addCustomer();
    await gone.call("DELETE /me");
    const phone = "+442079460111";
    for (const referralCode of ["NOSUCH99", gone.referralCode])
      expect(
        await refusalOf(firm.addCustomer({ phone, referralCode })),
      ).toMatchObject({ status: 422, code: "referral_unknown" });
    expect(
      (await firm.addCustomer({ phone, referralCode: " " })).referredBy,
    ).toBeUndefined();
  });

  test("does not stop the friend's job when the referrer has left", async () => {
    const referrer = await firm.addCustomer();
    const { customer, job } = await openTrade(firm, {
      customerForm: { referralCode: referrer.referralCode },
    });
    await referrer.call("DELETE /me");
    expect(await customer.read(await job("completed"))).toMatchObject({
      status: "completed",
    });
  });
});

describe("credit", () => {
  test("comes off after the coupon, and only as much as is needed", async () => {
    const { customer, book } = await tradeWithCredit(4500);
    const couponCode = await addCoupon(server, firm);
    expect(await book({ couponCode })).toMatchObject({
      discountMinor: 5000,
      creditUsedMinor: 4000,
      totalMinor: 0,
    });
    expect(await balanceOf(customer)).toBe(500);
    expect(await book({ couponCode })).toMatchObject({
      discountMinor: 1500,
      creditUsedMinor: 500,
      totalMinor: 3500,
    });
    expect(await balanceOf(customer)).toBe(0);
  });

  test("is spent once by bookings confirmed together", async () => {
    const { book } = await tradeWithCredit(7000);
    const scheduledFor = toIso(server.clock.now() + DAY);
    const booked = await Promise.all(
      [1, 2, 3, 4].map(() => book({ scheduledFor })),
    );
    expect(booked.map(({ totalMinor }) => totalMinor).sort()).toEqual([
      0, 3000, 5000, 5000,
    ]);
  });

  test("moves with a replacement, and comes back once on cancellation or expiry", async () => {
    const { customer, book, job } = await tradeWithCredit(1200);
    const { id } = await book();
    const moved = await customer.reschedule(
      id,
      toIso(server.clock.now() + 2 * HOUR),
    );
    expect([moved.creditUsedMinor, await balanceOf(customer)]).toEqual([
      1200, 0,
    ]);
    await Promise.all([
      customer.cancel(id),
      customer.cancel(moved.id),
      customer.cancel(moved.id),
    ]);
    expect(await balanceOf(customer)).toBe(1200);

    await book();
    server.clock.advance(10 * MINUTE);
    // Before the worker has given it back.
    expect(await book()).toMatchObject({ creditUsedMinor: 1200 });
    await server.advance(10 * MINUTE);
    expect(await balanceOf(customer)).toBe(1200);

    await job("completed");
    expect(await balanceOf(customer)).toBe(0);
  });

  test("is kept when the card is declined", async () => {
    const { customer, book } = await tradeWithCredit(1200);
    await customer.addCard("4000000000000002");
    expect(await refusalOf(book({ paymentMethod: "card" }))).toMatchObject({
      status: 402,
    });
    expect(await balanceOf(customer)).toBe(1200);
  });

  test("that covers the price needs no card hold", async () => {
    const { customer, job } = await tradeWithCredit(5000);
    await customer.addCard("4000000000000002");
    expect(
      await customer.read(await job("completed", { paymentMethod: "card" })),
    ).toMatchObject({ totalMinor: 0, paymentStatus: "paid" });
    expect(await server.query("select * from local_gateway_holds")).toEqual([]);
  });
});

describe("a once-per-customer coupon and a referral pay once a number", () => {
  async function usedBoth() {
    await setReward(500);
    const referrer = await firm.addCustomer();
    const { referralCode } = referrer;
    const trade = await openTrade(firm, { customerForm: { referralCode } });
    const couponCode = await addCoupon(server, firm, {
      perUserLimit: 1,
      validTo: toIso(server.clock.now() + 60 * DAY),
    });
    await trade.job("completed", { couponCode });
    return {
      ...trade,
      referrer,
      register: (form = { phone: trade.customer.phone }) =>
        firm.addCustomer({ referralCode, ...form }),
      tryCoupon: ({ call }) =>
        outcomeOf(
          call("POST /coupons/check", {
            body: { code: couponCode, serviceTypeId: trade.service.id },
          }),
        ),
    };
  }
  const changePhone = ({ call }, phone) =>
    call("PATCH /me", { body: { phone, password: PASSWORD } });

  test("however often its account is deleted, until its keyed hash goes after 30 days", async () => {
    const { customer, referrer, job, register, tryCoupon } = await usedBoth();
    await customer.call("DELETE /me");
    for (let round = 0; round < 2; round++) {
      const again = await register();
      expect(await tryCoupon(again)).toBe("coupon_used_up");
      await job("completed", {}, again);
      await again.call("DELETE /me");
    }
    expect(await balanceOf(referrer)).toBe(500);
    expect(
      await findInDatabase(server, [customer.phone, digest(customer.phone)]),
    ).toEqual([]);

    const kept = () => server.query("select left_by from former_numbers");
    await server.advance(30 * DAY - 1);
    expect(await kept()).toEqual([{ left_by: null }]);
    await server.advance(1);
    expect(await kept()).toEqual([]);
    expect(await tryCoupon(await register())).toBe("ok");
  });

  test("also when the number moves between accounts", async () => {
    const { customer, referrer, job, register, tryCoupon } = await usedBoth();
    await changePhone(customer, "+442079460112");
    const second = await register({});
    expect(await tryCoupon(second)).toBe("ok");
    await changePhone(second, customer.phone);
    expect(await tryCoupon(second)).toBe("coupon_used_up");
    await job("completed", {}, second);
    expect(await balanceOf(referrer)).toBe(500);
  });
});
