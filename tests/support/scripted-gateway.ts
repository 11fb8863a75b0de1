import type { Clock } from "@/server/clock";
import type { CardGateway } from "@/server/payments/gateway";
import { DAY } from "@/shared/durations";

type Call = Exclude<keyof CardGateway, "mode">;
/** `down` fails before doing anything, `reply lost` after doing it all, and `silent` never answers. */
type Fault = "refuse" | "down" | "reply lost" | "silent";

/** A card processor that keeps its own books and fails on request. */
export function createScriptedGateway(clock: Clock) {
  const books = new Map<string, { amountMinor: number; states: string[] }>();
  const calls: Call[] = [];
  const faults: Partial<Record<Call, Fault>> = {};
  /** Runs in the middle of a call, for whatever a test wants to happen just then. */
  const during: Partial<Record<Call, () => Promise<unknown>>> = {};

  async function perform<Result>(call: Call, work: () => Result, quote = "") {
    calls.push(call);
    const fault = faults[call];
    await during[call]?.();
    if (fault === "silent") await new Promise(() => {});
    if (fault === "down") throw new Error(`Gateway down: ${call} ${quote}`);
    const result = work();
    if (fault === "reply lost") throw new Error("The gateway's reply was lost");
    return result;
  }

  function end(key: string, state: string) {
    const states = books.get(key)?.states;
    if (states && states.at(-1) !== state) states.push(state);
  }

  const gateway: CardGateway = {
    mode: "live",
    saveCard: ({ number }) =>
      perform(
        "saveCard",
        () => ({
          token: "card-token",
          brand: "Visa",
          last4: number.slice(-4),
          fingerprint: number.slice(-4),
        }),
        number,
      ),
    authorize: ({ key, amountMinor }) =>
      perform("authorize", () => {
        if (faults.authorize === "refuse") return "declined";
        if (books.get(key)?.states.includes("released")) return "declined";
        if (!books.has(key)) books.set(key, { amountMinor, states: ["held"] });
        return { lapsesAt: clock.now() + 7 * DAY };
      }),
    capture: (key) =>
      perform("capture", () => {
        if (faults.capture === "refuse") return "refused";
        end(key, "captured");
        return "captured";
      }),
    release: (key) => perform("release", () => end(key, "released")),
  };

  return {
    gateway,
    faults,
    during,
    count: (call: Call) => calls.filter((made) => made === call).length,
    /** Each hold's life, oldest first, such as "5000 held captured". */
    holds: () =>
      [...books.values()].map(({ amountMinor, states }) =>
        [amountMinor, ...states].join(" "),
      ),
    reset() {
      books.clear();
      calls.length = 0;
      for (const script of [faults, during])
        for (const call of Object.keys(script)) delete script[call];
    },
  };
}
