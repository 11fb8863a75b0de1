import type { ReactElement } from "react";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { useT } from "@/hooks/use-language";
import { usePermission } from "@/hooks/use-permission";
import { openSystemSettings } from "@/lib/device/links";
import { askPermission, type PermissionName } from "@/lib/device/permissions";
import {
  needsPosition,
  needsPresence,
  useDutyStore,
} from "@/lib/duty/duty-store";

/** Asks while the system still would, and after that leads to its settings, where there are any. */
function useRemedy(name: PermissionName): ReactElement | undefined {
  const t = useT();
  const action =
    usePermission(name) === "undetermined"
      ? {
          label: t("provider.notice.allow"),
          onPress: () => askPermission(name).catch(console.warn),
        }
      : openSystemSettings && {
          label: t("provider.notice.openSettings"),
          onPress: openSystemSettings,
        };
  return action && <Button {...action} variant="outlined" compact />;
}

/** What keeps jobs from arriving at all, or the customer from following a trip. */
export function DutyAlarm(): ReactElement | null {
  const t = useT();
  const { duty, trouble } = useDutyStore();
  const location = usePermission("location");
  const remedy = useRemedy("location");
  const needed = duty !== undefined && needsPosition(duty);

  if (location === "denied" || (location === "undetermined" && needed)) {
    return (
      <Banner
        tone="bad"
        icon="map-marker-off-outline"
        title={t("provider.notice.locationTitle")}
        message={t("provider.notice.location")}
      >
        {remedy}
      </Banner>
    );
  }
  if (!trouble || !duty || !needsPresence(duty)) return null;
  return (
    <Banner
      tone="bad"
      title={t("provider.notice.troubleTitle")}
      message={t(`provider.notice.${trouble}`)}
    />
  );
}

export function BackgroundNotice(): ReactElement | null {
  const t = useT();
  const needed = useDutyStore(({ duty }) => duty && needsPosition(duty));
  const location = usePermission("location");
  const background = usePermission("background");
  const remedy = useRemedy("background");

  if (
    !needed ||
    location !== "granted" ||
    !background ||
    background === "granted"
  )
    return null;
  const limit = t("provider.notice.background");
  return remedy ? (
    <Banner
      tone="caution"
      icon="cellphone-marker"
      title={limit}
      message={t("provider.notice.backgroundHint")}
    >
      {remedy}
    </Banner>
  ) : (
    <Banner tone="neutral" icon="cellphone-marker" message={limit} />
  );
}

export function SilenceNotice(): ReactElement | null {
  const t = useT();
  const permission = usePermission("notifications");
  const remedy = useRemedy("notifications");
  if (!permission || permission === "granted") return null;
  return (
    <Banner
      tone="neutral"
      icon="bell-off-outline"
      message={t("provider.notice.notifications")}
    >
      {remedy}
    </Banner>
  );
}
