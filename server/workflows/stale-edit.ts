import { isDeepStrictEqual } from "node:util";
import { Failure } from "../failure";

type Fields = Record<string, unknown>;

/** A field that has the wanted value already is no conflict, so an edit can be repeated after a lost reply. */
export function refuseStaleEdit(
  current: Fields,
  changes: Fields,
  previous: Fields = {},
): void {
  const overwrites = Object.keys(changes).some(
    (field) =>
      previous[field] !== undefined &&
      !isDeepStrictEqual(current[field], previous[field]) &&
      !isDeepStrictEqual(current[field], changes[field]),
  );
  if (overwrites) throw new Failure("edit_conflict");
}
