import type { ReactElement } from "react";
import { Screen } from "@/components/ui/screen";

export function EmergencyScreen(): ReactElement {
  return <Screen title="Emergency" />;
}
