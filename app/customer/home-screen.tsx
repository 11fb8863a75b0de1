import type { ReactElement } from "react";
import { Screen } from "@/components/ui/screen";

export function HomeScreen(): ReactElement {
  return <Screen title="Home" />;
}
