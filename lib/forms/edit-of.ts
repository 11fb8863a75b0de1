import { hashKey } from "@tanstack/react-query";

export type Edit<Fields> = Partial<Fields> & {
  previous: Record<string, unknown>;
};

/**
 * A PATCH's body: the fields that differ from how the editor `opened`, so that another device's
 * change to any other field stays, and the values `seen`, so that one to the same field is noticed.
 */
export function editOf<Fields extends object>(
  edited: Fields,
  opened: Record<string, unknown>,
  seen = opened,
): Edit<Fields> {
  const changed = Object.entries(edited).filter(
    ([field, value]) => hashKey([value]) !== hashKey([opened[field]]),
  );
  return {
    ...(Object.fromEntries(changed) as Partial<Fields>),
    previous: Object.fromEntries(
      changed.map(([field]) => [field, seen[field]]),
    ),
  };
}
