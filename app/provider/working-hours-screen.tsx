import type { ReactElement } from "react";
import { HoursFields } from "@/components/hours/hours-fields";
import { HoursFooter } from "@/components/hours/hours-footer";
import { Screen } from "@/components/ui/screen";
import { Loaded } from "@/components/ui/states";
import { useHoursForm } from "@/hooks/hours/use-hours-form";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useT } from "@/hooks/use-language";
import { editProfile, useProviderProfile } from "@/lib/data/provider-profile";
import { showToast } from "@/lib/device/toast";
import type { ProviderProfile } from "@/shared/contract";

function WorkingHoursForm({
  userId,
  workingHours,
  daysOff,
}: ProviderProfile): ReactElement {
  const t = useT();
  const form = useHoursForm({
    owner: { providerId: userId },
    stored: { hours: workingHours, dates: daysOff },
    save: ({ hours, dates }) =>
      editProfile({
        workingHours: hours,
        daysOff: dates,
        previous: { workingHours, daysOff },
      }),
    onSaved: () => {
      showToast(t("common.saved"));
      leave();
    },
  });
  const leave = useDiscardGuard(form.edited);
  return (
    <Screen
      title={t("hours.provider.title")}
      footer={<HoursFooter form={form} />}
    >
      <HoursFields form={form} />
    </Screen>
  );
}

export function WorkingHoursScreen(): ReactElement {
  const t = useT();
  const profile = useProviderProfile();
  if (profile.data) return <WorkingHoursForm {...profile.data} />;
  return (
    <Screen title={t("hours.provider.title")}>
      <Loaded query={profile}>{() => null}</Loaded>
    </Screen>
  );
}
