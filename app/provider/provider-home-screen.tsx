import type { ReactElement } from "react";
import { Screen } from "@/components/ui/screen";

export function ProviderHomeScreen(): ReactElement {
  return <Screen title="ProviderHome" />;
}
