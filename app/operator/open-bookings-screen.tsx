import type { ReactElement } from "react";
import { Screen } from "@/components/ui/screen";

export function OpenBookingsScreen(): ReactElement {
  return <Screen title="OpenBookings" />;
}
