import type { ReactElement } from "react";
import { Screen } from "@/components/ui/screen";

export function UnpaidScreen(): ReactElement {
  return <Screen title="Unpaid" />;
}
