import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { HoursFooter } from "@/components/hours/hours-footer";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { FailureBanner } from "@/components/ui/failure-banner";
import { SettingsRow } from "@/components/ui/settings-row";
import { LoadingState } from "@/components/ui/states";
import { useHoursForm } from "@/hooks/hours/use-hours-form";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { openingHoursOf } from "@/lib/data/settings";
import { describeHours, usualWeek } from "@/lib/hours/week";
import type { FirmSettings } from "@/shared/contract";

/** Set-up's question, which one tap answers. */
export function HoursQuestion({
  settings,
}: {
  settings: FirmSettings;
}): ReactElement {
  const t = useT();
  const formats = useFormats();
  const navigation = useNavigation();
  const form = useHoursForm(openingHoursOf(settings));

  const answers = form.affected ? (
    <HoursFooter form={form} />
  ) : (
    <>
      <FailureBanner error={form.error} />
      <SettingsRow
        icon="calendar-week"
        title={t("hours.usualWeek")}
        caption={describeHours(usualWeek(), formats, t)}
        trailing={null}
        onPress={() => form.submit({ hours: usualWeek() })}
      />
      <SettingsRow
        icon="hours-24"
        title={t("hours.firm.always")}
        caption={t("hours.aroundTheClock")}
        trailing={null}
        onPress={() => form.submit({ hours: null })}
      />
      <SettingsRow
        icon="pencil-outline"
        title={t("operator.setup.otherHours")}
        onPress={() => navigation.navigate("OpeningHours")}
      />
    </>
  );

  return (
    <Card tone="brand">
      <AppText variant="section" heading>
        {t("operator.setup.hours")}
      </AppText>
      <AppText>{t("operator.setup.missing.hours")}</AppText>
      {form.saving ? <LoadingState /> : answers}
    </Card>
  );
}
