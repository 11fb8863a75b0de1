import type { ReactElement } from "react";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Chip } from "@/components/ui/chip";
import { ChoiceGroup } from "@/components/ui/choice-row";
import { GroupLabel } from "@/components/ui/group-label";
import type { HoursForm } from "@/hooks/hours/use-hours-form";
import { useT } from "@/hooks/use-language";
import { sameHours, usualWeek } from "@/lib/hours/week";
import { DatesOff } from "./dates-off";
import { WeekEditor } from "./week-editor";

/** The week and the dates off, of the firm or of a provider. It opens no sheet, so it may stand in one. */
export function HoursFields({ form }: { form: HoursForm }): ReactElement {
  const t = useT();
  const { whose, hours, setHours } = form;
  return (
    <>
      <AppText muted>{t(`hours.${whose}.hint`)}</AppText>
      <ChoiceGroup label={t(`hours.${whose}.title`)} inline>
        <Chip
          label={t("hours.usualWeek")}
          selected={sameHours(hours, usualWeek())}
          onPress={() => setHours(usualWeek())}
        />
        <Chip
          label={t(`hours.${whose}.always`)}
          selected={hours === null}
          onPress={() => setHours(null)}
        />
      </ChoiceGroup>
      {hours && (
        <WeekEditor
          week={hours}
          onChange={setHours}
          offLabel={t(`hours.${whose}.off`)}
        />
      )}
      {hours?.length === 0 && (
        <Banner tone="caution" message={t("hours.emptyWeek")} />
      )}
      <GroupLabel label={t(`hours.${whose}.dates`)} />
      <DatesOff
        dates={form.dates}
        onMark={form.markDates}
        addLabel={t(`hours.${whose}.addDates`)}
      />
    </>
  );
}
