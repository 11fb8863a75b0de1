import { useState, type ReactElement } from "react";
import { CancelWithReasonSheet } from "@/components/bookings/cancel-with-reason-sheet";
import { PlaceMap } from "@/components/map/place-map";
import {
  BackgroundNotice,
  DutyAlarm,
} from "@/components/provider/duty-notices";
import {
  AddressFact,
  CustomerFact,
  PaymentFact,
  ServiceFact,
} from "@/components/provider/job-facts";
import { JobLead } from "@/components/provider/job-lead";
import { StepButton } from "@/components/provider/step-button";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Quote } from "@/components/ui/quote";
import { RowContent } from "@/components/ui/row-content";
import { Screen } from "@/components/ui/screen";
import { Loaded } from "@/components/ui/states";
import { STATUS_TONES } from "@/constants/theme";
import { useBooking } from "@/lib/data/bookings";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useDutyStore } from "@/lib/duty/duty-store";
import type { ScreenProps } from "@/lib/navigation/screens";
import type { Booking } from "@/shared/contract";
import { isOpen, mayCancel } from "@/shared/statuses";

function JobDetails({ job }: { job: Booking }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const here = useDutyStore((state) => state.here);
  const [cancelling, setCancelling] = useState(false);
  const travelling = job.status === "en_route";
  const cancellable = mayCancel("provider", job.status);

  return (
    <>
      <Card tone={job.late ? "bad" : STATUS_TONES[job.status]}>
        <JobLead job={job} />
      </Card>
      {travelling && <DutyAlarm />}
      {job.cancelReason ? (
        <Quote label={t("provider.job.reason")} text={job.cancelReason} />
      ) : null}
      {job.rating && (
        <Card>
          <RowContent
            icon="star"
            tone="caution"
            title={t("provider.job.rated", { stars: job.rating.stars })}
            caption={formats.userText(job.rating.comment ?? "")}
          />
        </Card>
      )}
      <Card>
        <ServiceFact job={job} />
        <PaymentFact job={job} />
        {job.note ? (
          <Quote label={t("provider.job.note")} text={job.note} />
        ) : null}
        <AddressFact job={job} />
        {job.address && isOpen(job.status) && (
          <PlaceMap
            pin={job.address}
            provider={travelling ? here : undefined}
            height={210}
          />
        )}
      </Card>
      {job.customer && (
        <Card>
          <CustomerFact job={job} />
        </Card>
      )}
      {travelling && <BackgroundNotice />}
      {cancellable && (
        <Button
          label={t("provider.cancel.open")}
          variant="plain"
          tone="bad"
          testID="cancel-job"
          onPress={() => setCancelling(true)}
        />
      )}
      {cancelling && cancellable && (
        <CancelWithReasonSheet
          booking={job}
          by="provider"
          onClose={() => setCancelling(false)}
        />
      )}
    </>
  );
}

export function JobScreen({ route }: ScreenProps<"Job">): ReactElement {
  const t = useT();
  const booking = useBooking(route.params.bookingId);
  const job = booking.data;
  return (
    <Screen
      title={t("provider.job.title")}
      onRefresh={booking.refetch}
      footer={job && isOpen(job.status) && <StepButton job={job} />}
    >
      <Loaded query={booking}>{(loaded) => <JobDetails job={loaded} />}</Loaded>
    </Screen>
  );
}
