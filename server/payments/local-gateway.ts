import { createHash } from "node:crypto";
import { and, eq, gt, or } from "drizzle-orm";
import { localGatewayHolds as ledger } from "@/drizzle/schema";
import { DAY } from "@/shared/durations";
import type { Clock } from "../clock";
import type { Db } from "../db/database";
import { invalidField } from "../failure";
import type { CardGateway } from "./gateway";

export const DECLINING_TEST_CARD = "4000000000000002";
const HOLD_LIFETIME = 7 * DAY;
const APPROVING_TOKEN = "local:approves";
const DECLINING_TOKEN = "local:declines";

const BRANDS: [RegExp, string][] = [
  [/^4/, "Visa"],
  [/^(5[1-5]|2[2-7])/, "Mastercard"],
  [/^3[47]/, "American Express"],
  [/^6(011|5)/, "Discover"],
];

/** Twelve bits tell one person's cards apart, and are too few to give away a real number typed by mistake. */
const fingerprintOf = (number: string): string =>
  number.slice(-4) +
  createHash("sha256").update(number).digest("hex").slice(0, 3);

/** Test payments: it collects no money, and keeps no card's number. */
export function createLocalGateway(db: Db, clock: Clock): CardGateway {
  return {
    mode: "test",

    async saveCard({ number, expMonth, expYear }) {
      const validUntil = Date.UTC(
        expYear < 100 ? 2000 + expYear : expYear,
        expMonth,
      );
      if (validUntil <= clock.now())
        throw invalidField("expYear", "the card has expired");
      return {
        token:
          number === DECLINING_TEST_CARD ? DECLINING_TOKEN : APPROVING_TOKEN,
        brand: BRANDS.find(([prefix]) => prefix.test(number))?.[1] ?? "Card",
        last4: number.slice(-4),
        fingerprint: fingerprintOf(number),
      };
    },

    async authorize({ key, cardToken, amountMinor }) {
      if (cardToken !== APPROVING_TOKEN) return "declined";
      const [hold] = await db
        .insert(ledger)
        .values({
          key,
          amountMinor,
          state: "held",
          lapsesAt: clock.now() + HOLD_LIFETIME,
        })
        .onConflictDoUpdate({ target: ledger.key, set: { key } })
        .returning();
      return hold && hold.state !== "released"
        ? { lapsesAt: hold.lapsesAt }
        : "declined";
    },

    async capture(key) {
      const stillHeld = and(
        eq(ledger.state, "held"),
        gt(ledger.lapsesAt, clock.now()),
      );
      const captured = await db
        .update(ledger)
        .set({ state: "captured" })
        .where(
          and(eq(ledger.key, key), or(stillHeld, eq(ledger.state, "captured"))),
        )
        .returning();
      return captured.length > 0 ? "captured" : "refused";
    },

    async release(key) {
      await db
        .insert(ledger)
        .values({
          key,
          amountMinor: 0,
          state: "released",
          lapsesAt: clock.now(),
        })
        .onConflictDoUpdate({
          target: ledger.key,
          set: { state: "released" },
          setWhere: eq(ledger.state, "held"),
        });
    },
  };
}
