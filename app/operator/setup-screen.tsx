import type { ReactElement } from "react";
import { Screen } from "@/components/ui/screen";

export function SetupScreen(): ReactElement {
  return <Screen title="Setup" />;
}
