import { useState, type ReactElement } from "react";
import { FirmDetailsRow } from "@/components/firm/firm-details-row";
import { HoursQuestion } from "@/components/firm/hours-question";
import { OpeningHoursRow } from "@/components/firm/opening-hours-row";
import { StarterForm } from "@/components/firm/starter-form";
import { OPERATOR_ICONS } from "@/components/operator/sections";
import { Banner } from "@/components/ui/banner";
import { GroupLabel } from "@/components/ui/group-label";
import type { IconName } from "@/components/ui/icon";
import { Screen } from "@/components/ui/screen";
import { SettingsRow } from "@/components/ui/settings-row";
import { Loaded } from "@/components/ui/states";
import { useOpenSection } from "@/hooks/operator/use-open-section";
import { useSetup, type Setup } from "@/hooks/operator/use-setup";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";

const mark = (done: unknown, icon: IconName) =>
  done
    ? ({ icon: "check-circle", tone: "good" } as const)
    : ({ icon, tone: "caution" } as const);

function Steps({ settings, done, nextStep, unstaffed }: Setup): ReactElement {
  const t = useT();
  const formats = useFormats();
  const openSection = useOpenSection();

  return (
    <>
      {!nextStep && (
        <Banner
          tone="good"
          title={t("operator.setup.ready")}
          message={t("operator.setup.readyHint")}
        />
      )}
      {done.hours ? (
        <OpeningHoursRow settings={settings} {...mark(true, "clock-outline")} />
      ) : (
        <HoursQuestion settings={settings} />
      )}
      <FirmDetailsRow
        settings={settings}
        {...mark(settings.name && settings.phone, OPERATOR_ICONS.FirmSettings)}
      />
      <SettingsRow
        {...mark(done.services, OPERATOR_ICONS.ServiceTypes)}
        title={t(
          done.services
            ? "operator.setup.servicesDone"
            : "operator.setup.allOff",
        )}
        caption={t("operator.setup.editServices")}
        onPress={() => openSection("ServiceTypes")}
      />
      <SettingsRow
        {...mark(done.provider, OPERATOR_ICONS.Providers)}
        title={t(
          done.provider
            ? "operator.setup.providerDone"
            : "operator.setup.provider",
        )}
        caption={t("operator.providers.noneHint")}
        onPress={() => openSection("Providers")}
      />
      {done.provider && unstaffed.length > 0 && (
        <Banner
          tone="caution"
          title={t("operator.setup.unstaffed", {
            services: unstaffed.map(formats.serviceName).join(" · "),
          })}
          message={t("operator.setup.unstaffedHint")}
        />
      )}
      <GroupLabel label={t("operator.setup.optional")} />
      <SettingsRow
        icon="gift-outline"
        tone="violet"
        title={t("operator.firm.referral")}
        caption={t("operator.firm.referralHint")}
        onPress={() => openSection("FirmSettings")}
      />
      <SettingsRow
        icon={OPERATOR_ICONS.EmergencyContacts}
        tone="bad"
        title={t("operator.sections.EmergencyContacts")}
        caption={t("operator.setup.checkContacts")}
        onPress={() => openSection("EmergencyContacts")}
      />
    </>
  );
}

export function SetupScreen(): ReactElement {
  const t = useT();
  // The form adds several services, and must outlast the first one's arrival.
  const [starting, setStarting] = useState(false);
  return (
    <Screen title={t("operator.sections.Setup")}>
      <Loaded query={useSetup()}>
        {(setup) =>
          setup.isNew || starting ? (
            <StarterForm
              firmCurrency={setup.settings.currency}
              onUnderWay={setStarting}
            />
          ) : (
            <Steps {...setup} />
          )
        }
      </Loaded>
    </Screen>
  );
}
