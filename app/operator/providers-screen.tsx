import type { ReactElement } from "react";
import { Screen } from "@/components/ui/screen";

export function ProvidersScreen(): ReactElement {
  return <Screen title="Providers" />;
}
