import type { EmergencyContact } from "@/shared/contract";

export type Contact = Pick<EmergencyContact, "label" | "number">;

/** Named by content rather than by position, so that it still applies to a list that someone else has changed. */
export type ContactChange =
  | { kind: "add" | "remove"; contact: Contact }
  | { kind: "replace"; contact: Contact; by: Contact }
  | { kind: "move"; contact: Contact; before: Contact };

const is = (one: Contact) => (other: Contact) =>
  one.label === other.label && one.number === other.number;

/** Applying a change twice is the same as once. Undefined if the contact being edited is no longer there. */
export function applyContactChange(
  contacts: readonly Contact[],
  change: ContactChange,
): Contact[] | undefined {
  const list = [...contacts];
  const at = list.findIndex(is(change.contact));
  switch (change.kind) {
    case "add":
      return at < 0 ? [...list, change.contact] : list;
    case "remove":
      return list.filter((_, index) => index !== at);
    case "replace":
      if (at < 0) return list.some(is(change.by)) ? list : undefined;
      list[at] = change.by;
      return list;
    case "move": {
      const to = list.findIndex(is(change.before));
      if (at < 0 || to < 0) return undefined;
      if (to < at) list.splice(to, 0, ...list.splice(at, 1));
      return list;
    }
  }
}
