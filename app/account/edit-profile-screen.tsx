import type { ReactElement } from "react";
import { Screen } from "@/components/ui/screen";

export function EditProfileScreen(): ReactElement {
  return <Screen title="EditProfile" />;
}
