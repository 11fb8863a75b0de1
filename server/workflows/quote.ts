import { NIL as NOBODY } from "uuid";
import type { ParsedInput, RouteReply, ServiceType } from "@/shared/contract";
import { priceBooking, type PriceBreakdown } from "@/shared/pricing";
import type { Person } from "../accounts/sessions";
import { findUser } from "../accounts/users";
import { findCaller } from "../bookings/callers";
import { openTotalsOf } from "../bookings/rows";
import { bookableService } from "../catalog/service-types";
import { judgeCoupon } from "../coupons/coupon-uses";
import type { Db } from "../db/database";
import { judgeCoverage } from "../dispatch/coverage";
import { found } from "../failure";
import type { Runtime } from "./runtime";

export type Price = PriceBreakdown & { currency: string };
type Order = {
  customerId: string;
  creditMinor: number;
  service: ServiceType;
  couponCode?: string | null;
};

/** The one place that prices, for a quote and for Confirm alike. */
export async function priceOrder(
  db: Db,
  { customerId, creditMinor, service, couponCode }: Order,
  now: number,
): Promise<Price> {
  const coupon = couponCode
    ? await judgeCoupon(db, couponCode, customerId, service.basePriceMinor, now)
    : undefined;
  return {
    ...priceBooking(service.basePriceMinor, coupon, creditMinor),
    currency: service.currency,
  };
}

async function priceService(
  { db, clock }: Runtime,
  customerId: string,
  service: ServiceType,
  couponCode?: string | null,
): Promise<Price> {
  const now = clock.now();
  const { rewardBalanceMinor } = found(await findUser(db, "id", customerId));
  const { overdueCreditMinor } = await openTotalsOf(db, customerId, now);
  return priceOrder(
    db,
    {
      customerId,
      creditMinor: rewardBalanceMinor + overdueCreditMinor,
      service,
      couponCode,
    },
    now,
  );
}

/** A caller has no credit, and a new one has used no coupon. */
async function priceForCaller(
  { db, clock }: Runtime,
  service: ServiceType,
  { callerPhone, couponCode }: ParsedInput<"POST /bookings/quote">["body"],
): Promise<Price> {
  const caller = callerPhone ? await findCaller(db, callerPhone) : undefined;
  return priceOrder(
    db,
    { customerId: caller?.id ?? NOBODY, creditMinor: 0, service, couponCode },
    clock.now(),
  );
}

export async function checkCoupon(
  runtime: Runtime,
  customer: Person,
  serviceTypeId: string,
  code: string,
): Promise<Price> {
  return priceService(
    runtime,
    customer.id,
    await bookableService(runtime.db, serviceTypeId),
    code,
  );
}

export async function quoteBooking(
  runtime: Runtime,
  asker: Person,
  request: ParsedInput<"POST /bookings/quote">["body"],
): Promise<RouteReply<"POST /bookings/quote">> {
  const service = await bookableService(runtime.db, request.serviceTypeId);
  const price = await (asker.role === "operator"
    ? priceForCaller(runtime, service, request)
    : priceService(runtime, asker.id, service, request.couponCode));
  return {
    ...price,
    coverage: await judgeCoverage(
      runtime.db,
      service,
      request.address,
      runtime.clock.now(),
    ),
  };
}
