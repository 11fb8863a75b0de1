import type { ReactElement } from "react";
import { HoursScreen } from "@/components/hours/hours-screen";
import { Screen } from "@/components/ui/screen";
import { Loaded } from "@/components/ui/states";
import { useT } from "@/hooks/use-language";
import { openingHoursOf, useFirmSettings } from "@/lib/data/settings";

export function OpeningHoursScreen(): ReactElement {
  const title = useT()("hours.firm.title");
  const settings = useFirmSettings();
  if (settings.data)
    return <HoursScreen title={title} {...openingHoursOf(settings.data)} />;
  return (
    <Screen title={title}>
      <Loaded query={settings}>{() => null}</Loaded>
    </Screen>
  );
}
