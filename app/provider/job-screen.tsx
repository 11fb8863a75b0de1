import type { ReactElement } from "react";
import { Screen } from "@/components/ui/screen";

export function JobScreen(): ReactElement {
  return <Screen title="Job" />;
}
