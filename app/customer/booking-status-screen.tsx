import type { ReactElement } from "react";
import { Screen } from "@/components/ui/screen";

export function BookingStatusScreen(): ReactElement {
  return <Screen title="BookingStatus" />;
}
