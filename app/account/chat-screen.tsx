import type { ReactElement } from "react";
import { Screen } from "@/components/ui/screen";

export function ChatScreen(): ReactElement {
  return <Screen title="Chat" />;
}
