import type { BookingRow } from "@/drizzle/schema";
import type { Booking, ParsedInput } from "@/shared/contract";
import { lateToArriveAt } from "@/shared/lateness";
import { tripOpensAt } from "@/shared/scheduling";
import { nextStep } from "@/shared/statuses";
import type { Person } from "../accounts/sessions";
import { setPaymentStatus } from "../bookings/payment-status";
import { hasStartedJob } from "../bookings/rows";
import { changeStatus } from "../bookings/status";
import { countCouponUse } from "../coupons/coupon-uses";
import type { Tx } from "../db/tx";
import { bookingsEnded, jobStepped } from "../dispatch/booking-changes";
import { lockDispatch } from "../dispatch/lock";
import { Failure, invalidField } from "../failure";
import { beginCapture } from "../payments/holds";
import { rewardReferrers } from "../rewards/rewards";
import { lockOwnBooking, viewBooking } from "./booking-view";
import type { Runtime } from "./runtime";
import { captureHold } from "./settle-holds";

type Step = ParsedInput<"POST /bookings/:id/progress">["body"];

async function startTrip(
  tx: Tx,
  booking: BookingRow,
  provider: Person,
): Promise<void> {
  await lockDispatch(tx);
  if (
    booking.scheduledFor !== null &&
    tx.now() < tripOpensAt(booking.scheduledFor)
  )
    throw new Failure("too_early");
  if (await hasStartedJob(tx.db, provider.id))
    throw new Failure(
      "invalid_transition",
      "Finish the job that is under way first.",
    );
  await changeStatus(tx, [booking], "en_route", provider, {
    lateAt: lateToArriveAt(booking.dueAtDoor ?? booking.jobAt),
  });
  await jobStepped(tx, provider.id);
}

async function arrive(
  tx: Tx,
  booking: BookingRow,
  provider: Person,
): Promise<void> {
  await lockDispatch(tx);
  await changeStatus(tx, [booking], "arrived", provider, {
    arrivedAt: tx.now(),
  });
  await jobStepped(tx, provider.id);
}

async function complete(
  tx: Tx,
  booking: BookingRow,
  provider: Person,
  { cashReceived, unpaid }: Step,
): Promise<void> {
  const owesCash = booking.paymentMethod === "cash" && booking.totalMinor > 0;
  if (cashReceived && unpaid)
    throw invalidField("unpaid", "cannot go with cashReceived");
  if (owesCash && !cashReceived && !unpaid)
    throw new Failure("cash_not_confirmed");

  await rewardReferrers(tx, [booking.customerId, provider.id]);
  if (booking.couponCode) await countCouponUse(tx, booking.couponCode);
  if (booking.holdId) await beginCapture(tx, booking.holdId, booking.id);
  await changeStatus(tx, [booking], "completed", provider);
  if (!booking.holdId)
    await setPaymentStatus(
      tx,
      booking,
      owesCash && unpaid ? "unpaid" : { paidBy: owesCash ? "cash" : undefined },
      provider,
    );
  await bookingsEnded(tx, [booking]);
}

export async function progressJob(
  runtime: Runtime,
  provider: Person,
  id: string,
  step: Step,
): Promise<Booking> {
  const { status } = step;
  const holdToCapture = await runtime.transact(async (tx) => {
    const booking = await lockOwnBooking(tx, provider, id);
    if (status === booking.status && status !== "cancelled") return null;
    if (status !== nextStep(booking.status))
      throw new Failure("invalid_transition");
    if (status === "en_route") await startTrip(tx, booking, provider);
    else if (status === "completed")
      await complete(tx, booking, provider, step);
    else if (status === "arrived") await arrive(tx, booking, provider);
    else await changeStatus(tx, [booking], status, provider);
    return status === "completed" ? booking.holdId : null;
  });
  if (holdToCapture) await captureHold(runtime, holdToCapture, id);
  return viewBooking(runtime.db, provider, id, runtime.clock.now());
}
