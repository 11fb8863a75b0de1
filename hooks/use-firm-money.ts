import { useInstallation } from "@/lib/data/installation";
import { useFormats } from "./use-formats";

/** Formats an amount in the firm's currency, or gives a dash while that is unknown. */
export function useFirmMoney(): (minor: number) => string {
  const { money } = useFormats();
  const currency = useInstallation().data?.currency;
  return (minor) => (currency ? money(minor, currency) : "–");
}
