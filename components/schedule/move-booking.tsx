import { useState, type ReactElement } from "react";
import { BookingListCard } from "@/components/bookings/booking-list-card";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { GroupLabel } from "@/components/ui/group-label";
import { Row } from "@/components/ui/layout";
import { Screen } from "@/components/ui/screen";
import { Loaded } from "@/components/ui/states";
import { useTimeChoice } from "@/hooks/booking/use-time-choice";
import { useConnection } from "@/hooks/use-connection";
import { useFailureShown, useFailureText } from "@/hooks/use-failure";
import { useT } from "@/hooks/use-language";
import { useReveal } from "@/hooks/use-reveal";
import { useServerNow } from "@/hooks/use-server-now";
import { gotNoReply } from "@/lib/api/failure";
import { isNotFree } from "@/lib/booking/availability";
import { jobTimeIn, whenAt, type When } from "@/lib/booking/when";
import { useSessionUser } from "@/lib/data/account";
import { useBooking, useMoveBooking } from "@/lib/data/bookings";
import { useQuote } from "@/lib/data/prices";
import { useAvailability } from "@/lib/data/slots";
import type { Booking } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";
import { mayReschedule } from "@/shared/statuses";
import { TimeAdvice } from "./time-advice";
import { UnmovableBooking } from "./unmovable-booking";
import { WhenSection } from "./when-section";
import { WhenSummary } from "./when-summary";

type Props = {
  bookingId: string;
  /** A time to start with. */
  suggested?: number;
  /** Leads to the live booking, once it has moved or cannot. */
  onOpen: (bookingId: string) => void;
};

type FormProps = Omit<Props, "bookingId"> & {
  booking: Booking;
  move: ReturnType<typeof useMoveBooking>;
};

function MoveForm({
  booking,
  move,
  suggested,
  onOpen,
}: FormProps): ReactElement {
  const t = useT();
  const { scrollRef, reveal } = useReveal();
  const now = useServerNow(MINUTE);
  const offline = useConnection() === "offline";
  const byCustomer = useSessionUser()?.role === "customer";
  const failure = useFailureText(move.error);
  const { id, serviceTypeId, address } = booking;
  const subject = { serviceTypeId, address, bookingId: id };
  const zone = useAvailability(subject).data;
  const [picked, setPicked] = useState<When>();
  const when =
    picked ??
    (suggested && zone ? whenAt(zone, suggested) : { scheduled: true });
  const choice = useTimeChoice({
    ...subject,
    when,
    onChange: (next) => {
      if (move.isError) move.reset();
      setPicked(next);
    },
    error: move.error,
    unanswered: gotNoReply(move.error),
  });

  const ownTime = jobTimeIn(booking);
  // The same time again would only cost the customer a provider who is not late.
  const unchanged = choice.jobTime === ownTime && !booking.late;
  const quote = useQuote(
    serviceTypeId,
    when.scheduled || unchanged ? undefined : address,
  );
  const anyway = isNotFree(choice.verdict);
  const obstacle =
    (offline && t("booking.needs.offline")) ||
    (!choice.request && t("booking.needs.time")) ||
    (unchanged && t("booking.move.unchanged"));

  return (
    <Screen
      title={t("status.action.reschedule")}
      scrollRef={scrollRef}
      footer={
        <>
          {failure && !choice.refused ? (
            <Banner tone="bad" message={failure} />
          ) : (
            !unchanged && !move.isPending && <TimeAdvice choice={choice} />
          )}
          {!unchanged && (
            <Row>
              <WhenSummary choice={choice} />
            </Row>
          )}
          <Button
            label={
              obstacle ||
              t(anyway ? "booking.askAnyway" : "booking.move.confirm")
            }
            variant={anyway ? "outlined" : "solid"}
            disabled={Boolean(obstacle)}
            loading={move.isPending}
            onPress={() =>
              choice.request &&
              move.mutate(
                { id, ...choice.request },
                { onSuccess: (moved) => onOpen(moved.id) },
              )
            }
          />
        </>
      }
    >
      <BookingListCard booking={booking} now={now} />
      <AppText muted>
        {t(
          booking.provider
            ? `booking.move.${byCustomer ? "losesProvider" : "releasesProvider"}`
            : "booking.move.keeps",
        )}
      </AppText>
      <GroupLabel label={t("booking.move.newTime")} />
      <WhenSection
        choice={choice}
        coverage={quote.data?.coverage}
        opensOn={ownTime ?? undefined}
        onReveal={reveal}
      />
    </Screen>
  );
}

/** The screen that gives a booking another time, for its customer and for an operator. */
export function MoveBooking({ bookingId, ...props }: Props): ReactElement {
  const t = useT();
  const query = useBooking(bookingId);
  const move = useMoveBooking();
  // Whichever branch is drawn says why the move failed.
  useFailureShown(move.error);
  const current = query.data;
  if (
    current &&
    (move.isPending ||
      move.isSuccess ||
      mayReschedule(current.status, current.late))
  )
    return <MoveForm booking={current} move={move} {...props} />;

  return (
    <Screen title={t("status.action.reschedule")}>
      <Loaded query={query}>
        {(booking) => (
          <UnmovableBooking
            booking={booking}
            failedMove={move.isError ? move.variables : undefined}
            onOpen={props.onOpen}
          />
        )}
      </Loaded>
    </Screen>
  );
}
