import * as z from "zod";

/** For a PATCH that a stale screen may send. */
export const previousField = z
  .record(z.string(), z.unknown())
  .optional()
  .describe(
    "The values that the editor saw. If a field being set has another value by now, the reply is edit_conflict and nothing changes.",
  );
