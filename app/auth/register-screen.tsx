import type { ReactElement } from "react";
import { Screen } from "@/components/ui/screen";

export function RegisterScreen(): ReactElement {
  return <Screen title="Register" />;
}
