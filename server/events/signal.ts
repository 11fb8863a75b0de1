import type { ServerEvent } from "@/shared/contract";

export type Audience = { userId: string } | "operators" | "everyone";

/** What one server tells the sockets of all of them, or its own worker. */
export type Signal =
  | { kind: "event"; to: Audience; event: ServerEvent }
  | { kind: "tokens_revoked"; userId: string }
  /** Signals may have been lost, or the clock has jumped. */
  | { kind: "resync" }
  /** It stays on this server. */
  | { kind: "work_due" };
