import { useQuery } from "@tanstack/react-query";
import { useT } from "@/hooks/use-language";
import { usePermission } from "@/hooks/use-permission";
import { openSystemSettings } from "@/lib/device/links";
import { askPermission, type PermissionName } from "@/lib/device/permissions";
import { batteryLimit } from "@/lib/device/power";
import type { BatteryLimit } from "@/lib/device/types";

export type Remedy = { label: string; onPress: () => unknown };

/** Asks while the system still would, and after that leads to its settings, where there are any. */
export function usePermissionRemedy(name: PermissionName): Remedy | undefined {
  const t = useT();
  if (usePermission(name) === "undetermined")
    return {
      label: t("provider.warning.allow"),
      onPress: () => askPermission(name).catch(console.warn),
    };
  return (
    openSystemSettings && {
      label: t("provider.warning.openSettings"),
      onPress: openSystemSettings,
    }
  );
}

/** Read again whenever the app comes to the front, since the person may have been in Settings. */
export const useBatteryLimit = (): BatteryLimit | null | undefined =>
  useQuery({ queryKey: ["battery-limit"], queryFn: batteryLimit }).data;
