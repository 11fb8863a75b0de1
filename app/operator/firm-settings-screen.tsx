import type { ReactElement } from "react";
import { Screen } from "@/components/ui/screen";

export function FirmSettingsScreen(): ReactElement {
  return <Screen title="FirmSettings" />;
}
