import type { ReactElement } from "react";
import { Screen } from "@/components/ui/screen";

export function PaymentMethodsScreen(): ReactElement {
  return <Screen title="PaymentMethods" />;
}
