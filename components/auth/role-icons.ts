import type { IconName } from "@/components/ui/icon";
import type { Tone } from "@/constants/theme";
import type { Role } from "@/shared/vocabulary";

export const ROLE_ICONS: Record<Role, { icon: IconName; tone: Tone }> = {
  customer: { icon: "home-variant", tone: "brand" },
  provider: { icon: "toolbox", tone: "info" },
  operator: { icon: "office-building-cog", tone: "violet" },
};
