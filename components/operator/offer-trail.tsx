import type { ReactElement } from "react";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { useBookingHistory } from "@/lib/data/bookings";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { OPERATOR_POLL } from "@/hooks/operator/use-operator-data";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { failureText } from "@/lib/api/failure";
import { queryKeys } from "@/lib/query/keys";
import type { Booking } from "@/shared/contract";
import { OFFER_TONES } from "./history-list";

const OFFERS_SHOWN = 3;
/** Slower than the list, since each row in view asks for itself. */
const POLL = 2 * OPERATOR_POLL;

/** A booking's latest offers, one line each, with how each ended. */
export function OfferTrail({ booking }: { booking: Booking }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { data: history, error } = useBookingHistory(booking.id);
  useRefetchOnFocus(
    queryKeys.bookingHistory(booking.id),
    booking.status === "requested" ? POLL : undefined,
  );
  // A booking has one open offer at a time, so an offer's end comes next after it.
  const offers = history
    ?.filter(({ kind }) => kind !== "status")
    .filter(
      ({ kind }, index, all) =>
        kind === "offer_ended" || index === all.length - 1,
    );

  if (!offers?.length) {
    const missing = error ? failureText(error, t) : t("common.loading");
    return (
      <AppText variant="caption" muted>
        {offers ? t("operator.history.noOffers") : missing}
      </AppText>
    );
  }
  return (
    <Column gap={4} testID="offer-trail">
      {offers.length > OFFERS_SHOWN && (
        <AppText variant="caption" muted>
          {t("operator.history.earlier", {
            count: offers.length - OFFERS_SHOWN,
          })}
        </AppText>
      )}
      {offers.slice(-OFFERS_SHOWN).map(({ at, outcome, person }, index) => (
        <Row key={index}>
          <Icon
            name={outcome ? "reply-outline" : "send-outline"}
            size={16}
            tone={outcome ? OFFER_TONES[outcome] : "info"}
          />
          <Column grow>
            <AppText variant="caption">
              {t(`operator.history.${outcome ?? "offered"}`, {
                name: person ? formats.personName(person) : "",
              })}
            </AppText>
          </Column>
          <AppText variant="caption" muted>
            {formats.time(at, booking)}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}
