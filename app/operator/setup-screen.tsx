import type { ReactElement } from "react";
import { OPERATOR_ICONS } from "@/components/operator/sections";
import { StarterForm } from "@/components/operator/starter-form";
import { Banner } from "@/components/ui/banner";
import { GroupLabel } from "@/components/ui/group-label";
import type { IconName } from "@/components/ui/icon";
import { Screen } from "@/components/ui/screen";
import { SettingsRow } from "@/components/ui/settings-row";
import { Loaded } from "@/components/ui/states";
import { useT } from "@/hooks/use-language";
import {
  OPERATOR_POLL,
  operatorKeys,
  useAllServices,
  useSetupStep,
} from "@/hooks/operator/use-operator-data";
import { useOpenSection } from "@/hooks/operator/use-operator-sections";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";

function NextSteps({
  step,
}: {
  step: "services" | "provider" | "done";
}): ReactElement {
  const t = useT();
  const openSection = useOpenSection();
  const hasServices = step !== "services";
  const mark = (done: boolean, icon: IconName) =>
    done
      ? ({ icon: "check-circle", tone: "good" } as const)
      : ({ icon, tone: "caution" } as const);

  return (
    <>
      {step === "done" && (
        <Banner
          tone="good"
          title={t("operator.setup.ready")}
          message={t("operator.setup.readyHint")}
        />
      )}
      <SettingsRow
        {...mark(hasServices, OPERATOR_ICONS.ServiceTypes)}
        title={t(
          hasServices ? "operator.setup.servicesDone" : "operator.setup.allOff",
        )}
        caption={t("operator.setup.editServices")}
        onPress={() => openSection("ServiceTypes")}
      />
      <SettingsRow
        {...mark(step === "done", OPERATOR_ICONS.Providers)}
        title={t(
          step === "done"
            ? "operator.setup.providerDone"
            : "operator.setup.provider",
        )}
        caption={t("operator.providers.noneHint")}
        onPress={() => openSection("Providers")}
      />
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
  const services = useAllServices();
  const step = useSetupStep();
  useRefetchOnFocus(operatorKeys.providers, OPERATOR_POLL);

  return (
    <Screen title={t("operator.sections.Setup")}>
      <Loaded query={services}>
        {({ length }) =>
          length === 0 ? (
            <StarterForm />
          ) : (
            <NextSteps step={step ?? "provider"} />
          )
        }
      </Loaded>
    </Screen>
  );
}
