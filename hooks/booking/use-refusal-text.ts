import { useFailureText } from "@/hooks/use-failure";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { failureDetails } from "@/lib/api/failure";
import { useInstallation } from "@/lib/data/installation";

/** A failure's words, with the figure that a refused coupon falls short of. */
export function useRefusalText(error: unknown): string | undefined {
  const t = useT();
  const formats = useFormats();
  const currency = useInstallation().data?.currency;
  const plain = useFailureText(error);
  const { minOrderMinor, validFrom } = failureDetails(error);
  if (minOrderMinor && currency)
    return t("booking.coupon.minimum", {
      amount: formats.money(minOrderMinor, currency),
    });
  return validFrom
    ? t("booking.coupon.startsAt", { time: formats.dayAndTime(validFrom) })
    : plain;
}
