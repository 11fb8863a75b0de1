import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import type { CardGateway } from "@/server/payments/gateway";

export type GatewayUnderTest = {
  /** Each call gives a new adapter on the same account, as a restart does. */
  connect: () => CardGateway;
  now: () => number;
  /** The processor's test numbers. `declining` must be one that can be saved, and is then declined. */
  numbers: { approving: string; alsoApproving: string; declining: string };
  /** Left out for a processor whose sandbox has no movable clock. */
  travelTo?: (instant: number) => unknown;
};

/** What the server relies on. Every card processor's adapter must pass it, against that processor's sandbox. */
export function describeCardGateway(name: string, subject: GatewayUnderTest) {
  const { connect, now, numbers, travelTo } = subject;
  const thisYear = () => new Date(now()).getUTCFullYear();
  const save = (number: string, expYear = thisYear() + 2) =>
    connect().saveCard({ number, expMonth: 12, expYear, cvc: "737" });

  const holdRequest = async (number = numbers.approving) => ({
    key: randomUUID(),
    cardToken: (await save(number)).token,
    amountMinor: 5000,
    currency: "USD",
  });

  async function hold() {
    const request = await holdRequest();
    const answer = await connect().authorize(request);
    if (answer === "declined") throw new Error("The approving card declined");
    return { request, key: request.key, ...answer };
  }

  describe(`${name} keeps the card gateway's contract`, () => {
    test("a saved card has a brand and its last four digits, and never its number", async () => {
      const saved = await save(numbers.approving);
      const text = expect.stringMatching(/\S/);
      expect(connect().mode).toMatch(/^(test|live)$/);
      expect(saved).toEqual({
        token: text,
        brand: text,
        fingerprint: text,
        last4: numbers.approving.slice(-4),
      });
      expect(JSON.stringify(saved)).not.toContain(numbers.approving);
    });

    test("the fingerprint follows the number alone", async () => {
      const { fingerprint } = await save(numbers.approving);
      const reissued = await save(numbers.approving, (thisYear() + 3) % 100);
      expect(reissued.fingerprint).toBe(fingerprint);
      expect((await save(numbers.alsoApproving)).fingerprint).not.toBe(
        fingerprint,
      );
    });

    test("an expired card is refused by its field", async () => {
      await expect(
        save(numbers.approving, thisYear() - 1),
      ).rejects.toMatchObject({
        code: "invalid_request",
        field: "expYear",
      });
    });

    test("copies of one authorisation, at once or later, are one hold that says when it lapses", async () => {
      const request = await holdRequest();
      const [first, second] = await Promise.all([
        connect().authorize(request),
        connect().authorize(request),
      ]);
      expect(first).toEqual({ lapsesAt: expect.toSatisfy((at) => at > now()) });
      expect([second, await connect().authorize(request)]).toEqual([
        first,
        first,
      ]);
    });

    test("a decline is an answer, is final, and leaves nothing to capture", async () => {
      const request = await holdRequest(numbers.declining);
      expect(await connect().authorize(request)).toBe("declined");
      expect(await connect().authorize(request)).toBe("declined");
      expect(await connect().capture(request.key)).toBe("refused");
    });

    test("a capture can be repeated, and no release undoes it", async () => {
      const { key } = await hold();
      expect(
        await Promise.all([connect().capture(key), connect().capture(key)]),
      ).toEqual(["captured", "captured"]);
      await connect().release(key);
      expect(await connect().capture(key)).toBe("captured");
    });

    test("a release can be repeated, is final, and leaves the card's other holds", async () => {
      const [released, kept] = [await hold(), await hold()];
      await connect().release(released.key);
      await connect().release(released.key);
      expect(await connect().authorize(released.request)).toBe("declined");
      expect(await connect().capture(released.key)).toBe("refused");
      expect(await connect().capture(kept.key)).toBe("captured");
    });

    test("a release that overtakes its authorisation stops it", async () => {
      const request = await holdRequest();
      await connect().release(request.key);
      expect(await connect().authorize(request)).toBe("declined");
    });

    test("a capture that races a release gives the same answer ever after", async () => {
      const { key } = await hold();
      const [answer] = await Promise.all([
        connect().capture(key),
        connect().release(key),
      ]);
      expect(await connect().capture(key)).toBe(answer);
    });

    test("a key that was never authorised cannot be captured", async () => {
      expect(await connect().capture(randomUUID())).toBe("refused");
    });

    test.runIf(travelTo)(
      "a hold lasts until the time that it gave",
      async () => {
        const [timely, overdue] = [await hold(), await hold()];
        await travelTo?.(timely.lapsesAt - 60_000);
        expect(await connect().capture(timely.key)).toBe("captured");
        await travelTo?.(overdue.lapsesAt);
        expect(await connect().capture(overdue.key)).toBe("refused");
        expect(await connect().capture(timely.key)).toBe("captured");
      },
    );
  });
}
