import type { ReactElement } from "react";
import { BaseRow } from "@/components/address/base-row";
import { HoursScreen } from "@/components/hours/hours-screen";
import { Screen } from "@/components/ui/screen";
import { Loaded } from "@/components/ui/states";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { editProvider, useProvider } from "@/lib/data/providers";
import type { ScreenProps } from "@/lib/navigation/screens";

export function ProviderHoursScreen({
  route: { params },
}: ScreenProps<"ProviderHours">): ReactElement {
  const title = useT()("hours.provider.title");
  const formats = useFormats();
  const query = useProvider(params.userId);
  if (!query.data)
    return (
      <Screen title={title}>
        <Loaded query={query}>{() => null}</Loaded>
      </Screen>
    );

  const { workingHours, daysOff } = query.data;
  return (
    <HoursScreen
      title={title}
      subtitle={formats.personName(query.data)}
      owner={{ providerId: params.userId }}
      stored={{ hours: workingHours, dates: daysOff }}
      save={({ hours, dates }) =>
        editProvider({
          params,
          body: {
            workingHours: hours,
            daysOff: dates,
            previous: { workingHours, daysOff },
          },
        })
      }
    >
      <BaseRow
        base={query.data.base}
        onChange={(base) => editProvider({ params, body: { base } })}
      />
    </HoursScreen>
  );
}
