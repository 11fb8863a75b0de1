import type { IconName } from "@/components/ui/icon";
import type { Tone } from "@/constants/theme";
import type { AccountActionKind, ListedAccount } from "@/shared/contract";

export const ACTION_ICONS: Record<
  AccountActionKind,
  { icon: IconName; tone: Tone }
> = {
  temporary_password: { icon: "lock-reset", tone: "teal" },
  made_operator: { icon: "office-building-cog", tone: "violet" },
  blocked: { icon: "account-cancel-outline", tone: "bad" },
  unblocked: { icon: "account-check-outline", tone: "brand" },
  erased: { icon: "delete-outline", tone: "bad" },
};

export function actionsFor({
  role,
  blocked,
}: ListedAccount): AccountActionKind[] {
  if (blocked) return ["unblocked", "erased"];
  if (role === "operator") return ["blocked"];
  return ["temporary_password", "made_operator", "blocked"];
}
