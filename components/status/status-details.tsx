import type { ReactElement } from "react";
import { FirmContact } from "@/components/firm/firm-contact";
import { Notices } from "@/components/notices/notices";
import { GroupLabel } from "@/components/ui/group-label";
import { useT } from "@/hooks/use-language";
import type { Booking } from "@/shared/contract";
import { isBeforeArrival } from "@/shared/statuses";
import { AssignedProvider } from "./assigned-provider";
import { BookingReceipt } from "./booking-receipt";
import { ConfirmOutcome } from "./confirm-outcome";
import { LiveTrip } from "./live-trip";
import { ReplacementNote } from "./replacement-note";
import { StatusLead } from "./status-lead";
import { StatusTimeline } from "./status-timeline";

/** Something went wrong that only the firm may be able to put right. */
const isStuck = (booking: Booking): boolean =>
  booking.late ||
  booking.status === "expired" ||
  booking.paymentStatus === "unpaid" ||
  (booking.status === "cancelled" && booking.cancelCause !== "customer");

export function StatusDetails({ booking }: { booking: Booking }): ReactElement {
  const t = useT();
  const { status, address, predecessor } = booking;
  const stuck = isStuck(booking);
  // A new name needs explaining too, unless the customer asked for the change.
  const explained =
    status === "requested" ||
    (isBeforeArrival(status) && predecessor?.cause !== "rescheduled");
  return (
    <>
      <ConfirmOutcome booking={booking} />
      {predecessor && explained && <ReplacementNote {...predecessor} />}
      <Notices bookingId={booking.id} />
      <StatusLead booking={booking} />
      <AssignedProvider booking={booking} />
      {stuck && <FirmContact />}
      {address && (status === "accepted" || status === "en_route") && (
        <LiveTrip key={booking.id} booking={booking} pin={address} />
      )}
      <GroupLabel
        label={t(status === "completed" ? "status.receipt" : "status.details")}
      />
      <BookingReceipt booking={booking} />
      {!stuck && <FirmContact />}
      <GroupLabel label={t("status.timeline")} />
      <StatusTimeline booking={booking} />
    </>
  );
}
