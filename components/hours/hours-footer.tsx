import type { ReactElement } from "react";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { FailureBanner } from "@/components/ui/failure-banner";
import { Row } from "@/components/ui/layout";
import type { HoursForm } from "@/hooks/hours/use-hours-form";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { describeHours } from "@/lib/hours/week";
import { AffectedTimes } from "./affected-times";

/** Save, which first shows the booked times that the change affects, if there are any. */
export function HoursFooter({ form }: { form: HoursForm }): ReactElement {
  const t = useT();
  const formats = useFormats();

  if (form.affected)
    return (
      <>
        <AffectedTimes times={form.affected} />
        <Row wrap>
          <Button
            label={t("common.discard.cancel")}
            variant="outlined"
            onPress={form.keepEditing}
            half
          />
          <Button
            label={t("hours.affected.saveAnyway")}
            onPress={form.saveAnyway}
            half
          />
        </Row>
      </>
    );
  return (
    <>
      {form.savedElsewhere !== undefined && (
        <Banner
          tone="caution"
          message={t("hours.changedElsewhere", {
            hours: describeHours(form.savedElsewhere, formats, t),
          })}
        />
      )}
      <FailureBanner error={form.error} />
      <Button
        label={t("common.save")}
        loading={form.saving}
        onPress={() => form.submit()}
      />
    </>
  );
}
