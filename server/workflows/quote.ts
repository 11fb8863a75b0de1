import type { UserRow } from "@/drizzle/schema";
import type { ParsedInput, RouteReply, ServiceType } from "@/shared/contract";
import { priceBooking, type PriceBreakdown } from "@/shared/pricing";
import type { Person } from "../accounts/sessions";
import { findUser } from "../accounts/users";
import { customerStanding, type CustomerStanding } from "../bookings/rows";
import { bookableService } from "../catalog/service-types";
import { judgeCoupon } from "../coupons/coupon-uses";
import type { Db } from "../db/database";
import { judgeCoverage } from "../dispatch/coverage";
import { found } from "../failure";
import type { Runtime } from "./runtime";

export type Price = PriceBreakdown & { currency: string };
export type Order = {
  customer: Pick<UserRow, "id" | "role" | "rewardBalanceMinor">;
  standing: CustomerStanding;
  service: ServiceType;
  couponCode?: string | null;
};

/** The one place that prices, for a quote and for Confirm alike. */
export async function priceOrder(
  db: Db,
  { customer, standing, service, couponCode }: Order,
  now: number,
): Promise<Price> {
  const coupon = couponCode
    ? await judgeCoupon(
        db,
        couponCode,
        customer.id,
        service.basePriceMinor,
        now,
      )
    : undefined;
  const creditMinor = customer.rewardBalanceMinor + standing.overdueCreditMinor;
  return {
    ...priceBooking(service.basePriceMinor, coupon, creditMinor),
    currency: service.currency,
  };
}

async function priceService(
  { db, clock }: Runtime,
  { id }: Person,
  service: ServiceType,
  couponCode?: string | null,
): Promise<Price> {
  const now = clock.now();
  const customer = found(await findUser(db, "id", id));
  return priceOrder(
    db,
    {
      customer,
      standing: await customerStanding(db, id, null, now),
      service,
      couponCode,
    },
    now,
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
    customer,
    await bookableService(runtime.db, serviceTypeId),
    code,
  );
}

export async function quoteBooking(
  runtime: Runtime,
  customer: Person,
  request: ParsedInput<"POST /bookings/quote">["body"],
): Promise<RouteReply<"POST /bookings/quote">> {
  const service = await bookableService(runtime.db, request.serviceTypeId);
  const price = await priceService(
    runtime,
    customer,
    service,
    request.couponCode,
  );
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
