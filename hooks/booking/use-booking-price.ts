import type { BookingDraft } from "@/lib/booking/drafts";
import { useCouponPrice, useQuote } from "@/lib/data/prices";
import type { Address, RouteReply } from "@/shared/contract";
import type { Coverage } from "@/shared/vocabulary";

export type BookingPrice = {
  /** Undefined until the server has priced exactly what the form holds. */
  price?: RouteReply<"POST /coupons/check">;
  coverage?: Coverage;
  couponCode?: string;
  couponError: unknown;
  checkingCoupon: boolean;
  error: unknown;
};

export function useBookingPrice(
  serviceTypeId: string,
  address: Address | undefined,
  { couponApplied, couponText }: BookingDraft,
  callerPhone?: string,
): BookingPrice {
  const code = (couponApplied && couponText.trim()) || undefined;
  const quote = useQuote(serviceTypeId, address);
  const coupon = useCouponPrice(
    serviceTypeId,
    code,
    callerPhone && address ? { callerPhone, address } : undefined,
  );
  const discounted = coupon.error ? undefined : coupon.data;

  return {
    price: discounted ?? quote.data,
    coverage: quote.data?.coverage,
    couponCode: discounted && code?.toUpperCase(),
    couponError: coupon.error,
    checkingCoupon: coupon.isLoading,
    error: quote.error,
  };
}
