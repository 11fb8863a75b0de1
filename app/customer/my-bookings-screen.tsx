import type { ReactElement } from "react";
import { Screen } from "@/components/ui/screen";

export function MyBookingsScreen(): ReactElement {
  return <Screen title="MyBookings" />;
}
