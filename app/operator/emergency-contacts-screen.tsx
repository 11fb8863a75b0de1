import type { ReactElement } from "react";
import { Screen } from "@/components/ui/screen";

export function EmergencyContactsScreen(): ReactElement {
  return <Screen title="EmergencyContacts" />;
}
