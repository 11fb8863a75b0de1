import type { ReactElement } from "react";
import { Divider } from "react-native-paper";
import { BookingBeside } from "@/components/booking-desk/booking-beside";
import { SettleButton } from "@/components/booking-desk/settle-button";
import { BookingListCard } from "@/components/bookings/booking-list-card";
import { PersonRow } from "@/components/operator/person-row";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { EmptyCard } from "@/components/ui/states";
import { useOpenBooking } from "@/hooks/operator/use-open-booking";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import { useUnpaidJobs } from "@/lib/data/operator-bookings";
import { MINUTE } from "@/shared/durations";

export function UnpaidScreen(): ReactElement {
  const t = useT();
  const now = useServerNow(MINUTE);
  const { open } = useOpenBooking();
  return (
    <BookingBeside>
      <Screen title={t("operator.sections.Unpaid")} scroll={false}>
        <PagedList
          pages={useUnpaidJobs()}
          keyOf={({ id }) => id}
          renderItem={(booking) => (
            <BookingListCard booking={booking} now={now}>
              <Divider />
              {booking.customer && <PersonRow person={booking.customer} />}
              <Row wrap>
                <Button
                  label={t("operator.bookings.details")}
                  variant="tinted"
                  compact
                  half
                  onPress={() => open(booking.id)}
                />
                <SettleButton booking={booking} />
              </Row>
            </BookingListCard>
          )}
          empty={
            <EmptyCard
              icon="cash-check"
              title={t("operator.unpaid.none")}
              message={t("operator.unpaid.hint")}
            />
          }
        />
      </Screen>
    </BookingBeside>
  );
}
