import { useState, type ReactElement } from "react";
import { PlaceMap } from "@/components/map/place-map";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/layout";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useServerEvent } from "@/hooks/use-server-event";
import { useServerNow } from "@/hooks/use-server-now";
import { roughIf } from "@/lib/address/door";
import {
  ETA_HOLDS_FOR,
  latestBelievable,
  type TripPosition,
} from "@/lib/booking/trip-position";
import type { Address, Booking } from "@/shared/contract";
import {
  greatCircleKm,
  PING_STALE_AFTER,
  travelMinutes,
} from "@/shared/distance";
import { MINUTE, SECOND } from "@/shared/durations";

/** Apart from the map, since it is redrawn every second. */
function Arrival({
  position,
  pin,
}: {
  position: TripPosition;
  pin: Address;
}): ReactElement {
  const t = useT();
  const formats = useFormats();
  const age = useServerNow() - Date.parse(position.at);
  const km = greatCircleKm(position, pin);
  const duration = formats.duration(Math.max(1, travelMinutes(km)) * MINUTE);
  const lost = age > ETA_HOLDS_FOR;

  return (
    <>
      {lost ? (
        <AppText>{t("status.trip.lost")}</AppText>
      ) : (
        <Row wrap spread>
          <AppText variant="section" testID="eta">
            {t(`status.trip.${pin.approximate ? "roughEta" : "eta"}`, {
              duration,
            })}
          </AppText>
          <AppText muted>
            {roughIf(pin.approximate, formats.distance(km), t)}
          </AppText>
        </Row>
      )}
      {age > PING_STALE_AFTER && (
        <Row>
          <Badge
            tone="caution"
            icon="signal-off"
            label={
              lost
                ? t("status.trip.staleFor", {
                    duration: formats.duration(age - (age % MINUTE)),
                  })
                : t("status.trip.stale", { seconds: Math.floor(age / SECOND) })
            }
          />
        </Row>
      )}
    </>
  );
}

export function LiveTrip({
  booking,
  pin,
}: {
  booking: Booking;
  pin: Address;
}): ReactElement {
  const t = useT();
  const [pinged, setPinged] = useState<TripPosition>();
  useServerEvent("location.ping", (ping) => {
    if (ping.bookingId === booking.id)
      setPinged((last) =>
        latestBelievable(pin, booking.lastPosition, last, ping),
      );
  });
  const travelling = booking.status === "en_route";
  const position = travelling
    ? latestBelievable(pin, booking.lastPosition, pinged)
    : undefined;

  return (
    <Card>
      {position ? (
        <Arrival position={position} pin={pin} />
      ) : (
        <AppText muted>
          {t(travelling ? "status.trip.waiting" : "status.trip.notStarted")}
        </AppText>
      )}
      <PlaceMap pin={pin} provider={position} height={travelling ? 220 : 130} />
    </Card>
  );
}
