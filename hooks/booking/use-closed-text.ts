import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import type { Availability } from "@/lib/booking/availability";
import { MINUTE } from "@/shared/durations";

/** When the firm opens, for as long as it is closed. */
export function useClosedText(
  availability: Availability | undefined,
): string | undefined {
  const t = useT();
  const formats = useFormats();
  const now = useServerNow(MINUTE);
  if (!availability?.closed) return undefined;
  if (!availability.opensAt) return t("booking.coverage.closed");
  if (availability.opensAt <= now) return undefined;
  return t("booking.coverage.closedUntil", {
    time: formats.momentMidSentence(availability.opensAt, availability, now),
  });
}
