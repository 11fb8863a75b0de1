import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { useDesktop } from "@/hooks/operator/use-desktop";
import { usePermissionRemedy } from "@/hooks/provider/use-phone-settings";
import { useT } from "@/hooks/use-language";
import { usePermission } from "@/hooks/use-permission";

/** For a header, while notifications are off and can be switched on from here. */
export function AllowAlertsButton(): ReactElement | null {
  const t = useT();
  const desktop = useDesktop();
  const permission = usePermission("notifications");
  const remedy = usePermissionRemedy("notifications");
  if (!permission || permission === "granted" || !remedy) return null;
  const button = {
    icon: "bell-off-outline",
    tone: "caution",
    label: t("diary.attention.allowAlerts"),
    onPress: remedy.onPress,
  } as const;
  return desktop ? (
    <Button {...button} variant="plain" compact />
  ) : (
    <IconButton {...button} />
  );
}
