import { queryOptions, useQuery } from "@tanstack/react-query";
import {
  permissionKey,
  readPermission,
  type PermissionName,
} from "@/lib/device/permissions";
import type { PermissionState } from "@/lib/device/types";

export const permissionQuery = (name: PermissionName) =>
  queryOptions({
    queryKey: permissionKey(name),
    queryFn: () => readPermission(name),
  });

/** Undefined until read. Read again whenever the app comes to the front, since the person may have been in Settings. */
export const usePermission = (
  name: PermissionName,
): PermissionState | undefined => useQuery(permissionQuery(name)).data;
