import { useState, type ReactElement } from "react";
import { BookingListCard } from "@/components/bookings/booking-list-card";
import { RefusalBanner } from "@/components/schedule/refusal-banner";
import { WhenSection } from "@/components/schedule/when-section";
import { WhenSummary } from "@/components/schedule/when-summary";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { GroupLabel } from "@/components/ui/group-label";
import { Row } from "@/components/ui/layout";
import { Screen } from "@/components/ui/screen";
import { EmptyCard, Loaded } from "@/components/ui/states";
import { useMoveBooking, useBooking } from "@/lib/data/bookings";
import { useConnection } from "@/hooks/use-connection";
import { useT } from "@/hooks/use-language";
import { useOpenStatus } from "@/hooks/booking/use-open-status";
import { useZoneAt } from "@/lib/data/places";
import { useReveal } from "@/hooks/use-reveal";
import { useServerNow } from "@/hooks/use-server-now";
import { whyCancelled } from "@/lib/booking/cancel-cause";
import { jobTimeOf, type When } from "@/lib/booking/when";
import { bookingTime } from "@/lib/format/booking-time";
import type { ScreenProps } from "@/lib/navigation/screens";
import { MINUTE } from "@/shared/durations";
import { mayReschedule } from "@/shared/statuses";

export function RescheduleScreen({
  route,
}: ScreenProps<"Reschedule">): ReactElement {
  const t = useT();
  const { scrollRef, reveal } = useReveal();
  const openStatus = useOpenStatus();
  const query = useBooking(route.params.bookingId);
  const move = useMoveBooking(route.params.bookingId);
  const zone = useZoneAt(query.data?.address);
  const now = useServerNow(MINUTE);
  const offline = useConnection() === "offline";
  const [when, setWhen] = useState<When>({ scheduled: true });
  const jobTime = jobTimeOf(when, zone.data);
  const current = query.data;
  const movable =
    current && (move.isPending || mayReschedule(current.status, current.late));
  // Moving to the same time would only cost the customer their provider.
  const unchanged = current && jobTime === bookingTime(current);
  const obstacle = offline
    ? "offline"
    : (jobTime === undefined || unchanged) && "time";

  function change(next: When): void {
    if (move.isError) move.reset();
    setWhen(next);
  }

  return (
    <Screen
      title={t("status.action.reschedule")}
      scrollRef={scrollRef}
      footer={
        movable && (
          <>
            <RefusalBanner
              error={move.error}
              zone={zone.data}
              onChange={change}
            />
            <Row>
              <WhenSummary jobTime={jobTime} zone={zone.data} />
            </Row>
            <Button
              label={t(
                obstacle ? `booking.needs.${obstacle}` : "booking.move.confirm",
              )}
              disabled={Boolean(obstacle)}
              loading={move.isPending}
              onPress={() =>
                jobTime !== undefined &&
                move.mutate(jobTime, { onSuccess: ({ id }) => openStatus(id) })
              }
            />
          </>
        )
      }
    >
      <Loaded query={query}>
        {(booking) =>
          movable ? (
            <>
              <BookingListCard booking={booking} now={now} />
              <AppText muted>
                {t(
                  booking.provider
                    ? "booking.move.losesProvider"
                    : "booking.move.keeps",
                )}
              </AppText>
              <GroupLabel label={t("booking.move.newTime")} />
              <WhenSection
                onReveal={reveal}
                when={when}
                opensOn={bookingTime(booking)}
                zone={zone}
                onChange={change}
              />
            </>
          ) : (
            <EmptyCard
              icon="calendar-lock-outline"
              title={t(
                booking.replacedById
                  ? `status.ended.${whyCancelled(booking) ?? "rescheduled"}`
                  : "errors.invalid_transition",
              )}
              action={{
                label: t("status.action.open"),
                onPress: () => openStatus(booking.replacedById ?? booking.id),
              }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
