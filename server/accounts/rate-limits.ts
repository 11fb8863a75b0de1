import type { Pool } from "pg";
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from "rate-limiter-flexible";
import { Failure } from "../failure";
import { digest } from "./sessions";

export const RATE_LIMITS = {
  failedPasswords: { points: 10, duration: 15 * 60 },
  registrations: { points: 60, duration: 60 },
  requests: { points: 1200, duration: 60 },
};

export class RateLimited extends Failure {
  constructor(readonly retryAfterSeconds: number) {
    super("rate_limited");
  }
}

export type RateLimits = {
  countRequest(userId: string): Promise<void>;
  countRegistration(ipAddress: string): Promise<void>;
  /** Runs a password check, and counts it against the phone unless it passes. */
  guardPassword(phone: string, check: () => Promise<boolean>): Promise<boolean>;
  forgetFailedPasswords(phone: string): Promise<void>;
};

export function createRateLimits(pool: Pool): RateLimits {
  const store = {
    storeClient: pool,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
  };
  const passwords = new RateLimiterPostgres({
    ...store,
    ...RATE_LIMITS.failedPasswords,
    keyPrefix: "password",
  });
  const registrations = new RateLimiterPostgres({
    ...store,
    ...RATE_LIMITS.registrations,
    keyPrefix: "registration",
  });
  // Counted by each server alone: a shared count would add a write to every request.
  const requests = new RateLimiterMemory(RATE_LIMITS.requests);

  return {
    countRequest: (userId) => consume(requests, userId),
    countRegistration: (ipAddress) => consume(registrations, digest(ipAddress)),
    async guardPassword(phone, check) {
      // Counted first and cleared on success, so that guesses sent together cannot all get in.
      const key = digest(phone);
      await consume(passwords, key);
      const passed = await check();
      if (passed) await passwords.delete(key);
      return passed;
    },
    forgetFailedPasswords: async (phone) =>
      void (await passwords.delete(digest(phone))),
  };
}

async function consume(
  limiter: RateLimiterAbstract,
  key: string,
): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (refusal) {
    throw refusal instanceof RateLimiterRes
      ? new RateLimited(Math.ceil(refusal.msBeforeNext / 1000))
      : refusal;
  }
}
