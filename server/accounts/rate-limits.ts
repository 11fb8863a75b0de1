import ipaddr from "ipaddr.js";
import type { Pool } from "pg";
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from "rate-limiter-flexible";
import { Failure } from "../failure";
import { digest } from "./sessions";

/** Timed by the machine's clock, which the library reads itself. So the demo's skips lift no block. */
const RATE_LIMITS = {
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

  const lastChecks = new Map<string, Promise<unknown>>();

  // Counted first and cleared on success, so that guesses sent to several servers cannot all get in.
  async function countedCheck(key: string, check: () => Promise<boolean>) {
    await consume(passwords, key);
    const passed = await check();
    if (passed) await passwords.delete(key);
    return passed;
  }

  return {
    countRequest: (userId) => consume(requests, userId),
    countRegistration: (ipAddress) =>
      consume(registrations, digest(subscriberOf(ipAddress))),
    guardPassword(phone, check) {
      // One at a time, or right passwords sent together would count as failures while they waited.
      const key = digest(phone);
      const run = () => countedCheck(key, check);
      const turn = lastChecks.get(key)?.then(run, run) ?? run();
      lastChecks.set(key, turn);
      return turn.finally(() => {
        if (lastChecks.get(key) === turn) lastChecks.delete(key);
      });
    },
    forgetFailedPasswords: async (phone) =>
      void (await passwords.delete(digest(phone))),
  };
}

/** One IPv6 subscriber has a whole /64, and some proxies add the client's port to its address. */
function subscriberOf(ipAddress: string): string {
  const host = ipAddress.replace(/^([\d.]+):\d+$|^\[(.+)\](?::\d+)?$/, "$1$2");
  if (!ipaddr.isValid(host)) return host;
  const address = ipaddr.process(host);
  return address.toByteArray().slice(0, 8).join(".");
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
