import type { ReactElement } from "react";
import { Screen } from "@/components/ui/screen";

export function SignInScreen(): ReactElement {
  return <Screen title="SignIn" />;
}
