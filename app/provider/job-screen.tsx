import { useState, type ReactElement } from "react";
import { AddressDetails } from "@/components/address/address-details";
import { CancelWithReasonSheet } from "@/components/bookings/cancel-with-reason-sheet";
import { PlaceMap } from "@/components/map/place-map";
import { Notices } from "@/components/notices/notices";
import { CashSheet } from "@/components/provider/cash-sheet";
import {
  PocketWarning,
  PositionWarning,
} from "@/components/provider/duty-warnings";
import {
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
import { useOffers } from "@/hooks/provider/use-offers";
import { openTarget } from "@/lib/alerts/targets";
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
      <Notices bookingId={job.id} />
      {travelling && <PositionWarning />}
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
        <AddressDetails booking={job} />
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
      {travelling && <PocketWarning />}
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

/** This screen hides the tab bar, whose badge would lead to an offer. */
function NewOfferButton(): ReactElement | null {
  const t = useT();
  if (useOffers().open.length === 0) return null;
  return (
    <Button
      label={t("provider.offer.view")}
      icon="bell-ring-outline"
      tone="orange"
      compact
      onPress={() => openTarget({ screen: "home" }, "provider")}
    />
  );
}

export function JobScreen({ route }: ScreenProps<"Job">): ReactElement {
  const t = useT();
  const booking = useBooking(route.params.bookingId);
  const job = booking.data;
  const [cashJobId, setCashJobId] = useState<string>();
  return (
    <Screen
      title={t("provider.job.title")}
      action={<NewOfferButton />}
      onRefresh={booking.refetch}
      footer={
        job &&
        isOpen(job.status) && (
          <StepButton jobId={job.id} onCashDue={setCashJobId} />
        )
      }
    >
      <Loaded query={booking}>{(loaded) => <JobDetails job={loaded} />}</Loaded>
      {cashJobId && (
        <CashSheet jobId={cashJobId} onClose={() => setCashJobId(undefined)} />
      )}
    </Screen>
  );
}
