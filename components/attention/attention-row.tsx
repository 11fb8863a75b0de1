import type { ReactElement } from "react";
import { Divider } from "react-native-paper";
import { PersonRow } from "@/components/operator/person-row";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ServiceTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/layout";
import { RowContent } from "@/components/ui/row-content";
import { useOpenBooking } from "@/hooks/operator/use-open-booking";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { bookingTime } from "@/lib/format/booking-time";
import { joinFacts } from "@/lib/format/facts";
import type { AttentionItem } from "@/shared/contract";
import { isBeforeArrival } from "@/shared/statuses";
import { ConcernLines } from "./concern-lines";
import { CONCERN_MARKS, mainConcern } from "./concern-marks";
import { DealtWithButton } from "./dealt-with-button";

export function AttentionRow({
  item,
  now,
}: {
  item: AttentionItem;
  now: number;
}): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { open } = useOpenBooking();
  const { booking } = item;
  const canRescue = isBeforeArrival(booking.status);

  return (
    <Card
      testID="attention-item"
      stripe={CONCERN_MARKS[mainConcern(item)].tone}
    >
      <ConcernLines item={item} />
      <Divider />
      <RowContent
        leading={<ServiceTile service={booking.service} size={40} />}
        title={formats.moment(bookingTime(booking), booking, now)}
        caption={joinFacts(
          formats.serviceName(booking.service),
          formats.ltr(`#${booking.reference}`),
        )}
      />
      {booking.customer && <PersonRow person={booking.customer} />}
      <Row wrap>
        <Button
          label={t(
            canRescue ? "diary.attention.rescue" : "operator.bookings.details",
          )}
          variant={canRescue ? "solid" : "tinted"}
          compact
          half
          onPress={() => open(booking.id)}
        />
        <DealtWithButton item={item} half />
      </Row>
    </Card>
  );
}
