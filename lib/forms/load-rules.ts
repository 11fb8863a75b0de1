import { ApiFailure } from "@/lib/api/failure";
import type * as rules from "./rules";

export type FormRules = typeof rules;

let loaded: FormRules | undefined;

export const loadedFormRules = (): FormRules | undefined => loaded;

/** A browser downloads these on first use. */
export async function loadFormRules(): Promise<FormRules> {
  return (loaded ??= await import("./rules").catch(() => {
    throw new ApiFailure("unreachable");
  }));
}
