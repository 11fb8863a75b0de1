import type { ServerEvent } from "@/shared/contract";

/** What one server tells the sockets of all of them. */
export type Signal =
  | { kind: "event"; userId: string; event: ServerEvent }
  | { kind: "tokens_revoked"; userId: string }
  /** Signals may have been lost, or the clock has jumped. */
  | { kind: "resync" };
