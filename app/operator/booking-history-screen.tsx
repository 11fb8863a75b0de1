import type { ReactElement } from "react";
import { Screen } from "@/components/ui/screen";

export function BookingHistoryScreen(): ReactElement {
  return <Screen title="BookingHistory" />;
}
