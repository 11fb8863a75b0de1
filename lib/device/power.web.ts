// A page can neither read these settings nor open them.
import type * as Phone from "./power";

export const batteryLimit: typeof Phone.batteryLimit = async () => null;
export const openBatterySettings: typeof Phone.openBatterySettings =
  async () => {};
export const alarmsNeedAllowing: typeof Phone.alarmsNeedAllowing = () => false;
export const openAlarmSettings: typeof Phone.openAlarmSettings = async () => {};
