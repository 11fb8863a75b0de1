import { useFormRules } from "./use-form-rules";
import { useFormats } from "./use-formats";

/** Groups a number's digits, and keeps it on one line, left to right. In a browser the grouping follows a download. */
export function useFormatPhone(): (phone: string) => string {
  const { ltr } = useFormats();
  const rules = useFormRules();
  return (phone) =>
    ltr(rules?.groupedPhone(phone).replaceAll(" ", "\u00a0") ?? phone);
}
