import type { ReactElement } from "react";
import { Screen } from "@/components/ui/screen";

export function ServiceTypesScreen(): ReactElement {
  return <Screen title="ServiceTypes" />;
}
