import type { ReactElement } from "react";
import { BookingBeside } from "@/components/booking-desk/booking-beside";
import { BookingHeading } from "@/components/booking-desk/booking-heading";
import { SettleButton } from "@/components/booking-desk/settle-button";
import { Cells } from "@/components/operator/cells";
import { PersonRow } from "@/components/operator/person-row";
import { OPERATOR_ICONS } from "@/components/operator/sections";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/layout";
import { PagedList } from "@/components/ui/paged-list";
import { RowContent } from "@/components/ui/row-content";
import { Screen } from "@/components/ui/screen";
import { EmptyCard } from "@/components/ui/states";
import { useOpenBooking } from "@/hooks/operator/use-open-booking";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import { useUnpaidJobs } from "@/lib/data/operator-bookings";
import { joinFacts } from "@/lib/format/facts";
import { MINUTE } from "@/shared/durations";

export function UnpaidScreen(): ReactElement {
  const t = useT();
  const formats = useFormats();
  const now = useServerNow(MINUTE);
  const { open } = useOpenBooking();
  return (
    <BookingBeside>
      <Screen title={t("operator.sections.Unpaid")} wide scroll={false}>
        <PagedList
          wide
          pages={useUnpaidJobs()}
          keyOf={({ id }) => id}
          renderItem={(booking) => (
            <Card testID="booking-card">
              <Cells>
                <RowContent
                  leading={
                    <IconTile
                      icon={OPERATOR_ICONS.Unpaid}
                      tone="caution"
                      size={40}
                    />
                  }
                  title={formats.money(booking.totalMinor, booking.currency)}
                  caption={joinFacts(
                    t(`common.payBy.${booking.paymentMethod}`),
                    booking.provider && formats.personName(booking.provider),
                  )}
                />
                <BookingHeading booking={booking} now={now} />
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
              </Cells>
            </Card>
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
