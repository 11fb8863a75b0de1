import { randomUUID } from "node:crypto";
import type { Booking, ParsedInput } from "@/shared/contract";
import { LIMITS } from "@/shared/limits";
import type { Person } from "../accounts/sessions";
import {
  customerStanding,
  lockOverdueOfCustomer,
  newBookingId,
} from "../bookings/rows";
import { requireActive } from "../catalog/service-types";
import { lockCoupon } from "../coupons/coupon-uses";
import { pipelined } from "../db/database";
import type { Tx } from "../db/tx";
import { Failure } from "../failure";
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
import { lockCustomerWithService } from "./confirm-lock";
import { expireBookings } from "./end-booking";
import { openBooking, parseJobTime, requireBookableTime } from "./open-booking";
import { priceOrder } from "./quote";
import type { Runtime } from "./runtime";

type Form = ParsedInput<"POST /bookings">["body"];

type Confirmation = {
  customer: Person;
  form: Form;
  key: string | null;
  confirmedAt: number;
  timeZone: string;
  holdPurpose: string;
  gateway: CardGateway;
};

/** A card takes two: one to ask for the hold, one to book. More only if the price moves in between. */
const MAX_PASSES = 4;

/** Books, or says which hold must be authorised first. The customer's lock lines up copies of a request. */
async function bookOrAskForHold(
  tx: Tx,
  confirmation: Confirmation,
  authorized: AuthorizedHold | undefined,
): Promise<Booking | HoldRequest> {
  const { form, key } = confirmation;
  const customerId = confirmation.customer.id;
  const [{ customer, service: chosen }, standing] = await pipelined(
    tx.db,
    () => [
      lockCustomerWithService(tx, customerId, form.serviceTypeId),
      customerStanding(tx.db, customerId, key, tx.now()),
    ],
  );
  if (standing.confirmedId)
    return viewBooking(tx.db, customer, standing.confirmedId, tx.now());

  const scheduledFor = parseJobTime(form.scheduledFor);
  requireBookableTime(scheduledFor, confirmation.confirmedAt);
  const service = requireActive(chosen);
  if (standing.openCount >= LIMITS.openBookings)
    throw new Failure("too_many_bookings");
  if (form.paymentMethod === "card") requireCardPayments(confirmation.gateway);

  if (standing.overdueCreditMinor > 0)
    await expireBookings(tx, await lockOverdueOfCustomer(tx, customer.id));
  const couponCode = form.couponCode || null;
  if (couponCode) await lockCoupon(tx, couponCode);
  const price = await priceOrder(
    tx.db,
    { customer, standing, service, couponCode },
    tx.now(),
  );
  if ((form.expectedTotalMinor ?? price.totalMinor) !== price.totalMinor)
    throw new Failure("price_changed");

  const card =
    form.paymentMethod === "card" && price.totalMinor > 0
      ? await chooseCard(tx.db, customer.id, form.cardId)
      : undefined;
  const hold = card && authorized;
  if (card) {
    const intent = await intendHold(tx, confirmation.holdPurpose, card, {
      amountMinor: price.totalMinor,
      currency: price.currency,
    });
    if (intent.key !== hold?.id) return intent;
    await keepHold(tx, hold);
  }

  await addCredit(tx, customer.id, -price.creditUsedMinor);
  const { label: addressLabel, ...pin } = form.address;
  const terms = {
    id: newBookingId(),
    customerId: customer.id,
    serviceTypeId: service.id,
    idempotencyKey: key,
    replacesId: null,
    excludedProviderIds: [],
    ...pin,
    addressLabel,
    timeZone: confirmation.timeZone,
    note: form.note ?? "",
    scheduledFor,
    durationMinutes: service.durationMinutes,
    ...price,
    couponCode,
    paymentMethod: form.paymentMethod,
    cardId: card?.id ?? null,
    holdId: hold?.id ?? null,
  };
  return presentBooking(
    { booking: await openBooking(tx, terms, service, hold?.lapsesAt), service },
    customer,
    tx.now(),
  );
}

export async function confirmBooking(
  runtime: Runtime,
  customer: Person,
  form: Form,
  key: string | undefined,
): Promise<Booking> {
  const confirmation: Confirmation = {
    customer,
    form,
    key: key ?? null,
    confirmedAt: runtime.clock.now(),
    timeZone: timeZoneAt(form.address),
    holdPurpose: `confirm ${customer.id} ${key ?? randomUUID()}`,
    gateway: runtime.gateway,
  };
  let authorized: AuthorizedHold | undefined;
  try {
    for (let pass = 0; pass < MAX_PASSES; pass++) {
      const outcome = await runtime.transact((tx) =>
        bookOrAskForHold(tx, confirmation, authorized),
      );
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
