import { useEffect, useState } from "react";
import { loadFormRules, type FormRules } from "@/lib/forms/load-rules";
import { useConnection } from "./use-connection";

/** Undefined until a browser has downloaded them, which is tried again when the connection returns. */
export function useFormRules(): FormRules | undefined {
  const [rules, setRules] = useState<FormRules>();
  const connection = useConnection();
  useEffect(() => {
    loadFormRules().then(setRules, () => undefined);
  }, [connection]);
  return rules;
}
