import type { ReactElement } from "react";
import { Screen } from "@/components/ui/screen";

export function RewardsScreen(): ReactElement {
  return <Screen title="Rewards" />;
}
