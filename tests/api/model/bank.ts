import type { Clock } from "@/server/clock";
import type { CardGateway } from "@/server/payments/gateway";
import { DAY } from "@/shared/durations";

export const FAULTS = [
  "refuse",
  "error before",
  "error after",
  "crash before",
  "crash after",
] as const;
export type Fault = (typeof FAULTS)[number];

type Hold = {
  state: "held" | "captured" | "released";
  amountMinor: number;
  lapsesAt: number;
  refused?: boolean;
};

/**
 * A card processor that keeps its own books and fails on request. In a crash the call never
 * returns, so the server does nothing more of that work, just as if its process had died there.
 */
export function createBank(clock: Clock) {
  const holds = new Map<string, Hold>();
  /** When a call about the key last went unanswered. */
  const troubledAt = new Map<string, number>();
  const misuses: string[] = [];
  let armed: Record<string, Fault | undefined> = {};
  const strikes: { call: string; fault: Fault }[] = [];
  let dead = false;
  let onCrash = () => {};

  async function answer<Result>(
    call: string,
    key: string,
    act: () => Result,
    refusal?: Result,
  ): Promise<Result> {
    const fault = dead ? "crash before" : armed[call];
    if (!fault || (fault === "refuse" && !refusal)) return act();
    if (!dead) strikes.push({ call, fault });
    delete armed[call];
    if (fault === "refuse") return refusal;
    troubledAt.set(key, clock.now());
    if (fault.endsWith("after")) act();
    if (fault.startsWith("error")) throw new Error("The bank timed out");
    dead = true;
    onCrash();
    return new Promise(() => {});
  }

  const gateway: CardGateway = {
    mode: "test",
    saveCard: async ({ number }) => ({
      token: "card",
      brand: "Visa",
      last4: number.slice(-4),
    }),
    authorize({ key, amountMinor }) {
      const act = () => {
        if (!holds.has(key))
          holds.set(key, {
            state: "held",
            amountMinor,
            lapsesAt: clock.now() + 7 * DAY,
          });
        const { state, lapsesAt } = holds.get(key);
        return state === "released" ? ("declined" as const) : { lapsesAt };
      };
      // A processor gives a repeated call its first answer.
      return answer(
        "authorize",
        key,
        act,
        holds.has(key) ? undefined : "declined",
      );
    },
    async capture(key) {
      const hold = holds.get(key);
      if (!hold || hold.state === "released")
        misuses.push(`captured ${key}, which is not held`);
      const act = () => {
        if (hold?.state === "held" && clock.now() < hold.lapsesAt)
          hold.state = "captured";
        return hold?.state === "captured" ? "captured" : "refused";
      };
      const outcome = await answer(
        "capture",
        key,
        act,
        hold?.state === "captured" ? undefined : "refused",
      );
      if (hold && outcome === "refused") hold.refused = true;
      return outcome;
    },
    release(key) {
      const hold = holds.get(key);
      if (
        hold?.state === "captured" ||
        (hold?.state === "released" && !troubledAt.has(key))
      )
        misuses.push(`released ${key}, which was ${hold.state} already`);
      return answer("release", key, () => {
        holds.set(key, {
          amountMinor: 0,
          lapsesAt: 0,
          ...hold,
          state: "released",
        });
      });
    },
  };

  return {
    gateway,
    holds,
    troubledAt,
    misuses,
    strikes,
    /** Each fault strikes the next call of its kind. */
    arm: (faults: typeof armed) => void (armed = { ...faults }),
    untilCrash: () =>
      new Promise<"crashed">((resolve) => (onCrash = () => resolve("crashed"))),
    revive: () => void (dead = false),
  };
}
