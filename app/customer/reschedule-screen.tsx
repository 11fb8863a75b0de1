import type { ReactElement } from "react";
import { Screen } from "@/components/ui/screen";

export function RescheduleScreen(): ReactElement {
  return <Screen title="Reschedule" />;
}
