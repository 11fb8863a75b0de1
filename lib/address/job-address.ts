import type { Address } from "@/shared/contract";
import { greatCircleKm, type Point } from "@/shared/distance";
import { HOUR } from "@/shared/durations";

const SAME_PLACE_KM = 0.04;
const TRAVELLED_KM = { goodFix: 1, poorFix: 10 };
/** Long enough to finish a booking on the way home. */
const CHOICE_TRAVELS_FOR = 2 * HOUR;

/** As close as two fixes taken at one door. */
export const isSamePlace = (
  a: Point | undefined,
  b: Point | undefined,
): boolean =>
  a !== undefined && b !== undefined && greatCircleKm(a, b) < SAME_PLACE_KM;

export type Choice = {
  address: Address;
  /** Where the device was at the time, or else the address itself. */
  madeFrom: Point;
  /** Left out once the app has been restarted. */
  madeAt?: number;
};

/** An old choice gives way to the device's position once the device has travelled. */
export function choiceHolds(
  { madeFrom, madeAt }: Choice,
  fix: Address | undefined,
  now: number,
): boolean {
  if (!fix || (madeAt !== undefined && now - madeAt < CHOICE_TRAVELS_FOR))
    return true;
  return (
    greatCircleKm(madeFrom, fix) <
    TRAVELLED_KM[fix.approximate ? "poorFix" : "goodFix"]
  );
}

/** The earlier address that the device is at, with its street and directions, or else the fix. Only good pins can tell. */
export function addressAtFix(
  fix: Address,
  earlier: readonly Address[],
): Address {
  if (fix.approximate) return fix;
  return (
    earlier.find(
      (address) => !address.approximate && isSamePlace(address, fix),
    ) ?? fix
  );
}
