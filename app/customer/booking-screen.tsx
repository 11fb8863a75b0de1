import type { ReactElement } from "react";
import { Screen } from "@/components/ui/screen";

export function BookingScreen(): ReactElement {
  return <Screen title="Booking" />;
}
