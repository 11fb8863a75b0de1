import type { ReactElement } from "react";
import { Screen } from "@/components/ui/screen";

export function RateScreen(): ReactElement {
  return <Screen title="Rate" />;
}
