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
import type { Booking } from "@/shared/contract";
import {
  greatCircleKm,
  PING_STALE_AFTER,
  travelMinutes,
  type Point,
} from "@/shared/distance";
import { MINUTE, SECOND } from "@/shared/durations";

type Position = Booking["lastPosition"];

const newer = (a: Position, b: Position): Position =>
  a && b ? (Date.parse(b.at) >= Date.parse(a.at) ? b : a) : (a ?? b);

function StaleNote({ at }: { at: string }): ReactElement | null {
  const t = useT();
  const age = useServerNow() - Date.parse(at);
  if (age <= PING_STALE_AFTER) return null;
  return (
    <Row>
      <Badge
        tone="caution"
        icon="signal-off"
        label={t("status.trip.stale", { seconds: Math.floor(age / SECOND) })}
      />
    </Row>
  );
}

export function LiveTrip({
  booking,
  pin,
}: {
  booking: Booking;
  pin: Point;
}): ReactElement {
  const t = useT();
  const formats = useFormats();
  const [pinged, setPinged] = useState<Position>();
  useServerEvent("location.ping", (ping) => {
    if (ping.bookingId === booking.id) setPinged((last) => newer(last, ping));
  });
  const travelling = booking.status === "en_route";
  const position = travelling ? newer(booking.lastPosition, pinged) : undefined;
  const km = position ? greatCircleKm(position, pin) : 0;

  return (
    <Card>
      {position ? (
        <>
          <Row wrap spread>
            <AppText variant="section" testID="eta">
              {t("status.trip.eta", {
                duration: formats.duration(
                  Math.max(1, travelMinutes(km)) * MINUTE,
                ),
              })}
            </AppText>
            <AppText muted>{formats.distance(km)}</AppText>
          </Row>
          <StaleNote at={position.at} />
        </>
      ) : (
        <AppText muted>
          {t(travelling ? "status.trip.waiting" : "status.trip.notStarted")}
        </AppText>
      )}
      <PlaceMap pin={pin} provider={position} height={travelling ? 220 : 130} />
    </Card>
  );
}
