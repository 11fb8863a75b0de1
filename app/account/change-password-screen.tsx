import type { ReactElement } from "react";
import { Screen } from "@/components/ui/screen";

export function ChangePasswordScreen(): ReactElement {
  return <Screen title="ChangePassword" />;
}
