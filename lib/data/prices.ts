import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { api } from "@/lib/api";
import { ApiFailure, failureCode } from "@/lib/api/failure";
import type { Address, RouteReply } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";

/** The price without a coupon, and whether anyone is free now. */
export function useQuote(
  serviceTypeId: string,
  address: Address | undefined,
): UseQueryResult<RouteReply<"POST /bookings/quote">> {
  return useQuery({
    queryKey: ["prices", "quote", serviceTypeId, address],
    queryFn: address
      ? () => api("POST /bookings/quote", { body: { serviceTypeId, address } })
      : skipToken,
    refetchInterval: MINUTE,
    gcTime: 0,
  });
}

/** Whose earlier uses of a coupon count, when an operator books. */
type Caller = { callerPhone: string; address: Address };

async function checkCoupon(
  serviceTypeId: string,
  code: string,
  caller?: Caller,
) {
  try {
    return await (caller
      ? api("POST /bookings/quote", {
          body: { serviceTypeId, couponCode: code, ...caller },
        })
      : api("POST /coupons/check", { body: { serviceTypeId, code } }));
  } catch (error) {
    // Text that could not be a code is an unknown code to the person who typed it.
    throw failureCode(error) === "invalid_request"
      ? new ApiFailure("coupon_unknown")
      : error;
  }
}

export function useCouponPrice(
  serviceTypeId: string,
  code: string | undefined,
  caller?: Caller,
): UseQueryResult<RouteReply<"POST /coupons/check">> {
  return useQuery({
    queryKey: ["prices", "coupon", serviceTypeId, code, caller],
    queryFn: code ? () => checkCoupon(serviceTypeId, code, caller) : skipToken,
    gcTime: 0,
  });
}
