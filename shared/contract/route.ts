import type * as z from "zod";
import type { Role } from "../vocabulary";

/** Keyed by method and path, such as "POST /bookings/:id/cancel". */
export type RouteTable = Record<
  `${"GET" | "POST" | "PUT" | "PATCH" | "DELETE"} /${string}`,
  RouteSpec
>;

export type RouteSpec = {
  summary: string;
  /** "anyone" needs no token. */
  access: "anyone" | readonly Role[];
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** Lower-case names. */
  headers?: z.ZodObject;
  body?: z.ZodType;
  /** Without one, the reply is 204. */
  reply?: z.ZodType;
  /** Which side of the exchange is an image's bytes rather than JSON. */
  image?: "body" | "reply";
  /** The reply is a CSV file, sent as it is read. */
  csv?: true;
  /** A repeated Idempotency-Key creates nothing more. Set by `createsOnce`. */
  once?: true;
};
