import { queryClient } from "@/lib/query/client";
import {
  askBackgroundPermission,
  backgroundPermission,
} from "./background-location";
import { askLocationPermission, locationPermission } from "./location";
import {
  askNotificationPermission,
  notificationPermission,
} from "./notifications";
import type { PermissionState } from "./types";

const PERMISSIONS = {
  location: { read: locationPermission, ask: askLocationPermission },
  background: { read: backgroundPermission, ask: askBackgroundPermission },
  notifications: {
    read: notificationPermission,
    ask: askNotificationPermission,
  },
};
export type PermissionName = keyof typeof PERMISSIONS;

export const permissionKey = (name: PermissionName): string[] => [
  "permission",
  name,
];

export const readPermission = (
  name: PermissionName,
): Promise<PermissionState> => PERMISSIONS[name].read();

/** Shows the system's question if it still can, and tells every `usePermission` the answer. */
export async function askPermission(
  name: PermissionName,
): Promise<PermissionState> {
  const answer = await PERMISSIONS[name].ask();
  queryClient.setQueryData(permissionKey(name), answer);
  return answer;
}
