import type { IconName } from "@/components/ui/icon";
import type { OperatorDrawerParams } from "@/lib/navigation/screens";

/** The drawer's entries in order, whose icons the screens share. */
export const OPERATOR_ICONS = {
  OpenBookings: "clipboard-text-clock-outline",
  ServiceTypes: "tools",
  Providers: "account-hard-hat-outline",
  Coupons: "ticket-percent-outline",
  EmergencyContacts: "phone-alert-outline",
  Unpaid: "cash-remove",
  FirmSettings: "domain",
  Setup: "flag-checkered",
  Settings: "cog-outline",
} as const satisfies Record<keyof OperatorDrawerParams, IconName>;
