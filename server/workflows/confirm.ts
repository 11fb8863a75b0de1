import { randomUUID } from "node:crypto";
import type { Booking, ParsedInput } from "@/shared/contract";
import { LIMITS } from "@/shared/limits";
import type { Person } from "../accounts/sessions";
import { lockUser } from "../accounts/users";
import { storedAddress } from "../bookings/address";
import { callerKey, findConfirmedForCaller } from "../bookings/callers";
import { findConfirmedId, newBookingId, openTotalsOf } from "../bookings/rows";
import { lockServiceForBooking, requireActive } from "../catalog/service-types";
import { lockCoupon } from "../coupons/coupon-uses";
import { allInOrder, type Db } from "../db/database";
import type { Tx } from "../db/tx";
import { Failure, found } from "../failure";
import { timeZoneAt } from "../geo/zones";
import { chooseCard } from "../payments/cards";
import {
  requireCardPayments,
  type CardGateway,
  type HoldRequest,
} from "../payments/gateway";
import {
  authorizeHold,
  intendHold,
  keepHold,
  releaseHolds,
  type AuthorizedHold,
} from "../payments/holds";
import { addCredit } from "../rewards/rewards";
import { presentBooking, viewBooking } from "./booking-view";
import { enrolCaller, type CallerFields } from "./callers";
import { expireOverdueOf } from "./leave-bookings";
import {
  openBooking,
  parseJobTime,
  requireBookableTime,
  requireRoomForNow,
} from "./open-booking";
import { priceOrder } from "./quote";
import type { Runtime } from "./runtime";

type Form = ParsedInput<"POST /bookings">["body"] & Partial<CallerFields>;

type Confirmation = {
  /** The customer, or an operator who books for `form.caller`. */
  by: Person;
  form: Form;
  key: string | undefined;
  confirmedAt: number;
  timeZone: string;
  holdPurpose: string;
  gateway: CardGateway;
};

/** A card takes two: one to ask for the hold, one to book. More if credit comes back or the price moves. */
const MAX_PASSES = 5;

const findConfirmed = (db: Db, by: Person, key: string) =>
  by.role === "operator"
    ? findConfirmedForCaller(db, by.id, key)
    : findConfirmedId(db, by.id, key);

/** Books, or says what must happen first. The lock on whoever confirms lines up copies of a request. */
async function tryToBook(
  tx: Tx,
  confirmation: Confirmation,
  authorized: AuthorizedHold | undefined,
): Promise<Booking | HoldRequest | "credit_in_overdue_bookings"> {
  const { by, form, key } = confirmation;
  const [user, ownTotals, chosen] = await allInOrder([
    lockUser(tx, by.id),
    !form.caller && openTotalsOf(tx.db, by.id, tx.now(), key),
    lockServiceForBooking(tx, form.serviceTypeId),
  ]);
  const confirmedId = ownTotals
    ? ownTotals.confirmedId
    : key && (await findConfirmedForCaller(tx.db, by.id, key));
  if (confirmedId) return viewBooking(tx.db, by, confirmedId, tx.now());
  const customer = form.caller
    ? await enrolCaller(tx, form.caller, form.phoneConfirmed)
    : user;

  const scheduledFor = parseJobTime(form.scheduledFor);
  requireBookableTime(scheduledFor, confirmation.confirmedAt);
  const service = requireActive(chosen);
  const open = ownTotals || (await openTotalsOf(tx.db, customer.id, tx.now()));
  if (open.count >= LIMITS.openBookings) throw new Failure("too_many_bookings");
  if (scheduledFor === null) requireRoomForNow(open);
  if (form.paymentMethod === "card") requireCardPayments(confirmation.gateway);
  if (open.overdueCreditMinor > 0) return "credit_in_overdue_bookings";

  const couponCode = form.couponCode || null;
  if (couponCode) await lockCoupon(tx, couponCode);
  const price = await priceOrder(
    tx.db,
    {
      customerId: customer.id,
      creditMinor: customer.rewardBalanceMinor,
      service,
      couponCode,
    },
    tx.now(),
  );
  if ((form.expectedTotalMinor ?? price.totalMinor) !== price.totalMinor)
    throw new Failure("price_changed");

  const paymentCard =
    form.paymentMethod === "card" && price.totalMinor > 0
      ? await chooseCard(tx.db, customer.id, form.cardId)
      : undefined;
  const hold = paymentCard && authorized;
  if (paymentCard) {
    const intent = await intendHold(tx, confirmation.holdPurpose, paymentCard, {
      amountMinor: price.totalMinor,
      currency: price.currency,
    });
    if (intent.key !== hold?.id) return intent;
    await keepHold(tx, hold);
  }

  await addCredit(tx, customer.id, -price.creditUsedMinor);
  const terms = {
    id: newBookingId(),
    customerId: customer.id,
    serviceTypeId: service.id,
    idempotencyKey: key && form.caller ? callerKey(by.id, key) : (key ?? null),
    replacesId: null,
    excludedProviderIds: [],
    ...storedAddress(form.address),
    confirmedLat: null,
    confirmedLng: null,
    timeZone: confirmation.timeZone,
    note: form.note ?? "",
    scheduledFor,
    durationMinutes: service.durationMinutes,
    ...price,
    couponCode,
    paymentMethod: form.paymentMethod,
    cardId: paymentCard?.id ?? null,
    cardBrand: paymentCard?.brand ?? null,
    cardLast4: paymentCard?.last4 ?? null,
    holdId: hold?.id ?? null,
  };
  const opened = await openBooking(tx, terms, {
    by,
    onlyIfFree: form.onlyIfFree,
    holdLapsesAt: hold?.lapsesAt,
  });
  return form.caller
    ? viewBooking(tx.db, by, terms.id, tx.now())
    : presentBooking({ ...opened, service }, by, tx.now());
}

export async function readConfirmation(
  { db, clock }: Runtime,
  by: Person,
  key: string,
): Promise<Booking> {
  return viewBooking(
    db,
    by,
    found(await findConfirmed(db, by, key)),
    clock.now(),
  );
}

export async function confirmBooking(
  runtime: Runtime,
  by: Person,
  form: Form,
  key: string | undefined,
): Promise<Booking> {
  const confirmation: Confirmation = {
    by,
    form,
    key,
    confirmedAt: runtime.clock.now(),
    timeZone: timeZoneAt(form.address),
    holdPurpose: `confirm ${by.id} ${key ?? randomUUID()}`,
    gateway: runtime.gateway,
  };
  let authorized: AuthorizedHold | undefined;
  try {
    for (let pass = 0; pass < MAX_PASSES; pass++) {
      const outcome = await runtime.transact((tx) =>
        tryToBook(tx, confirmation, authorized),
      );
      if (outcome === "credit_in_overdue_bookings") {
        // In a transaction of its own, since bookings are locked before their customer.
        await runtime.transact((tx) => expireOverdueOf(tx, by.id));
        continue;
      }
      if ("id" in outcome) {
        if (outcome.cardPaymentId === authorized?.id) authorized = undefined;
        return outcome;
      }
      const answer = await authorizeHold(
        runtime.db,
        runtime.gateway,
        outcome,
      ).catch((error: unknown) => {
        runtime.logger.warn({ err: error }, "The card gateway did not answer");
        throw new Failure("unavailable");
      });
      if (answer === "declined") throw new Failure("card_declined");
      authorized = answer;
    }
    throw new Failure("unavailable");
  } finally {
    if (authorized) await releaseIfUnused(runtime, authorized.id);
  }
}

/** A failure here must not hide the outcome; the worker releases the hold a little later anyway. */
async function releaseIfUnused(
  { transact, logger }: Runtime,
  holdId: string,
): Promise<void> {
  await transact((tx) => releaseHolds(tx, [holdId], "intended")).catch(
    (error: unknown) =>
      logger.warn({ err: error }, "Left an unused hold to the worker"),
  );
}
