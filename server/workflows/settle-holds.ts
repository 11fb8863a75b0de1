import type { HoldRow } from "@/drizzle/schema";
import { setPaymentStatus } from "../bookings/payment-status";
import { lockBooking } from "../bookings/rows";
import { announceStatus } from "../bookings/status";
import { found } from "../failure";
import { askGateway } from "../payments/gateway";
import { leaseDueHolds, moveHolds, releaseHolds } from "../payments/holds";
import type { Runtime } from "./runtime";

const HOLDS_AT_ONCE = 10;

/**
 * Only a refusal makes the job unpaid. With no answer the card may have been charged, so the job
 * stays `authorized`, where no operator can collect it again, and the worker asks until it knows.
 */
export async function captureHold(
  { gateway, transact, logger }: Runtime,
  holdId: string,
  bookingId: string,
): Promise<void> {
  if (gateway.mode === "off") return;
  const outcome = await askGateway(() => gateway.capture(holdId)).catch(
    (error: unknown) =>
      logger.warn({ err: error, holdId }, "A capture will be tried again"),
  );
  if (!outcome) return;
  await transact(async (tx) => {
    const booking = found(await lockBooking(tx, bookingId));
    const captured = outcome === "captured";
    const isFirstAnswer = await (captured
      ? moveHolds(tx.db, [holdId], "capturing", { state: "captured" })
      : releaseHolds(tx, [holdId], "capturing"));
    if (!isFirstAnswer) return;
    await setPaymentStatus(
      tx,
      booking,
      captured ? { paidBy: "card" } : "unpaid",
    );
    announceStatus(tx, booking);
  });
}

async function settleHold(runtime: Runtime, hold: HoldRow): Promise<void> {
  if (hold.state === "capturing" && hold.capturedForId)
    return captureHold(runtime, hold.id, hold.capturedForId);
  try {
    await askGateway(() => runtime.gateway.release(hold.id));
    await moveHolds(runtime.db, [hold.id], "releasing", { state: "released" });
  } catch (error) {
    runtime.logger.warn(
      { err: error, holdId: hold.id },
      "A release will be tried again",
    );
  }
}

/** Says whether there were any. */
export async function settleDueHolds(runtime: Runtime): Promise<boolean> {
  // Only the gateway knows what became of these, so they wait until it is configured again.
  if (runtime.gateway.mode === "off") return false;
  const due = await leaseDueHolds(
    runtime.db,
    runtime.clock.now(),
    HOLDS_AT_ONCE,
  );
  await Promise.all(due.map((hold) => settleHold(runtime, hold)));
  return due.length > 0;
}
