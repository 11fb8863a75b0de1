import { openAlarmSettings } from "@/lib/device/power";
import { createPersonalStore } from "@/lib/session/personal-store";

/** The app cannot read Android's alarm setting, so it advises until the provider has been there. */
export const useAlarmAdvice = createPersonalStore("alarm-advice", {
  followed: false,
});

export function followAlarmAdvice(): void {
  useAlarmAdvice.setState({ followed: true });
  openAlarmSettings().catch(console.warn);
}
