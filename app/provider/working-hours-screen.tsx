import type { ReactElement } from "react";
import { HoursScreen } from "@/components/hours/hours-screen";
import { Screen } from "@/components/ui/screen";
import { Loaded } from "@/components/ui/states";
import { useT } from "@/hooks/use-language";
import { editProfile, useProviderProfile } from "@/lib/data/provider-profile";

export function WorkingHoursScreen(): ReactElement {
  const title = useT()("hours.provider.title");
  const profile = useProviderProfile();
  if (!profile.data)
    return (
      <Screen title={title}>
        <Loaded query={profile}>{() => null}</Loaded>
      </Screen>
    );

  const { userId, workingHours, daysOff } = profile.data;
  return (
    <HoursScreen
      title={title}
      owner={{ providerId: userId }}
      stored={{ hours: workingHours, dates: daysOff }}
      save={({ hours, dates }) =>
        editProfile({
          workingHours: hours,
          daysOff: dates,
        })
      }
    />
  );
}
