import type { ComponentProps, ReactElement } from "react";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import {
  useBatteryLimit,
  usePermissionRemedy,
  type Remedy,
} from "@/hooks/provider/use-phone-settings";
import { useT } from "@/hooks/use-language";
import { usePermission } from "@/hooks/use-permission";
import { alarmsNeedAllowing, openBatterySettings } from "@/lib/device/power";
import { useSoundNeedsTap } from "@/lib/device/ring-player";
import { followAlarmAdvice, useAlarmAdvice } from "@/lib/duty/alarm-advice";
import {
  needsPosition,
  needsPresence,
  useDutyStore,
} from "@/lib/duty/duty-store";

function Warning({
  remedy,
  ...banner
}: ComponentProps<typeof Banner> & { remedy?: Remedy }): ReactElement {
  return (
    <Banner tone={remedy ? "caution" : "neutral"} {...banner}>
      {remedy && <Button {...remedy} variant="outlined" compact />}
    </Banner>
  );
}

/** What keeps jobs from arriving at all, or the customer from following a trip. */
export function PositionWarning(): ReactElement | null {
  const t = useT();
  const { duty, trouble } = useDutyStore();
  const location = usePermission("location");
  const remedy = usePermissionRemedy("location");
  const needed = duty !== undefined && needsPosition(duty);

  if (location === "denied" || (location === "undetermined" && needed))
    return (
      <Warning
        tone="bad"
        icon="map-marker-off-outline"
        title={t("provider.warning.locationTitle")}
        message={t("provider.warning.location")}
        remedy={remedy}
      />
    );
  const onTrip = duty?.tripId && trouble?.ping;
  const fault = onTrip || (duty && needsPresence(duty) && trouble?.presence);
  if (!fault) return null;
  return (
    <Warning
      tone="bad"
      title={t(onTrip ? "provider.warning.ping" : "provider.warning.presence")}
      message={t(`provider.warning.${fault}`)}
    />
  );
}

/** What stops offers and tracking while the phone is in a pocket. */
export function PocketWarning(): ReactElement | null {
  const t = useT();
  const frontOnly = useDutyStore((state) => state.frontOnly);
  const remedy = usePermissionRemedy("location");
  const limit = useBatteryLimit();

  if (frontOnly)
    return (
      <Warning
        icon="cellphone-marker"
        title={remedy && t("provider.warning.background")}
        message={t(
          `provider.warning.${remedy ? "backgroundHint" : "background"}`,
        )}
        remedy={remedy}
      />
    );
  if (!limit) return null;
  return (
    <Warning
      icon="battery-alert-variant-outline"
      title={t("provider.warning.battery")}
      message={t(`provider.warning.${limit}`)}
      remedy={{
        label: t("provider.warning.batterySettings"),
        onPress: () => openBatterySettings(limit),
      }}
    />
  );
}

/** What makes an offer silent, or a reminder late. */
export function SoundWarnings(): ReactElement {
  const t = useT();
  const permission = usePermission("notifications");
  const remedy = usePermissionRemedy("notifications");
  const needsTap = useSoundNeedsTap();
  const alarmsSeenTo = useAlarmAdvice(({ followed }) => followed);
  return (
    <>
      {permission && permission !== "granted" && (
        <Warning
          icon="bell-off-outline"
          message={t("provider.warning.notifications")}
          remedy={remedy}
        />
      )}
      {alarmsNeedAllowing() && !alarmsSeenTo && (
        <Warning
          icon="alarm"
          message={t("provider.warning.alarms")}
          remedy={{
            label: t("provider.warning.alarmSettings"),
            onPress: followAlarmAdvice,
          }}
        />
      )}
      {needsTap && (
        <Warning
          tone="caution"
          icon="volume-off"
          message={t("provider.warning.tapForSound")}
        />
      )}
    </>
  );
}
