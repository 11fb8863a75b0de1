import { ApiFailure } from "@/lib/api/failure";
import type * as rules from "./rules";

export type FormRules = typeof rules;

/** A browser downloads these on first use. */
export const loadFormRules = (): Promise<FormRules> =>
  import("./rules").catch(() => {
    throw new ApiFailure("unreachable");
  });
