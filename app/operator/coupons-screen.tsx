import type { ReactElement } from "react";
import { Screen } from "@/components/ui/screen";

export function CouponsScreen(): ReactElement {
  return <Screen title="Coupons" />;
}
