import { expect, test } from "vitest";
import {
  BOOKING_STATUSES,
  isLegalMove,
  isOpen,
  mayCancel,
  mayReschedule,
  nextStep,
} from "@/shared/statuses";

const where = (holds) => BOOKING_STATUSES.filter((status) => holds(status));
const OPEN = ["requested", "accepted", "en_route", "arrived", "in_progress"];

test("these are all the legal moves", () => {
  expect(
    Object.fromEntries(
      BOOKING_STATUSES.map((from) => [
        from,
        where((to) => isLegalMove(from, to)),
      ]),
    ),
  ).toEqual({
    requested: ["accepted", "cancelled", "expired"],
    accepted: ["en_route", "cancelled"],
    en_route: ["arrived", "cancelled"],
    arrived: ["in_progress", "cancelled"],
    in_progress: ["completed", "cancelled"],
    completed: [],
    cancelled: [],
    expired: [],
  });
});

test("a provider has a next step only on an open job that is theirs", () => {
  expect(where(isOpen)).toEqual(OPEN);
  expect(where(nextStep)).toEqual(OPEN.slice(1));
});

test("the customer cancels until arrival, and an operator until the end", () => {
  expect(where((status) => mayCancel("customer", status))).toEqual([
    "requested",
    "accepted",
    "en_route",
  ]);
  expect(where((status) => mayCancel("operator", status))).toEqual(OPEN);
});

test("a trip under way can be rescheduled only when it is late", () => {
  expect(where((status) => mayReschedule(status, false))).toEqual([
    "requested",
    "accepted",
  ]);
  expect(mayReschedule("en_route", true)).toBe(true);
});
