import type { ReactElement } from "react";
import { BookingHeading } from "@/components/booking-desk/booking-heading";
import { Cells } from "@/components/operator/cells";
import { PersonRow } from "@/components/operator/person-row";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/layout";
import { useOpenBooking } from "@/hooks/operator/use-open-booking";
import { useT } from "@/hooks/use-language";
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
  const { open } = useOpenBooking();
  const { booking } = item;
  const canRescue = isBeforeArrival(booking.status);

  return (
    <Card
      testID="attention-item"
      stripe={CONCERN_MARKS[mainConcern(item)].tone}
    >
      <Cells>
        <ConcernLines item={item} />
        <BookingHeading booking={booking} now={now} />
        {booking.customer && <PersonRow person={booking.customer} />}
        <Row wrap>
          <Button
            label={t(
              canRescue
                ? "diary.attention.rescue"
                : "operator.bookings.details",
            )}
            variant={canRescue ? "solid" : "tinted"}
            compact
            half
            onPress={() => open(booking.id)}
          />
          <DealtWithButton item={item} half />
        </Row>
      </Cells>
    </Card>
  );
}
