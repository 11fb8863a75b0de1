import { useQuery } from "@tanstack/react-query";
import {
  permissionKey,
  readPermission,
  type PermissionName,
} from "@/lib/device/permissions";
import type { PermissionState } from "@/lib/device/types";

/** Undefined until read. Read again whenever the app comes to the front, since the person may have been in Settings. */
export function usePermission(
  name: PermissionName,
): PermissionState | undefined {
  return useQuery({
    queryKey: permissionKey(name),
    queryFn: () => readPermission(name),
  }).data;
}
