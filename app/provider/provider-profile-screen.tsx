import type { ReactElement } from "react";
import { Screen } from "@/components/ui/screen";

export function ProviderProfileScreen(): ReactElement {
  return <Screen title="ProviderProfile" />;
}
