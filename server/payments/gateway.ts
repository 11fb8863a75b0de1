import type { CardEntry } from "@/shared/contract";
import { SECOND } from "@/shared/durations";
import { Failure } from "../failure";

export type HoldRequest = {
  key: string;
  cardToken: string;
  amountMinor: number;
  currency: string;
};

/** All that we may keep of a payment card. */
export type GatewayCard = {
  token: string;
  brand: string;
  last4: string;
  /** The same whenever one number is saved, and no way back to that number. */
  fingerprint: string;
};

/**
 * A card processor. Every call about a hold names it by our key and is safe to repeat. A refusal is
 * final: no call with that key has succeeded or will. Anything less certain must throw, which means
 * that the outcome is unknown and the call will be made again.
 */
export type CardGateway = {
  mode: "off" | "test" | "live";
  /** Refuses a card by throwing a `Failure` that names the field. */
  saveCard(entry: CardEntry): Promise<GatewayCard>;
  authorize(request: HoldRequest): Promise<{ lapsesAt: number } | "declined">;
  capture(key: string): Promise<"captured" | "refused">;
  /** Also for a key that was never authorised, which it must then refuse to authorise. */
  release(key: string): Promise<void>;
};

const noGateway = (): Promise<never> =>
  Promise.reject(new Failure("cards_unavailable"));

/** Stands in when none is configured. It gives no answer, so holds wait for a gateway and none is declined. */
export const absentGateway: CardGateway = {
  mode: "off",
  saveCard: noGateway,
  authorize: noGateway,
  capture: noGateway,
  release: noGateway,
};

export function requireCardPayments(gateway: CardGateway): void {
  if (gateway.mode === "off") throw new Failure("cards_unavailable");
}

/** Less than the app waits for its own reply. */
const ANSWER_WITHIN = 10 * SECOND;

/** Every gateway call goes through here: one that hung would hang a request, or the worker, with it. */
export async function askGateway<Answer>(
  call: () => Promise<Answer>,
): Promise<Answer> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const silence = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error("The card gateway did not answer in time")),
      ANSWER_WITHIN,
    );
  });
  try {
    return await Promise.race([call(), silence]);
  } finally {
    clearTimeout(timer);
  }
}
