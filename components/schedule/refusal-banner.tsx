import type { ReactElement } from "react";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { FailureBanner } from "@/components/ui/failure-banner";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import { failureCode, gotNoReply } from "@/lib/api/failure";
import { whenAt, type AddressZone, type When } from "@/lib/booking/when";
import { MINUTE } from "@/shared/durations";
import { slotRange } from "@/shared/slots";

type Props = {
  error: unknown;
  zone?: AddressZone;
  onChange: (when: When) => void;
};

/** Why Confirm failed. A time outside the limits comes with the nearest one inside them. */
export function RefusalBanner({ error, zone, onChange }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const now = useServerNow(MINUTE);
  const code = failureCode(error);
  if (gotNoReply(error))
    return <Banner tone="bad" message={t("booking.noReply")} />;
  if (!zone || (code !== "schedule_too_soon" && code !== "schedule_too_far"))
    return <FailureBanner error={error} />;

  const tooSoon = code === "schedule_too_soon";
  const nearest = slotRange(zone.offsets, now)[tooSoon ? "suggested" : "last"];
  const look = { compact: true, variant: "outlined", tone: "bad" } as const;
  return (
    <Banner tone="bad" message={t(`errors.${code}`)}>
      <Button
        {...look}
        label={t("booking.when.useNearest", {
          time: formats.dayAndTime(nearest, zone, now),
        })}
        onPress={() => onChange(whenAt(zone, nearest))}
      />
      {tooSoon && (
        <Button
          {...look}
          label={t("booking.when.useNow")}
          onPress={() => onChange({ scheduled: false })}
        />
      )}
    </Banner>
  );
}
