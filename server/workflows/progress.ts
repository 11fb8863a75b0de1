import type { BookingRow } from "@/drizzle/schema";
import type { Booking, ParsedInput } from "@/shared/contract";
import { tripOpensAt } from "@/shared/scheduling";
import { nextStep, type ProgressStep } from "@/shared/statuses";
import type { Person } from "../accounts/sessions";
import { hasStartedJob } from "../bookings/rows";
import { becomesLateAt, changeStatus } from "../bookings/status";
import { countCouponUse } from "../coupons/coupon-uses";
import type { Tx } from "../db/tx";
import { nudge } from "../dispatch/nudges";
import { withdrawUntenableOffers } from "../dispatch/offer-endings";
import { Failure } from "../failure";
import { beginCapture } from "../payments/holds";
import { lockProvider } from "../providers/profiles";
import { rewardReferrers } from "../rewards/rewards";
import { lockOwnBooking, viewBooking } from "./booking-view";
import type { Runtime } from "./runtime";
import { captureHold } from "./settle-holds";

type Step = ParsedInput<"POST /bookings/:id/progress">["body"];

function markStep(
  tx: Tx,
  booking: BookingRow,
  status: ProgressStep,
  provider: Person,
  changes?: Partial<BookingRow>,
): Promise<void> {
  return changeStatus(tx, [booking], status, provider, {
    dueAt: becomesLateAt({ ...booking, status }),
    ...changes,
  });
}

async function startTrip(
  tx: Tx,
  booking: BookingRow,
  provider: Person,
): Promise<void> {
  await lockProvider(tx, provider.id);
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
  await markStep(tx, booking, "en_route", provider);
  await withdrawUntenableOffers(tx, provider.id);
}

async function complete(
  tx: Tx,
  booking: BookingRow,
  provider: Person,
  cashReceived: boolean,
): Promise<void> {
  if (
    booking.paymentMethod === "cash" &&
    booking.totalMinor > 0 &&
    !cashReceived
  )
    throw new Failure("cash_not_confirmed");
  await markStep(tx, booking, "completed", provider, {
    paymentStatus: booking.holdId ? "authorized" : "paid",
  });
  if (booking.holdId) await beginCapture(tx, booking.holdId, booking.id);
  // Users before the coupon, the order in which Confirm locks them.
  await rewardReferrers(tx, [booking.customerId, provider.id]);
  if (booking.couponCode) await countCouponUse(tx, booking.couponCode);
  await nudge(tx, { providerIds: [provider.id] });
}

export async function progressJob(
  runtime: Runtime,
  provider: Person,
  id: string,
  { status, cashReceived }: Step,
): Promise<Booking> {
  const holdToCapture = await runtime.transact(async (tx) => {
    const booking = await lockOwnBooking(tx, provider, id);
    if (status === booking.status && status !== "cancelled") return null;
    if (status !== nextStep(booking.status))
      throw new Failure("invalid_transition");
    if (status === "en_route") await startTrip(tx, booking, provider);
    else if (status === "completed")
      await complete(tx, booking, provider, cashReceived === true);
    else await markStep(tx, booking, status, provider);
    return status === "completed" ? booking.holdId : null;
  });
  if (holdToCapture) await captureHold(runtime, holdToCapture, id);
  return viewBooking(runtime.db, provider, id, runtime.clock.now());
}
