import type { ReactElement } from "react";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { SwitchRow } from "@/components/ui/switch-row";
import { useBookings } from "@/lib/data/bookings";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useOnlineSwitch } from "@/hooks/provider/use-online-switch";
import { useDutyStore } from "@/lib/duty/duty-store";
import type { ProviderProfile } from "@/shared/contract";

export function OnlineCard({
  online,
  radiusKm,
}: ProviderProfile): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { set, switching, failure } = useOnlineSwitch(online);
  const hasJobs = Boolean(useBookings("upcoming").total);
  const onSite = useDutyStore(({ duty }) => duty?.onSite);

  function caption(): string {
    if (switching) return t("provider.online.switching");
    if (!online)
      return t(
        hasJobs ? "provider.online.offWithJobs" : "provider.online.offHint",
      );
    if (onSite) return t("provider.online.onSite");
    return t("provider.online.within", {
      distance: formats.distance(radiusKm),
    });
  }

  return (
    <>
      <Card tone={online ? "brand" : undefined}>
        <SwitchRow
          accessibilityLabel={t("provider.online.label")}
          icon={online ? "access-point" : "access-point-off"}
          tone={online ? "brand" : "neutral"}
          title={t(online ? "provider.online.on" : "provider.online.off")}
          caption={caption()}
          value={online}
          disabled={switching}
          onChange={set}
        />
      </Card>
      {failure && <Banner tone="bad" message={failure} />}
    </>
  );
}
