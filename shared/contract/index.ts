import type * as z from "zod";
import { accountRoutes } from "./accounts";
import { bookingRoutes } from "./bookings";
import { catalogRoutes } from "./catalog";
import { chatRoutes } from "./chat";
import { couponRoutes } from "./coupons";
import type { demoRoutes } from "./demo";
import { diaryRoutes } from "./diary";
import { emergencyRoutes } from "./emergency";
import { healthRoutes } from "./health";
import { installationRoutes } from "./installation";
import { noticeRoutes } from "./notices";
import { operatorBookingRoutes } from "./operator-bookings";
import { paymentRoutes } from "./payments";
import { peopleRoutes } from "./people";
import { placeRoutes } from "./places";
import { providerRoutes } from "./providers";
import { slotRoutes } from "./slots";
import { takingsRoutes } from "./takings";

export const routes = {
  ...installationRoutes,
  ...accountRoutes,
  ...catalogRoutes,
  ...placeRoutes,
  ...bookingRoutes,
  ...providerRoutes,
  ...chatRoutes,
  ...paymentRoutes,
  ...couponRoutes,
  ...emergencyRoutes,
  ...healthRoutes,
  ...operatorBookingRoutes,
  ...diaryRoutes,
  ...noticeRoutes,
  ...slotRoutes,
  ...takingsRoutes,
  ...peopleRoutes,
};

export type Routes = typeof routes & typeof demoRoutes;
export type RouteName = keyof Routes;
type Part = "params" | "query" | "headers" | "body";

/** What a client sends to a route. */
export type RouteInput<Name extends RouteName> = {
  -readonly [P in Part & keyof Routes[Name]]: z.input<Routes[Name][P]>;
};

/** The same, once the server has parsed it. */
export type ParsedInput<Name extends RouteName> = {
  -readonly [P in Part & keyof Routes[Name]]: z.output<Routes[Name][P]>;
};

export type RouteReply<Name extends RouteName> = Routes[Name] extends {
  reply: infer Reply;
}
  ? z.output<Reply>
  : void;

export type * from "./accounts";
export type * from "./bookings";
export type * from "./catalog";
export type * from "./chat";
export type * from "./coupons";
export type * from "./diary";
export type * from "./emergency";
export type * from "./hours";
export type * from "./installation";
export type * from "./notices";
export type * from "./operator-bookings";
export type * from "./payments";
export type * from "./people";
export type * from "./places";
export type * from "./providers";
export type * from "./slots";
export type * from "./socket";
export type * from "./takings";
