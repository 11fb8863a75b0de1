import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Divider } from "react-native-paper";
import { BookingListCard } from "@/components/bookings/booking-list-card";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import type { Booking } from "@/shared/contract";
import { OfferTrail } from "./offer-trail";

type Props = {
  booking: Booking & { atRisk: boolean };
  now: number;
  onCancel: () => void;
};

export function OpenBookingCard({
  booking,
  now,
  onCancel,
}: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const navigation = useNavigation();
  const { id, status, atRisk, late, offersOpenAt, createdAt } = booking;
  const searchAhead =
    offersOpenAt !== createdAt && now < Date.parse(offersOpenAt);
  const look = {
    variant: "tinted",
    compact: true,
    half: true,
  } as const;

  return (
    <BookingListCard booking={booking} now={now}>
      {atRisk && (
        <Row>
          <Icon name="alert-outline" size={18} tone="bad" />
          <Column grow>
            <AppText variant="label" tone="bad">
              {t(
                late ? "operator.bookings.late" : "operator.bookings.unmatched",
              )}
            </AppText>
          </Column>
        </Row>
      )}
      <Divider />
      {status === "requested" && searchAhead ? (
        <AppText variant="caption" muted>
          {t("booking.searchLater", {
            time: formats.dayAndTime(offersOpenAt, booking, now),
          })}
        </AppText>
      ) : (
        <OfferTrail booking={booking} />
      )}
      <Row wrap>
        <Button
          {...look}
          label={t("operator.bookings.details")}
          onPress={() =>
            navigation.navigate("BookingDetails", { bookingId: id })
          }
        />
        <Button
          {...look}
          tone="bad"
          label={t("operator.bookings.cancel")}
          onPress={onCancel}
        />
      </Row>
    </BookingListCard>
  );
}
