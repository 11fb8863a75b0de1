import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { StatusBadge } from "@/components/bookings/status-badge";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Column, Row } from "@/components/ui/layout";
import { RowContent } from "@/components/ui/row-content";
import { serviceTone, SPACE } from "@/constants/theme";
import { useFormats } from "@/hooks/use-formats";
import { joinFacts } from "@/lib/format/facts";
import type { Booking } from "@/shared/contract";
import { BookingHeading } from "./booking-heading";

type Props = { booking: Booking; now: number; onPress: () => void };

/** A search result on a desktop, where one line holds what a phone's card does, and the provider. */
export function FoundBookingRow({
  booking,
  now,
  onPress,
}: Props): ReactElement {
  const formats = useFormats();
  const { customer = { name: "" }, provider, address } = booking;
  return (
    <Card
      testID="booking-card"
      stripe={serviceTone(booking.service)}
      onPress={onPress}
      style={styles.row}
    >
      <Column grow>
        <BookingHeading booking={booking} now={now} />
      </Column>
      <Column grow>
        <RowContent
          title={formats.personName(customer)}
          caption={address && formats.userText(address.label)}
        />
      </Column>
      <Column gap={2} style={styles.end}>
        <Row gap={6}>
          <StatusBadge booking={booking} />
        </Row>
        <AppText variant="caption" muted align="end">
          {joinFacts(
            provider && formats.personName(provider),
            formats.money(booking.totalMinor, booking.currency),
          )}
        </AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: SPACE.sm,
  },
  end: { width: 190, alignItems: "flex-end" },
});
