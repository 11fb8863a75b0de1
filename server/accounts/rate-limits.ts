import { sql } from "drizzle-orm";
import type { Pool } from "pg";
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from "rate-limiter-flexible";
import { rateLimits } from "@/drizzle/schema";
import { SECOND } from "@/shared/durations";
import type { Tx } from "../db/tx";
import { Failure } from "../failure";
import { digest } from "./sessions";
import { createTurns } from "./turns";

/** Timed by the machine's clock, which the library reads itself. So the demo's skips lift no limit. */
const RATE_LIMITS = {
  guessesFromNetwork: { points: 10, duration: 15 * 60 },
  guessesAtPhone: { points: 100, duration: 15 * 60 },
  guessesWithToken: { points: 10, duration: 15 * 60 },
  registrations: { points: 60, duration: 60 },
  requests: { points: 1200, duration: 60 },
  visits: { points: 300, duration: 60 },
  photos: { points: 1200, duration: 60 },
  badTokens: { points: 300, duration: 60 },
};

/** More in a minute than signed-out devices explain. */
const SUSPICIOUS_BAD_TOKENS = 20;

export class RateLimited extends Failure {
  constructor(readonly retryAfterSeconds: number) {
    super("rate_limited");
  }
}

type PasswordCheck = () => Promise<boolean>;
type Count = [limiter: RateLimiterAbstract, key: string];

export type RateLimits = {
  countRequest(userId: string): Promise<void>;
  /** A request without a good token. Photos have their own count, since an image is always fetched without one. */
  countAnonymous(
    network: string,
    kind: "visits" | "photos" | "badTokens",
  ): Promise<void>;
  sendsBadTokens(network: string): Promise<boolean>;
  countRegistration(network: string): Promise<void>;
  /** Runs the check, and counts it against the phone and the network unless it passes. */
  guardSignIn(
    phone: string,
    network: string,
    check: PasswordCheck,
  ): Promise<boolean>;
  /** The same for someone signed in, whom nobody else's guesses can hold up. */
  guardOwnPassword(tokenHash: string, check: PasswordCheck): Promise<boolean>;
};

async function consume(
  limiter: RateLimiterAbstract,
  key: string,
): Promise<void> {
  const count = () =>
    limiter.consume(key).catch((refusal: unknown) => {
      if (refusal instanceof RateLimiterRes) return refusal;
      throw refusal;
    });
  let counted = await count();
  // A count that ends later than its whole length began before the clock was set back.
  if (counted.msBeforeNext > limiter.duration * SECOND) {
    await limiter.delete(key);
    counted = await count();
  }
  if (counted.consumedPoints > limiter.points)
    throw new RateLimited(Math.ceil(counted.msBeforeNext / SECOND));
}

/** Counted first and cleared on success, so that guesses sent to several servers cannot all get in. */
async function countedCheck(
  counts: Count[],
  check: PasswordCheck,
): Promise<boolean> {
  for (const [limiter, key] of counts) await consume(limiter, key);
  const passed = await check();
  if (passed) for (const [limiter, key] of counts) await limiter.delete(key);
  return passed;
}

export function createRateLimits(pool: Pool): RateLimits {
  const stored = (name: keyof typeof RATE_LIMITS) =>
    new RateLimiterPostgres({
      ...RATE_LIMITS[name],
      keyPrefix: name,
      storeClient: pool,
      storeType: "pool",
      tableName: "rate_limits",
      tableCreated: true,
    });
  const fromNetwork = stored("guessesFromNetwork");
  const atPhone = stored("guessesAtPhone");
  const withToken = stored("guessesWithToken");
  const registrations = stored("registrations");
  // Counted by each server alone: a shared count would add a write to every request.
  const requests = new RateLimiterMemory(RATE_LIMITS.requests);
  const anonymous = {
    visits: new RateLimiterMemory(RATE_LIMITS.visits),
    photos: new RateLimiterMemory(RATE_LIMITS.photos),
    badTokens: new RateLimiterMemory(RATE_LIMITS.badTokens),
  };
  // One check at a time, or right passwords sent together would count as failures while they waited.
  const inTurn = createTurns();

  return {
    countRequest: (userId) => consume(requests, userId),
    countAnonymous: (network, kind) => consume(anonymous[kind], network),
    async sendsBadTokens(network) {
      const counted = await anonymous.badTokens.get(network);
      return (counted?.consumedPoints ?? 0) > SUSPICIOUS_BAD_TOKENS;
    },
    countRegistration: (network) => consume(registrations, digest(network)),
    guardSignIn(phone, network, check) {
      // In this order, a network that is being refused uses up nothing of the phone's count.
      const counts: Count[] = [
        [fromNetwork, `${digest(phone)} ${digest(network)}`],
        [atPhone, digest(phone)],
      ];
      return inTurn(phone, () => countedCheck(counts, check));
    },
    guardOwnPassword: (tokenHash, check) =>
      inTurn(tokenHash, () =>
        countedCheck([[withToken, digest(tokenHash)]], check),
      ),
  };
}

/** From every network. */
export async function forgetFailedSignIns(
  tx: Tx,
  phone: string,
): Promise<void> {
  await tx.db
    .delete(rateLimits)
    .where(sql`strpos(${rateLimits.key}, ${digest(phone)}) > 0`);
}
