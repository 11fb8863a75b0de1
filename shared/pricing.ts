export type CouponValue = {
  percentOff?: number | null;
  amountOffMinor?: number | null;
};

export type PriceBreakdown = {
  priceMinor: number;
  /** Coupon plus credit. */
  discountMinor: number;
  creditUsedMinor: number;
  totalMinor: number;
};

/** The coupon comes off first, then only as much credit as is needed. */
export function priceBooking(
  priceMinor: number,
  coupon: CouponValue | undefined,
  creditMinor: number,
): PriceBreakdown {
  const couponMinor = Math.min(
    priceMinor,
    coupon?.amountOffMinor ??
      Math.floor((priceMinor * (coupon?.percentOff ?? 0)) / 100),
  );
  const creditUsedMinor = Math.min(creditMinor, priceMinor - couponMinor);
  const discountMinor = couponMinor + creditUsedMinor;
  return {
    priceMinor,
    discountMinor,
    creditUsedMinor,
    totalMinor: priceMinor - discountMinor,
  };
}
