// A browser gives no position to a page that is not open.
import type * as Phone from "./background-location";

export const onBackgroundFix: typeof Phone.onBackgroundFix = () => {};
export const backgroundPermission: typeof Phone.backgroundPermission =
  async () => "denied";
export const askBackgroundPermission = backgroundPermission;
export const startBackgroundUpdates: typeof Phone.startBackgroundUpdates =
  async () => false;
export const stopBackgroundUpdates: typeof Phone.stopBackgroundUpdates =
  async () => {};
