import type { ReactElement } from "react";
import { OtherFreeTimes } from "@/components/schedule/other-free-times";
import { Button } from "@/components/ui/button";
import { useOpenForm } from "@/hooks/booking/use-open-form";
import { useT } from "@/hooks/use-language";
import { useBooking } from "@/lib/data/bookings";
import { markNoticesSeen } from "@/lib/data/notices";
import { navigationRef as app } from "@/lib/navigation/navigation-ref";
import type { Notice } from "@/shared/contract";

const OPEN = {
  booking: (bookingId) => app.navigate("BookingStatus", { bookingId }),
  otherTime: (bookingId) => app.navigate("Reschedule", { bookingId }),
  rate: (bookingId) => app.navigate("Rate", { bookingId }),
  chat: (bookingId) => app.navigate("Chat", { bookingId }),
  job: (bookingId) => app.navigate("Job", { bookingId }),
  details: (bookingId) => app.navigate("BookingDetails", { bookingId }),
  rewards: () => app.navigate("CustomerTabs", { screen: "Rewards" }),
  agenda: () => app.navigate("ProviderTabs", { screen: "Agenda" }),
  profile: () => app.navigate("ProviderTabs", { screen: "ProviderProfile" }),
  hours: () => app.navigate("WorkingHours"),
} satisfies Record<string, (bookingId: string) => void>;

export type Step = keyof typeof OPEN | "bookAgain";
type Props = { notice: Notice; step: Step };

function StepButton({
  notice,
  step,
  take,
}: Props & { take: () => void }): ReactElement {
  const t = useT();
  return (
    <Button
      label={t(`notifications.step.${step}`)}
      variant="tinted"
      compact
      onPress={() => {
        take();
        markNoticesSeen([notice.id]);
      }}
    />
  );
}

function BookAgain(props: Props): ReactElement {
  const { bookingId = "" } = props.notice;
  const booking = useBooking(bookingId).data;
  const { bookAgain } = useOpenForm();
  const take = () => (booking ? bookAgain(booking) : OPEN.booking(bookingId));
  return <StepButton {...props} take={take} />;
}

/** Taking the step dismisses the notice. A booking that has nobody leads with free times. */
export function NextStep(props: Props): ReactElement {
  const { step, notice } = props;
  const { kind, bookingId = "" } = notice;
  return (
    <>
      {(kind === "expired" || step === "otherTime") && (
        <OtherFreeTimes bookingId={bookingId} />
      )}
      {step === "bookAgain" ? (
        <BookAgain {...props} />
      ) : (
        <StepButton {...props} take={() => OPEN[step](bookingId)} />
      )}
    </>
  );
}
