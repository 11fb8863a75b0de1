import type { routes } from "@/shared/contract";
import type { Handlers } from "../handler-types";
import { accountHandlers } from "./accounts";
import { bookingHandlers } from "./bookings";
import { couponHandlers } from "./coupons";
import { diaryHandlers } from "./diary";
import { firmHandlers } from "./firm";
import { healthHandlers } from "./health";
import { noticeHandlers } from "./notices";
import { operatorBookingHandlers } from "./operator-bookings";
import { paymentHandlers } from "./payments";
import { peopleHandlers } from "./people";
import { placeHandlers } from "./places";
import { providerHandlers } from "./providers";
import { slotHandlers } from "./slots";
import { takingsHandlers } from "./takings";

export const apiHandlers: Handlers<typeof routes> = {
  ...accountHandlers,
  ...bookingHandlers,
  ...firmHandlers,
  ...paymentHandlers,
  ...placeHandlers,
  ...providerHandlers,
  ...couponHandlers,
  ...healthHandlers,
  ...operatorBookingHandlers,
  ...diaryHandlers,
  ...noticeHandlers,
  ...slotHandlers,
  ...takingsHandlers,
  ...peopleHandlers,
};
