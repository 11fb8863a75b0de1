import type { ReactElement } from "react";
import { BaseRow } from "@/components/address/base-row";
import { IdentityCard } from "@/components/provider/identity-card";
import { RadiusPicker } from "@/components/provider/radius-picker";
import {
  AlertCheckRow,
  WorkingHoursRow,
} from "@/components/provider/work-rows";
import { Badge } from "@/components/ui/badge";
import { Banner } from "@/components/ui/banner";
import { ChoiceRow } from "@/components/ui/choice-row";
import { GroupLabel } from "@/components/ui/group-label";
import { ServiceTile } from "@/components/ui/icon-tile";
import { Screen } from "@/components/ui/screen";
import { EmptyCard, Loaded } from "@/components/ui/states";
import { useFailureText } from "@/hooks/use-failure";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import {
  editProfile,
  useProviderProfile,
  useWorkChoices,
} from "@/lib/data/provider-profile";
import { useServiceTypes } from "@/lib/data/service-types";
import { refresh } from "@/lib/query/client";
import type { ProviderProfile } from "@/shared/contract";

function ServiceChoices({
  chosen,
  onChange,
}: {
  chosen: string[];
  onChange: (ids: string[]) => void;
}): ReactElement {
  const t = useT();
  const formats = useFormats();
  const toggle = (id: string) =>
    onChange(
      chosen.includes(id)
        ? chosen.filter((other) => other !== id)
        : [...chosen, id],
    );
  return (
    <Loaded query={useServiceTypes()}>
      {(services) =>
        services.length === 0 ? (
          <EmptyCard
            icon="tools"
            title={t("provider.profile.noServices")}
            message={t("provider.profile.noServicesHint")}
          />
        ) : (
          services.map((service) => (
            <ChoiceRow
              key={service.id}
              role="checkbox"
              leading={<ServiceTile service={service} />}
              title={formats.serviceName(service)}
              caption={formats.serviceTerms(service)}
              selected={chosen.includes(service.id)}
              onPress={() => toggle(service.id)}
            />
          ))
        )
      }
    </Loaded>
  );
}

function ProfileEditor({
  profile,
}: {
  profile: ProviderProfile;
}): ReactElement {
  const t = useT();
  const { choices, change, saved, error } = useWorkChoices(profile);
  const failure = useFailureText(error);
  return (
    <Screen
      title={t("common.tabs.profile")}
      action={
        saved && <Badge label={t("common.saved")} tone="good" icon="check" />
      }
      footer={
        failure ? (
          <Banner
            tone="bad"
            title={t("provider.profile.notSaved")}
            message={failure}
          />
        ) : null
      }
      onRefresh={refresh}
    >
      <IdentityCard {...profile} />
      <WorkingHoursRow hours={profile.workingHours} />
      <BaseRow base={profile.base} onChange={(base) => editProfile({ base })} />
      <AlertCheckRow />
      <GroupLabel label={t("provider.profile.services")} />
      <ServiceChoices
        chosen={choices.serviceTypeIds}
        onChange={(serviceTypeIds) => change({ serviceTypeIds })}
      />
      <GroupLabel label={t("provider.profile.radius")} />
      <RadiusPicker
        km={choices.radiusKm}
        onChange={(radiusKm) => change({ radiusKm })}
      />
    </Screen>
  );
}

export function ProviderProfileScreen(): ReactElement {
  const t = useT();
  const profile = useProviderProfile();
  if (profile.data) return <ProfileEditor profile={profile.data} />;
  return (
    <Screen title={t("common.tabs.profile")}>
      <Loaded query={profile}>{() => null}</Loaded>
    </Screen>
  );
}
