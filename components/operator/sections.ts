import type { IconName } from "@/components/ui/icon";
import type { OperatorDrawerParams } from "@/lib/navigation/screens";

/** The menu's entries, whose icons the screens share. */
export const OPERATOR_ICONS = {
  Attention: "bell-alert-outline",
  Diary: "calendar-month-outline",
  FindBookings: "magnify",
  People: "account-multiple-outline",
  Takings: "chart-bar",
  ServiceTypes: "tools",
  Providers: "account-hard-hat-outline",
  Coupons: "ticket-percent-outline",
  EmergencyContacts: "phone-alert-outline",
  Unpaid: "cash-remove",
  FirmSettings: "domain",
  Setup: "flag-checkered",
  Settings: "cog-outline",
} as const satisfies Record<keyof OperatorDrawerParams, IconName>;
