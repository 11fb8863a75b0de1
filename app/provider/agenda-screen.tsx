import type { ReactElement } from "react";
import { Screen } from "@/components/ui/screen";

export function AgendaScreen(): ReactElement {
  return <Screen title="Agenda" />;
}
