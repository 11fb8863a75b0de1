import { useEffect, useState } from "react";
import {
  loadedFormRules,
  loadFormRules,
  type FormRules,
} from "@/lib/forms/load-rules";
import { useConnection } from "./use-connection";

/** Undefined until a browser has downloaded them, which is tried again when the connection returns. */
export function useFormRules(): FormRules | undefined {
  const [rules, setRules] = useState(loadedFormRules);
  const connection = useConnection();
  useEffect(() => {
    loadFormRules().then(setRules, () => undefined);
  }, [connection]);
  return rules;
}
