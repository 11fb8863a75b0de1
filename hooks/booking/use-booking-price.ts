import { skipToken, useQuery } from "@tanstack/react-query";
import { api } from "@/lib/api";
import { ApiFailure, failureCode } from "@/lib/api/failure";
import type { BookingDraft } from "@/lib/booking/drafts";
import type { Address, RouteReply } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";
import type { Coverage } from "@/shared/vocabulary";

export const PRICES_KEY = ["booking-price"];

type BookingPrice = {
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
): BookingPrice {
  const code = (couponApplied && couponText.trim()) || undefined;
  const quote = useQuery({
    queryKey: [...PRICES_KEY, "quote", serviceTypeId, address],
    queryFn: address
      ? () => api("POST /bookings/quote", { body: { serviceTypeId, address } })
      : skipToken,
    refetchInterval: MINUTE,
    gcTime: 0,
  });
  const coupon = useQuery({
    queryKey: [...PRICES_KEY, "coupon", serviceTypeId, code],
    queryFn: code
      ? () =>
          api("POST /coupons/check", { body: { serviceTypeId, code } }).catch(
            (error: unknown) => {
              // Text that could not be a code is an unknown code to the person who typed it.
              throw failureCode(error) === "invalid_request"
                ? new ApiFailure("coupon_unknown")
                : error;
            },
          )
      : skipToken,
    gcTime: 0,
  });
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
